import {Client} from 'pg';
import {expect, it, vi} from 'vitest';

import {createTestClient} from './support/client';
import {createInventoryFixture} from './support/inventoryFixture';
import {buildConflict, buildFieldErrors} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

async function countBlockedConnections() {
  const {rowCount} = await testServer.db.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Blocks the first request, which must write to table, just before its commit. The second request
 * then runs until it finishes or waits for a lock. Resolves with the second request's response.
 */
async function interleaveRequests(table: string, sendFirst, sendSecond) {
  const client = new Client(testServer.database.url);
  await client.connect();
  await client.query(`
    create function block_commit() returns trigger language plpgsql as $$
      begin perform pg_advisory_xact_lock(1); return null; end $$;
    create constraint trigger block_commit after update or delete on ${table}
      initially deferred for each row execute function block_commit();
    select pg_advisory_lock(1)`);
  try {
    const waitOptions = {timeout: 20_000, interval: 10};
    const firstResponse = sendFirst();
    await vi.waitUntil(async () => (await countBlockedConnections()) === 1, waitOptions);
    let isFinished = false;
    const secondResponse = sendSecond().finally(() => (isFinished = true));
    await vi.waitUntil(
      async () => isFinished || (await countBlockedConnections()) === 2,
      waitOptions,
    );
    await client.query('select pg_advisory_unlock(1)');
    expect((await firstResponse).status).toBeLessThan(300);
    return await secondResponse;
  } finally {
    await client.query('select pg_advisory_unlock_all(); drop function block_commit cascade');
    await client.end();
  }
}

/** Each prepares a request that adds stock to the stockroom, and returns its path and body. */
const STOCK_REQUESTS = [
  {
    name: 'receipt',
    async prepareRequest({owner, buildPurchase, stockroom}) {
      const {id} = await owner.post('/purchases', buildPurchase({warehouseId: stockroom.id}));
      return [`/purchases/${id}/receive`];
    },
    variantPath: 'root',
    warehousePath: 'root',
  },
  {
    name: 'count',
    prepareRequest: ({stockroom, variantId}) => [
      '/stock/count',
      {warehouseId: stockroom.id, reason: 'Opening stock', lines: [{variantId, countedQty: 3}]},
    ],
    variantPath: 'lines.0.variantId',
    warehousePath: 'warehouseId',
  },
];

it.each(STOCK_REQUESTS)(
  'refuses a $name during the edit that stops tracking its product',
  async ({prepareRequest, variantPath}) => {
    const shop = await createInventoryFixture(testServer);
    const [path, body] = await prepareRequest(shop);
    const response = await interleaveRequests(
      'products',
      () => shop.owner.send('PATCH', `/products/${shop.variant.productId}`, {trackStock: false}),
      () => shop.owner.send('POST', path, body),
    );
    expect(response).toMatchObject(
      buildFieldErrors({[variantPath]: "Stock isn't tracked for Linen shirt"}),
    );
  },
);

it.each(STOCK_REQUESTS)(
  'refuses a $name while its warehouse is being archived',
  async ({prepareRequest, warehousePath}) => {
    const shop = await createInventoryFixture(testServer);
    const [path, body] = await prepareRequest(shop);
    const response = await interleaveRequests(
      'warehouses',
      () => shop.owner.send('PATCH', `/warehouses/${shop.stockroom.id}`, {archived: true}),
      () => shop.owner.send('POST', path, body),
    );
    expect(response).toMatchObject(buildFieldErrors({[warehousePath]: 'Stockroom is archived'}));
  },
);

it('opens no shift while the last warehouse is being deleted or the branch archived', async () => {
  const {owner, branch, createBranch} = await createInventoryFixture(testServer);
  const kiosk = await createBranch();
  const sendOpening = (branchId: string) =>
    owner.send('POST', '/shifts/open', {branchId, openingFloat: '0'});

  expect([
    await interleaveRequests(
      'warehouses',
      () => owner.send('DELETE', `/warehouses/${kiosk.warehouse.id}`),
      () => sendOpening(kiosk.branch.id),
    ),
    await interleaveRequests(
      'branches',
      () => owner.send('PATCH', `/branches/${branch.id}`, {archived: true}),
      () => sendOpening(branch.id),
    ),
  ]).toMatchObject([buildConflict('no_sales_warehouse'), buildConflict('branch_archived')]);
});

it('takes no order and sends no transfer while the branch is being archived', async () => {
  const {owner, warehouse, variantId, createBranch, receive} =
    await createInventoryFixture(testServer);
  await receive(1, '4');
  const [kiosk, outlet] = [await createBranch(), await createBranch()];
  const {key} = await owner.post('/business/store-key');
  const order = {
    externalId: '1',
    customerName: 'Ana',
    branchId: kiosk.branch.id,
    lines: [{sku: 'BAG', qty: 1, unitPrice: '10'}],
  };
  const transfer = await owner.post('/transfers', {
    fromWarehouseId: warehouse.id,
    toWarehouseId: outlet.warehouse.id,
    lines: [{variantId, qty: 1}],
  });
  const sendDuringArchival = ({branch}, sendRequest) =>
    interleaveRequests(
      'branches',
      () => owner.send('PATCH', `/branches/${branch.id}`, {archived: true}),
      sendRequest,
    );
  const store = createTestClient(testServer.server, {'x-store-key': key});

  expect([
    await sendDuringArchival(kiosk, () => store.send('POST', '/online-orders/inbound', order)),
    await sendDuringArchival(outlet, () => owner.send('POST', `/transfers/${transfer.id}/send`)),
  ]).toMatchObject([buildConflict('branch_archived'), buildConflict('branch_archived')]);
});
