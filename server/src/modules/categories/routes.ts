import {
  archivableQuerySchema,
  categorySchema,
  createCategorySchema,
  createPageSchema,
  idParamsSchema,
  updateCategorySchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation, sendNoContent} from '../../replies';
import {getCategory} from './categoryTree';
import {createCategory} from './createCategory';
import {deleteCategory} from './deleteCategory';
import {listCategories} from './listCategories';
import {updateCategory} from './updateCategory';

export const categoryRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/categories',
    {
      config: {permission: 'member'},
      schema: {
        querystring: archivableQuerySchema,
        response: {200: createPageSchema(categorySchema)},
      },
    },
    request => listCategories(request.context, request.query),
  );

  server.get(
    '/categories/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: categorySchema}},
    },
    request => getCategory(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/categories',
    {
      config: {permission: 'manage_products'},
      schema: {body: createCategorySchema, response: describeCreation(categorySchema)},
    },
    (request, reply) => sendCreation(reply, createCategory(request.context, request.body)),
  );

  server.patch(
    '/categories/:id',
    {
      config: {permission: 'manage_products'},
      schema: {params: idParamsSchema, body: updateCategorySchema, response: {200: categorySchema}},
    },
    request => updateCategory(request.context, request.params.id, request.body),
  );

  server.delete(
    '/categories/:id',
    {config: {permission: 'manage_products'}, schema: {params: idParamsSchema}},
    (request, reply) => sendNoContent(reply, deleteCategory(request.context, request.params.id)),
  );
  done();
};
