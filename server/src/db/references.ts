import {eq, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {Transaction} from './database';
import {getDatabaseError, SQL_STATES} from './errors';

/** Tries a deletion and rolls it back, so the foreign keys remain the one list of record types. */
export async function hasRecords(
  tx: Transaction,
  table: PgTable & {id: PgColumn},
  id: string,
): Promise<boolean> {
  await tx.execute(sql`savepoint trial_deletion`);
  try {
    await tx.delete(table).where(eq(table.id, id));
    return false;
  } catch (error) {
    if (getDatabaseError(error)?.code === SQL_STATES.foreignKeyViolation) {
      return true;
    }
    throw error;
  } finally {
    await tx.execute(sql`rollback to savepoint trial_deletion`);
  }
}
