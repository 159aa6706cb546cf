import {loginSchema, profileSchema, sessionSchema, signUpSchema} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {getBearerToken} from '../../plugins/authentication';
import {sendNoContent} from '../../replies';
import {getProfile} from './getProfile';
import {logIn} from './logIn';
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
    request => logIn(request.publicContext, request.body),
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
