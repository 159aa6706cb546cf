import {ONLINE_ORDER_STATUSES} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {amountColumn, idColumn, sequenceColumn, timestampColumn} from '../../db/columns';
import {branchIdColumn} from '../branches/tables';
import {variantIdColumn} from '../products/tables';
import {saleIdColumn} from '../sales/tables';
import {warehouseIdColumn} from '../warehouses/tables';

export const onlineOrderStatus = pgEnum('online_order_status', ONLINE_ORDER_STATUSES);

export const onlineOrders = pgTable(
  'online_orders',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: branchIdColumn(),
    externalId: text().notNull(),
    customerName: text().notNull(),
    /** Null when the store sent no total. */
    storeTotal: amountColumn(),
    status: onlineOrderStatus().notNull().default('new'),
    /** The warehouse that holds the reservation; set on acceptance. */
    warehouseId: warehouseIdColumn(),
    rejectReason: text(),
    saleId: saleIdColumn(),
    receivedAt: timestampColumn().notNull(),
  },
  table => [
    unique('online_orders_external_id_unique').on(table.businessId, table.externalId),
    index('online_orders_business_index').on(table.businessId, table.sequence),
    index('online_orders_status_index').on(table.businessId, table.status, table.sequence),
    index('online_orders_branch_index').on(table.branchId, table.sequence),
    index('online_orders_branch_status_index').on(table.branchId, table.status, table.sequence),
    check('online_orders_sale_check', sql`(status = 'fulfilled') = (sale_id is not null)`),
  ],
);

export const onlineOrderLines = pgTable(
  'online_order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => onlineOrders.id),
    position: integer().notNull(),
    businessId: uuid().notNull(),
    sku: text().notNull(),
    /** normalizeSku(sku) */
    normalizedSku: text().notNull(),
    /** The reserved variant; set on acceptance. */
    variantId: variantIdColumn(),
    /** Whether acceptance reserved stock; the product's trackStock can change afterwards. */
    isReserved: boolean().notNull().default(false),
    qty: integer().notNull(),
    unitPrice: amountColumn().notNull(),
    lineDiscount: amountColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.orderId, table.position]}),
    index('online_order_lines_variant_index').on(table.variantId),
    check('online_order_lines_qty_check', sql`qty > 0`),
    check('online_order_lines_discount_check', sql`line_discount between 0 and qty * unit_price`),
  ],
);
