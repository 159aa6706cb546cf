import {CASH_MOVEMENT_KINDS, SHIFT_STATUSES} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {check, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {amountColumn, idColumn, sequenceColumn, sumColumn, timestampColumn} from '../../db/columns';
import {branchIdColumn} from '../branches/tables';
import {memberIdColumn} from '../members/tables';

export const shiftStatus = pgEnum('shift_status', SHIFT_STATUSES);
export const cashMovementKind = pgEnum('cash_movement_kind', CASH_MOVEMENT_KINDS);

export const shifts = pgTable(
  'shifts',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: branchIdColumn(),
    memberId: memberIdColumn().notNull(),
    status: shiftStatus().notNull().default('open'),
    openedAt: timestampColumn().notNull(),
    openingFloat: amountColumn().notNull(),
    cashSales: sumColumn().notNull().default('0.00'),
    cashRefunds: sumColumn().notNull().default('0.00'),
    cashIn: sumColumn().notNull().default('0.00'),
    cashOut: sumColumn().notNull().default('0.00'),
    cardSales: sumColumn().notNull().default('0.00'),
    cardRefunds: sumColumn().notNull().default('0.00'),
    saleCount: integer().notNull().default(0),
    closedAt: timestampColumn(),
    closedBy: memberIdColumn(),
    countedCash: amountColumn(),
    difference: sumColumn(),
    note: text(),
    lateSaleCount: integer().notNull().default(0),
    /** The cash of late sales that were sold before the close, and so was in countedCash. */
    lateCountedCash: sumColumn().notNull().default('0.00'),
    uncountedCash: sumColumn().notNull().default('0.00'),
  },
  table => [
    uniqueIndex('shifts_open_unique')
      .on(table.branchId, table.memberId)
      .where(sql`status = 'open'`),
    index('shifts_business_index').on(table.businessId, table.sequence),
    index('shifts_branch_index').on(table.branchId, table.sequence),
    index('shifts_member_index').on(table.memberId, table.sequence),
    check(
      'shifts_closed_check',
      sql`num_nulls(closed_at, closed_by, counted_cash, difference) = case status when 'open' then 4 else 0 end`,
    ),
    check('shifts_note_check', sql`difference = 0 or note is not null`),
  ],
);

export const shiftIdColumn = () => uuid().references(() => shifts.id);

export const cashMovements = pgTable(
  'cash_movements',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    shiftId: shiftIdColumn().notNull(),
    kind: cashMovementKind().notNull(),
    amount: amountColumn().notNull(),
    reason: text().notNull(),
    memberId: memberIdColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    index('cash_movements_shift_index').on(table.shiftId),
    check('cash_movements_amount_check', sql`amount > 0`),
  ],
);
