import {and, arrayOverlaps, eq, or, type SQL, sql} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Executor} from '../../db/database';
import {createUnknownIdError, ForbiddenError} from '../../errors';
import {members} from './tables';

/** A member sees the owner, themselves, and the members with whom they share a branch. */
export function matchVisibleMembers(member: AuthenticatedMember): SQL<boolean> {
  const isVisible = or(
    eq(members.role, 'owner'),
    eq(members.id, member.id),
    arrayOverlaps(members.branchIds, sql.param(member.branchIds)),
  );
  return member.role === 'owner' ? sql`true` : sql`${isVisible}`;
}

export async function getMemberRow(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  lockMode?: 'no key update',
) {
  const query = db
    .select({row: members, isVisible: matchVisibleMembers(member)})
    .from(members)
    .where(and(eq(members.id, id), eq(members.businessId, member.businessId)));
  const [result] = await (lockMode ? query.for(lockMode) : query);
  if (!result) {
    throw createUnknownIdError('member', id);
  }
  if (!result.isVisible) {
    throw new ForbiddenError(
      'permission_denied',
      `memberId ${member.id} shares no branch with memberId ${id}`,
    );
  }
  return result.row;
}
