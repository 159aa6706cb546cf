import {
  type OnlineOrder,
  type onlineOrderQuerySchema,
  type Page,
  PENDING_ORDER_STATUSES,
} from '@plumtill/domain';
import {and, inArray} from 'drizzle-orm';
import type {z} from 'zod';

import {groupBy} from '../../collections';
import type {MemberContext} from '../../context';
import {matchOptional, matchOptionalFlag} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {matchBranchScope} from '../branches/getBranch';
import {selectOrderLines, selectOrders, serializeOrder} from './getOrder';
import {onlineOrders} from './tables';

export const isPendingOrder = inArray(onlineOrders.status, PENDING_ORDER_STATUSES);

const keyset = defineKeyset('desc', {sequence: onlineOrders.sequence});

export async function listOrders(
  context: MemberContext,
  query: z.output<typeof onlineOrderQuerySchema>,
): Promise<Page<OnlineOrder>> {
  const {db} = context;
  const condition = and(
    await matchBranchScope(context, onlineOrders, query.branchId),
    matchOptional(onlineOrders.status, query.status),
    matchOptionalFlag(isPendingOrder, query.pending),
  );
  const {items, nextCursor} = await keyset.fetchPage(selectOrders(db), condition, query);
  const orderIds = items.map(order => order.id);
  const linesByOrderId = groupBy(await selectOrderLines(db, orderIds), line => line.orderId);
  return {
    items: items.map(order => serializeOrder(order, linesByOrderId.get(order.id) ?? [])),
    nextCursor,
  };
}
