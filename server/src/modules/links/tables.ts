import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {timestampColumn} from '../../db/columns';
import {memberIdColumn} from '../members/tables';

export const linkTokenKind = pgEnum('link_token_kind', ['invite', 'password_reset']);

/** The single-use tokens that are sent by e-mail. */
export const linkTokens = pgTable(
  'link_tokens',
  {
    tokenHash: text().primaryKey(),
    businessId: uuid().notNull(),
    memberId: memberIdColumn().notNull(),
    kind: linkTokenKind().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  table => [index('link_tokens_member_index').on(table.memberId)],
);
