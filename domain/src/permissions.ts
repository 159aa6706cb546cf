export const PERMISSIONS = [
  'sell',
  'refund',
  'discount',
  'purchase',
  'transfer',
  'adjust_stock',
  'manage_orders',
  'view_finance',
  'view_reports',
  'manage_products',
  'manage_users',
  'close_others_shift',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLES = ['owner', 'manager', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: PERMISSIONS,
  manager: PERMISSIONS.filter(permission => permission !== 'manage_users'),
  cashier: ['sell'],
};

export const COST_PERMISSIONS: readonly Permission[] = [
  'purchase',
  'manage_products',
  'view_finance',
  'view_reports',
];

export interface MemberAccess {
  role: Role;
  permissions: readonly Permission[];
  branchIds: readonly string[];
}

export function hasPermission(member: MemberAccess, permission: Permission): boolean {
  return member.role === 'owner' || member.permissions.includes(permission);
}

export function hasAnyPermission(
  member: MemberAccess,
  permissions: readonly Permission[],
): boolean {
  return permissions.some(permission => hasPermission(member, permission));
}

export function canAccessBranch(member: MemberAccess, branchId: string): boolean {
  return member.role === 'owner' || member.branchIds.includes(branchId);
}

export function canViewCosts(member: MemberAccess): boolean {
  return hasAnyPermission(member, COST_PERMISSIONS);
}

export function canViewAllShifts(member: MemberAccess): boolean {
  return hasAnyPermission(member, ['view_reports', 'close_others_shift']);
}

export function canViewAllSales(member: MemberAccess): boolean {
  return canViewAllShifts(member) || hasPermission(member, 'refund');
}

/** Whether member may move cash in shift and close it. */
export function canManageShift(
  member: MemberAccess & {id: string},
  shift: {memberId: string},
): boolean {
  return shift.memberId === member.id || hasPermission(member, 'close_others_shift');
}

/** Nobody edits the owner or their own access. */
export function canEditMember(editor: {id: string}, target: {id: string; role: Role}): boolean {
  return target.role !== 'owner' && target.id !== editor.id;
}
