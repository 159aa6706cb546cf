import {readFileSync} from 'node:fs';
import path from 'node:path';

import {readMigrationFiles} from 'drizzle-orm/migrator';
import {Client} from 'pg';
import {beforeAll, expect, it, vi} from 'vitest';

import {PASSWORD} from './support/fixtures';
import {extractLinkToken} from './support/mail';
import {setUpTestServer} from './support/testServer';

const FIXTURE_SQL = readFileSync(path.join(__dirname, 'fixtures/database-1.0.0.sql'), 'utf8');

let storedMigrations;
let storedSecrets;
let owner;
let branchId: string;

const testServer = setUpTestServer({
  async restoreDatabase(databaseUrl) {
    // The dump clears search_path, so it must not run on a connection of the server's pool.
    const client = new Client(databaseUrl);
    const selectRows = async (query: string) => (await client.query(query)).rows;
    await client.connect();
    try {
      await client.query(FIXTURE_SQL);
      storedMigrations = await selectRows(`select hash, created_at::float8 as "folderMillis"
        from drizzle.__drizzle_migrations order by id`);
      storedSecrets = await selectRows(`
        select password_hash from public.auth_users where password_hash <> ''
        union all select store_key_hash from public.businesses where store_key_hash is not null
        union all select token_hash from public.sessions
        union all select token_hash from public.link_tokens`);
    } finally {
      await client.end();
    }
  },
});

beforeAll(async () => {
  const client = testServer.createClient();
  const email = 'owner@example.com';
  await client.post('/auth/request-password-reset', {email});
  const token = await vi.waitFor(() => extractLinkToken(testServer.sentMessages[0]));
  await client.post('/auth/reset-password', {token, password: PASSWORD});
  const session = await client.post('/auth/login', {email, password: PASSWORD});
  owner = testServer.createClient(session.token);
  [{id: branchId}] = await owner.listAll('/branches');
});

async function getFirstItem(listPath: string, query: object, pathSuffix = '') {
  const [{id}] = await owner.listAll(listPath, query);
  return owner.get(`${listPath}/${id}${pathSuffix}`);
}

it('holds no password, session, link or store key', () => {
  expect(storedSecrets).toEqual([]);
});

it('finds the migrations that it has applied unedited', () => {
  const migrations = readMigrationFiles({migrationsFolder: path.join(__dirname, '../migrations')});
  expect(
    migrations.slice(0, 3).map(({hash, folderMillis}) => ({hash, folderMillis})),
    'a released migration changed; revert it and generate a new one',
  ).toEqual(storedMigrations);
});

it('reads back members, categories and purchases', async () => {
  expect(await owner.listAll('/members')).toMatchObject([
    {role: 'owner'},
    {displayName: 'Cashier', permissions: ['sell'], branchIds: [branchId]},
  ]);
  const categories = await owner.listAll('/categories');
  expect(categories).toMatchObject([{name: 'Clothing'}, {name: 'Shirts'}]);
  const product = await getFirstItem('/products', {categoryId: categories[0].id});
  expect(product.variants).toMatchObject([
    {sku: 'SHIRT-S', attrs: {Size: 'S'}, price: '50.00', avgCost: '5.666667'},
    {sku: 'SHIRT-M', attrs: {Size: 'M'}, price: '50.00', avgCost: '5.000000'},
  ]);
  expect(await getFirstItem('/purchases', {invoiceNumber: 'A-2'})).toMatchObject({
    total: '74.00',
    backorderId: expect.any(String),
    lines: [{orderedQty: 12, qty: 10, returnedQty: 5, unitCost: '7.000000'}],
    costCorrections: [{ledgerAmount: '630.00'}],
    returns: [{total: '35.00'}],
  });
  expect(await owner.listAll(`/variants/${product.variants[0].id}/cost-history`)).toMatchObject([
    {kind: 'sale_return', avgCostAfter: '5.666667'},
    {kind: 'supplier_return', avgCostAfter: '5.666667'},
    {kind: 'cost_correction', avgCostAfter: '6.000000'},
    {kind: 'purchase', avgCostAfter: '37.500000'},
    {kind: 'purchase', avgCostAfter: '5.000000'},
  ]);
});

it('reads back a closed shift, transfers and online orders', async () => {
  expect(await getFirstItem('/shifts', {status: 'closed'}, '/report')).toMatchObject({
    shift: {
      expectedCash: '150.00',
      cardSales: '6.60',
      difference: '3.30',
      adjustedDifference: '0.00',
    },
    cashMovements: [{kind: 'expense', amount: '5.00', reason: 'Milk'}],
    paymentCorrections: [{saleNumber: 2, previousPaidCash: '6.60', paidCard: '6.60'}],
    returns: [{saleNumber: 1, refundCash: '55.00', lines: [{qty: 1, net: '50.00'}]}],
    lateSales: [{saleNumber: 3, netCash: '3.30'}],
  });
  expect(await getFirstItem('/sales', {search: 'creme'})).toMatchObject({
    reviewReasons: ['shift_closed'],
    lines: [{productName: 'Café crème', unitCost: '0.800000'}],
  });
  expect(await owner.listAll('/transfers')).toMatchObject([
    {status: 'sent', toBranchName: 'Riverside', previewLines: [{qty: 2}]},
    {status: 'received', toBranchName: 'Riverside', previewLines: [{qty: 3}]},
  ]);
  expect(await owner.listAll('/online-orders')).toMatchObject([
    {externalId: '1002', status: 'accepted', total: '55.00'},
    {externalId: '1001', status: 'fulfilled', total: '59.95', saleTotal: '55.00'},
  ]);
});

it('recognizes a stored sale that a device syncs again', async () => {
  const sale = await getFirstItem('/sales', {search: '#1'});
  expect((await owner.post('/sales/sync', {sales: [sale]})).results).toMatchObject([
    {status: 'duplicate', sale: {number: 1, total: '110.00', change: '10.00'}},
  ]);
});

it('adds a new sale to the stored numbers, stock, ledger and report', async () => {
  async function getFigures() {
    const levels = await owner.listAll('/stock', {branchId});
    const report = await owner.get('/reports', {from: '2027-01-01', to: '2027-12-31'});
    return {
      stock: levels.map(({qty, reservedQty, lowStock}) => [qty, reservedQty, lowStock]),
      moveCount: (await owner.listAll('/stock/moves')).length,
      balance: (await owner.get('/ledger', {branchId})).balance,
      expectedCash: (await owner.get('/home', {branchId})).openShift.expectedCash,
      report: [report.salesTotal, report.profit, report.topProducts[0].netSales],
    };
  }
  expect(await getFigures()).toEqual({
    stock: [
      [8, 0, false],
      [6, 1, true],
    ],
    moveCount: 13,
    balance: '30.85',
    expectedCash: '50.00',
    report: ['119.90', '95.27', '100.00'],
  });

  const [{variantId}] = await owner.listAll('/catalog', {branchId, code: '05012345678900'});
  const payment = {paidCash: '60.00', paidCard: '0'};
  expect(
    await owner.post('/sales', {branchId, ...payment, lines: [{variantId, qty: 1}]}),
  ).toMatchObject({number: 5, total: '55.00', costTotal: '5.67'});
  expect(await getFigures()).toEqual({
    stock: [
      [7, 0, false],
      [6, 1, true],
    ],
    moveCount: 14,
    balance: '85.85',
    expectedCash: '105.00',
    report: ['174.90', '139.60', '150.00'],
  });
});
