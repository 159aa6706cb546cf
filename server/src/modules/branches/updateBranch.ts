import type {Branch, updateBranchSchema} from '@plumtill/domain';
import {eq, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {getDatabaseError, SQL_STATES} from '../../db/errors';
import {ValidationError} from '../../errors';
import {getBranch} from './getBranch';
import {branches} from './tables';
import {updateHomeCurrency} from './updateHomeCurrency';

/** Tries a deletion and rolls it back, so the foreign keys remain the one list of record types. */
async function hasRecords(tx: Transaction, id: string): Promise<boolean> {
  await tx.execute(sql`savepoint trial_deletion`);
  try {
    await tx.delete(branches).where(eq(branches.id, id));
    return false;
  } catch (error) {
    if (getDatabaseError(error)?.code === SQL_STATES.foreignKeyViolation) {
      return true;
    }
    throw error;
  } finally {
    await tx.execute(sql`rollback to savepoint trial_deletion`);
  }
}

export function updateBranch(
  {db, member}: MemberContext,
  id: string,
  input: z.output<typeof updateBranchSchema>,
): Promise<Branch> {
  return runTransaction(db, async tx => {
    const {currency} = await getBranch(tx, member, id);
    if (input.currency && input.currency !== currency && (await hasRecords(tx, id))) {
      throw new ValidationError(
        {currency: `This branch already has records in ${currency}, so its currency can't change`},
        `currency of branchId ${id} is fixed by its records`,
      );
    }
    // id keeps the SET list valid when input is empty.
    await tx
      .update(branches)
      .set({...input, id})
      .where(eq(branches.id, id));
    await updateHomeCurrency(tx, member.businessId);
    return getBranch(tx, member, id);
  });
}
