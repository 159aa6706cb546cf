import {boolean, char, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn, sumColumn, taxRateColumn} from '../../db/columns';
import {businessIdColumn} from '../business/tables';

export const branches = pgTable(
  'branches',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: businessIdColumn(),
    name: text().notNull(),
    currency: char({length: 3}).notNull(),
    taxRatePct: taxRateColumn().notNull(),
    timeZone: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [index('branches_business_index').on(table.businessId, table.sequence)],
);

/** Every sale of a branch updates this row, so it is locked last. The first write inserts it. */
export const branchCounters = pgTable('branch_counters', {
  branchId: uuid()
    .primaryKey()
    .references(() => branches.id),
  businessId: uuid().notNull(),
  lastSaleNumber: integer().notNull().default(0),
  balance: sumColumn().notNull().default('0.00'),
});

export const branchIdColumn = () =>
  uuid()
    .notNull()
    .references(() => branches.id);
