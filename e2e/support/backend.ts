import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import sirv from 'sirv';

import {createRecordingMailer} from '../../dev/server/recordingMailer';
import {systemClock} from '../../server/src/clock';
import {parseConfig} from '../../server/src/config';
import {closeDatabase, openDatabase} from '../../server/src/db/database';
import {applyMigrations} from '../../server/src/migrate';
import {buildServer} from '../../server/src/server';
import {createTemporaryDatabase} from '../../server/test/support/database';
import {API_PATH, WEB_APP_DIRECTORY} from './exportWebApp';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Serves the real API, on a new database, and the exported web app from one origin. */
export async function startBackend() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  // An idle connection that the server closes can race with a client that reuses it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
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

  const serveWebApp = sirv(WEB_APP_DIRECTORY, {single: true, dev: true, etag: true});
  httpServer.on('request', (request, response) => {
    if (request.url?.startsWith(`${API_PATH}/`)) {
      request.url = request.url.slice(API_PATH.length);
      apiServer.routing(request, response);
    } else {
      serveWebApp(request, response);
    }
  });

  async function stop() {
    httpServer.close();
    httpServer.closeAllConnections();
    await apiServer.close();
    await closeDatabase(db);
    await database.drop();
  }

  return {origin, apiUrl, db, config, mailer, stop};
}
