import {
  createPageSchema,
  quantitiesQuerySchema,
  reportQuerySchema,
  reportSchema,
  variantQuantitiesSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {getReport} from './getReport';
import {listQuantities} from './listQuantities';

export const reportRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/reports',
    {
      config: {permission: 'view_reports'},
      schema: {querystring: reportQuerySchema, response: {200: reportSchema}},
    },
    request => getReport(request.context, request.query),
  );

  server.get(
    '/reports/quantities',
    {
      config: {permission: 'view_reports'},
      schema: {
        querystring: quantitiesQuerySchema,
        response: {200: createPageSchema(variantQuantitiesSchema)},
      },
    },
    request => listQuantities(request.context, request.query),
  );
  done();
};
