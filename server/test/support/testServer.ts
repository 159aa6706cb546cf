import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, beforeEach} from 'vitest';

import {parseConfig} from '../../src/config';
import {closeDatabase, type Database, openDatabase} from '../../src/db/database';
import type {MailMessage} from '../../src/mailer';
import {applyMigrations} from '../../src/migrate';
import {buildServer, type ServerOptions} from '../../src/server';
import {createTestClient} from './client';
import {createTemporaryDatabase} from './database';

export const START_TIME = '2027-03-10T12:00:00.000Z';

const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'till@example.com',
  PUBLIC_URL: 'https://till.example.com',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
  LOG_LEVEL: 'error',
};

export type TestServer = ReturnType<typeof setUpTestServer>;

interface TestServerOptions extends Partial<ServerOptions> {
  environment?: Record<string, string>;
  /** Fills the empty database before the migrations run. */
  restoreDatabase?: (databaseUrl: string) => Promise<void>;
}

function createTestClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(timestamp: string) {
      timeMs = Date.parse(timestamp);
    },
    advanceMinutes(minuteCount: number) {
      timeMs += minuteCount * 60_000;
    },
  };
}

/**
 * Call it at the top of a test file. The file gets its own database and server, and each test
 * starts with the clock stopped at START_TIME.
 */
export function setUpTestServer({
  environment = {},
  restoreDatabase,
  ...serverOptions
}: TestServerOptions = {}) {
  const testServer = {
    server: undefined as unknown as FastifyInstance,
    db: undefined as unknown as Database,
    database: undefined as unknown as Awaited<ReturnType<typeof createTemporaryDatabase>>,
    clock: createTestClock(),
    sentMessages: [] as MailMessage[],
    createClient: (token?: string) =>
      createTestClient(testServer.server, token ? {authorization: `Bearer ${token}`} : {}),
  };

  beforeAll(async () => {
    testServer.database = await createTemporaryDatabase();
    const {url} = testServer.database;
    testServer.db = openDatabase(url, 5);
    await restoreDatabase?.(url);
    await applyMigrations(testServer.db);
    testServer.server = await buildServer({
      db: testServer.db,
      clock: testServer.clock,
      mailer: {sendMail: async message => void testServer.sentMessages.push(message)},
      config: parseConfig({...TEST_ENVIRONMENT, DATABASE_URL: url, ...environment}),
      ...serverOptions,
    });
  });
  beforeEach(() => testServer.clock.setTime(START_TIME));
  afterAll(async () => {
    await testServer.server?.close();
    await closeDatabase(testServer.db);
    await testServer.database.drop();
  });
  return testServer;
}
