import {
  createPageSchema,
  createProductSchema,
  idParamsSchema,
  productQuerySchema,
  productSchema,
  productSummarySchema,
  updateProductSchema,
  updateVariantSchema,
  variantSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation, sendNoContent} from '../../replies';
import {createProduct} from './createProduct';
import {deleteProduct} from './deleteProduct';
import {getProduct, getVariant} from './getProduct';
import {listProducts} from './listProducts';
import {updateProduct} from './updateProduct';
import {updateVariant} from './updateVariant';

export const productRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/products',
    {
      config: {permission: 'member'},
      schema: {
        querystring: productQuerySchema,
        response: {200: createPageSchema(productSummarySchema)},
      },
    },
    request => listProducts(request.context, request.query),
  );

  server.get(
    '/products/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: productSchema}},
    },
    request => getProduct(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/products',
    {
      config: {permission: 'manage_products'},
      schema: {body: createProductSchema, response: describeCreation(productSchema)},
    },
    (request, reply) => sendCreation(reply, createProduct(request.context, request.body)),
  );

  server.patch(
    '/products/:id',
    {
      config: {permission: 'manage_products'},
      schema: {params: idParamsSchema, body: updateProductSchema, response: {200: productSchema}},
    },
    request => updateProduct(request.context, request.params.id, request.body),
  );

  server.delete(
    '/products/:id',
    {config: {permission: 'manage_products'}, schema: {params: idParamsSchema}},
    (request, reply) => sendNoContent(reply, deleteProduct(request.context, request.params.id)),
  );

  server.get(
    '/variants/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: variantSchema}},
    },
    request => getVariant(server.db, request.context.member, request.params.id),
  );

  server.patch(
    '/variants/:id',
    {
      config: {permission: 'manage_products'},
      schema: {params: idParamsSchema, body: updateVariantSchema, response: {200: variantSchema}},
    },
    request => updateVariant(request.context, request.params.id, request.body),
  );
  done();
};
