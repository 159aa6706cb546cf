import {canAccessBranch, hasPermission, type Member} from '@plumtill/domain';

import type {LocalSale} from './localSale';
import type {SaleQueueState} from './saleRepository';

export type SyncStatus = 'pending' | 'rejected' | 'dismissed';

export function getSyncStatus({rejection}: LocalSale): SyncStatus {
  if (!rejection) {
    return 'pending';
  }
  return rejection.dismissedAt ? 'dismissed' : 'rejected';
}

/** Whether member may see and send sale. */
function canSyncSale(member: Member | undefined, sale: LocalSale): boolean {
  return (
    sale.businessId === member?.businessId &&
    (sale.memberId === member.id ||
      (hasPermission(member, 'close_others_shift') && canAccessBranch(member, sale.branchId)))
  );
}

export function selectPendingSales(sales: readonly LocalSale[], member: Member | undefined) {
  return sales.filter(sale => !sale.rejection && canSyncSale(member, sale));
}

export function selectVisibleSales(
  state: Pick<SaleQueueState, 'sales' | 'unreadableSales'>,
  member: Member | undefined,
) {
  return {
    sales: state.sales.filter(sale => canSyncSale(member, sale)),
    unreadableSales: state.unreadableSales.filter(sale => sale.businessId === member?.businessId),
  };
}
