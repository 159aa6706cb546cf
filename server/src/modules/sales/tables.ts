import {REVIEW_REASONS, SALE_SOURCES, SALE_STATUSES} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  amountColumn,
  attrsColumn,
  costColumn,
  idColumn,
  sequenceColumn,
  sumColumn,
  taxRateColumn,
  timestampColumn,
} from '../../db/columns';
import {memberIdColumn} from '../members/tables';
import {variantIdColumn} from '../products/tables';
import {shiftIdColumn} from '../shifts/tables';
import {warehouses} from '../warehouses/tables';

export const saleSource = pgEnum('sale_source', SALE_SOURCES);
export const saleStatus = pgEnum('sale_status', SALE_STATUSES);

export const sales = pgTable(
  'sales',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: uuid().notNull(),
    warehouseId: uuid().notNull(),
    shiftId: shiftIdColumn(),
    memberId: memberIdColumn().notNull(),
    source: saleSource().notNull(),
    status: saleStatus().notNull(),
    number: integer().notNull(),
    receiptCode: text().notNull(),
    subtotal: amountColumn().notNull(),
    discount: amountColumn().notNull(),
    taxRatePct: taxRateColumn().notNull(),
    tax: amountColumn().notNull(),
    total: amountColumn().notNull(),
    costTotal: sumColumn().notNull(),
    paidCash: amountColumn().notNull(),
    paidCard: amountColumn().notNull(),
    lineCount: integer().notNull(),
    reviewReasons: text({enum: REVIEW_REASONS}).array().notNull(),
    needsReview: boolean().notNull(),
    reviewedAt: timestampColumn(),
    reviewedBy: memberIdColumn(),
    reviewNote: text(),
    soldAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    foreignKey({
      name: 'sales_warehouse_fk',
      columns: [table.branchId, table.warehouseId],
      foreignColumns: [warehouses.branchId, warehouses.id],
    }),
    unique('sales_number_unique').on(table.number, table.branchId),
    index('sales_business_index').on(table.businessId, table.soldAt, table.sequence),
    index('sales_branch_index').on(table.branchId, table.soldAt, table.sequence),
    index('sales_member_index').on(table.memberId, table.soldAt, table.sequence),
    index('sales_shift_index').on(table.shiftId),
    index('sales_receipt_code_index').on(table.receiptCode),
    index('sales_review_index')
      .on(table.businessId, table.soldAt, table.sequence)
      .where(sql`needs_review`),
    check('sales_total_check', sql`total = subtotal - discount + tax`),
    check(
      'sales_payment_check',
      sql`paid_card between 0 and total and paid_cash + paid_card >= total`,
    ),
    check('sales_shift_check', sql`(source = 'pos') = (shift_id is not null)`),
  ],
);

export const saleIdColumn = () => uuid().references(() => sales.id);

/** Holds what was charged, so later edits of the product never change a receipt. */
export const saleLines = pgTable(
  'sale_lines',
  {
    saleId: saleIdColumn().notNull(),
    id: uuid().notNull(),
    businessId: uuid().notNull(),
    variantId: variantIdColumn().notNull(),
    position: integer().notNull(),
    qty: integer().notNull(),
    returnedQty: integer().notNull().default(0),
    /** The part of returnedQty whose cost was reversed. */
    restockedQty: integer().notNull().default(0),
    shortfallQty: integer().notNull().default(0),
    /** variants.costVersion at the time of the sale, which a cost correction replays to. */
    costVersion: integer().notNull(),
    taxable: boolean().notNull(),
    trackStock: boolean().notNull(),
    productName: text().notNull(),
    attrs: attrsColumn().notNull(),
    sku: text().notNull(),
    unitPrice: amountColumn().notNull(),
    lineDiscount: amountColumn().notNull(),
    unitCost: costColumn().notNull(),
    restockCost: costColumn().notNull(),
  },
  table => [
    // The lines of a sale share an index page, which a key of id alone would scatter.
    primaryKey({columns: [table.saleId, table.id]}),
    index('sale_lines_variant_index').on(table.variantId, table.costVersion),
    check(
      'sale_lines_qty_check',
      sql`qty > 0 and returned_qty <= qty and restocked_qty between 0 and returned_qty`,
    ),
    check('sale_lines_discount_check', sql`line_discount between 0 and qty * unit_price`),
  ],
);

const createAmendmentColumns = () => ({
  id: idColumn(),
  sequence: sequenceColumn(),
  businessId: uuid().notNull(),
  saleId: saleIdColumn().notNull(),
  shiftId: shiftIdColumn().notNull(),
  memberId: memberIdColumn().notNull(),
  createdAt: timestampColumn().notNull(),
});

export const saleReturns = pgTable(
  'sale_returns',
  {
    ...createAmendmentColumns(),
    tax: amountColumn().notNull(),
    total: amountColumn().notNull(),
    refundCash: amountColumn().notNull(),
    refundCard: amountColumn().notNull(),
    costTotal: sumColumn().notNull(),
    isCashRefundOfCardPayment: boolean().notNull(),
    reason: text(),
  },
  table => [
    index('sale_returns_sale_index').on(table.saleId),
    index('sale_returns_shift_index').on(table.shiftId),
    check(
      'sale_returns_refund_check',
      sql`refund_cash >= 0 and refund_card >= 0 and refund_cash + refund_card = total`,
    ),
  ],
);

export const saleReturnLines = pgTable(
  'sale_return_lines',
  {
    saleReturnId: uuid()
      .notNull()
      .references(() => saleReturns.id),
    position: integer().notNull(),
    businessId: uuid().notNull(),
    saleId: uuid().notNull(),
    saleLineId: uuid().notNull(),
    qty: integer().notNull(),
    net: amountColumn().notNull(),
    restock: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.saleReturnId, table.position]}),
    foreignKey({
      name: 'sale_return_lines_sale_line_fk',
      columns: [table.saleId, table.saleLineId],
      foreignColumns: [saleLines.saleId, saleLines.id],
    }),
    check('sale_return_lines_qty_check', sql`qty > 0`),
  ],
);

export const paymentCorrections = pgTable(
  'payment_corrections',
  {
    ...createAmendmentColumns(),
    previousPaidCash: amountColumn().notNull(),
    previousPaidCard: amountColumn().notNull(),
    paidCash: amountColumn().notNull(),
    paidCard: amountColumn().notNull(),
  },
  table => [
    index('payment_corrections_sale_index').on(table.saleId),
    index('payment_corrections_shift_index').on(table.shiftId),
  ],
);
