import {type CostCorrection, PURCHASE_STATUSES, type SupplierReturn} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  amountColumn,
  costColumn,
  idColumn,
  sequenceColumn,
  sumColumn,
  timestampColumn,
} from '../../db/columns';
import {createSearchIndex} from '../../db/search';
import {branchIdColumn} from '../branches/tables';
import {memberIdColumn} from '../members/tables';
import {variantIdColumn} from '../products/tables';
import {warehouseIdColumn} from '../warehouses/tables';

export const purchaseStatus = pgEnum('purchase_status', PURCHASE_STATUSES);

export const purchases = pgTable(
  'purchases',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: branchIdColumn(),
    warehouseId: warehouseIdColumn().notNull(),
    supplierName: text().notNull(),
    /** normalizeSearchText(supplierName) */
    normalizedSupplierName: text().notNull(),
    invoiceNumber: text(),
    /** The supplier name and invoice number. */
    searchText: text().notNull(),
    status: purchaseStatus().notNull().default('draft'),
    otherCharges: amountColumn().notNull(),
    total: amountColumn().notNull(),
    backorderOfId: uuid()
      .unique('purchases_backorder_unique')
      .references((): AnyPgColumn => purchases.id),
    createdAt: timestampColumn().notNull(),
    receivedAt: timestampColumn(),
    receivedBy: memberIdColumn(),
  },
  table => [
    index('purchases_business_index').on(table.businessId, table.sequence),
    index('purchases_branch_index').on(table.branchId, table.status, table.sequence),
    createSearchIndex('purchases_search_index', table.searchText),
    check('purchases_received_check', sql`(status = 'received') = (received_at is not null)`),
    check('purchases_amounts_check', sql`other_charges between 0 and total`),
  ],
);

export const purchaseLines = pgTable(
  'purchase_lines',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    variantId: variantIdColumn().notNull(),
    qty: integer().notNull(),
    orderedQty: integer().notNull(),
    returnedQty: integer().notNull().default(0),
    unitCost: costColumn().notNull(),
  },
  table => [
    index('purchase_lines_purchase_index').on(table.purchaseId, table.position),
    index('purchase_lines_variant_index').on(table.variantId),
    check('purchase_lines_qty_check', sql`ordered_qty > 0 and returned_qty between 0 and qty`),
    check('purchase_lines_cost_check', sql`unit_cost >= 0`),
  ],
);

const createAmendmentColumns = () => ({
  id: idColumn(),
  sequence: sequenceColumn(),
  businessId: uuid().notNull(),
  purchaseId: uuid()
    .notNull()
    .references(() => purchases.id),
  reason: text().notNull(),
  costVariance: sumColumn().notNull(),
  memberId: memberIdColumn().notNull(),
  createdAt: timestampColumn().notNull(),
});

export const supplierReturns = pgTable(
  'supplier_returns',
  {
    ...createAmendmentColumns(),
    total: amountColumn().notNull(),
    lines: json().$type<SupplierReturn['lines']>().notNull(),
  },
  table => [index('supplier_returns_purchase_index').on(table.purchaseId)],
);

export const costCorrections = pgTable(
  'cost_corrections',
  {
    ...createAmendmentColumns(),
    ledgerAmount: amountColumn().notNull(),
    lines: json().$type<CostCorrection['lines']>().notNull(),
  },
  table => [index('cost_corrections_purchase_index').on(table.purchaseId)],
);
