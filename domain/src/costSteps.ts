import {calculateAverageCost, type CostedQty, sumQty} from './averageCost';
import {
  type Decimal,
  type DecimalSource,
  getMaxDecimal,
  getMinDecimal,
  roundAmount,
  sumDecimals,
  toDecimal,
  ZERO,
} from './money';
import type {CostChangeKind} from './schemas/costHistory';

/** The reverse formula magnifies the rounding of avgCost, which can push a valid result out of bounds. */
const AVG_COST_ROUNDING_TOLERANCE = toDecimal('0.00001');

interface CostState {
  avgCost: DecimalSource;
  /** The highest cost that was entered or paid, which bounds the reverse formula. */
  highestCost: DecimalSource;
  /** The unitCost of the latest received purchase line. */
  lastCost: DecimalSource | null;
}

/** Quantities are positive for every kind. A manual step has one line, whose unitCost it sets. */
interface CostStep<Line = CostedQty> {
  kind: CostChangeKind;
  oldQty: number;
  lines: readonly Line[];
}

export interface CostStepResult extends CostState {
  costVariance: Decimal;
}

/** A line of a sale return costs the avgCost of the history version that it was sold at. */
export type RecordedCostLine = CostedQty | {qty: number; soldAtVersion: number};

interface CorrectedCostLine extends CostedQty {
  previousUnitCost: DecimalSource;
}

function reverseAverageCost(state: CostState, {oldQty, lines}: CostStep): CostStepResult {
  const remainingQty = oldQty - sumQty(lines);
  if (remainingQty > 0) {
    const outgoingLines = lines.map(line => ({...line, qty: -line.qty}));
    const unboundedCost = calculateAverageCost(oldQty, state.avgCost, outgoingLines);
    const avgCost = getMinDecimal(getMaxDecimal(unboundedCost, 0), state.highestCost);
    const excessValue = unboundedCost.minus(avgCost).times(remainingQty);
    if (excessValue.abs().lte(AVG_COST_ROUNDING_TOLERANCE.times(oldQty))) {
      return {...state, avgCost, costVariance: roundAmount(excessValue)};
    }
  }
  const costVariance = sumDecimals(lines, line =>
    toDecimal(state.avgCost).minus(line.unitCost).times(line.qty),
  );
  return {...state, costVariance: roundAmount(costVariance)};
}

/** A cost_correction step changes nothing itself: its effect is the replay of the other steps. */
export function applyCostStep(previousState: CostState, step: CostStep): CostStepResult {
  const unitCosts = step.lines.map(line => line.unitCost);
  const {avgCost, lastCost} = previousState;
  const highestCost = [avgCost, ...unitCosts].reduce(getMaxDecimal, previousState.highestCost);
  const state = {avgCost, lastCost, highestCost, costVariance: ZERO};
  switch (step.kind) {
    case 'purchase':
      return {
        ...state,
        avgCost: calculateAverageCost(step.oldQty, avgCost, step.lines),
        lastCost: unitCosts.at(-1) ?? lastCost,
      };
    case 'sale_return':
      return {...state, avgCost: calculateAverageCost(step.oldQty, avgCost, step.lines)};
    case 'supplier_return':
      return reverseAverageCost(state, step);
    case 'manual':
      return {...state, avgCost: unitCosts.at(-1) ?? avgCost};
    case 'cost_correction':
      return state;
  }
}

/** steps is the whole history, oldest first. avgCosts is indexed by version, from 0. */
export function replayCostHistory(
  enteredCost: DecimalSource,
  steps: readonly CostStep<RecordedCostLine>[],
): {state: CostState; avgCosts: DecimalSource[]} {
  let state: CostState = {avgCost: enteredCost, highestCost: enteredCost, lastCost: null};
  const avgCosts = [enteredCost];
  for (const step of steps) {
    const lines = step.lines.map(line => {
      const unitCost = 'unitCost' in line ? line.unitCost : avgCosts[line.soldAtVersion];
      if (unitCost === undefined) {
        throw new RangeError(`soldAtVersion must be less than version ${avgCosts.length}`);
      }
      return {qty: line.qty, unitCost};
    });
    state = applyCostStep(state, {...step, lines});
    avgCosts.push(state.avgCost);
  }
  return {state, avgCosts};
}

/**
 * The part of a correction that is no longer in stock: the change of what was paid for lines, less
 * the change of the stock's value. The qty of a line excludes what went back to the supplier.
 */
export function calculateCorrectionVariance(
  lines: readonly CorrectedCostLine[],
  stock: {qty: number; avgCostBefore: DecimalSource; avgCostAfter: DecimalSource},
): Decimal {
  const paidDifference = sumDecimals(lines, line =>
    toDecimal(line.unitCost).minus(line.previousUnitCost).times(line.qty),
  );
  const stockDifference = toDecimal(stock.avgCostAfter).minus(stock.avgCostBefore).times(stock.qty);
  return roundAmount(paidDifference.minus(stockDifference));
}
