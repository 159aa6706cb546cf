import {
  calculateCorrectionVariance,
  type RecordedCostLine,
  replayCostHistory,
  serializeCost,
} from '@plumtill/domain';
import {and, eq, ne} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Transaction} from '../../db/database';
import {unnestRows} from '../../db/unnest';
import {requireValue} from '../../errors';
import {purchaseLines} from '../purchases/tables';
import {saleLines} from '../sales/tables';
import {getCostStates, groupByVariant} from './costStates';
import {calculateMeanCost, type CostLine, writeCostChanges} from './costWriter';
import {costHistory} from './tables';

type RestockCost = Pick<typeof saleLines.$inferSelect, 'variantId' | 'costVersion' | 'restockCost'>;

/** The history of the variants, oldest first, with each purchase line at its current cost. */
async function loadCostSteps(tx: Transaction, variantIds: string[]) {
  const {variantId, kind, oldQty, unitCost, avgCostBefore, saleId, sourceLines} = costHistory;
  const records = await tx
    .select({variantId, kind, oldQty, unitCost, avgCostBefore, saleId, sourceLines})
    .from(costHistory)
    .where(matchAny(variantId, variantIds))
    .orderBy(costHistory.version);
  const purchasedLines = await tx
    .select({id: purchaseLines.id, unitCost: purchaseLines.unitCost})
    .from(purchaseLines)
    .where(matchAny(purchaseLines.variantId, variantIds));
  const saleIds = records.flatMap(record => record.saleId ?? []);
  const soldLines = await tx
    .select({id: saleLines.id, soldAtVersion: saleLines.costVersion})
    .from(saleLines)
    .where(matchAny(saleLines.saleId, saleIds));
  const linesById = new Map([...purchasedLines, ...soldLines].map(line => [line.id, line]));

  return records.map(record => {
    const lines: RecordedCostLine[] =
      record.kind === 'manual'
        ? [{qty: 0, unitCost: record.unitCost}]
        : record.sourceLines.map(({lineId, qty}) => ({
            ...requireValue(linesById.get(lineId), `source line ${lineId}`),
            qty,
          }));
    return {...record, lines};
  });
}

async function updateRestockCosts(tx: Transaction, restockCosts: RestockCost[]): Promise<void> {
  const {variantId, costVersion, restockCost} = saleLines;
  const {source, columns} = unnestRows('input', restockCosts, {
    variantId,
    costVersion,
    restockCost,
  });
  await tx
    .update(saleLines)
    .set({restockCost: columns.restockCost})
    .from(source)
    .where(
      and(
        eq(variantId, columns.variantId),
        eq(costVersion, columns.costVersion),
        ne(restockCost, columns.restockCost),
      ),
    );
}

/**
 * Recomputes avgCost and the restockCost of sale lines after the purchase lines were given their
 * corrected costs, and returns the cost variance. The variants must be locked `no key update`.
 */
export async function replayCosts(
  tx: Transaction,
  context: MemberContext,
  source: {purchaseId: string; reason: string},
  correctedLines: (CostLine & {previousUnitCost: string})[],
): Promise<string> {
  const variantIds = correctedLines.map(line => line.variantId);
  const getLines = groupByVariant(correctedLines);
  const getSteps = groupByVariant(await loadCostSteps(tx, variantIds));
  const changes = (await getCostStates(tx, context.member, variantIds)).map(before => {
    const {variantId} = before;
    const lines = getLines(variantId);
    const steps = getSteps(variantId);
    const {state, avgCosts} = replayCostHistory(steps[0]?.avgCostBefore ?? before.avgCost, steps);
    const costVariance = calculateCorrectionVariance(lines, {
      qty: before.businessQty,
      avgCostBefore: before.avgCost,
      avgCostAfter: state.avgCost,
    });
    return {
      before,
      after: {...state, costVariance},
      lines,
      previousUnitCost: calculateMeanCost(
        lines.map(line => ({qty: line.qty, unitCost: line.previousUnitCost})),
      ),
      restockCosts: avgCosts.map((avgCost, costVersion) => ({
        variantId,
        costVersion,
        restockCost: serializeCost(avgCost),
      })),
    };
  });
  const restockCosts = changes.flatMap(change => change.restockCosts);
  await updateRestockCosts(tx, restockCosts);
  return writeCostChanges(tx, context, {...source, kind: 'cost_correction'}, changes);
}
