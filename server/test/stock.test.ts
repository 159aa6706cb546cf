import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

function sendAdjustment(delta: number, fields = {}) {
  const {warehouse, variantId} = shop;
  return shop.owner.send('POST', '/stock/adjust', {
    warehouseId: warehouse.id,
    variantId,
    delta,
    reason: 'Damaged',
    ...fields,
  });
}

describe('an adjustment', () => {
  it('writes one move with its reason and the cost of the moment, even when repeated', async () => {
    await shop.receive(10, '5');
    const id = randomUUID();
    const responses = await Promise.all([sendAdjustment(-3, {id}), sendAdjustment(-3, {id})]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 201]);
    expect(
      await shop.owner.listAll('/stock/moves', {variantId: shop.variantId, limit: 1}),
    ).toMatchObject([
      {kind: 'adjust', delta: -3, reason: 'Damaged', unitCost: '5.000000', createdByName: 'Owner'},
      {kind: 'purchase', delta: 10},
    ]);
  });

  it('needs a reason and a tracked item, and stops at zero', async () => {
    await shop.receive(2, '5');
    const coffee = await shop.createVariant({name: 'Coffee', trackStock: false});
    expect((await sendAdjustment(-3)).body).toMatchObject({
      code: 'insufficient_stock',
      details: {availableQty: 2},
    });
    expect((await sendAdjustment(1, {reason: ' '})).body.fieldErrors).toEqual({
      reason: 'Give a reason',
    });
    expect((await sendAdjustment(1, {variantId: coffee.id})).body.fieldErrors).toEqual({
      variantId: "Stock isn't tracked for Coffee",
    });
    expect(await shop.getQty()).toBe(2);
  });

  it('may take reserved stock, unlike a transfer or a supplier return', async () => {
    const purchase = await shop.receive(5, '5');
    await shop.reserveStock(shop.variant, 4);
    const transfer = await shop.owner.post('/transfers', shop.buildTransfer(2));
    await expect(shop.owner.post(`/transfers/${transfer.id}/send`)).rejects.toThrow(
      'exceeds availableQty 1',
    );
    await expect(shop.returnToSupplier(purchase, 2)).rejects.toThrow('exceeds availableQty 1');
    await sendAdjustment(-2);
    expect(await shop.getStockLevel(shop.variantId)).toMatchObject({
      qty: 3,
      reservedQty: 4,
      lowStock: true,
    });
    expect(await shop.listCatalog()).toMatchObject([{availableQty: 0}]);
  });
});

describe('a stock count', () => {
  it('enters opening stock with no ledger entry', async () => {
    expect((await shop.count({countedQty: 12})).lines).toMatchObject([{delta: 12}]);
    expect((await shop.count({countedQty: 12})).lines).toEqual([]);
    expect([await shop.getQty(), (await shop.getLedger()).items]).toEqual([12, []]);
  });

  it.each([
    [9, 7],
    [1, 0],
  ])(
    'of %i with 10 shown and 2 sold before saving leaves %i',
    async (countedQty, expectedStock) => {
      await shop.receive(10, '5');
      await shop.sell(2);
      await shop.count({countedQty, expectedQty: 10});
      expect(await shop.getQty()).toBe(expectedStock);
    },
  );

  it('refuses a variant that is counted twice', async () => {
    await expect(shop.count({countedQty: 1}, {countedQty: 2})).rejects.toThrow(
      '"lines.1.variantId":"This item is listed twice"',
    );
  });
});

describe('the stock list', () => {
  it('pages by product name, and filters by low stock, search and branch access', async () => {
    const {warehouse} = await shop.createBranch();
    await shop.receive(4, '5');
    await shop.receive(3, '5', {warehouseId: warehouse.id});
    await shop.createVariant({name: 'apron', qty: 9});
    await shop.owner.patch(`/variants/${shop.variantId}`, {lowStockLevel: 3});
    const listQtys = async (query = {}, client = shop.owner) =>
      (await client.listAll('/stock', {limit: 1, ...query})).map(level => level.qty);

    expect(await listQtys()).toEqual([9, 4, 3]);
    expect(await listQtys({lowStock: true})).toEqual([3]);
    expect(await listQtys({search: 'LINEN', branchId: shop.branch.id})).toEqual([4]);
    expect(await listQtys({}, await shop.createMember('cashier'))).toEqual([9, 4]);
    await shop.owner.patch(`/variants/${shop.variantId}`, {archived: true});
    expect(await listQtys({lowStock: true})).toEqual([]);
    expect(await listQtys()).toEqual([9, 4, 3]);
  });
});
