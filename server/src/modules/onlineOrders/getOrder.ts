import {calculateSaleTotals, type OnlineOrder, serializeAmount} from '@plumtill/domain';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import {assertBranchAccess} from '../../access';
import type {AuthenticatedMember} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Executor} from '../../db/database';
import {createUnknownIdError} from '../../errors';
import {branches} from '../branches/tables';
import {products, variants} from '../products/tables';
import {sales} from '../sales/tables';
import {onlineOrderLines as orderLines, onlineOrders} from './tables';

export function selectOrders(db: Executor) {
  return db
    .select({
      ...getTableColumns(onlineOrders),
      taxRatePct: branches.taxRatePct,
      sale: {total: sales.total, tax: sales.tax},
    })
    .from(onlineOrders)
    .innerJoin(branches, eq(branches.id, onlineOrders.branchId))
    .leftJoin(sales, eq(sales.id, onlineOrders.saleId));
}

/** A line resolves to the variant that was accepted, or else to the one that has its SKU now. */
export function selectOrderLines(db: Executor, orderIds: string[]) {
  const skuMatches = alias(variants, 'sku_matches');
  return db
    .select({
      ...getTableColumns(orderLines),
      variantId: variants.id,
      attrs: variants.attrs,
      productName: products.name,
      taxable: sql<boolean>`coalesce(${products.taxable}, true)`,
    })
    .from(orderLines)
    .leftJoin(
      skuMatches,
      and(
        eq(skuMatches.normalizedSku, orderLines.normalizedSku),
        eq(skuMatches.businessId, orderLines.businessId),
      ),
    )
    .leftJoin(variants, eq(variants.id, sql`coalesce(${orderLines.variantId}, ${skuMatches.id})`))
    .leftJoin(products, eq(products.id, variants.productId))
    .where(matchAny(orderLines.orderId, orderIds))
    .orderBy(orderLines.position);
}

export type OrderRow = Awaited<ReturnType<typeof selectOrders>>[number];
type OrderLineRow = Awaited<ReturnType<typeof selectOrderLines>>[number];

export function serializeOrder(order: OrderRow, lines: OrderLineRow[]): OnlineOrder {
  const {total, tax} = order.sale ?? calculateSaleTotals(lines, order.taxRatePct);
  const saleTotal = serializeAmount(total);
  return {
    ...order,
    lines,
    total: order.storeTotal ?? saleTotal,
    saleTotal,
    tax: serializeAmount(tax),
    unmatched: lines.some(line => line.variantId === null),
  };
}

export async function loadOrder(db: Executor, order: OrderRow): Promise<OnlineOrder> {
  return serializeOrder(order, await selectOrderLines(db, [order.id]));
}

export async function getOrderRow(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  lockMode?: 'no key update',
): Promise<OrderRow> {
  const query = selectOrders(db).where(eq(onlineOrders.id, id));
  const [order] = await (lockMode ? query.for(lockMode, {of: onlineOrders}) : query);
  if (order?.businessId !== member.businessId) {
    throw createUnknownIdError('order', id);
  }
  assertBranchAccess(member, order.branchId);
  return order;
}

export async function getOrder(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<OnlineOrder> {
  return loadOrder(db, await getOrderRow(db, member, id));
}
