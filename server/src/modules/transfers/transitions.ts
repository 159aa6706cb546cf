import type {Transfer} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {getLockedVariant, type LockedVariants, lockVariants} from '../stock/lockVariants';
import {applyStockMoves, assertStockAvailable, lockStockLevels} from '../stock/stockWriter';
import {assertWarehouseActive} from '../warehouses/activeWarehouse';
import {getWarehouse} from '../warehouses/getWarehouse';
import {validateDraft} from './drafts';
import {lockTransfer} from './getTransfer';
import {transfers} from './tables';

async function moveStock(
  tx: Transaction,
  context: MemberContext,
  transfer: Transfer,
  variants: LockedVariants,
  {kind, warehouseId}: {kind: 'transfer_out' | 'transfer_in'; warehouseId: string},
): Promise<void> {
  const isOutgoing = kind === 'transfer_out';
  const lines = transfer.lines.map(({variantId, qty}) => ({warehouseId, variantId, qty}));
  const getLevel = await lockStockLevels(tx, context.member, lines);
  if (isOutgoing) {
    assertStockAvailable(getLevel, variants, lines);
  }
  const moves = lines.map(({qty, ...key}) => ({
    ...key,
    kind,
    refId: transfer.id,
    delta: isOutgoing ? -qty : qty,
    unitCost: getLockedVariant(variants, key.variantId).avgCost,
  }));
  await applyStockMoves(tx, context, moves);
}

/** Ends the transit, at the destination or back at the source. */
async function moveStockInto(
  tx: Transaction,
  context: MemberContext,
  transfer: Transfer,
  warehouseId: string,
): Promise<void> {
  await assertWarehouseActive(tx, await getWarehouse(tx, context.member, warehouseId), 'root');
  const variantIds = transfer.lines.map(line => line.variantId);
  const variants = await lockVariants(tx, context.member, variantIds, 'share');
  await moveStock(tx, context, transfer, variants, {kind: 'transfer_in', warehouseId});
}

async function updateStatus(
  tx: Transaction,
  transfer: Transfer,
  change: Pick<Transfer, 'status'> & Partial<Pick<Transfer, 'sentAt' | 'receivedAt'>>,
): Promise<Transfer> {
  await tx.update(transfers).set(change).where(eq(transfers.id, transfer.id));
  return {...transfer, ...change};
}

export function sendTransfer(context: MemberContext, id: string): Promise<Transfer> {
  return runTransaction(context.db, async tx => {
    const transfer = await lockTransfer(tx, context.member, id, 'fromBranchId', ['draft']);
    const variants = await validateDraft(tx, context.member, transfer);
    await moveStock(tx, context, transfer, variants, {
      kind: 'transfer_out',
      warehouseId: transfer.fromWarehouseId,
    });
    return updateStatus(tx, transfer, {status: 'sent', sentAt: context.now});
  });
}

export function receiveTransfer(context: MemberContext, id: string): Promise<Transfer> {
  return runTransaction(context.db, async tx => {
    const transfer = await lockTransfer(tx, context.member, id, 'toBranchId', ['sent']);
    await moveStockInto(tx, context, transfer, transfer.toWarehouseId);
    return updateStatus(tx, transfer, {status: 'received', receivedAt: context.now});
  });
}

export function cancelTransfer(context: MemberContext, id: string): Promise<Transfer> {
  return runTransaction(context.db, async tx => {
    const transfer = await lockTransfer(tx, context.member, id, 'fromBranchId', ['draft', 'sent']);
    if (transfer.status === 'sent') {
      await moveStockInto(tx, context, transfer, transfer.fromWarehouseId);
    }
    return updateStatus(tx, transfer, {status: 'cancelled'});
  });
}
