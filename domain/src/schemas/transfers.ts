import {z} from 'zod';

import {clientIdSchema, createLinesSchema, idSchema, qtyInputSchema} from './inputFields';
import {booleanQuerySchema, pageQuerySchema} from './queryFields';
import {
  linePreviewSchema,
  timestampField,
  uuidField,
  variantReferenceSchema,
} from './responseFields';

export const TRANSFER_STATUSES = ['draft', 'sent', 'received', 'cancelled'] as const;

const transferBaseSchema = z.object({
  id: uuidField,
  fromWarehouseId: uuidField,
  fromWarehouseName: z.string(),
  fromBranchId: uuidField,
  fromBranchName: z.string(),
  toWarehouseId: uuidField,
  toWarehouseName: z.string(),
  toBranchId: uuidField,
  toBranchName: z.string(),
  status: z.enum(TRANSFER_STATUSES),
  createdBy: uuidField,
  createdByName: z.string(),
  createdAt: timestampField,
  sentAt: timestampField.nullable(),
  receivedAt: timestampField.nullable(),
});

export const transferSummarySchema = transferBaseSchema.extend(linePreviewSchema.shape);
export type TransferSummary = z.infer<typeof transferSummarySchema>;

export const transferSchema = transferBaseSchema.extend({
  lines: z.array(
    variantReferenceSchema.extend({
      id: uuidField,
      transferId: uuidField,
      productId: uuidField,
      qty: z.int(),
    }),
  ),
});
export type Transfer = z.infer<typeof transferSchema>;

export const transferRouteSchema = z
  .object({
    fromWarehouseId: idSchema,
    toWarehouseId: idSchema,
  })
  .refine(transfer => transfer.fromWarehouseId !== transfer.toWarehouseId, {
    path: ['toWarehouseId'],
    error: 'Choose a different warehouse',
  });

export const updateTransferSchema = transferRouteSchema.safeExtend({
  lines: createLinesSchema(z.object({variantId: idSchema, qty: qtyInputSchema})),
});
export type UpdateTransferInput = z.input<typeof updateTransferSchema>;

export const createTransferSchema = updateTransferSchema.safeExtend({id: clientIdSchema});
export type CreateTransferInput = z.input<typeof createTransferSchema>;

export const transferQuerySchema = pageQuerySchema.extend({
  /** Matches the source or the destination. */
  branchId: idSchema.optional(),
  status: z.enum(TRANSFER_STATUSES).optional(),
  /** Draft or sent. */
  pending: booleanQuerySchema,
});
export type TransferQuery = z.input<typeof transferQuerySchema>;
