import {canAccessBranch, hasPermission, type Member} from '@plumtill/domain';

import type {LocalSale} from './localSale';

/** Whether member may see and send sale. */
export function canSyncSale(member: Member, sale: LocalSale): boolean {
  return (
    sale.memberId === member.id ||
    (sale.businessId === member.businessId &&
      hasPermission(member, 'close_others_shift') &&
      canAccessBranch(member, sale.branchId))
  );
}

export function selectPendingSales(sales: readonly LocalSale[], member: Member | undefined) {
  return member ? sales.filter(sale => !sale.rejection && canSyncSale(member, sale)) : [];
}
