import {char, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {idColumn, timestampColumn} from '../../db/columns';

export const businesses = pgTable('businesses', {
  id: idColumn(),
  name: text().notNull(),
  homeCurrency: char({length: 3}),
  storeKeyHash: text().unique('businesses_store_key_unique'),
  storeKeyCreatedAt: timestampColumn(),
  createdAt: timestampColumn().notNull(),
});

/** A table whose parent row already references the business uses a plain uuid column instead. */
export const businessIdColumn = () =>
  uuid()
    .notNull()
    .references(() => businesses.id);
