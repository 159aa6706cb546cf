import {and, eq} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {AuthenticatedMember} from '../context';
import {createUnknownIdError} from '../errors';
import type {Executor} from './database';

/** Refuses an id that is not a row of the member's business. An absent id passes. */
export async function assertBusinessRow(
  db: Executor,
  {businessId}: AuthenticatedMember,
  table: PgTable & {id: PgColumn; businessId: PgColumn},
  entityName: string,
  id: string | null | undefined,
  fieldPath?: string,
): Promise<void> {
  if (id && !(await db.$count(table, and(eq(table.id, id), eq(table.businessId, businessId))))) {
    throw createUnknownIdError(entityName, id, fieldPath);
  }
}
