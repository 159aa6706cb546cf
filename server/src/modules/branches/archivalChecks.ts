import {type Branch, PENDING_ORDER_STATUSES} from '@plumtill/domain';
import {and, eq, inArray, or, type SQL} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {ValidationError} from '../../errors';
import {onlineOrders} from '../onlineOrders/tables';
import {shifts} from '../shifts/tables';
import {transfers} from '../transfers/tables';
import {warehouses} from '../warehouses/tables';
import {branches} from './tables';

/** Records that cannot be completed at an archived branch or warehouse. */
const PENDING_RECORDS = {
  shift: {table: shifts, fieldError: 'Close its open shifts first'},
  order: {table: onlineOrders, fieldError: 'Fulfil or reject its online orders first'},
  transfer: {table: transfers, fieldError: 'Receive or cancel its sent transfers first'},
};

async function assertNonePending(
  tx: Transaction,
  entityName: keyof typeof PENDING_RECORDS,
  condition: SQL | undefined,
): Promise<void> {
  const {table, fieldError} = PENDING_RECORDS[entityName];
  const rowCount = await tx.$count(table, condition);
  if (rowCount > 0) {
    throw new ValidationError(
      {archived: fieldError},
      `archived must stay false while the pending ${entityName} count is ${rowCount}`,
    );
  }
}

/** 422 while stock is in transit from or to a warehouse that matches warehouseCondition. */
export function assertNoSentTransfers(
  tx: Transaction,
  businessId: string,
  warehouseCondition: SQL,
): Promise<void> {
  const warehouseIds = tx.select({id: warehouses.id}).from(warehouses).where(warehouseCondition);
  const condition = and(
    eq(transfers.businessId, businessId),
    eq(transfers.status, 'sent'),
    or(
      inArray(transfers.fromWarehouseId, warehouseIds),
      inArray(transfers.toWarehouseId, warehouseIds),
    ),
  );
  return assertNonePending(tx, 'transfer', condition);
}

export async function assertBranchArchivable(
  tx: Transaction,
  {id, businessId}: Branch,
): Promise<void> {
  // Waits for the transactions that read `archived` under `key share`, and blocks later ones.
  await tx.select({id: branches.id}).from(branches).where(eq(branches.id, id)).for('update');
  await assertNonePending(tx, 'shift', and(eq(shifts.branchId, id), eq(shifts.status, 'open')));
  await assertNonePending(
    tx,
    'order',
    and(eq(onlineOrders.branchId, id), inArray(onlineOrders.status, PENDING_ORDER_STATUSES)),
  );
  await assertNoSentTransfers(tx, businessId, eq(warehouses.branchId, id));
}
