import {
  archivableQuerySchema,
  branchSchema,
  createBranchSchema,
  createPageSchema,
  idParamsSchema,
  updateBranchSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation, sendNoContent} from '../../replies';
import {createBranch} from './createBranch';
import {deleteBranch} from './deleteBranch';
import {getBranch} from './getBranch';
import {listBranches} from './listBranches';
import {updateBranch} from './updateBranch';

export const branchRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/branches',
    {
      config: {permission: 'member'},
      schema: {querystring: archivableQuerySchema, response: {200: createPageSchema(branchSchema)}},
    },
    request => listBranches(request.context, request.query),
  );

  server.get(
    '/branches/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: branchSchema}},
    },
    request => getBranch(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/branches',
    {
      config: {permission: 'owner'},
      schema: {body: createBranchSchema, response: describeCreation(branchSchema)},
    },
    (request, reply) => sendCreation(reply, createBranch(request.context, request.body)),
  );

  server.patch(
    '/branches/:id',
    {
      config: {permission: 'owner'},
      schema: {params: idParamsSchema, body: updateBranchSchema, response: {200: branchSchema}},
    },
    request => updateBranch(request.context, request.params.id, request.body),
  );

  server.delete(
    '/branches/:id',
    {config: {permission: 'owner'}, schema: {params: idParamsSchema}},
    (request, reply) => sendNoContent(reply, deleteBranch(request.context, request.params.id)),
  );
  done();
};
