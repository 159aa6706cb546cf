import {randomUUID} from 'node:crypto';

import {describe, expect, it, vi} from 'vitest';

import {closeDatabase, openDatabase} from '../src/db/database';
import {applyMigrations} from '../src/migrate';
import {buildServer} from '../src/server';
import {createTemporaryDatabase, executeAdminStatement} from './support/database';
import {createBusinessFixture, PASSWORD} from './support/fixtures';
import {buildFieldErrors} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const logLines = [];
const testServer = setUpTestServer({
  environment: {LOG_LEVEL: 'trace', CORS_ORIGINS: 'https://app.example.com'},
  logStream: {write: line => logLines.push(line)},
});
const UNAVAILABLE = {status: 503, body: {code: 'service_unavailable'}};

function buildSecondServer() {
  const {db, mailer, clock, config} = testServer.server;
  return buildServer({db, mailer, clock, config: {...config, logLevel: 'silent'}});
}

/** Blocks every query on branches until unlock is called. */
async function lockBranchesTable() {
  const client = await testServer.db.$client.connect();
  await client.query('begin; lock table branches');
  return {
    waitForBlockedQuery: () =>
      vi.waitUntil(
        async () => {
          const {rowCount} = await client.query(
            'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
          );
          return rowCount;
        },
        {timeout: 30_000},
      ),
    unlock: () => client.release(true),
  };
}

describe('start-up', () => {
  it('fails for a route that declares no permission', async () => {
    const server = await buildSecondServer();
    expect(() => server.get('/undeclared', () => 'secret')).toThrow(
      'route GET /undeclared declares no config.permission',
    );
  });

  it('migrates an empty database when several processes start at once', async () => {
    const database = await createTemporaryDatabase();
    const db = openDatabase(database.url);
    try {
      await Promise.all([1, 2, 3].map(() => applyMigrations(db)));
      expect((await db.execute('select count(*) from sales')).rows).toEqual([{count: '0'}]);
    } finally {
      await closeDatabase(db);
      await database.drop();
    }
  });
});

describe('a malformed request', () => {
  it.each([
    ['invalid JSON', {payload: '{"email":'}, 400, 'malformed_request'],
    ['a __proto__ key', {payload: '{"__proto__":{}}'}, 400, 'malformed_request'],
    ['an empty JSON body', {payload: ''}, 422, 'validation_failed'],
    ['an array body', {payload: '[]'}, 422, 'validation_failed'],
    ['a body above 5 MiB', {payload: ' '.repeat(5 * 1024 * 1024 + 1)}, 413, 'payload_too_large'],
    [
      'another media type',
      {payload: '<a/>', headers: {'content-type': 'text/xml'}},
      415,
      'malformed_request',
    ],
    ['an unknown path', {url: '/nothing'}, 404, 'not_found'],
    ['an invalid escape in the path', {url: '/sales/%zz/return'}, 400, 'malformed_request'],
  ])('gets a coded error for %s', async (_description, options, status, code) => {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/auth/login',
      headers: {'content-type': 'application/json'},
      ...options,
    });
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  });

  it('gets 422 for a tampered cursor', async () => {
    const {owner} = await createBusinessFixture(testServer);
    const timestamp = '2027-03-10T12:00:00.000Z';
    const keys = [
      null,
      [],
      [timestamp],
      [timestamp, 1e30],
      [timestamp, '1'],
      ['2027-02-30T00:00:00.000Z', 1],
      ['0000-01-01T00:00:00.000Z', 1],
    ];
    const cursors = keys.map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));
    for (const cursor of ['?', ...cursors]) {
      expect(await owner.send('GET', '/sales', {cursor})).toMatchObject(
        buildFieldErrors({cursor: 'Reload the list'}),
      );
    }
  });
});

it('allows only the configured origins, and exposes the Date header to them', async () => {
  const getHeaders = async origin =>
    (await testServer.server.inject({url: '/me', headers: {origin}})).headers;
  expect(await getHeaders('https://app.example.com')).toMatchObject({
    'access-control-allow-origin': 'https://app.example.com',
    'access-control-expose-headers': 'Date',
  });
  expect(await getHeaders('https://other.example.com')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

it('forbids HTTP caches to store a response', async () => {
  const response = await testServer.server.inject('/health');
  expect(response.headers['cache-control']).toBe('no-store');
});

it('logs no token or password', async () => {
  const {owner} = await createBusinessFixture(testServer);
  for (const url of [
    '/invite?token=link-secret',
    '/nothing?token=link-secret',
    '/invite%3Ftoken=link-secret',
  ]) {
    await testServer.server.inject(url);
  }
  const log = logLines.join('');
  expect(log).toContain('"url":"/invite"');
  for (const secret of [owner.token, PASSWORD, 'link-secret']) {
    expect(log).not.toContain(secret);
  }
});

it.each(['stock_moves', 'ledger_entries'])('keeps %s append-only', async table => {
  for (const statement of [`delete from ${table}`, `update ${table} set created_at = now()`]) {
    await expect(testServer.db.$client.query(statement)).rejects.toThrow(
      `table ${table} is append-only`,
    );
  }
});

it('answers 503 while the database is unreachable, and then recovers', async () => {
  const {owner, branch} = await createBusinessFixture(testServer);
  const {name} = testServer.database;
  const input = {id: randomUUID(), branchId: branch.id, openingFloat: '5'};
  const lock = await lockBranchesTable();
  const interruptedRequest = owner.send('POST', '/shifts/open', input);
  await lock.waitForBlockedQuery();
  await executeAdminStatement(`alter database ${name} allow_connections false`);
  for (const condition of ["wait_event_type = 'Lock'", 'true']) {
    await executeAdminStatement(
      `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}' and ${condition}`,
    );
  }
  lock.unlock();
  expect(await interruptedRequest).toMatchObject(UNAVAILABLE);
  expect(await owner.send('GET', '/health')).toMatchObject(UNAVAILABLE);
  expect(await owner.send('GET', '/me')).toMatchObject(UNAVAILABLE);

  await executeAdminStatement(`alter database ${name} allow_connections true`);
  expect((await owner.send('GET', '/health')).status).toBe(200);
  expect((await owner.send('POST', '/shifts/open', input)).status).toBe(201);
});

it('finishes an open request before it closes', async () => {
  const {owner} = await createBusinessFixture(testServer);
  const server = await buildSecondServer();
  const address = await server.listen({host: '127.0.0.1', port: 0});
  const lock = await lockBranchesTable();
  const openRequest = fetch(`${address}/branches`, {
    headers: {authorization: `Bearer ${owner.token}`},
  });
  await lock.waitForBlockedQuery();
  const closing = server.close();
  await vi.waitUntil(() => !server.server.listening, {timeout: 30_000});
  lock.unlock();
  const response = await openRequest;
  expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
  await closing;
});
