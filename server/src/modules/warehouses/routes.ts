import {
  createPageSchema,
  createWarehouseSchema,
  idParamsSchema,
  updateWarehouseSchema,
  warehouseQuerySchema,
  warehouseSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation, sendNoContent} from '../../replies';
import {createWarehouse} from './createWarehouse';
import {deleteWarehouse} from './deleteWarehouse';
import {getWarehouse} from './getWarehouse';
import {listWarehouses} from './listWarehouses';
import {updateWarehouse} from './updateWarehouse';

export const warehouseRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/warehouses',
    {
      config: {permission: 'member'},
      schema: {
        querystring: warehouseQuerySchema,
        response: {200: createPageSchema(warehouseSchema)},
      },
    },
    request => listWarehouses(request.context, request.query),
  );

  server.get(
    '/warehouses/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: warehouseSchema}},
    },
    request => getWarehouse(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/warehouses',
    {
      config: {permission: 'owner'},
      schema: {body: createWarehouseSchema, response: describeCreation(warehouseSchema)},
    },
    (request, reply) => sendCreation(reply, createWarehouse(request.context, request.body)),
  );

  server.patch(
    '/warehouses/:id',
    {
      config: {permission: 'owner'},
      schema: {
        params: idParamsSchema,
        body: updateWarehouseSchema,
        response: {200: warehouseSchema},
      },
    },
    request => updateWarehouse(request.context, request.params.id, request.body),
  );

  server.delete(
    '/warehouses/:id',
    {config: {permission: 'owner'}, schema: {params: idParamsSchema}},
    (request, reply) => sendNoContent(reply, deleteWarehouse(request.context, request.params.id)),
  );
  done();
};
