import type {OnlineOrder} from '@plumtill/domain';

import type {Status} from '../../components/ui';

export const ORDER_STATUSES: Record<OnlineOrder['status'], Status> = {
  new: {label: 'New', icon: 'inbox', tone: 'info'},
  accepted: {label: 'Accepted', icon: 'inventory-2', tone: 'brand'},
  fulfilled: {label: 'Fulfilled', icon: 'check-circle', tone: 'success'},
  rejected: {label: 'Rejected', icon: 'cancel', tone: 'danger'},
};

/** An unknown SKU matters only while it keeps the order from being accepted. */
export function isBlockedBySku(order: OnlineOrder): boolean {
  return order.status === 'new' && order.unmatched;
}
