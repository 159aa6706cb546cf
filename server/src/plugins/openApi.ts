import fastifySwagger, {type SwaggerTransform} from '@fastify/swagger';
import {errorBodySchema} from '@plumtill/domain';
import type {FastifySchema} from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {version} from '../../package.json';
import type {RoutePermission} from './authentication';

declare module 'fastify' {
  interface FastifySchema {
    /** Replaces body in the document, for a route whose use case validates a part of the body. */
    documentedBody?: z.ZodType;
  }
}

const NO_CONTENT_RESPONSE = {204: z.null().describe('No content')};

function describeAccess(permission: RoutePermission = 'public'): FastifySchema {
  switch (permission) {
    case 'public':
      return {security: []};
    case 'store_key':
      return {security: [{storeKey: []}]};
    case 'member':
      return {description: 'Open to every active member.'};
    case 'owner':
      return {description: 'Open to the owner only.'};
    default:
      return {description: `Needs permission ${[permission].flat().join(' or ')}.`};
  }
}

const transformRoute: SwaggerTransform = document => {
  const {schema: {documentedBody, ...schema} = {}, url, route} = document;
  const successResponses = schema.response ?? NO_CONTENT_RESPONSE;
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...describeAccess(route.config?.permission),
      ...schema,
      body: documentedBody ?? schema.body,
      tags: url.split('/').slice(1, 2),
      response: {...successResponses, default: errorBodySchema.describe('Error')},
    },
  });
};

/** Register it before the routes. The document is generated on the first request for it. */
export const openApiPlugin = fastifyPlugin(async server => {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Plumtill API', version},
      servers: [{url: server.config.publicUrl}],
      security: [{sessionToken: []}],
      components: {
        securitySchemes: {
          sessionToken: {type: 'http', scheme: 'bearer'},
          storeKey: {type: 'apiKey', in: 'header', name: 'X-Store-Key'},
        },
      },
    },
    transform: transformRoute,
  });
  server.get('/openapi.json', {config: {permission: 'public'}, schema: {hide: true}}, () =>
    server.swagger(),
  );
});
