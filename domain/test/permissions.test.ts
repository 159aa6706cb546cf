import {describe, expect, it} from 'vitest';

import {
  canAccessBranch,
  canViewAllSales,
  canViewAllShifts,
  canViewCosts,
  hasPermission,
  PERMISSIONS,
} from '../src';

describe('permissions', () => {
  it('gives the owner every permission and branch', () => {
    const owner = {role: 'owner', permissions: [], branchIds: []};
    expect(PERMISSIONS.filter(permission => hasPermission(owner, permission))).toHaveLength(12);
    expect(canAccessBranch(owner, 'any')).toBe(true);
  });

  it('limits other members to their stored permissions and branches', () => {
    const manager = {role: 'manager', permissions: ['sell'], branchIds: ['first']};
    expect(PERMISSIONS.filter(permission => hasPermission(manager, permission))).toEqual(['sell']);
    expect(['first', 'second'].filter(branchId => canAccessBranch(manager, branchId))).toEqual([
      'first',
    ]);
  });

  it.each([
    ['costs', canViewCosts, ['purchase', 'view_finance', 'view_reports', 'manage_products']],
    ['all shifts', canViewAllShifts, ['view_reports', 'close_others_shift']],
    ['all sales', canViewAllSales, ['refund', 'view_reports', 'close_others_shift']],
  ])('shows %s only with the expected permissions', (_subject, canView, expected) => {
    expect(
      PERMISSIONS.filter(permission =>
        canView({role: 'cashier', permissions: [permission], branchIds: []}),
      ),
    ).toEqual(expected);
  });
});
