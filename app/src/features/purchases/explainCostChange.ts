import {type CostHistoryRecord, roundAmount, toDecimal} from '@plumtill/domain';

import {formatCount, formatQty} from '../../utils/formatNumber';

/** The arithmetic that leads from avgCostBefore to avgCostAfter, as text for the user. */
export function explainCostChange(
  record: CostHistoryRecord,
  formatCost: (cost: string) => string,
): string {
  const {kind, oldQty, qty, unitCost, avgCostBefore, avgCostAfter} = record;

  function formatEquation(isDecrease: boolean, change: string, newQty: number): string {
    const oldValue = `${formatQty(oldQty)} × ${formatCost(avgCostBefore)}`;
    return `(${oldValue} ${isDecrease ? '−' : '+'} ${change}) ÷ ${formatQty(newQty)} =\u00A0${formatCost(avgCostAfter)}`;
  }

  if (kind === 'manual') {
    return `Set to ${formatCost(avgCostAfter)}, with ${formatQty(oldQty)} in stock.`;
  }
  if (kind === 'cost_correction') {
    const correction = `${formatCount(qty, 'item')} at ${formatCost(unitCost)}, not ${formatCost(record.previousUnitCost ?? unitCost)}.`;
    const valueChange = roundAmount(toDecimal(avgCostAfter).minus(avgCostBefore).times(oldQty));
    const changeText = formatCost(valueChange.abs().toFixed());
    return valueChange.eq(0)
      ? `${correction} The value of your stock stays the same.`
      : `${correction} ${changeText} of the difference is still in stock:\n${formatEquation(valueChange.lt(0), changeText, oldQty)}`;
  }
  const movedValue = `${formatQty(Math.abs(qty))} × ${formatCost(unitCost)}`;
  if (oldQty + qty === 0) {
    return `${movedValue} went back and none were left, so the average stays.`;
  }
  if (kind === 'supplier_return' && !toDecimal(record.costVariance).eq(0)) {
    return `${movedValue} went back. Taking that out would give the ${formatQty(oldQty + qty)} left a cost you never paid, so the average stays.`;
  }
  return formatEquation(qty < 0, movedValue, oldQty + qty);
}
