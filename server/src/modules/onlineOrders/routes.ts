import {
  createPageSchema,
  idParamsSchema,
  inboundOrderSchema,
  onlineOrderQuerySchema,
  onlineOrderSchema,
  rejectOrderSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {acceptOrder} from './acceptOrder';
import {fulfilOrder} from './fulfilOrder';
import {getOrder} from './getOrder';
import {listOrders} from './listOrders';
import {receiveOrder} from './receiveOrder';
import {rejectOrder} from './rejectOrder';

const config = {permission: 'manage_orders'} as const;
const schema = {params: idParamsSchema, response: {200: onlineOrderSchema}};

export const onlineOrderRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.post(
    '/online-orders/inbound',
    {
      config: {permission: 'store_key'},
      schema: {body: inboundOrderSchema, response: describeCreation(onlineOrderSchema)},
    },
    (request, reply) => sendCreation(reply, receiveOrder(request.storeContext, request.body)),
  );

  server.get(
    '/online-orders',
    {
      config,
      schema: {
        querystring: onlineOrderQuerySchema,
        response: {200: createPageSchema(onlineOrderSchema)},
      },
    },
    request => listOrders(request.context, request.query),
  );

  server.get('/online-orders/:id', {config, schema}, request =>
    getOrder(server.db, request.context.member, request.params.id),
  );

  server.post('/online-orders/:id/accept', {config, schema}, request =>
    acceptOrder(request.context, request.params.id),
  );

  server.post('/online-orders/:id/fulfil', {config, schema}, request =>
    fulfilOrder(request.context, request.params.id),
  );

  server.post(
    '/online-orders/:id/reject',
    {config, schema: {...schema, body: rejectOrderSchema}},
    request => rejectOrder(request.context, request.params.id, request.body.reason),
  );
  done();
};
