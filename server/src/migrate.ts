import path from 'node:path';

import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

import type {Database} from './db/database';

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** An advisory lock serializes the processes that start at the same time. */
export async function applyMigrations(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('plumtill migrations'))");
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
