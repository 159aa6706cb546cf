import {calculateExpectedCash, type DecimalSource, serializeAmount} from '@plumtill/domain';
import {and, eq, type SQL} from 'drizzle-orm';

import {assertBranchAccess, assertPermission} from '../../access';
import type {AuthenticatedMember} from '../../context';
import {matchAny, matchWithoutIndex} from '../../db/conditions';
import type {Executor, Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {ConflictError, createUnknownIdError, ValidationError} from '../../errors';
import {getBranch} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {members} from '../members/tables';
import {warehouses} from '../warehouses/tables';
import {matchOpenShift, type OpenShiftParams} from './getShift';
import {shifts} from './tables';

/** A branch with shifts always has a default sales warehouse, and is active while one is open. */
function selectShiftsForUpdate(db: Executor, condition: SQL | undefined) {
  return db
    .select({
      id: shifts.id,
      memberId: shifts.memberId,
      memberName: members.displayName,
      openedAt: shifts.openedAt,
      closedAt: shifts.closedAt,
      openingFloat: shifts.openingFloat,
      cashSales: shifts.cashSales,
      cashRefunds: shifts.cashRefunds,
      cashIn: shifts.cashIn,
      cashOut: shifts.cashOut,
      salesWarehouseId: warehouses.id,
      branch: {
        id: branches.id,
        currency: branches.currency,
        taxRatePct: branches.taxRatePct,
        timeZone: branches.timeZone,
      },
    })
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.memberId))
    .innerJoin(branches, eq(branches.id, shifts.branchId))
    .innerJoin(warehouses, and(eq(warehouses.branchId, shifts.branchId), warehouses.isDefaultSales))
    .where(condition)
    .for('no key update', {of: shifts});
}

export type LockedShift = Awaited<ReturnType<typeof selectShiftsForUpdate>>[number];

const lockShiftsById = prepareQuery(
  (db, params: Placeholders<{businessId: string; ids: string[]}>) =>
    selectShiftsForUpdate(
      db,
      and(matchAny(shifts.id, params.ids), matchWithoutIndex(shifts.businessId, params.businessId)),
    ).orderBy(shifts.id),
);

const lockOpenShiftOfMember = prepareQuery((db, params: OpenShiftParams) =>
  selectShiftsForUpdate(db, matchOpenShift(params)),
);

/** Returns the shifts by id, without unknown ids and those of other businesses. */
export async function lockShifts(
  tx: Transaction,
  member: AuthenticatedMember,
  ids: string[],
): Promise<Map<string, LockedShift>> {
  const rows = await lockShiftsById(tx, {businessId: member.businessId, ids});
  return new Map(rows.map(row => [row.id, row]));
}

export function createShiftNotOpenError(shiftId: string | null) {
  return new ConflictError('shift_not_open', `shiftId ${shiftId} is not an open shift`);
}

export async function lockOwnOpenShift(
  tx: Transaction,
  member: AuthenticatedMember,
  branchId: string,
): Promise<LockedShift> {
  const [shift] = await lockOpenShiftOfMember(tx, {branchId, memberId: member.id});
  if (!shift) {
    await getBranch(tx, member, branchId, 'branchId');
    throw new ConflictError(
      'shift_not_open',
      `memberId ${member.id} has no open shift at branchId ${branchId}`,
    );
  }
  assertBranchAccess(member, branchId);
  return shift;
}

/** Another member's shift needs close_others_shift. Pass fieldPath when id came from the body. */
export async function lockOpenShift(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<LockedShift> {
  const shift = (await lockShifts(tx, member, [id])).get(id);
  if (!shift) {
    throw createUnknownIdError('shift', id, fieldPath);
  }
  assertBranchAccess(member, shift.branch.id);
  if (shift.memberId !== member.id) {
    assertPermission(member, 'close_others_shift');
  }
  if (shift.closedAt) {
    throw createShiftNotOpenError(id);
  }
  return shift;
}

export function assertCashAvailable(shift: LockedShift, amount: DecimalSource): void {
  const expectedCash = calculateExpectedCash(shift);
  if (expectedCash.lt(amount)) {
    const details = {expectedCash: serializeAmount(expectedCash)};
    throw new ConflictError(
      'insufficient_cash',
      `amount ${serializeAmount(amount)} exceeds expectedCash ${details.expectedCash}`,
      details,
    );
  }
}

export function assertShiftAtBranch(shift: LockedShift, branchId: string): void {
  if (shift.branch.id !== branchId) {
    throw new ValidationError(
      {shiftId: 'This shift is at another branch'},
      `shiftId ${shift.id} is not at branchId ${branchId}`,
    );
  }
}
