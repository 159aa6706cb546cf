import {STOCK_MOVE_KINDS, type StockAdjustment} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {costColumn, idColumn, sequenceColumn, timestampColumn} from '../../db/columns';
import {memberIdColumn} from '../members/tables';
import {variantIdColumn, variants} from '../products/tables';
import {warehouseIdColumn, warehouses} from '../warehouses/tables';

export const stockMoveKind = pgEnum('stock_move_kind', STOCK_MOVE_KINDS);

/** A level without moves is 0, so it is deleted with its variant or warehouse. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    variantId: uuid()
      .notNull()
      .references(() => variants.id, {onDelete: 'cascade'}),
    warehouseId: uuid()
      .notNull()
      .references(() => warehouses.id, {onDelete: 'cascade'}),
    businessId: uuid().notNull(),
    qty: integer().notNull().default(0),
    reservedQty: integer().notNull().default(0),
    /** A copy of the variant's, kept equal by a trigger, so that low stock can be indexed. */
    lowStockLevel: integer().notNull(),
    isLow: boolean().generatedAlwaysAs(sql`qty - reserved_qty <= low_stock_level`),
  },
  table => [
    primaryKey({columns: [table.variantId, table.warehouseId]}),
    index('stock_levels_warehouse_index').on(table.warehouseId, table.variantId),
    index('stock_levels_low_index')
      .on(table.warehouseId)
      .where(sql`is_low`),
    check('stock_levels_qty_check', sql`qty >= 0 and reserved_qty >= 0`),
  ],
);

/** Append-only, enforced by a trigger. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    sequence: sequenceColumn().primaryKey(),
    businessId: uuid().notNull(),
    warehouseId: warehouseIdColumn().notNull(),
    variantId: variantIdColumn().notNull(),
    kind: stockMoveKind().notNull(),
    delta: integer().notNull(),
    refId: uuid().notNull(),
    unitCost: costColumn().notNull(),
    reason: text(),
    createdBy: uuid().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    index('stock_moves_business_index').on(table.businessId, table.sequence),
    index('stock_moves_warehouse_index').on(table.warehouseId, table.sequence),
    index('stock_moves_variant_index').on(table.variantId, table.sequence),
    check('stock_moves_delta_check', sql`delta <> 0`),
  ],
);

/** An adjustment or a count. */
export const stockAdjustments = pgTable('stock_adjustments', {
  id: idColumn(),
  businessId: uuid().notNull(),
  warehouseId: warehouseIdColumn().notNull(),
  reason: text().notNull(),
  lines: json().$type<StockAdjustment['lines']>().notNull(),
  createdBy: memberIdColumn().notNull(),
  createdAt: timestampColumn().notNull(),
});
