import {and, eq, getTableColumns} from 'drizzle-orm';

import {groupBy} from '../../collections';
import {matchAny} from '../../db/conditions';
import type {Executor} from '../../db/database';
import {members} from '../members/tables';
import {paymentCorrections, saleLines, saleReturnLines, saleReturns, sales} from './tables';

type AmendmentKey = 'saleId' | 'shiftId';

function listReturnLines(db: Executor, saleReturnIds: string[]) {
  return db
    .select({
      ...getTableColumns(saleReturnLines),
      variantId: saleLines.variantId,
      productName: saleLines.productName,
      attrs: saleLines.attrs,
      sku: saleLines.sku,
    })
    .from(saleReturnLines)
    .innerJoin(
      saleLines,
      and(
        eq(saleLines.saleId, saleReturnLines.saleId),
        eq(saleLines.id, saleReturnLines.saleLineId),
      ),
    )
    .where(matchAny(saleReturnLines.saleReturnId, saleReturnIds))
    .orderBy(saleReturnLines.position);
}

/** The returns whose keyField is one of ids, oldest first. */
export async function listSaleReturns(db: Executor, keyField: AmendmentKey, ids: string[]) {
  const rows = await db
    .select({
      ...getTableColumns(saleReturns),
      saleNumber: sales.number,
      memberName: members.displayName,
    })
    .from(saleReturns)
    .innerJoin(sales, eq(sales.id, saleReturns.saleId))
    .innerJoin(members, eq(members.id, saleReturns.memberId))
    .where(matchAny(saleReturns[keyField], ids))
    .orderBy(saleReturns.sequence);
  const returnIds = rows.map(row => row.id);
  const lines = returnIds.length > 0 ? await listReturnLines(db, returnIds) : [];
  const linesByReturnId = groupBy(lines, line => line.saleReturnId);
  return rows.map(row => ({...row, lines: linesByReturnId.get(row.id) ?? []}));
}

/** The payment corrections whose keyField is one of ids, oldest first. */
export function listPaymentCorrections(db: Executor, keyField: AmendmentKey, ids: string[]) {
  return db
    .select({
      ...getTableColumns(paymentCorrections),
      saleNumber: sales.number,
      memberName: members.displayName,
    })
    .from(paymentCorrections)
    .innerJoin(sales, eq(sales.id, paymentCorrections.saleId))
    .innerJoin(members, eq(members.id, paymentCorrections.memberId))
    .where(matchAny(paymentCorrections[keyField], ids))
    .orderBy(paymentCorrections.sequence);
}
