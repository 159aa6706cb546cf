import {systemClock} from './clock';
import {parseConfig} from './config';
import {closeDatabase, openDatabase} from './db/database';
import {unwrapQueryError} from './db/errors';
import {createSmtpMailer} from './mailer';
import {applyMigrations} from './migrate';
import {buildServer} from './server';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const db = openDatabase(config.databaseUrl);
  await applyMigrations(db).catch((cause: unknown) => {
    throw new Error(`migrating DATABASE_URL failed: ${String(unwrapQueryError(cause))}`, {cause});
  });

  const mailer = createSmtpMailer(config);
  const server = await buildServer({db, mailer, clock: systemClock, config});
  server.addHook('onClose', () => closeDatabase(db));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void server.close());
  }
  await server.listen({host: config.host, port: config.port}).catch((cause: unknown) => {
    throw new Error(`listening on HOST and PORT failed: ${String(cause)}`, {cause});
  });
}

startServer().catch((error: Error) => {
  process.stderr.write(`Plumtill did not start: ${error.message}\n`);
  process.exit(1);
});
