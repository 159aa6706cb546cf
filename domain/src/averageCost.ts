import {type Decimal, type DecimalSource, roundCost, sumDecimals, toDecimal} from './money';
import {calculateCostTotal} from './saleTotals';

export interface CostedQty {
  qty: number;
  unitCost: DecimalSource;
}

export function sumQty(lines: readonly {qty: number}[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

/** Applies all incoming lines as one step, so the result is rounded once. */
export function calculateAverageCost(
  oldQty: number,
  oldAvgCost: DecimalSource,
  incomingLines: readonly CostedQty[],
): Decimal {
  const lines = [{qty: oldQty, unitCost: oldAvgCost}, ...incomingLines];
  const combinedQty = sumQty(lines);
  if (combinedQty === 0) {
    return roundCost(incomingLines.at(-1)?.unitCost ?? oldAvgCost);
  }
  return roundCost(
    sumDecimals(lines, line => toDecimal(line.unitCost).times(line.qty)).div(combinedQty),
  );
}

export function calculatePurchaseTotal(
  lines: readonly CostedQty[],
  otherCharges: DecimalSource,
): Decimal {
  return calculateCostTotal(lines).plus(otherCharges);
}

interface ReceivedLine extends CostedQty {
  id: string;
  returnedQty: number;
}

function calculateKeptCost(lines: readonly ReceivedLine[]): Decimal {
  const returnedLines = lines.map(({returnedQty, unitCost}) => ({qty: returnedQty, unitCost}));
  return calculateCostTotal(lines).minus(calculateCostTotal(returnedLines));
}

/**
 * What the supplier owes when changedLines replace the lines with their ids, by a return or a cost
 * correction. Rounding is cumulative, so returning everything credits exactly what was paid.
 */
export function calculateSupplierCredit(
  lines: readonly ReceivedLine[],
  changedLines: readonly ReceivedLine[],
): Decimal {
  const changedLinesById = new Map(changedLines.map(line => [line.id, line]));
  const updatedLines = lines.map(line => changedLinesById.get(line.id) ?? line);
  return calculateKeptCost(lines).minus(calculateKeptCost(updatedLines));
}
