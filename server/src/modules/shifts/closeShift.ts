import {
  calculateExpectedCash,
  type closeShiftSchema,
  serializeAmount,
  type Shift,
  toDecimal,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {ConflictError, ValidationError} from '../../errors';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {getShift} from './getShift';
import {lockOpenShift} from './lockShifts';
import {shifts} from './tables';

export function closeShift(
  context: MemberContext,
  id: string,
  input: z.output<typeof closeShiftSchema>,
): Promise<Shift> {
  const {db, member, now} = context;
  const {countedCash, note} = input;
  return runTransaction(db, async tx => {
    const shift = await lockOpenShift(tx, member, id);
    const expectedCash = serializeAmount(calculateExpectedCash(shift));
    if (input.expectedCash !== undefined && input.expectedCash !== expectedCash) {
      throw new ConflictError(
        'expected_cash_changed',
        `expectedCash is ${expectedCash}, not ${input.expectedCash}`,
        {expectedCash},
      );
    }
    const difference = serializeAmount(toDecimal(countedCash).minus(expectedCash));
    const isBalanced = countedCash === expectedCash;
    if (!isBalanced && !note) {
      throw new ValidationError(
        {note: 'Add a note to explain the difference'},
        `note is required for difference ${difference}`,
      );
    }

    await tx
      .update(shifts)
      .set({status: 'closed', closedAt: now, closedBy: member.id, countedCash, difference, note})
      .where(eq(shifts.id, id));
    if (!isBalanced) {
      await appendLedgerEntries(tx, context, [
        {branchId: shift.branch.id, kind: 'cash_diff', amount: difference, refId: id, note},
      ]);
    }
    return getShift(tx, member, id);
  });
}
