import {z} from 'zod';

import {LIMITS} from '../limits';
import {countCombinations} from '../variants';
import {archivableQuerySchema, currencySchema} from './branches';
import {
  amountInputSchema,
  clientIdSchema,
  costInputSchema,
  createArraySchema,
  idSchema,
  nameSchema,
  nonNegativeQtyInputSchema,
  optionalNameSchema,
} from './inputFields';
import {booleanQuerySchema, searchQuerySchema} from './queryFields';
import {attrsField, costField, decimalField, nullableCostField, uuidField} from './responseFields';

export const variantSchema = z.object({
  id: uuidField,
  productId: uuidField,
  productName: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  attrs: attrsField,
  price: decimalField,
  avgCost: costField,
  /** The unitCost of the latest received purchase line. */
  lastCost: nullableCostField,
  lowStockLevel: z.int(),
  archived: z.boolean(),
});
export type Variant = z.infer<typeof variantSchema>;

const productBaseSchema = z.object({
  id: uuidField,
  businessId: uuidField,
  categoryId: uuidField.nullable(),
  name: z.string(),
  basePrice: decimalField,
  baseCost: costField,
  taxable: z.boolean(),
  trackStock: z.boolean(),
  /** Null for the business's home currency. */
  currency: z.string().nullable(),
  attributes: z.array(z.object({name: z.string(), values: z.array(z.string())})),
  archived: z.boolean(),
});

/** variants are in the order of generateCombinations, followed by those of removed values. */
export const productSchema = productBaseSchema.extend({variants: z.array(variantSchema)});
export type Product = z.infer<typeof productSchema>;

export const productSummarySchema = productBaseSchema.extend({
  variantCount: z.int(),
  minPrice: decimalField,
  maxPrice: decimalField,
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

function areNamesDistinct(names: string[]): boolean {
  return new Set(names.map(name => name.toLowerCase())).size === names.length;
}

const attributeSchema = z.object({
  name: nameSchema.refine(name => !(name in Object.prototype), 'Choose another name'),
  values: createArraySchema(nameSchema, LIMITS.productVariantCount, 'values')
    .refine(values => values.length > 0, 'Add at least one value')
    .refine(areNamesDistinct, 'Each value can appear only once'),
  /** In an update: the values whose variants continue under a new spelling. */
  renamedValues: createArraySchema(
    z.object({from: nameSchema, to: nameSchema}),
    LIMITS.productVariantCount,
    'values',
  ).optional(),
});

const attributesSchema = createArraySchema(attributeSchema, LIMITS.productAttributeCount, 'options')
  .refine(
    attributes => areNamesDistinct(attributes.map(attribute => attribute.name)),
    'Each option needs its own name',
  )
  .refine(
    attributes => countCombinations(attributes) <= LIMITS.productVariantCount,
    `A product can have at most ${LIMITS.productVariantCount} variants`,
  );

export const updateVariantSchema = z.object({
  /** Blank keeps the current SKU, or generates one for a new variant. */
  sku: optionalNameSchema,
  barcode: optionalNameSchema,
  price: amountInputSchema.optional(),
  /** Sets avgCost, so a client sends it only when the user changed it. */
  cost: costInputSchema.optional(),
  lowStockLevel: nonNegativeQtyInputSchema.optional(),
  archived: z.boolean().optional(),
});
export type UpdateVariantInput = z.input<typeof updateVariantSchema>;

const productFieldsSchema = z.object({
  name: nameSchema,
  basePrice: amountInputSchema,
  baseCost: amountInputSchema,
  taxable: z.boolean(),
  attributes: attributesSchema,
  categoryId: idSchema.nullish(),
  trackStock: z.boolean().optional(),
  currency: currencySchema.nullish(),
  /** Values for single variants, matched by attrs. */
  variants: createArraySchema(
    updateVariantSchema.extend({attrs: z.record(nameSchema, nameSchema)}),
    LIMITS.productVariantCount,
    'variants',
  ).optional(),
});

export const createProductSchema = productFieldsSchema.extend({id: clientIdSchema});
export type CreateProductInput = z.input<typeof createProductSchema>;

export const updateProductSchema = productFieldsSchema.extend({archived: z.boolean()}).partial();
export type UpdateProductInput = z.input<typeof updateProductSchema>;

export const productQuerySchema = archivableQuerySchema.extend({
  search: searchQuerySchema,
  /** True lists only archived products. */
  archived: booleanQuerySchema,
  /** Includes subcategories. */
  categoryId: idSchema.optional(),
});
export type ProductQuery = z.input<typeof productQuerySchema>;
