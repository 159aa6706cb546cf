import type {StoreConnection} from '@plumtill/domain';
import {desc, eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {onlineOrders} from '../onlineOrders/tables';
import {getBusiness} from './getBusiness';

export async function getStoreConnection({db, member}: MemberContext): Promise<StoreConnection> {
  const business = await getBusiness(db, member.businessId);
  const [lastOrder] = await db
    .select({receivedAt: onlineOrders.receivedAt})
    .from(onlineOrders)
    .where(eq(onlineOrders.businessId, business.id))
    .orderBy(desc(onlineOrders.sequence))
    .limit(1);
  return {
    keyCreatedAt: business.storeKeyCreatedAt,
    lastOrderReceivedAt: lastOrder?.receivedAt ?? null,
  };
}
