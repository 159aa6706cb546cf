import type {Purchase} from '@plumtill/domain';

import type {Status} from '../../components/ui';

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
