import type {MemberAccess} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';

import {assertBranchAccess, assertPermission} from '../../access';
import type {AuthenticatedMember} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Executor} from '../../db/database';
import {createUnknownIdError} from '../../errors';
import {branches} from '../branches/tables';

type Grants = Pick<MemberAccess, 'permissions' | 'branchIds'>;

const NO_GRANTS: Grants = {permissions: [], branchIds: []};

/** grantor must hold each permission and branch that grants adds to existingGrants. */
export async function assertCanGrant(
  db: Executor,
  grantor: AuthenticatedMember,
  grants: Grants,
  existingGrants = NO_GRANTS,
): Promise<void> {
  for (const permission of grants.permissions) {
    if (!existingGrants.permissions.includes(permission)) {
      assertPermission(grantor, permission);
    }
  }

  const addedBranchIds = grants.branchIds.filter(id => !existingGrants.branchIds.includes(id));
  const knownBranches = await db
    .select({id: branches.id})
    .from(branches)
    .where(and(eq(branches.businessId, grantor.businessId), matchAny(branches.id, addedBranchIds)));
  for (const branchId of addedBranchIds) {
    if (!knownBranches.some(branch => branch.id === branchId)) {
      throw createUnknownIdError('branch', branchId, 'branchIds');
    }
    assertBranchAccess(grantor, branchId);
  }
}
