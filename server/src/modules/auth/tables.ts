import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {timestampColumn} from '../../db/columns';
import {memberIdColumn} from '../members/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    businessId: uuid().notNull(),
    memberId: memberIdColumn().notNull(),
    lastUsedAt: timestampColumn().notNull(),
  },
  table => [index('sessions_member_index').on(table.memberId)],
);

export const throttleCounters = pgTable('throttle_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});
