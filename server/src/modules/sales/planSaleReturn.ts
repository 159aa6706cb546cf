import {
  calculateCostTotal,
  calculateMaxRefundCard,
  calculateRefund,
  type createSaleReturnSchema,
  isCashRefundOfCardPayment,
  serializeAmount,
  sumQty,
} from '@plumtill/domain';
import type {z} from 'zod';

import {groupBy} from '../../collections';
import {ValidationError} from '../../errors';
import {assertReturnable} from '../stock/documentLines';
import type {SaleLineRow, SaleRow} from './getSale';

export type SaleReturnInput = z.output<typeof createSaleReturnSchema>;
export type SaleReturnPlan = ReturnType<typeof planSaleReturn>;

interface ReturnableSale extends SaleRow {
  lines: SaleLineRow[];
  returns: {refundCash: string; refundCard: string}[];
}

function attachSaleLines(sale: ReturnableSale, returnLines: SaleReturnInput['lines']) {
  const saleLinesById = new Map(sale.lines.map(line => [line.id, line]));
  return returnLines.map((line, index) => {
    const saleLine = saleLinesById.get(line.saleLineId);
    if (!saleLine) {
      throw new ValidationError(
        {[`lines.${index}.saleLineId`]: 'This item is not part of the sale'},
        `saleLineId ${line.saleLineId} is not a line of saleId ${sale.id}`,
      );
    }
    return {...line, saleLine};
  });
}

/** The sale's lines as they are after the return. */
function applyReturnLines(
  sale: ReturnableSale,
  returnLines: SaleReturnInput['lines'],
): SaleLineRow[] {
  const returnLinesById = groupBy(returnLines, line => line.saleLineId);
  return sale.lines.map(saleLine => {
    const lines = returnLinesById.get(saleLine.id) ?? [];
    const requestedQty = sumQty(lines);
    assertReturnable(saleLine, requestedQty);
    return {
      ...saleLine,
      returnedQty: saleLine.returnedQty + requestedQty,
      restockedQty: saleLine.restockedQty + sumQty(lines.filter(line => line.restock)),
    };
  });
}

/** Rounds the cumulative cost, so partial returns reverse exactly the sale's costTotal. */
function calculateReversedCost(lines: SaleLineRow[]) {
  return calculateCostTotal(
    lines.map(line => ({qty: line.restockedQty, unitCost: line.restockCost})),
  );
}

/** Checks input against the sale, and computes every figure of the return. */
export function planSaleReturn(sale: ReturnableSale, input: SaleReturnInput) {
  const returnLines = attachSaleLines(sale, input.lines);
  const updatedSaleLines = applyReturnLines(sale, returnLines);
  const {lines, tax, total} = calculateRefund(sale, returnLines);

  const maxRefundCard = calculateMaxRefundCard(sale, total);
  if (maxRefundCard.lt(input.refundCard)) {
    throw new ValidationError({
      refundCard: `At most ${serializeAmount(maxRefundCard)} can go back to the card`,
    });
  }
  const refundCash = total.minus(input.refundCard);

  return {
    lines,
    updatedSaleLines,
    qty: sumQty(lines),
    tax,
    total,
    refundCash,
    costTotal: calculateReversedCost(updatedSaleLines).minus(calculateReversedCost(sale.lines)),
    isCashRefundOfCardPayment: isCashRefundOfCardPayment(sale, refundCash),
    isFullyReturned: updatedSaleLines.every(line => line.returnedQty === line.qty),
  };
}
