import type {archivableQuerySchema, Branch, Page} from '@plumtill/domain';
import {and, not} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {defineKeyset} from '../../db/pagination';
import {matchBranchScope} from './getBranch';
import {branches} from './tables';

const keyset = defineKeyset('asc', {sequence: branches.sequence});

export async function listBranches(
  context: MemberContext,
  query: z.output<typeof archivableQuerySchema>,
): Promise<Page<Branch>> {
  const condition = and(
    await matchBranchScope(context, {businessId: branches.businessId, branchId: branches.id}),
    query.includeArchived ? undefined : not(branches.archived),
  );
  return keyset.fetchPage(context.db.select().from(branches), condition, query);
}
