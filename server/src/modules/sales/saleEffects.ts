import {calculateLineTotal, calculateNetCash, serializeAmount, sumQty} from '@plumtill/domain';

import {getLocalDate} from '../../localDate';
import type {NewLedgerEntry} from '../ledger/appendLedgerEntries';
import type {RollupIncrements} from '../reports/incrementRollups';
import type {ShiftIncrement} from '../shifts/incrementShiftTotals';
import type {NewStockMove} from '../stock/stockWriter';
import {listStockLines, type SaleDraft} from './saleDraft';

const SHORTFALL_REASON = 'More was sold offline than was in stock';

/** A draft with the figures of its stored row. */
interface NewSale {
  draft: SaleDraft;
  row: {memberId: string; tax: string; total: string; costTotal: string};
}

/** The cash of a late sale was in the closing count unless it was sold after the close. */
export function isSoldAfterClose(soldAt: string, closedAt: string | null): boolean {
  return closedAt !== null && soldAt > closedAt;
}

function getNetCash(draft: SaleDraft): string {
  return serializeAmount(calculateNetCash(draft.totals.total, draft));
}

export function buildShiftIncrements({draft}: NewSale): ShiftIncrement[] {
  if (!draft.shift) {
    return [];
  }
  const {id, closedAt} = draft.shift;
  const netCash = getNetCash(draft);
  if (!closedAt) {
    return [{id, saleCount: 1, cashSales: netCash, cardSales: draft.paidCard}];
  }
  return isSoldAfterClose(draft.soldAt, closedAt)
    ? [{id, lateSaleCount: 1, uncountedCash: netCash}]
    : [{id, lateSaleCount: 1, lateCountedCash: netCash}];
}

export function buildStockMoves({draft, row}: NewSale): NewStockMove[] {
  return listStockLines(draft).flatMap(({warehouseId, variantId, line}) => {
    const saleMove: NewStockMove = {
      warehouseId,
      variantId,
      kind: 'sale',
      delta: -line.qty,
      refId: draft.id,
      unitCost: line.variant.avgCost,
      createdBy: row.memberId,
    };
    return line.shortfallQty
      ? [
          {...saleMove, kind: 'adjust', delta: line.shortfallQty, reason: SHORTFALL_REASON},
          saleMove,
        ]
      : [saleMove];
  });
}

export function buildRollupIncrements({draft, row}: NewSale): RollupIncrements {
  const branchId = draft.branch.id;
  const date = getLocalDate(draft.soldAt, draft.branch.timeZone);
  const {memberId, total, tax, costTotal} = row;
  const qtySold = sumQty(draft.lines);
  const payments =
    draft.source === 'online'
      ? {onlineTotal: total}
      : {cashTotal: getNetCash(draft), cardTotal: draft.paidCard};
  return {
    totals: [
      {
        branchId,
        date,
        memberId,
        saleCount: 1,
        salesTotal: total,
        tax,
        costTotal,
        qtySold,
        ...payments,
      },
    ],
    variantTotals: draft.lines.map(line => ({
      branchId,
      date,
      memberId,
      variantId: line.variant.variantId,
      productId: line.variant.productId,
      qtySold: line.qty,
      netSales: serializeAmount(calculateLineTotal(line)),
    })),
  };
}

export function buildLedgerEntries({draft, row}: NewSale): NewLedgerEntry[] {
  const {id, branch, shift, soldAt} = draft;
  const entries: NewLedgerEntry[] = [
    {branchId: branch.id, kind: 'sale', amount: row.total, refId: id, createdAt: soldAt},
  ];
  // The close booked this cash as a surplus, so the sale entry alone would count it twice.
  if (
    shift?.closedAt &&
    !isSoldAfterClose(soldAt, shift.closedAt) &&
    draft.paidCard !== row.total
  ) {
    entries.push({
      branchId: branch.id,
      kind: 'cash_diff',
      amount: `-${getNetCash(draft)}`,
      refId: shift.id,
      note: 'An offline sale explains this part of the count',
      createdAt: shift.closedAt,
    });
  }
  return entries;
}
