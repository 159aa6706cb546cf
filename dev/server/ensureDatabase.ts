import {Client, escapeIdentifier} from 'pg';

/** Creates the database that databaseUrl names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new Client(url.href);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `cannot connect to PostgreSQL at ${url.host} (${cause.message || cause.code}). Start it, or set DATABASE_URL in .env.`,
      {cause},
    );
  });
  try {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${escapeIdentifier(name)}`);
    }
  } finally {
    await client.end();
  }
}
