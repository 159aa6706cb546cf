import type {Branch} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {getBranch} from './getBranch';
import {branches} from './tables';

/** Serializes a branch's edits, the changes to its warehouses and the opening of its shifts. */
export async function lockBranch(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<Branch> {
  await tx
    .select({id: branches.id})
    .from(branches)
    .where(and(eq(branches.id, id), eq(branches.businessId, member.businessId)))
    .for('no key update');
  return getBranch(tx, member, id, fieldPath);
}
