import {randomUUID} from 'node:crypto';

import {calculateCostTotal, getReceiptCode, type Sale, serializeAmount} from '@plumtill/domain';
import {sql} from 'drizzle-orm';

import {groupBy} from '../../collections';
import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {buildIncrement} from '../../db/increments';
import {prepareSql} from '../../db/statements';
import {buildInsert} from '../../db/unnest';
import {requireValue} from '../../errors';
import {branchCounters} from '../branches/tables';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {incrementRollups} from '../reports/incrementRollups';
import {incrementShiftTotals} from '../shifts/incrementShiftTotals';
import {applyStockMoves} from '../stock/stockWriter';
import {getChange} from './getSale';
import type {SaleDraft} from './saleDraft';
import {
  buildLedgerEntries,
  buildRollupIncrements,
  buildShiftIncrements,
  buildStockMoves,
} from './saleEffects';
import {saleLines, sales} from './tables';

type NewSaleRow = typeof sales.$inferInsert;
type NewLineRow = typeof saleLines.$inferInsert;

// One statement advances the counter and uses it, so its lock is not held for a round trip.
// input.number is relative to the branch's new lastSaleNumber.
const insertNumberedSales = prepareSql<
  {counters: (typeof branchCounters.$inferInsert)[]; sales: NewSaleRow[]; lines: NewLineRow[]},
  {id: string; number: number}
>(params => {
  const number = sql`input.number +
    (select last_sale_number from counters where counters.branch_id = input.branch_id)`;
  return sql`
    with counters as (
      ${buildIncrement(branchCounters, ['branchId'], params.counters)}
      returning branch_id, last_sale_number
    ), lines as (${buildInsert(saleLines, params.lines)})
    ${buildInsert(sales, params.sales, {number})} returning id, number`;
});

/** Numbers the rows of each branch in their given order, and returns the numbers by id. */
async function insertSales(
  tx: Transaction,
  rows: Omit<NewSaleRow, 'number'>[],
  lines: NewLineRow[],
): Promise<Map<string, number>> {
  const numberedSales = await insertNumberedSales(tx, {
    counters: rows.map(({businessId, branchId}) => ({businessId, branchId, lastSaleNumber: 1})),
    sales: [...groupBy(rows, row => row.branchId).values()].flatMap(branchRows =>
      branchRows.map((row, index) => ({...row, number: index + 1 - branchRows.length})),
    ),
    lines,
  });
  return new Map(numberedSales.map(sale => [sale.id, sale.number]));
}

function buildSaleRow({member, now}: MemberContext, draft: SaleDraft) {
  const {id, totals, lines} = draft;
  const costedLines = lines.map(({qty, variant}) => ({qty, unitCost: variant.avgCost}));
  return {
    id,
    businessId: member.businessId,
    branchId: draft.branch.id,
    warehouseId: draft.warehouseId,
    shiftId: draft.shift?.id ?? null,
    memberId: draft.shift?.memberId ?? member.id,
    source: draft.source,
    status: 'completed' as const,
    receiptCode: getReceiptCode(id),
    subtotal: serializeAmount(totals.subtotal),
    discount: serializeAmount(totals.discount),
    taxRatePct: draft.taxRatePct,
    tax: serializeAmount(totals.tax),
    total: serializeAmount(totals.total),
    costTotal: serializeAmount(calculateCostTotal(costedLines)),
    paidCash: draft.paidCash,
    paidCard: draft.paidCard,
    lineCount: lines.length,
    reviewReasons: draft.reviewReasons,
    needsReview: draft.reviewReasons.length > 0,
    soldAt: draft.soldAt,
    createdAt: now,
  };
}

function buildLineRows({member}: MemberContext, draft: SaleDraft) {
  return draft.lines.map(
    ({variant, qty, unitPrice, lineDiscount, taxable, shortfallQty = 0}, position) => ({
      id: randomUUID(),
      saleId: draft.id,
      businessId: member.businessId,
      position,
      qty,
      returnedQty: 0,
      shortfallQty,
      unitPrice,
      lineDiscount,
      taxable,
      variantId: variant.variantId,
      productName: variant.productName,
      attrs: variant.attrs,
      sku: variant.sku,
      trackStock: variant.trackStock,
      costVersion: variant.costVersion,
      unitCost: variant.avgCost,
      restockCost: variant.avgCost,
    }),
  );
}

/**
 * Stores the sales of the POS, a sync or an online order, with all their effects, in one round
 * trip. Returns them in the order of drafts.
 */
export async function createSales(
  tx: Transaction,
  context: MemberContext,
  drafts: SaleDraft[],
): Promise<Sale[]> {
  const newSales = drafts.map(draft => ({
    draft,
    row: buildSaleRow(context, draft),
    lines: buildLineRows(context, draft),
  }));
  const rows = newSales.map(sale => sale.row);
  const lineRows = newSales.flatMap(sale => sale.lines);
  const shiftIncrements = newSales.flatMap(buildShiftIncrements);
  const moves = newSales.flatMap(buildStockMoves);
  const rollups = newSales.map(buildRollupIncrements);
  const entries = newSales.flatMap(buildLedgerEntries);

  // Listed in lock order.
  const [, , , numbers] = await Promise.all([
    incrementShiftTotals(tx, shiftIncrements),
    applyStockMoves(tx, context, moves),
    incrementRollups(tx, context, {
      totals: rollups.flatMap(rollup => rollup.totals),
      variantTotals: rollups.flatMap(rollup => rollup.variantTotals),
    }),
    insertSales(tx, rows, lineRows),
    appendLedgerEntries(tx, context, entries),
  ]);

  return newSales.map(({draft, row, lines}) => ({
    ...row,
    lines,
    number: requireValue(numbers.get(row.id), 'sale number'),
    memberName: draft.shift?.memberName ?? context.member.displayName,
    change: getChange(row),
    reviewedAt: null,
    reviewedByName: null,
    reviewNote: null,
    returns: [],
    paymentCorrections: [],
  }));
}
