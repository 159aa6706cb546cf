import {
  businessSchema,
  storeConnectionSchema,
  storeKeySchema,
  updateBusinessSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {createStoreKey} from './createStoreKey';
import {getStoreConnection} from './getStoreConnection';
import {updateBusiness} from './updateBusiness';

export const businessRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.patch(
    '/business',
    {
      config: {permission: 'owner'},
      schema: {body: updateBusinessSchema, response: {200: businessSchema}},
    },
    request => updateBusiness(request.context, request.body),
  );

  server.get(
    '/business/store-connection',
    {config: {permission: 'member'}, schema: {response: {200: storeConnectionSchema}}},
    request => getStoreConnection(request.context),
  );

  server.post(
    '/business/store-key',
    {config: {permission: 'owner'}, schema: {response: {201: storeKeySchema}}},
    async (request, reply) => reply.code(201).send(await createStoreKey(request.context)),
  );
  done();
};
