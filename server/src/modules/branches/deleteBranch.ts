import {eq, sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {members} from '../members/tables';
import {getBranch} from './getBranch';
import {branches} from './tables';
import {updateHomeCurrency} from './updateHomeCurrency';

/** Deletes the branch with its warehouses. A foreign key refuses it if either has records. */
export function deleteBranch({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    await getBranch(tx, member, id);
    await tx.delete(branches).where(eq(branches.id, id));
    await updateHomeCurrency(tx, member.businessId);
    await tx
      .update(members)
      .set({branchIds: sql`array_remove(${members.branchIds}, ${id})`})
      .where(eq(members.businessId, member.businessId));
  });
}
