import {TRANSFER_STATUSES} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {check, index, integer, pgEnum, pgTable, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn, timestampColumn} from '../../db/columns';
import {memberIdColumn} from '../members/tables';
import {variantIdColumn} from '../products/tables';
import {warehouseIdColumn} from '../warehouses/tables';

export const transferStatus = pgEnum('transfer_status', TRANSFER_STATUSES);

export const transfers = pgTable(
  'transfers',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    fromWarehouseId: warehouseIdColumn().notNull(),
    toWarehouseId: warehouseIdColumn().notNull(),
    status: transferStatus().notNull().default('draft'),
    createdBy: memberIdColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    sentAt: timestampColumn(),
    receivedAt: timestampColumn(),
  },
  table => [
    index('transfers_business_index').on(table.businessId, table.sequence),
    index('transfers_status_index').on(table.businessId, table.status, table.sequence),
    check('transfers_warehouses_check', sql`from_warehouse_id <> to_warehouse_id`),
  ],
);

export const transferLines = pgTable(
  'transfer_lines',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    transferId: uuid()
      .notNull()
      .references(() => transfers.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    variantId: variantIdColumn().notNull(),
    qty: integer().notNull(),
  },
  table => [
    index('transfer_lines_transfer_index').on(table.transferId, table.position),
    index('transfer_lines_variant_index').on(table.variantId),
    check('transfer_lines_qty_check', sql`qty > 0`),
  ],
);
