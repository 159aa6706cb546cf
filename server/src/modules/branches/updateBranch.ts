import type {Branch, updateBranchSchema} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {hasRecords} from '../../db/references';
import {ValidationError} from '../../errors';
import {assertBranchArchivable} from './archivalChecks';
import {getBranch} from './getBranch';
import {lockBranch} from './lockBranch';
import {branches} from './tables';
import {updateHomeCurrency} from './updateHomeCurrency';

export function updateBranch(
  {db, member}: MemberContext,
  id: string,
  input: z.output<typeof updateBranchSchema>,
): Promise<Branch> {
  return runTransaction(db, async tx => {
    const branch = await lockBranch(tx, member, id);
    const {currency} = branch;
    if (input.archived && !branch.archived) {
      await assertBranchArchivable(tx, branch);
    }
    if (input.currency && input.currency !== currency && (await hasRecords(tx, branches, id))) {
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
