import type {createTransferSchema, Transfer, updateTransferSchema} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {AuthenticatedMember, MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {buildInsert} from '../../db/unnest';
import {ValidationError} from '../../errors';
import {lockLineVariants} from '../stock/documentLines';
import type {LockedVariants} from '../stock/lockVariants';
import {assertWarehouseActive} from '../warehouses/activeWarehouse';
import {getBusinessWarehouse, getWarehouse} from '../warehouses/getWarehouse';
import {getTransfer, lockTransfer} from './getTransfer';
import {transferLines, transfers} from './tables';

type DraftInput = z.output<typeof updateTransferSchema>;

/** Checks the warehouses and the lines, on saving and again on sending, and locks the variants. */
export async function validateDraft(
  tx: Transaction,
  member: AuthenticatedMember,
  draft: DraftInput,
): Promise<LockedVariants> {
  const source = await getWarehouse(tx, member, draft.fromWarehouseId, 'fromWarehouseId');
  const destination = await getBusinessWarehouse(tx, member, draft.toWarehouseId, 'toWarehouseId');
  await assertWarehouseActive(tx, source, 'fromWarehouseId');
  await assertWarehouseActive(tx, destination, 'toWarehouseId');
  if (destination.currency !== source.currency) {
    throw new ValidationError(
      {
        toWarehouseId: `${destination.branchName} sells in ${destination.currency}, not ${source.currency}`,
      },
      `toWarehouseId ${destination.id} has currency ${destination.currency}, expected ${source.currency}`,
    );
  }
  return lockLineVariants(tx, member, draft.lines, source.currency);
}

async function saveDraft(
  tx: Transaction,
  {member, now}: MemberContext,
  id: string,
  input: DraftInput,
): Promise<Transfer> {
  await validateDraft(tx, member, input);
  const {businessId} = member;
  const warehouseIds = {fromWarehouseId: input.fromWarehouseId, toWarehouseId: input.toWarehouseId};
  await tx
    .insert(transfers)
    .values({...warehouseIds, id, businessId, createdBy: member.id, createdAt: now})
    .onConflictDoUpdate({target: transfers.id, set: warehouseIds});
  await tx.delete(transferLines).where(eq(transferLines.transferId, id));
  const lineRows = input.lines.map((line, position) => ({
    ...line,
    businessId,
    transferId: id,
    position,
  }));
  await tx.execute(buildInsert(transferLines, lineRows));
  return getTransfer(tx, member, id);
}

export function createTransfer(
  context: MemberContext,
  input: z.output<typeof createTransferSchema>,
): Promise<Creation<Transfer>> {
  return createIdempotently(context, {
    id: input.id,
    entityName: 'transfer',
    content: input,
    load: (tx, id) => getTransfer(tx, context.member, id),
    create: (tx, id) => saveDraft(tx, context, id, input),
  });
}

export function updateTransfer(
  context: MemberContext,
  id: string,
  input: DraftInput,
): Promise<Transfer> {
  return runTransaction(context.db, async tx => {
    await lockTransfer(tx, context.member, id, 'fromBranchId', ['draft']);
    return saveDraft(tx, context, id, input);
  });
}

export function deleteTransfer({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    await lockTransfer(tx, member, id, 'fromBranchId', ['draft']);
    await tx.delete(transfers).where(eq(transfers.id, id));
  });
}
