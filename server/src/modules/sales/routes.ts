import {
  correctPaymentSchema,
  createPageSchema,
  createSaleReturnSchema,
  createSaleSchema,
  documentedSyncSalesSchema,
  idParamsSchema,
  reviewSaleSchema,
  saleQuerySchema,
  saleReturnSchema,
  saleSchema,
  saleSummarySchema,
  shiftReportSchema,
  syncResultsSchema,
  syncSalesSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {correctPayment} from './correctPayment';
import {createPosSale} from './createPosSale';
import {createSaleReturn} from './createSaleReturn';
import {getSale} from './getSale';
import {getShiftReport} from './getShiftReport';
import {listSales} from './listSales';
import {reviewSale} from './reviewSale';
import {syncSales} from './syncSales';

export const saleRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/sales',
    {
      config: {permission: 'member'},
      schema: {querystring: saleQuerySchema, response: {200: createPageSchema(saleSummarySchema)}},
    },
    request => listSales(request.context, request.query),
  );

  server.get(
    '/sales/:id',
    {config: {permission: 'member'}, schema: {params: idParamsSchema, response: {200: saleSchema}}},
    request => getSale(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/sales',
    {
      config: {permission: 'sell'},
      schema: {body: createSaleSchema, response: describeCreation(saleSchema)},
    },
    (request, reply) => sendCreation(reply, createPosSale(request.context, request.body)),
  );

  server.post(
    '/sales/sync',
    {
      config: {permission: 'member'},
      schema: {
        body: syncSalesSchema,
        documentedBody: documentedSyncSalesSchema,
        response: {200: syncResultsSchema},
      },
    },
    async request => ({results: await syncSales(request.context, request.body.sales)}),
  );

  server.post(
    '/sales/:id/return',
    {
      config: {permission: 'refund'},
      schema: {
        params: idParamsSchema,
        body: createSaleReturnSchema,
        response: describeCreation(saleReturnSchema),
      },
    },
    (request, reply) =>
      sendCreation(reply, createSaleReturn(request.context, request.params.id, request.body)),
  );

  server.post(
    '/sales/:id/correct-payment',
    {
      config: {permission: 'refund'},
      schema: {params: idParamsSchema, body: correctPaymentSchema, response: {200: saleSchema}},
    },
    request => correctPayment(request.context, request.params.id, request.body),
  );

  server.post(
    '/sales/:id/review',
    {
      config: {permission: 'close_others_shift'},
      schema: {params: idParamsSchema, body: reviewSaleSchema, response: {200: saleSchema}},
    },
    request => reviewSale(request.context, request.params.id, request.body),
  );

  // The report lists sales, and the shifts module must not depend on this one.
  server.get(
    '/shifts/:id/report',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: shiftReportSchema}},
    },
    request => getShiftReport(request.context, request.params.id),
  );
  done();
};
