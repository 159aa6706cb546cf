import {eq} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {branches} from '../branches/tables';
import {getWarehouse} from './getWarehouse';
import {warehouses} from './tables';

/** Serializes changes to the warehouses of a branch, so exactly one stays the default. */
export async function lockBranchWarehouses(tx: Transaction, branchId: string) {
  await tx.select().from(branches).where(eq(branches.id, branchId)).for('no key update');
  return tx
    .select()
    .from(warehouses)
    .where(eq(warehouses.branchId, branchId))
    .orderBy(warehouses.sequence);
}

export async function lockWarehouse(tx: Transaction, member: AuthenticatedMember, id: string) {
  const {branchId} = await getWarehouse(tx, member, id);
  const branchWarehouses = await lockBranchWarehouses(tx, branchId);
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
