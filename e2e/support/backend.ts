import {createRecordingMailer} from '../../dev/server/recordingMailer';
import {systemClock} from '../../server/src/clock';
import {parseConfig} from '../../server/src/config';
import {closeDatabase, openDatabase} from '../../server/src/db/database';
import {applyMigrations} from '../../server/src/migrate';
import {buildServer} from '../../server/src/server';
import {createTemporaryDatabase} from '../../server/test/support/database';
import {API_PATH} from './exportWebApp';
import {startWebServer} from './webServer';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Serves the real API, on a new database, and the exported web app from one origin. */
export async function startBackend() {
  const webServer = await startWebServer((request, response) =>
    apiServer.routing(request, response),
  );
  const {origin} = webServer;
  const apiUrl = origin + API_PATH;

  const database = await createTemporaryDatabase();
  const db = openDatabase(database.url, 5);
  await applyMigrations(db);
  const config = parseConfig({
    DATABASE_URL: database.url,
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_FROM: 'till@example.com',
    PUBLIC_URL: apiUrl,
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
    LOG_LEVEL: 'error',
  });
  const mailer = createRecordingMailer();
  const apiServer = await buildServer({db, config, mailer, clock: systemClock});
  await apiServer.ready();

  async function stop() {
    webServer.stop();
    await apiServer.close();
    await closeDatabase(db);
    await database.drop();
  }

  return {origin, apiUrl, db, config, mailer, stop};
}
