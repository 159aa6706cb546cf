import {
  COST_PERMISSIONS,
  costHistoryRecordSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {listCostHistory} from './listCostHistory';

export const costRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/variants/:id/cost-history',
    {
      config: {permission: COST_PERMISSIONS},
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {200: createPageSchema(costHistoryRecordSchema)},
      },
    },
    request => listCostHistory(request.context, request.params.id, request.query),
  );
  done();
};
