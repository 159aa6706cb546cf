import {z} from 'zod';

import {clientIdSchema, idSchema, nameSchema, percentInputSchema} from './inputFields';
import {booleanQuerySchema, pageQuerySchema} from './queryFields';
import {decimalField, uuidField} from './responseFields';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter code, like USD');

// An offset such as +03:00 is refused: PostgreSQL reads its sign the opposite way.
const timeZoneSchema = nameSchema.transform((input, context) => {
  try {
    const {timeZone} = new Intl.DateTimeFormat('en', {
      timeZone: input.replace(/ /g, '_'),
    }).resolvedOptions();
    if (/^[A-Z]/.test(timeZone)) {
      return timeZone;
    }
  } catch {
    // Intl reports an unknown timeZone by throwing RangeError.
  }
  context.issues.push({code: 'custom', input, message: 'Enter a time zone, like Europe/London'});
  return z.NEVER;
});

export const branchSchema = z.object({
  id: uuidField,
  businessId: uuidField,
  name: z.string(),
  currency: z.string(),
  taxRatePct: decimalField,
  timeZone: z.string(),
  archived: z.boolean(),
});
export type Branch = z.infer<typeof branchSchema>;

const branchFieldsSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  taxRatePct: percentInputSchema,
  timeZone: timeZoneSchema,
});

export const createBranchSchema = branchFieldsSchema.extend({id: clientIdSchema});
export type CreateBranchInput = z.input<typeof createBranchSchema>;

export const updateBranchSchema = branchFieldsSchema.extend({archived: z.boolean()}).partial();
export type UpdateBranchInput = z.input<typeof updateBranchSchema>;

export const archivableQuerySchema = pageQuerySchema.extend({includeArchived: booleanQuerySchema});
export type ArchivableQuery = z.input<typeof archivableQuerySchema>;

export const warehouseSchema = z.object({
  id: uuidField,
  branchId: uuidField,
  branchName: z.string(),
  currency: z.string(),
  name: z.string(),
  isDefaultSales: z.boolean(),
  archived: z.boolean(),
});
export type Warehouse = z.infer<typeof warehouseSchema>;

export const createWarehouseSchema = z.object({
  id: clientIdSchema,
  branchId: idSchema,
  name: nameSchema,
  isDefaultSales: z.boolean().optional(),
});
export type CreateWarehouseInput = z.input<typeof createWarehouseSchema>;

export const updateWarehouseSchema = z
  .object({name: nameSchema, isDefaultSales: z.boolean(), archived: z.boolean()})
  .partial();
export type UpdateWarehouseInput = z.input<typeof updateWarehouseSchema>;

export const warehouseQuerySchema = archivableQuerySchema.extend({branchId: idSchema.optional()});
export type WarehouseQuery = z.input<typeof warehouseQuerySchema>;
