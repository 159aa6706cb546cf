import {eq} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {lockBranch} from '../branches/lockBranch';
import {getWarehouse} from './getWarehouse';
import {warehouses} from './tables';

export function listBranchWarehouses(tx: Transaction, branchId: string) {
  return tx
    .select()
    .from(warehouses)
    .where(eq(warehouses.branchId, branchId))
    .orderBy(warehouses.sequence);
}

/** Locks the branch, so exactly one of its warehouses stays the default. */
export async function lockWarehouse(tx: Transaction, member: AuthenticatedMember, id: string) {
  const {branchId} = await getWarehouse(tx, member, id);
  await lockBranch(tx, member, branchId);
  const branchWarehouses = await listBranchWarehouses(tx, branchId);
  const warehouse = await getWarehouse(tx, member, id);
  return {warehouse, siblings: branchWarehouses.filter(sibling => sibling.id !== id)};
}

/** Two statements, because the unique index is checked row by row. */
export async function setDefaultSalesWarehouse(
  tx: Transaction,
  {id, branchId}: {id: string; branchId: string},
): Promise<void> {
  await tx.update(warehouses).set({isDefaultSales: false}).where(eq(warehouses.branchId, branchId));
  await tx.update(warehouses).set({isDefaultSales: true}).where(eq(warehouses.id, id));
}
