import type {Purchase, PurchaseLine} from '@plumtill/domain';

import type {Status} from '../../components/ui';
import {formatQty} from '../../utils/formatNumber';

export const PURCHASE_STATUS_CHIPS: Record<Purchase['status'], Status> = {
  draft: {label: 'Draft', icon: 'edit-note', tone: 'warning'},
  received: {label: 'Received', icon: 'check-circle', tone: 'success'},
};

export function getPurchaseLabel(purchase: Pick<Purchase, 'invoiceNumber' | 'backorderOfId'>) {
  const labels = [
    purchase.backorderOfId && 'Backorder',
    purchase.invoiceNumber && `Invoice ${purchase.invoiceNumber}`,
  ];
  return labels.filter(Boolean).join(' · ') || 'Purchase';
}

/** Undefined for a line that arrived as ordered. */
export function getDeliveryStatus({
  qty,
  orderedQty,
}: Pick<PurchaseLine, 'qty' | 'orderedQty'>): Status | undefined {
  if (qty === orderedQty) {
    return undefined;
  }
  return qty < orderedQty
    ? {label: `${formatQty(orderedQty - qty)} short`, icon: 'arrow-downward', tone: 'warning'}
    : {label: `${formatQty(qty - orderedQty)} extra`, icon: 'arrow-upward', tone: 'info'};
}
