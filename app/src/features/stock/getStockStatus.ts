import type {StockLevel} from '@plumtill/domain';

import type {Status} from '../../components/ui';

export function getStockStatus({lowStock, qty}: StockLevel): Status | undefined {
  if (!lowStock) {
    return undefined;
  }
  return qty === 0
    ? {label: 'Out of stock', icon: 'error-outline', tone: 'danger'}
    : {label: 'Low stock', icon: 'warning-amber', tone: 'warning'};
}
