import {
  createPageSchema,
  idParamsSchema,
  inviteMemberSchema,
  memberSchema,
  pageQuerySchema,
  updateMemberSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {getMemberRow} from './getMember';
import {inviteMember, resendInvite} from './inviteMember';
import {listMembers} from './listMembers';
import {serializeMember} from './serializeMember';
import {updateMember} from './updateMember';

export const memberRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/members',
    {
      // Reports and the list of shifts have a member filter.
      config: {permission: ['manage_users', 'view_reports', 'close_others_shift']},
      schema: {querystring: pageQuerySchema, response: {200: createPageSchema(memberSchema)}},
    },
    request => listMembers(request.context, request.query),
  );

  server.get(
    '/members/:id',
    {
      config: {permission: 'manage_users'},
      schema: {params: idParamsSchema, response: {200: memberSchema}},
    },
    async ({context: {db, member, now}, params}) =>
      serializeMember(await getMemberRow(db, member, params.id), now),
  );

  server.post(
    '/members',
    {
      config: {permission: 'manage_users'},
      schema: {body: inviteMemberSchema, response: describeCreation(memberSchema)},
    },
    (request, reply) => sendCreation(reply, inviteMember(request.context, server, request.body)),
  );

  server.patch(
    '/members/:id',
    {
      config: {permission: 'manage_users'},
      schema: {params: idParamsSchema, body: updateMemberSchema, response: {200: memberSchema}},
    },
    request => updateMember(request.context, request.params.id, request.body),
  );

  server.post(
    '/members/:id/resend-invite',
    {
      config: {permission: 'manage_users'},
      schema: {params: idParamsSchema, response: {200: memberSchema}},
    },
    request => resendInvite(request.context, server, request.params.id),
  );
  done();
};
