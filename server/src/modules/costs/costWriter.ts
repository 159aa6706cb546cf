import {
  applyCostStep,
  calculateAverageCost,
  type CostedQty,
  type CostStepResult,
  serializeAmount,
  serializeCost,
  sumDecimals,
  sumQty,
} from '@plumtill/domain';
import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {prepareSql} from '../../db/statements';
import {buildInsert, unnestRows} from '../../db/unnest';
import {variants} from '../products/tables';
import {getCostStates, groupByVariant, type VariantCostState} from './costStates';
import {costHistory} from './tables';

type HistoryRow = typeof costHistory.$inferInsert;
type StateRow = Omit<VariantCostState, 'businessQty'>;
type CostSource = Pick<HistoryRow, 'kind' | 'purchaseId' | 'saleId' | 'reason'>;

export interface CostLine {
  /** The purchase line or sale line; absent for a manual change. */
  id?: string;
  variantId: string;
  /** Positive, also for a supplier return; 0 for a manual change. */
  qty: number;
  unitCost: string;
}

interface CostChange {
  before: VariantCostState;
  after: CostStepResult;
  lines: CostLine[];
  previousUnitCost?: string;
}

const insertCostChanges = prepareSql<{records: HistoryRow[]; states: StateRow[]}>(params => {
  const {id: variantId, avgCost, highestCost, lastCost, costVersion} = variants;
  const columnTypes = {variantId, avgCost, highestCost, lastCost, costVersion};
  return sql`
    with records as (${buildInsert(costHistory, params.records)})
    update variants set avg_cost = state.avg_cost, highest_cost = state.highest_cost,
      last_cost = state.last_cost, cost_version = state.cost_version
    from ${unnestRows('state', params.states, columnTypes).source}
    where variants.id = state.variant_id`;
});

export function calculateMeanCost(lines: readonly CostedQty[]): string {
  const soleLine = lines.length === 1 ? lines[0] : undefined;
  return serializeCost(soleLine?.unitCost ?? calculateAverageCost(0, 0, lines));
}

/** The only writer of avgCost and the cost history. Returns the sum of the cost variances. */
export async function writeCostChanges(
  tx: Transaction,
  {member, now}: MemberContext,
  source: CostSource,
  changes: CostChange[],
): Promise<string> {
  await insertCostChanges(tx, {
    records: changes.map(({before, after, lines, previousUnitCost}) => ({
      ...source,
      variantId: before.variantId,
      version: before.costVersion + 1,
      businessId: member.businessId,
      oldQty: before.businessQty,
      qty: source.kind === 'supplier_return' ? -sumQty(lines) : sumQty(lines),
      unitCost: calculateMeanCost(lines),
      previousUnitCost,
      avgCostBefore: before.avgCost,
      avgCostAfter: serializeCost(after.avgCost),
      costVariance: serializeAmount(after.costVariance),
      sourceLines: lines.flatMap(({id, qty}) => (id ? [{lineId: id, qty}] : [])),
      memberId: member.id,
      createdAt: now,
    })),
    states: changes.map(({before, after}) => ({
      variantId: before.variantId,
      avgCost: serializeCost(after.avgCost),
      highestCost: serializeCost(after.highestCost),
      lastCost: after.lastCost === null ? null : serializeCost(after.lastCost),
      costVersion: before.costVersion + 1,
    })),
  });
  return serializeAmount(sumDecimals(changes, change => change.after.costVariance));
}

/**
 * Applies the lines of each variant as one step, and returns the cost variance. Call it after
 * locking the variants `no key update`, and await it before the stock moves, which change oldQty.
 */
export async function applyCostLines(
  tx: Transaction,
  context: MemberContext,
  source: CostSource,
  lines: readonly CostLine[],
): Promise<string> {
  const getLines = groupByVariant(lines);
  const variantIds = lines.map(line => line.variantId);
  const changes = (await getCostStates(tx, context.member, variantIds)).map(before => {
    const step = {kind: source.kind, oldQty: before.businessQty, lines: getLines(before.variantId)};
    return {before, after: applyCostStep(before, step), lines: step.lines};
  });
  return writeCostChanges(tx, context, source, changes);
}
