import {and, eq, getTableColumns} from 'drizzle-orm';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember} from '../../context';
import type {Executor} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {ConflictError, createUnknownIdError} from '../../errors';
import {branches} from '../branches/tables';
import {warehouses} from './tables';

export function selectWarehouses(db: Executor) {
  return db
    .select({
      ...getTableColumns(warehouses),
      branchName: branches.name,
      branchArchived: branches.archived,
      currency: branches.currency,
      timeZone: branches.timeZone,
    })
    .from(warehouses)
    .innerJoin(branches, eq(branches.id, warehouses.branchId));
}

export type WarehouseRow = Awaited<ReturnType<typeof selectWarehouses>>[number];

const selectWarehouse = prepareQuery((db, params: Placeholders<{id: string}>) =>
  selectWarehouses(db).where(eq(warehouses.id, params.id)),
);

const selectSalesWarehouse = prepareQuery((db, params: Placeholders<{branchId: string}>) =>
  db
    .select({id: warehouses.id})
    .from(warehouses)
    .where(and(eq(warehouses.branchId, params.branchId), warehouses.isDefaultSales)),
);

/** Any warehouse of the member's business. Pass fieldPath when id came from the request body. */
export async function getBusinessWarehouse(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<WarehouseRow> {
  const [warehouse] = await selectWarehouse(db, {id});
  if (warehouse?.businessId !== member.businessId) {
    throw createUnknownIdError('warehouse', id, fieldPath);
  }
  return warehouse;
}

/** Also checks the member's access to the warehouse's branch. */
export async function getWarehouse(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<WarehouseRow> {
  const warehouse = await getBusinessWarehouse(db, member, id, fieldPath);
  assertBranchAccess(member, warehouse.branchId);
  return warehouse;
}

export async function getSalesWarehouseId(db: Executor, branchId: string): Promise<string> {
  const [warehouse] = await selectSalesWarehouse(db, {branchId});
  if (!warehouse) {
    throw new ConflictError('no_sales_warehouse', `branchId ${branchId} has no sales warehouse`);
  }
  return warehouse.id;
}
