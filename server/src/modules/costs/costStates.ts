import {sql} from 'drizzle-orm';

import {groupBy} from '../../collections';
import type {AuthenticatedMember} from '../../context';
import type {Executor} from '../../db/database';
import {prepareSql} from '../../db/statements';

export interface VariantCostState {
  variantId: string;
  /** oldQty of the average cost formula: all warehouses plus sent transfers. */
  businessQty: number;
  avgCost: string;
  highestCost: string;
  lastCost: string | null;
  costVersion: number;
}

// sent_lines starts from the few sent transfers, so it does not read a variant's past ones.
const selectCostStates = prepareSql<{businessId: string; variantIds: string[]}, VariantCostState>(
  params => sql`
    with sent_lines as materialized (
      select variant_id, qty from transfer_lines
      where transfer_id = any(array(
        select id from transfers where business_id = ${params.businessId} and status = 'sent'
      ))
    ), in_transit as (
      select variant_id, sum(qty) as qty from sent_lines group by variant_id
    )
    select id as "variantId", avg_cost as "avgCost", highest_cost as "highestCost",
      last_cost as "lastCost", cost_version as "costVersion",
      (
        coalesce((select sum(qty) from stock_levels where variant_id = variants.id), 0)
        + coalesce(in_transit.qty, 0)
      )::integer as "businessQty"
    from variants left join in_transit on in_transit.variant_id = variants.id
    where id = any(${params.variantIds})`,
);

/** variantIds must be known to belong to the member's business. They may repeat. */
export function getCostStates(
  db: Executor,
  {businessId}: AuthenticatedMember,
  variantIds: string[],
): Promise<VariantCostState[]> {
  return selectCostStates(db, {businessId, variantIds});
}

export function groupByVariant<Row extends {variantId: string}>(
  rows: readonly Row[],
): (variantId: string) => Row[] {
  const groups = groupBy(rows, row => row.variantId);
  return variantId => groups.get(variantId) ?? [];
}
