import {type CashMovement, type createCashMovementSchema, isCashOutKind} from '@plumtill/domain';
import {eq, getTableColumns, type SQL} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {requireValue} from '../../errors';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {members} from '../members/tables';
import {getShift} from './getShift';
import {incrementShiftTotals} from './incrementShiftTotals';
import {assertCashAvailable, lockOpenShift} from './lockShifts';
import {cashMovements} from './tables';

export function listCashMovements(db: Executor, condition: SQL): Promise<CashMovement[]> {
  return db
    .select({...getTableColumns(cashMovements), memberName: members.displayName})
    .from(cashMovements)
    .innerJoin(members, eq(members.id, cashMovements.memberId))
    .where(condition)
    .orderBy(cashMovements.sequence);
}

export function createCashMovement(
  context: MemberContext,
  shiftId: string,
  input: z.output<typeof createCashMovementSchema>,
): Promise<Creation<CashMovement>> {
  const {member, now} = context;
  const {kind, amount, reason} = input;

  async function load(tx: Transaction, id: string): Promise<CashMovement> {
    await getShift(tx, member, shiftId);
    const [movement] = await listCashMovements(tx, eq(cashMovements.id, id));
    return requireValue(movement, `cash movement ${id}`);
  }

  async function create(tx: Transaction, id: string): Promise<CashMovement> {
    const shift = await lockOpenShift(tx, member, shiftId);
    const isCashOut = isCashOutKind(kind);
    if (isCashOut) {
      assertCashAvailable(shift, amount);
    }
    const movement = {...input, id, shiftId, memberId: member.id, createdAt: now};
    await tx.insert(cashMovements).values({...movement, businessId: member.businessId});
    await incrementShiftTotals(tx, [
      isCashOut ? {id: shiftId, cashOut: amount} : {id: shiftId, cashIn: amount},
    ]);
    // A deposit or a withdrawal moves money that the ledger already has.
    if (kind === 'expense' || kind === 'income') {
      const signedAmount = isCashOut ? `-${amount}` : amount;
      await appendLedgerEntries(tx, context, [
        {branchId: shift.branch.id, kind, amount: signedAmount, refId: id, note: reason},
      ]);
    }
    return {...movement, memberName: member.displayName};
  }

  return createIdempotently(context, {
    id: input.id,
    entityName: 'cash movement',
    content: [shiftId, input],
    load,
    create,
  });
}
