import {
  createPageSchema,
  createTransferSchema,
  idParamsSchema,
  pageQuerySchema,
  transferQuerySchema,
  transferSchema,
  transferSummarySchema,
  updateTransferSchema,
  warehouseSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation, sendNoContent} from '../../replies';
import {createTransfer, deleteTransfer, updateTransfer} from './drafts';
import {getTransfer} from './getTransfer';
import {listTransferDestinations, listTransfers} from './listTransfers';
import {cancelTransfer, receiveTransfer, sendTransfer} from './transitions';

export const transferRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/transfers',
    {
      config: {permission: 'transfer'},
      schema: {
        querystring: transferQuerySchema,
        response: {200: createPageSchema(transferSummarySchema)},
      },
    },
    request => listTransfers(request.context, request.query),
  );

  server.get(
    '/transfers/destinations',
    {
      config: {permission: 'transfer'},
      schema: {querystring: pageQuerySchema, response: {200: createPageSchema(warehouseSchema)}},
    },
    request => listTransferDestinations(request.context, request.query),
  );

  server.get(
    '/transfers/:id',
    {
      config: {permission: 'transfer'},
      schema: {params: idParamsSchema, response: {200: transferSchema}},
    },
    request => getTransfer(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/transfers',
    {
      config: {permission: 'transfer'},
      schema: {body: createTransferSchema, response: describeCreation(transferSchema)},
    },
    (request, reply) => sendCreation(reply, createTransfer(request.context, request.body)),
  );

  server.put(
    '/transfers/:id',
    {
      config: {permission: 'transfer'},
      schema: {params: idParamsSchema, body: updateTransferSchema, response: {200: transferSchema}},
    },
    request => updateTransfer(request.context, request.params.id, request.body),
  );

  server.delete(
    '/transfers/:id',
    {config: {permission: 'transfer'}, schema: {params: idParamsSchema}},
    (request, reply) => sendNoContent(reply, deleteTransfer(request.context, request.params.id)),
  );

  server.post(
    '/transfers/:id/send',
    {
      config: {permission: 'transfer'},
      schema: {params: idParamsSchema, response: {200: transferSchema}},
    },
    request => sendTransfer(request.context, request.params.id),
  );

  server.post(
    '/transfers/:id/receive',
    {
      config: {permission: 'transfer'},
      schema: {params: idParamsSchema, response: {200: transferSchema}},
    },
    request => receiveTransfer(request.context, request.params.id),
  );

  server.post(
    '/transfers/:id/cancel',
    {
      config: {permission: 'transfer'},
      schema: {params: idParamsSchema, response: {200: transferSchema}},
    },
    request => cancelTransfer(request.context, request.params.id),
  );
  done();
};
