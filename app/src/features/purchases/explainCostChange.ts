import {type CostHistoryRecord, toDecimal} from '@plumtill/domain';

import {formatCount, formatQty} from '../../utils/formatNumber';

/** The arithmetic that leads from avgCostBefore to avgCostAfter, as text for the user. */
export function explainCostChange(
  record: CostHistoryRecord,
  formatCost: (cost: string) => string,
): string {
  const {kind, oldQty, qty, unitCost, avgCostBefore, avgCostAfter} = record;
  if (kind === 'manual') {
    return `Set to ${formatCost(avgCostAfter)}, with ${formatQty(oldQty)} in stock.`;
  }
  if (kind === 'cost_correction') {
    const previousUnitCost = formatCost(record.previousUnitCost ?? unitCost);
    return `${formatCount(qty, 'item')} cost ${formatCost(unitCost)} each, not ${previousUnitCost}. The steps below, redone at that cost, give ${formatCost(avgCostAfter)}.`;
  }
  const movedValue = `${formatQty(Math.abs(qty))} × ${formatCost(unitCost)}`;
  if (oldQty + qty === 0) {
    return `${movedValue} went back and none were left, so the average stays.`;
  }
  if (kind === 'supplier_return' && !toDecimal(record.costVariance).eq(0)) {
    return `${movedValue} went back. Taking that out would give the ${formatQty(oldQty + qty)} left a cost you never paid, so the average stays.`;
  }
  const oldValue = `${formatQty(oldQty)} × ${formatCost(avgCostBefore)}`;
  return `(${oldValue} ${qty < 0 ? '−' : '+'} ${movedValue}) ÷ ${formatQty(oldQty + qty)} =\u00A0${formatCost(avgCostAfter)}`;
}
