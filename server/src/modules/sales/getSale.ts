import {calculateChange, canViewAllSales, type Sale, serializeAmount} from '@plumtill/domain';
import {eq, getTableColumns} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import {groupBy} from '../../collections';
import type {AuthenticatedMember} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Executor, Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {createUnknownIdError, ForbiddenError} from '../../errors';
import {members} from '../members/tables';
import {listPaymentCorrections, listSaleReturns} from './saleAmendments';
import {saleLines, sales} from './tables';

export type SaleRow = typeof sales.$inferSelect;
export type SaleLineRow = typeof saleLines.$inferSelect;

const reviewers = alias(members, 'reviewers');

const selectSales = prepareQuery((db, params: Placeholders<{ids: string[]}>) =>
  db
    .select({
      ...getTableColumns(sales),
      memberName: members.displayName,
      reviewedByName: reviewers.displayName,
    })
    .from(sales)
    .innerJoin(members, eq(members.id, sales.memberId))
    .leftJoin(reviewers, eq(reviewers.id, sales.reviewedBy))
    .where(matchAny(sales.id, params.ids)),
);

const selectSaleForUpdate = prepareQuery((db, params: Placeholders<{id: string}>) =>
  db.select().from(sales).where(eq(sales.id, params.id)).for('no key update'),
);

export const selectSaleLines = prepareQuery((db, params: Placeholders<{saleIds: string[]}>) =>
  db
    .select()
    .from(saleLines)
    .where(matchAny(saleLines.saleId, params.saleIds))
    .orderBy(saleLines.position),
);

export function getChange(sale: Pick<SaleRow, 'total' | 'paidCash' | 'paidCard'>): string {
  return serializeAmount(calculateChange(sale.total, sale));
}

/** Whole sales, in no particular order. The caller checks access. */
export async function loadSales(db: Executor, ids: string[]): Promise<(Sale & SaleRow)[]> {
  if (ids.length === 0) {
    return [];
  }
  const getSaleId = (row: {saleId: string}) => row.saleId;
  const rows = await selectSales(db, {ids});
  const lines = groupBy(await selectSaleLines(db, {saleIds: ids}), getSaleId);
  const returns = groupBy(await listSaleReturns(db, 'saleId', ids), getSaleId);
  const corrections = groupBy(await listPaymentCorrections(db, 'saleId', ids), getSaleId);
  return rows.map(row => ({
    ...row,
    change: getChange(row),
    lines: lines.get(row.id) ?? [],
    returns: returns.get(row.id) ?? [],
    paymentCorrections: corrections.get(row.id) ?? [],
  }));
}

function requireReadableSale<Row extends SaleRow>(
  member: AuthenticatedMember,
  id: string,
  [sale]: Row[],
): Row {
  if (sale?.businessId !== member.businessId) {
    throw createUnknownIdError('sale', id);
  }
  assertBranchAccess(member, sale.branchId);
  if (sale.memberId !== member.id && !canViewAllSales(member)) {
    throw new ForbiddenError(
      'permission_denied',
      `memberId ${member.id} may not read the sales of other members`,
    );
  }
  return sale;
}

export async function getSale(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<Sale> {
  return requireReadableSale(member, id, await loadSales(db, [id]));
}

export async function lockSale(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
): Promise<SaleRow> {
  return requireReadableSale(member, id, await selectSaleForUpdate(tx, {id}));
}
