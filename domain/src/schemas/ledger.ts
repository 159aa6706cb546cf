import {z} from 'zod';

import {clientIdSchema, idSchema, positiveAmountInputSchema, reasonSchema} from './inputFields';
import {dateRangeCheck, localDateSchema, pageQuerySchema} from './queryFields';
import {createPageSchema, decimalField, timestampField, uuidField} from './responseFields';

export const LEDGER_ENTRY_KINDS = [
  'sale',
  'refund',
  'purchase',
  'expense',
  'income',
  'cash_diff',
] as const;
export type LedgerEntryKind = (typeof LEDGER_ENTRY_KINDS)[number];

export const ledgerEntrySchema = z.object({
  id: z.string(),
  branchId: uuidField,
  kind: z.enum(LEDGER_ENTRY_KINDS),
  /** Positive for money in. */
  amount: decimalField,
  /** The sale for sale and refund, the purchase for purchase, the shift for cash_diff. */
  refId: uuidField.nullable(),
  note: z.string().nullable(),
  createdAt: timestampField,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = createPageSchema(
  ledgerEntrySchema.extend({saleNumber: z.int().nullable()}),
).extend({balance: decimalField});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const createLedgerEntrySchema = z.object({
  id: clientIdSchema,
  branchId: idSchema,
  kind: z.enum(['expense', 'income']),
  amount: positiveAmountInputSchema,
  note: reasonSchema,
});
export type CreateLedgerEntryInput = z.input<typeof createLedgerEntrySchema>;

export const ledgerQuerySchema = pageQuerySchema
  .extend({
    branchId: idSchema,
    kind: z.enum(LEDGER_ENTRY_KINDS).optional(),
    from: localDateSchema.optional(),
    to: localDateSchema.optional(),
  })
  .check(dateRangeCheck);
export type LedgerQuery = z.input<typeof ledgerQuerySchema>;
