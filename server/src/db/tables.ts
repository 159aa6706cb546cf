import {pgTable, text, uuid} from 'drizzle-orm/pg-core';

/** One row per created entity. It outlives the entity, so a late retry recreates nothing. */
export const idempotencyKeys = pgTable('idempotency_keys', {
  id: uuid().primaryKey(),
  businessId: uuid().notNull(),
  requestHash: text().notNull(),
});
