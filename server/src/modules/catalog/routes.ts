import {catalogItemSchema, catalogQuerySchema, createPageSchema} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {listCatalog} from './listCatalog';

export const catalogRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/catalog',
    {
      config: {permission: 'member'},
      schema: {
        querystring: catalogQuerySchema,
        response: {200: createPageSchema(catalogItemSchema)},
      },
    },
    request => listCatalog(request.context, request.query),
  );
  done();
};
