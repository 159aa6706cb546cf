import {canAccessBranch, hasAnyPermission, type Permission} from '@plumtill/domain';

import type {AuthenticatedMember} from './context';
import {ForbiddenError} from './errors';

/** Passes when member holds at least one of the permissions. */
export function assertPermission(
  member: AuthenticatedMember,
  ...permissions: readonly Permission[]
): void {
  if (!hasAnyPermission(member, permissions)) {
    const [permission] = permissions;
    throw new ForbiddenError(
      'permission_denied',
      `memberId ${member.id} lacks permission ${permissions.join(' or ')}`,
      permission && {permission},
    );
  }
}

export function assertOwner(member: AuthenticatedMember): void {
  if (member.role !== 'owner') {
    throw new ForbiddenError('permission_denied', `memberId ${member.id} is not the owner`, {
      permission: 'owner',
    });
  }
}

/** branchId must already be known to belong to the member's business. */
export function assertBranchAccess(member: AuthenticatedMember, branchId: string): void {
  if (!canAccessBranch(member, branchId)) {
    throw new ForbiddenError(
      'branch_access_denied',
      `memberId ${member.id} has no access to branchId ${branchId}`,
      {branchId},
    );
  }
}
