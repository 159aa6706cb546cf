import {sql} from 'drizzle-orm';
import {type AnyPgColumn, boolean, check, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn} from '../../db/columns';
import {businessIdColumn} from '../business/tables';

export const categories = pgTable(
  'categories',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: businessIdColumn(),
    parentId: uuid().references((): AnyPgColumn => categories.id),
    name: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [
    index('categories_business_index').on(table.businessId, table.sequence),
    index('categories_parent_index').on(table.parentId),
    check('categories_parent_check', sql`parent_id <> id`),
  ],
);
