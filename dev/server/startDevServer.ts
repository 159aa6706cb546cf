import {systemClock} from '@plumtill/server/src/clock';
import type {Config} from '@plumtill/server/src/config';
import {openDatabase} from '@plumtill/server/src/db/database';
import {applyMigrations} from '@plumtill/server/src/migrate';
import {buildServer} from '@plumtill/server/src/server';

import {seedDemoBusiness} from '../demo/seedDemoBusiness';
import {consoleMailer} from './consoleMailer';
import {ensureDatabase} from './ensureDatabase';

export async function startDevServer(config: Config): Promise<void> {
  await ensureDatabase(config.databaseUrl);
  const db = openDatabase(config.databaseUrl);
  await applyMigrations(db);
  await seedDemoBusiness(db, config);
  const server = await buildServer({db, config, mailer: consoleMailer, clock: systemClock});
  await server.listen({host: config.host, port: config.port});
}
