import {z} from 'zod';

import {currencySchema} from './branches';
import {idSchema} from './inputFields';
import {dateRangeCheck, localDateSchema, pageQuerySchema} from './queryFields';
import {decimalField, uuidField, variantReferenceSchema} from './responseFields';

const salesFiguresSchema = z.object({salesTotal: decimalField, profit: decimalField});

export const reportSchema = salesFiguresSchema.extend({
  /** Null for a business without a branch. */
  currency: z.string().nullable(),
  saleCount: z.int(),
  cashTotal: decimalField,
  cardTotal: decimalField,
  onlineTotal: decimalField,
  refundTotal: decimalField,
  tax: decimalField,
  costTotal: decimalField,
  qtySold: z.int(),
  qtyReceived: z.int(),
  /** Days with activity, in ascending order. */
  byDay: z.array(salesFiguresSchema.extend({date: z.string()})),
  byBranch: z.array(
    salesFiguresSchema.extend({branchId: uuidField, name: z.string(), saleCount: z.int()}),
  ),
  /** memberId and name are null on the row of cost variances. */
  byMember: z.array(
    salesFiguresSchema.extend({
      memberId: uuidField.nullable(),
      name: z.string().nullable(),
      saleCount: z.int(),
    }),
  ),
  /** The ten highest by netSales, which is after discounts and returns and before tax. */
  topProducts: z.array(
    z.object({productId: uuidField, name: z.string(), qtySold: z.int(), netSales: decimalField}),
  ),
});
export type Report = z.infer<typeof reportSchema>;

export const variantQuantitiesSchema = variantReferenceSchema.extend({
  qtySold: z.int(),
  qtyReceived: z.int(),
});
export type VariantQuantities = z.infer<typeof variantQuantitiesSchema>;

export const reportQuerySchema = z
  .object({
    from: localDateSchema,
    to: localDateSchema,
    branchId: idSchema.optional(),
    memberId: idSchema.optional(),
    currency: currencySchema.optional(),
  })
  .check(dateRangeCheck);
export type ReportQuery = z.input<typeof reportQuerySchema>;

export const quantitiesQuerySchema = reportQuerySchema.safeExtend(pageQuerySchema.shape);
export type QuantitiesQuery = z.input<typeof quantitiesQuerySchema>;
