import type {Purchase, Sale} from '@plumtill/domain';

import {createBusinessFixture} from './fixtures';
import {START_TIME, type TestServer} from './testServer';

export type InventoryFixture = Awaited<ReturnType<typeof createInventoryFixture>>;

/** A business with a second warehouse and one variant, which the returned functions act on. */
export async function createInventoryFixture(testServer: TestServer) {
  const fixture = await createBusinessFixture(testServer);
  const {owner, branch, warehouse} = fixture;
  const stockroom = await owner.post('/warehouses', {branchId: branch.id, name: 'Stockroom'});
  const variant = await fixture.createVariant({cost: '0'});
  const variantId = variant.id;
  const date = START_TIME.slice(0, 10);
  let shiftOpening: Promise<unknown> | undefined;

  return {
    ...fixture,
    stockroom,
    variant,
    variantId,
    createProduct: (fields = {}) =>
      owner.post('/products', {
        name: 'Wool jumper',
        basePrice: '50',
        baseCost: '20',
        taxable: true,
        attributes: [],
        ...fields,
      }),
    listProductNames: async (query = {}) =>
      (await owner.listAll('/products', {limit: 1, ...query})).map(product => product.name),
    listCatalog: (query = {}) => owner.listAll('/catalog', {branchId: branch.id, ...query}),
    buildPurchase: (fields = {}) => ({
      warehouseId: warehouse.id,
      supplierName: 'Mill Supplies',
      lines: [{variantId, qty: 10, unitCost: '5'}],
      ...fields,
    }),
    buildTransfer: (qty: number, fields = {}) => ({
      fromWarehouseId: warehouse.id,
      toWarehouseId: stockroom.id,
      lines: [{variantId, qty}],
      ...fields,
    }),
    receive: (qty: number, unitCost: string, fields = {}) =>
      fixture.receiveStock([{variantId, qty, unitCost}], fields),
    returnToSupplier: (purchase: Purchase, qty: number) =>
      owner.post(`/purchases/${purchase.id}/return`, {
        lines: [{purchaseLineId: purchase.lines[0].id, qty}],
        reason: 'Faulty',
      }),
    correctCost: (purchase: Purchase, unitCost: string) =>
      owner.post(`/purchases/${purchase.id}/correct-cost`, {
        lines: [{purchaseLineId: purchase.lines[0].id, unitCost}],
        reason: 'Mistyped',
      }),
    count: (...lines: object[]) =>
      owner.post('/stock/count', {
        warehouseId: warehouse.id,
        reason: 'Stock count',
        lines: lines.map(line => ({variantId, ...line})),
      }),
    async sell(qty: number) {
      await (shiftOpening ??= fixture.openShift());
      return owner.post('/sales', fixture.buildSale([{variantId, qty}], {paidCash: '100000'}));
    },
    returnSale: (sale: Sale, qty: number) =>
      owner.post(`/sales/${sale.id}/return`, {lines: [{saleLineId: sale.lines[0].id, qty}]}),
    getQty: async (warehouseId = warehouse.id) =>
      (await fixture.getStockLevel(variantId, warehouseId)).qty,
    getAvgCost: async () => (await owner.get(`/variants/${variantId}`)).avgCost,
    listCostHistory: () => owner.listAll(`/variants/${variantId}/cost-history`),
    getReport: (query = {}) => owner.get('/reports', {from: date, to: date, ...query}),
  };
}
