import {z} from 'zod';

import {LIMITS} from '../limits';
import {idSchema, nameSchema} from './inputFields';
import {createPageQuerySchema} from './queryFields';
import {decimalField, uuidField, variantReferenceSchema} from './responseFields';

/** An active variant in the branch's currency. */
export const catalogItemSchema = variantReferenceSchema.extend({
  productId: uuidField,
  categoryId: uuidField.nullable(),
  /** The variant's index in generateCombinations, which orders sizes and colours. */
  position: z.int(),
  barcode: z.string().nullable(),
  price: decimalField,
  taxable: z.boolean(),
  trackStock: z.boolean(),
  /** qty minus reservedQty in the default sales warehouse, at least 0. */
  availableQty: z.int(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const catalogQuerySchema = createPageQuerySchema(LIMITS.catalogPageSize).extend({
  branchId: idSchema,
  /** A whole barcode or SKU. */
  code: nameSchema.optional(),
  productId: idSchema.optional(),
  /** Comma-separated. */
  variantIds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(LIMITS.catalogLookupIdCount))
    .optional(),
});
export type CatalogQuery = z.input<typeof catalogQuerySchema>;
