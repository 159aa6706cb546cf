import type {reportQuerySchema} from '@plumtill/domain';
import {and, between, type SQL} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchAny, matchOptional} from '../../db/conditions';
import {assertBusinessRow} from '../../db/tenancy';
import {ValidationError} from '../../errors';
import {matchBranchScope} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {members} from '../members/tables';
import type {dailyTotals, dailyVariantTotals} from './tables';

interface ReportScope {
  currency: string | null;
  matchRollup: (rollup: typeof dailyTotals | typeof dailyVariantTotals) => SQL | undefined;
}

/** A report covers one currency: by default, that of the first branch in scope. */
export async function resolveReportScope(
  context: MemberContext,
  query: z.output<typeof reportQuerySchema>,
): Promise<ReportScope> {
  const {db, member} = context;
  const {from, to, branchId, memberId} = query;
  await assertBusinessRow(db, member, members, 'member', memberId);

  const branchColumns = {businessId: branches.businessId, branchId: branches.id};
  const accessibleBranches = await db
    .select({id: branches.id, currency: branches.currency})
    .from(branches)
    .where(await matchBranchScope(context, branchColumns, branchId))
    .orderBy(branches.sequence);
  const currency = query.currency ?? accessibleBranches[0]?.currency ?? null;
  const branchIds = accessibleBranches
    .filter(branch => branch.currency === currency)
    .map(branch => branch.id);
  if (branchId && branchIds.length === 0) {
    throw new ValidationError(
      {currency: `This branch doesn't trade in ${currency}`},
      `currency ${currency} differs from that of branchId ${branchId}`,
    );
  }

  return {
    currency,
    matchRollup: rollup =>
      and(
        matchAny(rollup.branchId, branchIds),
        between(rollup.date, from, to),
        matchOptional(rollup.memberId, memberId),
      ),
  };
}
