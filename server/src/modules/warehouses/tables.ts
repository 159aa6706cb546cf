import {sql} from 'drizzle-orm';
import {boolean, check, index, pgTable, text, unique, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn} from '../../db/columns';
import {branches} from '../branches/tables';

export const warehouses = pgTable(
  'warehouses',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    isDefaultSales: boolean().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [
    index('warehouses_business_index').on(table.businessId, table.sequence),
    unique('warehouses_branch_unique').on(table.branchId, table.id),
    uniqueIndex('warehouses_default_sales_unique')
      .on(table.branchId)
      .where(sql`is_default_sales`),
    check('warehouses_default_sales_check', sql`not (is_default_sales and archived)`),
  ],
);

export const warehouseIdColumn = () => uuid().references(() => warehouses.id);
