import {
  acceptInviteSchema,
  loginSchema,
  profileSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  sessionSchema,
  signUpSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {getBearerToken} from '../../plugins/authentication';
import {sendNoContent} from '../../replies';
import {acceptInvite} from './acceptInvite';
import {getProfile} from './getProfile';
import {logIn} from './logIn';
import {requestPasswordReset, resetPassword} from './resetPassword';
import {revokeSession} from './sessions';
import {signUp} from './signUp';

export const authRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.post(
    '/auth/signup',
    {config: {permission: 'public'}, schema: {body: signUpSchema, response: {201: sessionSchema}}},
    async (request, reply) =>
      reply.code(201).send(await signUp(request.publicContext, request.body)),
  );

  server.post(
    '/auth/login',
    {config: {permission: 'public'}, schema: {body: loginSchema, response: {200: sessionSchema}}},
    request => logIn(request.publicContext, request.body, request.ip),
  );

  server.post(
    '/auth/accept-invite',
    {
      config: {permission: 'public'},
      schema: {body: acceptInviteSchema, response: {200: sessionSchema}},
    },
    request => acceptInvite(request.publicContext, request.body),
  );

  server.post(
    '/auth/request-password-reset',
    {config: {permission: 'public'}, schema: {body: requestPasswordResetSchema}},
    (request, reply) =>
      sendNoContent(reply, requestPasswordReset(request.publicContext, server, request.body)),
  );

  server.post(
    '/auth/reset-password',
    {config: {permission: 'public'}, schema: {body: resetPasswordSchema}},
    (request, reply) => sendNoContent(reply, resetPassword(request.publicContext, request.body)),
  );

  server.post('/auth/logout', {config: {permission: 'member'}}, (request, reply) =>
    sendNoContent(reply, revokeSession(server.db, getBearerToken(request))),
  );

  server.get(
    '/me',
    {config: {permission: 'member'}, schema: {response: {200: profileSchema}}},
    ({context}) => getProfile(context.db, context.member.id, context.now),
  );
  done();
};
