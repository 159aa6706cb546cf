import type {Branch} from '@plumtill/domain';
import {and, eq, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember, MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Executor} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {ConflictError, createUnknownIdError} from '../../errors';
import {branches} from './tables';

const selectBranch = prepareQuery((db, params: Placeholders<{id: string}>) =>
  db.select().from(branches).where(eq(branches.id, params.id)),
);

/** Checks the member's access. Pass fieldPath when id came from the request body. */
export async function getBranch(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<Branch> {
  const [branch] = await selectBranch(db, {id});
  if (branch?.businessId !== member.businessId) {
    throw createUnknownIdError('branch', id, fieldPath);
  }
  assertBranchAccess(member, id);
  return branch;
}

export function assertBranchActive(branch: Pick<Branch, 'id' | 'archived'>): void {
  if (branch.archived) {
    throw new ConflictError('branch_archived', `branchId ${branch.id} is archived`);
  }
}

/**
 * The tenant and branch condition of a list: branchId when the query names one (404 if unknown,
 * 403 without access), otherwise every branch that the member may access.
 */
export async function matchBranchScope(
  {db, member}: MemberContext,
  table: {businessId: PgColumn; branchId: PgColumn},
  branchId?: string,
): Promise<SQL | undefined> {
  if (branchId) {
    await getBranch(db, member, branchId);
    return eq(table.branchId, branchId);
  }
  return and(
    eq(table.businessId, member.businessId),
    member.role === 'owner' ? undefined : matchAny(table.branchId, member.branchIds),
  );
}
