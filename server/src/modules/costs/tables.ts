import {COST_CHANGE_KINDS} from '@plumtill/domain';
import {integer, json, pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {costColumn, sumColumn, timestampColumn} from '../../db/columns';
import {variants} from '../products/tables';

export const costChangeKind = pgEnum('cost_change_kind', COST_CHANGE_KINDS);

export const costHistory = pgTable(
  'cost_history',
  {
    variantId: uuid()
      .notNull()
      .references(() => variants.id, {onDelete: 'cascade'}),
    /** Counts from 1 per variant. A sale line stores the version that it was sold at. */
    version: integer().notNull(),
    businessId: uuid().notNull(),
    kind: costChangeKind().notNull(),
    oldQty: integer().notNull(),
    qty: integer().notNull(),
    unitCost: costColumn().notNull(),
    previousUnitCost: costColumn(),
    avgCostBefore: costColumn().notNull(),
    avgCostAfter: costColumn().notNull(),
    costVariance: sumColumn().notNull().default('0.00'),
    purchaseId: uuid(),
    saleId: uuid(),
    /** The lines of purchaseId or saleId that the step applied, for a replay. */
    sourceLines: json().$type<{lineId: string; qty: number}[]>().notNull(),
    reason: text(),
    memberId: uuid().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.variantId, table.version]})],
);
