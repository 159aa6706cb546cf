import path from 'node:path';

import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';

import {type Database, ignoreConnectionError} from './db/database';

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** An advisory lock serializes the processes that start at the same time. */
export async function applyMigrations(db: Database): Promise<void> {
  // A migration may run for longer than the pool's query timeout.
  const client = new Client({...db.$client.options, query_timeout: undefined});
  client.on('error', ignoreConnectionError);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('plumtill migrations'))");
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
