import {randomUUID} from 'node:crypto';

import {
  catalogItemSchema,
  type OfflineSale,
  profileSchema,
  purchaseSchema,
  saleSchema,
  shiftSchema,
  stockLevelSchema,
} from '@plumtill/domain';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createFakeApi} from '../app/test/fakeApi';
import {type Backend, startBackend} from './support/backend';
import {createShop} from './support/shop';

const BARCODE = '012345678905';
let backend: Backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Each returns an owner's client for a shop with 10% tax and 10 shirts at 50.00, costing 5.00. */
const API_FACTORIES = {
  async fake() {
    const fake = createFakeApi();
    fake.addProduct({name: 'Linen shirt', price: '50', cost: '5', stock: 10, barcode: BARCODE});
    return fake.api;
  },
  async real() {
    const shop = await createShop(backend);
    await shop.createProduct({basePrice: '50', baseCost: '5', qty: 10, barcode: BARCODE});
    return shop.owner.api;
  },
};

function expectRefusal(request: Promise<unknown>, status: number, body: object) {
  return expect(request).rejects.toMatchObject({name: 'ApiError', status, body});
}

describe.each(Object.entries(API_FACTORIES))('the %s API', (_name, createApi) => {
  async function createFixture() {
    const api = await createApi();
    const [{id: warehouseId, branchId}] = (await api.listWarehouses({})).items;
    const [{variantId}] = (await api.listCatalog({branchId})).items;
    const shift = await api.openShift({branchId, openingFloat: '100'});
    const buildSale = (qty: number, fields: Partial<OfflineSale>, unitPrice = '50.00') => ({
      id: randomUUID(),
      branchId,
      shiftId: shift.id,
      soldAt: new Date().toISOString(),
      taxRatePct: '10',
      paidCash: '0',
      paidCard: '0',
      lines: [{variantId, qty, unitPrice, taxable: true, lineDiscount: '0'}],
      ...fields,
    });
    const getStockQty = async () =>
      stockLevelSchema.parse((await api.listStock({variantId})).items[0]).qty;
    return {api, branchId, warehouseId, variantId, shift, buildSale, getStockQty};
  }

  it('returns the profile, the branch, and a catalog item by its padded barcode', async () => {
    const {api, branchId} = await createFixture();

    const {items} = await api.listCatalog({branchId, code: `0${BARCODE}`});

    expect(catalogItemSchema.strict().array().parse(items)).toMatchObject([
      {productName: 'Linen shirt', attrs: {}, position: 0, price: '50.00', availableQty: 10},
    ]);
    expect(await api.listCatalog({branchId, code: '1'})).toEqual({items: [], nextCursor: null});
    expect(profileSchema.parse(await api.getProfile()).member.role).toBe('owner');
    expect((await api.listBranches({})).items).toMatchObject([{taxRatePct: '10.0000'}]);
  });

  it('applies a sale to stock and the shift once per id', async () => {
    const {api, shift, buildSale, getStockQty} = await createFixture();
    const input = buildSale(2, {paidCash: '70', paidCard: '50'});

    const sale = await api.createSale(input);

    expect(saleSchema.strict().parse(sale)).toMatchObject({
      number: 1,
      subtotal: '100.00',
      tax: '10.00',
      total: '110.00',
      change: '10.00',
      costTotal: '10.00',
      lines: [{qty: 2, unitPrice: '50.00', unitCost: '5.000000'}],
    });
    expect(await api.createSale(input)).toEqual(sale);
    await expectRefusal(api.createSale({...input, paidCash: '60'}), 409, {code: 'id_conflict'});
    expect(await getStockQty()).toBe(8);
    expect((await api.listSales({})).items).toMatchObject([{id: input.id, lineCount: 1}]);
    expect(shiftSchema.strict().parse(await api.getShift(shift.id))).toMatchObject({
      cashSales: '60.00',
      cardSales: '50.00',
      expectedCash: '160.00',
      saleCount: 1,
    });
  });

  it('refuses a shortage, an outdated price and an underpayment', async () => {
    const {api, variantId, buildSale, getStockQty} = await createFixture();

    await expectRefusal(api.createSale(buildSale(11, {paidCash: '605'})), 409, {
      code: 'insufficient_stock',
      details: {productName: 'Linen shirt', requestedQty: 11, availableQty: 10},
    });
    await expectRefusal(api.createSale(buildSale(1, {paidCash: '44'}, '40.00')), 409, {
      code: 'price_changed',
      details: {taxRatePct: '10.0000', lines: [{variantId, unitPrice: '50.00', taxable: true}]},
    });
    await expectRefusal(api.createSale(buildSale(1, {paidCash: '54.99'})), 422, {
      fieldErrors: {paidCash: '0.01 still to pay'},
    });
    expect(await getStockQty()).toBe(10);
  });

  it('syncs a batch with a rejected, a conflicting and a repeated sale', async () => {
    const {api, buildSale, getStockQty} = await createFixture();
    const conflictingSale = buildSale(12, {paidCard: '528'}, '40.00');

    const {results} = await api.syncSales([buildSale(1, {}), conflictingSale, conflictingSale]);

    expect(results).toMatchObject([
      {status: 'rejected', error: {code: 'validation_failed'}},
      {
        status: 'created',
        sale: {reviewReasons: ['stock_conflict', 'price_mismatch'], lines: [{shortfallQty: 2}]},
      },
      {status: 'duplicate', sale: {number: 1, total: '528.00'}},
    ]);
    expect(await getStockQty()).toBe(0);
  });

  it('allows one open shift, needs a note for a difference, and locks a closed shift', async () => {
    const {api, branchId, shift, buildSale} = await createFixture();
    await api.createSale(buildSale(2, {paidCash: '120'}));

    await expectRefusal(api.openShift({branchId, openingFloat: '0'}), 409, {
      code: 'shift_already_open',
    });
    await expectRefusal(api.closeShift(shift.id, {countedCash: '100', expectedCash: '100'}), 409, {
      code: 'expected_cash_changed',
      details: {expectedCash: '210.00'},
    });
    await expectRefusal(api.closeShift(shift.id, {countedCash: '205'}), 422, {
      fieldErrors: {note: expect.any(String)},
    });
    expect(await api.closeShift(shift.id, {countedCash: '205', note: 'Short'})).toMatchObject({
      status: 'closed',
      difference: '-5.00',
    });
    expect((await api.listShifts({status: 'open'})).items).toEqual([]);
    await expectRefusal(api.createSale(buildSale(1, {paidCash: '55'})), 409, {
      code: 'shift_not_open',
    });
  });

  it('receives a short delivery once, with its average cost and backorder', async () => {
    const {api, warehouseId, variantId, getStockQty} = await createFixture();
    const draft = await api.createPurchase({
      warehouseId,
      supplierName: 'Mill Supplies',
      otherCharges: '4.50',
      lines: [{variantId, qty: 12, unitCost: '6'}],
    });

    const purchase = await api.receivePurchase(draft.id, {
      lines: [{purchaseLineId: draft.lines[0].id, qty: 10, unitCost: '7'}],
      createBackorder: true,
    });

    expect(purchaseSchema.strict().parse(purchase)).toMatchObject({
      status: 'received',
      total: '74.50',
      lines: [{qty: 10, orderedQty: 12, unitCost: '7.000000'}],
    });
    await expectRefusal(api.receivePurchase(draft.id, {}), 409, {code: 'already_received'});
    expect(await getStockQty()).toBe(20);
    expect(await api.getVariant(variantId)).toMatchObject({
      avgCost: '6.000000',
      lastCost: '7.000000',
    });
    expect(await api.getPurchase(purchase.backorderId)).toMatchObject({
      status: 'draft',
      lines: [{qty: 2}],
    });
  });
});
