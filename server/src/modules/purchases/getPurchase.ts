import type {Purchase, PurchaseLine} from '@plumtill/domain';
import {eq, getTableColumns} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {assertStatus, ConflictError, createUnknownIdError} from '../../errors';
import {members} from '../members/tables';
import {products, variants} from '../products/tables';
import {assertDistinctLines, VARIANT_REFERENCE_COLUMNS} from '../stock/documentLines';
import {getWarehouse, type WarehouseRow} from '../warehouses/getWarehouse';
import {warehouses} from '../warehouses/tables';
import {costCorrections, purchaseLines, purchases, supplierReturns} from './tables';

type IdParams = Placeholders<{id: string}>;
type PurchaseRow = typeof purchases.$inferSelect;

export interface LockedPurchase extends PurchaseRow {
  warehouse: WarehouseRow;
  lines: PurchaseLine[];
}

export const backorders = alias(purchases, 'backorders');

const selectPurchase = prepareQuery((db, params: IdParams) =>
  db
    .select({
      ...getTableColumns(purchases),
      warehouseName: warehouses.name,
      backorderId: backorders.id,
      receivedByName: members.displayName,
    })
    .from(purchases)
    .innerJoin(warehouses, eq(warehouses.id, purchases.warehouseId))
    .leftJoin(backorders, eq(backorders.backorderOfId, purchases.id))
    .leftJoin(members, eq(members.id, purchases.receivedBy))
    .where(eq(purchases.id, params.id)),
);

const selectPurchaseForUpdate = prepareQuery((db, params: IdParams) =>
  db.select().from(purchases).where(eq(purchases.id, params.id)).for('no key update'),
);

const selectLines = prepareQuery((db, params: IdParams) =>
  db
    .select({
      ...getTableColumns(purchaseLines),
      ...VARIANT_REFERENCE_COLUMNS,
      barcode: variants.barcode,
    })
    .from(purchaseLines)
    .innerJoin(variants, eq(variants.id, purchaseLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(eq(purchaseLines.purchaseId, params.id))
    .orderBy(purchaseLines.position),
);

const selectReturns = prepareQuery((db, params: IdParams) =>
  db
    .select({...getTableColumns(supplierReturns), memberName: members.displayName})
    .from(supplierReturns)
    .innerJoin(members, eq(members.id, supplierReturns.memberId))
    .where(eq(supplierReturns.purchaseId, params.id))
    .orderBy(supplierReturns.sequence),
);

const selectCorrections = prepareQuery((db, params: IdParams) =>
  db
    .select({...getTableColumns(costCorrections), memberName: members.displayName})
    .from(costCorrections)
    .innerJoin(members, eq(members.id, costCorrections.memberId))
    .where(eq(costCorrections.purchaseId, params.id))
    .orderBy(costCorrections.sequence),
);

function requireAccessibleRow<Row extends PurchaseRow>(
  member: AuthenticatedMember,
  id: string,
  [row]: Row[],
): Row {
  if (row?.businessId !== member.businessId) {
    throw createUnknownIdError('purchase', id);
  }
  assertBranchAccess(member, row.branchId);
  return row;
}

export async function getPurchase(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<Purchase> {
  const purchase = requireAccessibleRow(member, id, await selectPurchase(db, {id}));
  const [lines, returns, corrections] = await Promise.all([
    selectLines(db, {id}),
    selectReturns(db, {id}),
    selectCorrections(db, {id}),
  ]);
  return {...purchase, lines, returns, costCorrections: corrections};
}

/** 409 unless the purchase has expectedStatus once the lock is held. */
export async function lockPurchase(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
  expectedStatus: Purchase['status'],
): Promise<LockedPurchase> {
  const purchase = requireAccessibleRow(member, id, await selectPurchaseForUpdate(tx, {id}));
  if (purchase.status === 'received' && expectedStatus === 'draft') {
    throw new ConflictError('already_received', `purchaseId ${id} has status received`);
  }
  assertStatus('purchase', purchase, [expectedStatus]);
  const [warehouse, lines] = await Promise.all([
    getWarehouse(tx, member, purchase.warehouseId),
    selectLines(tx, {id}),
  ]);
  return {...purchase, warehouse, lines};
}

/** Pairs each line of a request with its purchase line; 422 for an unknown or repeated id. */
export function matchPurchaseLines<Input extends {purchaseLineId: string}>(
  purchase: LockedPurchase,
  inputs: readonly Input[],
): {line: PurchaseLine; input: Input}[] {
  assertDistinctLines(inputs, 'purchaseLineId');
  const linesById = new Map(purchase.lines.map(line => [line.id, line]));
  return inputs.map((input, index) => {
    const line = linesById.get(input.purchaseLineId);
    if (!line) {
      throw createUnknownIdError('line', input.purchaseLineId, `lines.${index}.purchaseLineId`);
    }
    return {line, input};
  });
}
