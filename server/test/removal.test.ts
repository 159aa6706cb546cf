import {describe, expect, it} from 'vitest';

import {createInventoryFixture} from './support/inventoryFixture';
import {createPosFixture} from './support/posFixture';
import {buildConflict, buildFieldErrors} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

const TRANSFER_REFUSAL = buildFieldErrors({archived: 'Receive or cancel its sent transfers first'});

function sendArchival(client, path: string) {
  return client.send('PATCH', path, {archived: true});
}

describe('archiving a branch', () => {
  it('is refused until its shifts are closed, and a queued sale still syncs afterwards', async () => {
    const pos = await createPosFixture(testServer);
    const path = `/branches/${pos.branch.id}`;
    expect(await sendArchival(pos.owner, path)).toMatchObject(
      buildFieldErrors({archived: 'Close its open shifts first'}),
    );
    await pos.owner.post(`/shifts/${pos.shift.id}/close`, {countedCash: '0'});
    expect((await sendArchival(pos.owner, path)).status).toBe(200);
    expect(await pos.syncSales([pos.buildOfflineSale([{}], {paidCash: '10'})])).toMatchObject([
      {status: 'created', sale: {reviewReasons: ['shift_closed']}},
    ]);
  });

  it('is refused while an online order is pending', async () => {
    const shop = await createInventoryFixture(testServer);
    await shop.receive(1, '5');
    const order = await shop.reserveStock(shop.variant, 1);
    const path = `/branches/${shop.branch.id}`;
    expect(await sendArchival(shop.owner, path)).toMatchObject(
      buildFieldErrors({archived: 'Fulfil or reject its online orders first'}),
    );
    await shop.owner.post(`/online-orders/${order.id}/fulfil`);
    expect((await sendArchival(shop.owner, path)).status).toBe(200);
  });
});

it('archives neither end of a sent transfer until it is received', async () => {
  const shop = await createInventoryFixture(testServer);
  const {owner, stockroom} = shop;
  const {branch} = await shop.createBranch();
  const cellar = await owner.post('/warehouses', {branchId: branch.id, name: 'Cellar'});
  await shop.receive(2, '5', {warehouseId: stockroom.id});
  const transfer = await owner.post(
    '/transfers',
    shop.buildTransfer(2, {fromWarehouseId: stockroom.id, toWarehouseId: cellar.id}),
  );
  await owner.post(`/transfers/${transfer.id}/send`);
  const sourcePaths = [`/warehouses/${stockroom.id}`, `/branches/${shop.branch.id}`];
  for (const path of [...sourcePaths, `/warehouses/${cellar.id}`, `/branches/${branch.id}`]) {
    expect(await sendArchival(owner, path)).toMatchObject(TRANSFER_REFUSAL);
  }

  await owner.post(`/transfers/${transfer.id}/receive`);
  for (const path of sourcePaths) {
    expect((await sendArchival(owner, path)).status).toBe(200);
  }
});

it('keeps a product that once sold without stock, so its queued sale syncs', async () => {
  const pos = await createPosFixture(testServer, {trackStock: false, qty: 0});
  const path = `/products/${pos.variant.productId}`;
  await pos.owner.patch(path, {trackStock: true});
  await pos.owner.patch(path, {name: 'Bottled coffee'});
  expect(await pos.owner.send('DELETE', path)).toMatchObject(buildConflict('has_records'));
  expect(await pos.syncSales([pos.buildOfflineSale([{}], {paidCash: '10'})])).toMatchObject([
    {status: 'created', sale: {reviewReasons: ['stock_conflict']}},
  ]);
});
