import {PERMISSIONS, ROLES} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {boolean, pgEnum, pgTable, text, unique, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn, timestampColumn} from '../../db/columns';
import {businessIdColumn} from '../business/tables';

export const memberRole = pgEnum('member_role', ROLES);

/** Credentials. A pending invite has none, so it does not reserve the e-mail address. */
export const authUsers = pgTable('auth_users', {
  id: idColumn(),
  email: text().notNull().unique('auth_users_email_unique'),
  passwordHash: text().notNull(),
});

export const members = pgTable(
  'members',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: businessIdColumn(),
    authUserId: uuid()
      .unique('members_auth_user_unique')
      .references(() => authUsers.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: memberRole().notNull(),
    permissions: text({enum: PERMISSIONS}).array().notNull(),
    branchIds: uuid().array().notNull(),
    active: boolean().notNull().default(true),
    /** Null while no invite mail has been sent successfully. */
    inviteExpiresAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    unique('members_email_unique').on(table.businessId, table.email),
    uniqueIndex('members_owner_unique')
      .on(table.businessId)
      .where(sql`role = 'owner'`),
  ],
);

export const memberIdColumn = () => uuid().references(() => members.id);
