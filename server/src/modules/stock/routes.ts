import {
  adjustStockSchema,
  countStockSchema,
  createPageSchema,
  stockAdjustmentSchema,
  stockLevelSchema,
  stockMoveQuerySchema,
  stockMoveSchema,
  stockQuerySchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {adjustStock, countStock} from './adjustStock';
import {listStockLevels, listStockMoves} from './listStock';

export const stockRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/stock',
    {
      config: {permission: 'member'},
      schema: {querystring: stockQuerySchema, response: {200: createPageSchema(stockLevelSchema)}},
    },
    request => listStockLevels(request.context, request.query),
  );

  server.get(
    '/stock/moves',
    {
      config: {permission: 'member'},
      schema: {
        querystring: stockMoveQuerySchema,
        response: {200: createPageSchema(stockMoveSchema)},
      },
    },
    request => listStockMoves(request.context, request.query),
  );

  server.post(
    '/stock/adjust',
    {
      config: {permission: 'adjust_stock'},
      schema: {body: adjustStockSchema, response: describeCreation(stockAdjustmentSchema)},
    },
    (request, reply) => sendCreation(reply, adjustStock(request.context, request.body)),
  );

  server.post(
    '/stock/count',
    {
      config: {permission: 'adjust_stock'},
      schema: {body: countStockSchema, response: describeCreation(stockAdjustmentSchema)},
    },
    (request, reply) => sendCreation(reply, countStock(request.context, request.body)),
  );
  done();
};
