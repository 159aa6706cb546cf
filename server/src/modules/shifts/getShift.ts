import {
  calculateExpectedCash,
  canViewAllShifts,
  serializeAmount,
  type Shift,
  toDecimal,
} from '@plumtill/domain';
import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember} from '../../context';
import type {Executor} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {createUnknownIdError, ForbiddenError} from '../../errors';
import {members} from '../members/tables';
import {shifts} from './tables';

export type OpenShiftParams = Placeholders<{branchId: string; memberId: string}>;

const closers = alias(members, 'closers');

export function selectShifts(db: Executor) {
  return db
    .select({
      ...getTableColumns(shifts),
      memberName: members.displayName,
      closedByName: closers.displayName,
    })
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.memberId))
    .leftJoin(closers, eq(closers.id, shifts.closedBy));
}

/** The status is a literal, so a generic plan can use the partial index. */
export function matchOpenShift({branchId, memberId}: OpenShiftParams): SQL | undefined {
  return and(
    eq(shifts.branchId, branchId),
    eq(shifts.memberId, memberId),
    sql`${shifts.status} = 'open'`,
  );
}

const selectShift = prepareQuery((db, params: Placeholders<{id: string}>) =>
  selectShifts(db).where(eq(shifts.id, params.id)),
);

const selectOpenShift = prepareQuery((db, params: OpenShiftParams) =>
  selectShifts(db).where(matchOpenShift(params)),
);

export function serializeShift(row: Awaited<ReturnType<typeof selectShifts>>[number]): Shift {
  return {
    ...row,
    expectedCash: serializeAmount(calculateExpectedCash(row)),
    adjustedDifference:
      row.difference && serializeAmount(toDecimal(row.difference).minus(row.lateCountedCash)),
  };
}

export function assertCanViewShiftsOf(member: AuthenticatedMember, shiftMemberId: string): void {
  if (shiftMemberId !== member.id && !canViewAllShifts(member)) {
    throw new ForbiddenError(
      'permission_denied',
      `memberId ${member.id} may not read the shifts of memberId ${shiftMemberId}`,
    );
  }
}

/** Any member's shift at a branch that member may access. */
export async function getBranchShift(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<Shift> {
  const [row] = await selectShift(db, {id});
  if (row?.businessId !== member.businessId) {
    throw createUnknownIdError('shift', id);
  }
  assertBranchAccess(member, row.branchId);
  return serializeShift(row);
}

export async function getShift(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<Shift> {
  const shift = await getBranchShift(db, member, id);
  assertCanViewShiftsOf(member, shift.memberId);
  return shift;
}

export async function findOpenShift(
  db: Executor,
  member: AuthenticatedMember,
  branchId: string,
): Promise<Shift | null> {
  const [row] = await selectOpenShift(db, {branchId, memberId: member.id});
  return row ? serializeShift(row) : null;
}
