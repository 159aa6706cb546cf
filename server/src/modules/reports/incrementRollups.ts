import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {buildIncrement} from '../../db/increments';
import {prepareSql} from '../../db/statements';
import {dailyTotals, dailyVariantTotals} from './tables';

type TotalsRow = typeof dailyTotals.$inferInsert;
type VariantTotalsRow = typeof dailyVariantTotals.$inferInsert;

/** Signed increments. An omitted figure is 0, and a key may repeat. */
export interface RollupIncrements {
  totals: Omit<TotalsRow, 'businessId'>[];
  variantTotals: Omit<VariantTotalsRow, 'businessId'>[];
}

const upsertRollups = prepareSql<{totals: TotalsRow[]; variantTotals: VariantTotalsRow[]}>(
  ({totals, variantTotals}) => sql`
    with totals as (${buildIncrement(dailyTotals, ['branchId', 'date', 'memberId'], totals)})
    ${buildIncrement(dailyVariantTotals, ['branchId', 'date', 'memberId', 'variantId'], variantTotals)}`,
);

/** The only writer of the rollups. Call it once per transaction, after stock, before the ledger. */
export async function incrementRollups(
  tx: Transaction,
  {member: {businessId}}: MemberContext,
  increments: RollupIncrements,
): Promise<void> {
  await upsertRollups(tx, {
    totals: increments.totals.map(row => ({businessId, ...row})),
    variantTotals: increments.variantTotals.map(row => ({businessId, ...row})),
  });
}
