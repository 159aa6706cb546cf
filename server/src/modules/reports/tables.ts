import {bigint, date, integer, pgTable, primaryKey, unique, uuid} from 'drizzle-orm/pg-core';

import {sumColumn} from '../../db/columns';

// The rollups are derived from documents that hold the foreign keys, so they declare none.

const qtySumColumn = () => bigint({mode: 'number'}).notNull().default(0);
const amountSumColumn = () => sumColumn().notNull().default('0.00');

export const dailyTotals = pgTable(
  'daily_totals',
  {
    businessId: uuid().notNull(),
    branchId: uuid().notNull(),
    /** In the branch's time zone. */
    date: date().notNull(),
    /** Null for cost variances. */
    memberId: uuid(),
    saleCount: integer().notNull().default(0),
    qtySold: qtySumColumn(),
    qtyReceived: qtySumColumn(),
    /** cashTotal + cardTotal + onlineTotal - refundTotal */
    salesTotal: amountSumColumn(),
    cashTotal: amountSumColumn(),
    cardTotal: amountSumColumn(),
    onlineTotal: amountSumColumn(),
    refundTotal: amountSumColumn(),
    tax: amountSumColumn(),
    costTotal: amountSumColumn(),
  },
  table => [
    unique('daily_totals_key').on(table.branchId, table.date, table.memberId).nullsNotDistinct(),
  ],
);

export const dailyVariantTotals = pgTable(
  'daily_variant_totals',
  {
    businessId: uuid().notNull(),
    branchId: uuid().notNull(),
    date: date().notNull(),
    memberId: uuid().notNull(),
    variantId: uuid().notNull(),
    productId: uuid().notNull(),
    qtySold: qtySumColumn(),
    qtyReceived: qtySumColumn(),
    /** After discounts and returns, before tax. */
    netSales: amountSumColumn(),
  },
  table => [
    primaryKey({
      name: 'daily_variant_totals_key',
      columns: [table.branchId, table.date, table.memberId, table.variantId],
    }),
  ],
);
