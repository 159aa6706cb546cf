import {expect, it} from 'vitest';

import {createInventoryFixture} from './support/inventoryFixture';
import {createPosFixture} from './support/posFixture';
import {buildConflict} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

it("refuses a new purchase with a backorder's id, from any business", async () => {
  const shop = await createInventoryFixture(testServer);
  const draft = await shop.owner.post('/purchases', shop.buildPurchase());
  const {backorderId: id} = await shop.owner.post(`/purchases/${draft.id}/receive`, {
    lines: [{purchaseLineId: draft.lines[0].id, qty: 6}],
    createBackorder: true,
  });
  const backorder = await shop.owner.post(`/purchases/${id}/receive`);

  for (const {owner, buildPurchase} of [await createInventoryFixture(testServer), shop]) {
    expect
      .soft(await owner.send('POST', '/purchases', buildPurchase({id})))
      .toMatchObject(buildConflict('id_conflict'));
  }
  expect(await shop.owner.get(`/purchases/${id}`)).toEqual(backorder);
});

it("rejects a synced sale with an online sale's id, without failing its batch", async () => {
  const pos = await createPosFixture(testServer);
  const order = await pos.reserveStock(pos.variant, 1);
  const {saleId} = await pos.owner.post(`/online-orders/${order.id}/fulfil`);

  const results = await pos.syncSales([
    pos.buildOfflineSale([{}], {id: saleId, paidCash: '10'}),
    pos.buildOfflineSale([{}], {paidCash: '10'}),
  ]);
  expect(results).toMatchObject([
    {status: 'rejected', error: {code: 'id_conflict'}},
    {status: 'created', sale: {number: 2}},
  ]);
});
