import {canAccessBranch, type Transfer} from '@plumtill/domain';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {assertStatus, createUnknownIdError} from '../../errors';
import {branches} from '../branches/tables';
import {members} from '../members/tables';
import {products, variants} from '../products/tables';
import {selectLinePreview, VARIANT_REFERENCE_COLUMNS} from '../stock/documentLines';
import {warehouses} from '../warehouses/tables';
import {transferLines, transfers} from './tables';

export const fromWarehouses = alias(warehouses, 'from_warehouses');
export const toWarehouses = alias(warehouses, 'to_warehouses');
const fromBranches = alias(branches, 'from_branches');
const toBranches = alias(branches, 'to_branches');

export function selectTransfers(db: Executor) {
  return db
    .select({
      ...getTableColumns(transfers),
      ...selectLinePreview(transferLines.transferId, transfers.id),
      fromWarehouseName: fromWarehouses.name,
      fromBranchId: fromBranches.id,
      fromBranchName: fromBranches.name,
      toWarehouseName: toWarehouses.name,
      toBranchId: toBranches.id,
      toBranchName: toBranches.name,
      createdByName: members.displayName,
    })
    .from(transfers)
    .innerJoin(fromWarehouses, eq(fromWarehouses.id, transfers.fromWarehouseId))
    .innerJoin(fromBranches, eq(fromBranches.id, fromWarehouses.branchId))
    .innerJoin(toWarehouses, eq(toWarehouses.id, transfers.toWarehouseId))
    .innerJoin(toBranches, eq(toBranches.id, toWarehouses.branchId))
    .innerJoin(members, eq(members.id, transfers.createdBy));
}

/** Needs access to the source or the destination branch. */
export async function getTransfer(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<Transfer> {
  const [transfer] = await selectTransfers(db).where(eq(transfers.id, id));
  if (transfer?.businessId !== member.businessId) {
    throw createUnknownIdError('transfer', id);
  }
  if (!canAccessBranch(member, transfer.toBranchId)) {
    assertBranchAccess(member, transfer.fromBranchId);
  }
  const lines = await db
    .select({...getTableColumns(transferLines), ...VARIANT_REFERENCE_COLUMNS})
    .from(transferLines)
    .innerJoin(variants, eq(variants.id, transferLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .where(eq(transferLines.transferId, id))
    .orderBy(transferLines.position);
  return {...transfer, lines};
}

/** 403 without access to the branch in branchField; 409 unless the status is one of statuses. */
export async function lockTransfer(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
  branchField: 'fromBranchId' | 'toBranchId',
  statuses: Transfer['status'][],
): Promise<Transfer> {
  await tx
    .select({id: transfers.id})
    .from(transfers)
    .where(and(eq(transfers.id, id), eq(transfers.businessId, member.businessId)))
    .for('no key update');
  const transfer = await getTransfer(tx, member, id);
  assertBranchAccess(member, transfer[branchField]);
  assertStatus('transfer', transfer, statuses);
  return transfer;
}
