import {hasPermission, type Home, type Permission} from '@plumtill/domain';
import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {prepareSql} from '../../db/statements';
import {requireValue} from '../../errors';
import {getLocalDate} from '../../localDate';
import {getBranch} from '../branches/getBranch';
import {isPendingOrder} from '../onlineOrders/listOrders';
import {findOpenShift} from '../shifts/getShift';
import {isLowStock} from '../stock/listStock';
import {isPendingTransfer} from '../transfers/listTransfers';

type Counts = Record<Extract<keyof Home, `${string}Count`>, number>;

/** A null sellerId selects the sales of all members. */
const selectFigures = prepareSql<
  {businessId: string; branchId: string; date: string; sellerId: string | null},
  Counts & {salesTotal: string}
>(
  ({businessId, branchId, date, sellerId}) => sql`
    with branch_warehouses as not materialized (select id from warehouses where branch_id = ${branchId})
    select
      coalesce(sum(sales_total), 0.00) as "salesTotal",
      coalesce(sum(sale_count), 0)::integer as "saleCount",
      (select count(*)::integer from stock_levels
        join variants on variants.id = stock_levels.variant_id
        join products on products.id = variants.product_id
        join warehouses on warehouses.id = stock_levels.warehouse_id
        where branch_id = ${branchId} and ${isLowStock}
      ) as "lowStockCount",
      (select count(*)::integer from online_orders
        where branch_id = ${branchId} and ${isPendingOrder}
      ) as "pendingOrderCount",
      (select count(*)::integer from transfers
        where business_id = ${businessId} and ${isPendingTransfer}
          and (from_warehouse_id in (table branch_warehouses)
            or to_warehouse_id in (table branch_warehouses))
      ) as "pendingTransferCount",
      (select count(*)::integer from sales
        where business_id = ${businessId} and branch_id = ${branchId} and needs_review
      ) as "reviewSaleCount"
    from daily_totals
    where branch_id = ${branchId} and date = ${date}
      and member_id = coalesce(${sellerId}, member_id)`,
);

export async function getHome({db, member, now}: MemberContext, branchId: string): Promise<Home> {
  const {businessId, currency, timeZone} = await getBranch(db, member, branchId);
  const date = getLocalDate(now, timeZone);
  const sellerId = hasPermission(member, 'view_reports') ? null : member.id;
  const [[row], openShift] = await Promise.all([
    selectFigures(db, {businessId, branchId, date, sellerId}),
    findOpenShift(db, member, branchId),
  ]);
  const figures = requireValue(row, 'aggregate row');
  const restrictCount = (permission: Permission, count: number) =>
    hasPermission(member, permission) ? count : null;
  return {
    ...figures,
    date,
    currency,
    openShift,
    pendingOrderCount: restrictCount('manage_orders', figures.pendingOrderCount),
    pendingTransferCount: restrictCount('transfer', figures.pendingTransferCount),
    reviewSaleCount: restrictCount('close_others_shift', figures.reviewSaleCount),
  };
}
