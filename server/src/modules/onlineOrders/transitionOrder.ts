import type {OnlineOrder} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {assertStatus} from '../../errors';
import {getOrder, getOrderRow, type OrderRow} from './getOrder';
import {onlineOrders} from './tables';

/** Locks the order, checks its status, and stores the changes that applyTransition returns. */
export function transitionOrder(
  {db, member}: MemberContext,
  id: string,
  expectedStatuses: readonly OnlineOrder['status'][],
  applyTransition: (
    tx: Transaction,
    order: OrderRow,
  ) => Promise<Partial<typeof onlineOrders.$inferInsert>>,
): Promise<OnlineOrder> {
  return runTransaction(db, async tx => {
    const order = await getOrderRow(tx, member, id, 'no key update');
    assertStatus('order', order, expectedStatuses);
    const changes = await applyTransition(tx, order);
    await tx.update(onlineOrders).set(changes).where(eq(onlineOrders.id, id));
    return getOrder(tx, member, id);
  });
}
