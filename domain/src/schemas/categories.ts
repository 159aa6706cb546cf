import {z} from 'zod';

import {clientIdSchema, idSchema, nameSchema} from './inputFields';
import {uuidField} from './responseFields';

export const categorySchema = z.object({
  id: uuidField,
  businessId: uuidField,
  parentId: uuidField.nullable(),
  name: z.string(),
  archived: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const createCategorySchema = z.object({
  id: clientIdSchema,
  name: nameSchema,
  parentId: idSchema.nullish(),
});
export type CreateCategoryInput = z.input<typeof createCategorySchema>;

export const updateCategorySchema = createCategorySchema
  .omit({id: true})
  .extend({archived: z.boolean()})
  .partial();
export type UpdateCategoryInput = z.input<typeof updateCategorySchema>;
