import {type OnlineOrder, PENDING_ORDER_STATUSES} from '@plumtill/domain';

import type {MemberContext} from '../../context';
import {releaseReservation} from './reservations';
import {transitionOrder} from './transitionOrder';

export function rejectOrder(
  context: MemberContext,
  id: string,
  rejectReason: string,
): Promise<OnlineOrder> {
  return transitionOrder(context, id, PENDING_ORDER_STATUSES, async (tx, order) => {
    if (order.status === 'accepted') {
      await releaseReservation(tx, context, order);
    }
    return {status: 'rejected', rejectReason};
  });
}
