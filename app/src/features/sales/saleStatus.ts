import {type SaleSummary, toDecimal} from '@plumtill/domain';

import type {Status} from '../../components/ui';

const RETURN_STATUSES: Partial<Record<SaleSummary['status'], Status>> = {
  returned: {label: 'Returned', icon: 'undo', tone: 'neutral'},
  partially_returned: {label: 'Part returned', icon: 'undo', tone: 'neutral'},
};

function describePaymentMethod({source, total, paidCard}: SaleSummary): Status {
  if (source === 'online') {
    return {label: 'Online', icon: 'language', tone: 'info'};
  }
  if (toDecimal(paidCard).eq(0)) {
    return {label: 'Cash', icon: 'payments', tone: 'success'};
  }
  return {
    label: toDecimal(paidCard).eq(total) ? 'Card' : 'Cash and card',
    icon: 'credit-card',
    tone: 'brand',
  };
}

/** Most sales are simply completed, so their chip shows how they were paid. */
export function describeSaleStatus(sale: SaleSummary): Status {
  return sale.needsReview
    ? {label: 'To review', icon: 'flag', tone: 'warning'}
    : (RETURN_STATUSES[sale.status] ?? describePaymentMethod(sale));
}
