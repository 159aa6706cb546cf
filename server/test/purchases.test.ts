import {randomUUID} from 'node:crypto';

import {Client} from 'pg';
import {beforeEach, describe, expect, it, vi} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

function createDraft(fields = {}) {
  return shop.owner.post('/purchases', shop.buildPurchase(fields));
}

describe('a draft', () => {
  it('is edited and deleted without touching stock or the ledger', async () => {
    const {id} = await createDraft({invoiceNumber: 'A-1'});
    const lines = [3, 1].map(qty => ({variantId: shop.variantId, qty, unitCost: '0.335'}));
    expect(
      await shop.owner.put(`/purchases/${id}`, shop.buildPurchase({lines, otherCharges: '12,50'})),
    ).toMatchObject({
      status: 'draft',
      invoiceNumber: null,
      total: '13.84',
      lines: [{orderedQty: 3, productName: 'Linen shirt'}, {orderedQty: 1}],
    });
    await shop.owner.delete(`/purchases/${id}`);
    expect((await shop.owner.send('GET', `/purchases/${id}`)).status).toBe(404);
    expect([await shop.getQty(), (await shop.getLedger()).items]).toEqual([0, []]);
  });

  it('refuses bad input beside its field and stores nothing', async () => {
    const coffee = await shop.createVariant({name: 'Coffee', trackStock: false});
    const beret = await shop.createVariant({name: 'Beret', currency: 'EUR'});
    const withLine = (line: object) => ({
      lines: [{variantId: shop.variantId, qty: 1, unitCost: '1', ...line}],
    });
    const cases = [
      [withLine({qty: 0}), 'lines.0.qty', 'Enter 1 or more'],
      [withLine({qty: -2}), 'lines.0.qty', 'Enter 1 or more'],
      [withLine({unitCost: '-1'}), 'lines.0.unitCost', 'Enter 0 or more'],
      [withLine({variantId: randomUUID()}), 'lines.0.variantId', 'no longer exists'],
      [withLine({variantId: coffee.id}), 'lines.0.variantId', "isn't tracked for Coffee"],
      [withLine({variantId: beret.id}), 'lines.0.variantId', 'Beret is priced in EUR'],
      [withLine({qty: 1_000_000, unitCost: '10000'}), 'lines', "The total can't be more than"],
      [{lines: []}, 'lines', 'Add at least one item'],
      [{supplierName: ' '}, 'supplierName', 'Required'],
    ] as const;
    for (const [fields, path, message] of cases) {
      expect(await shop.owner.send('POST', '/purchases', shop.buildPurchase(fields))).toMatchObject(
        {
          status: 422,
          body: {fieldErrors: {[path]: expect.stringContaining(message)}},
        },
      );
    }
    expect(await shop.owner.listAll('/purchases')).toEqual([]);
  });

  it("refuses another branch's warehouse", async () => {
    const {warehouse} = await shop.createBranch();
    const manager = await shop.createMember('manager');
    const {body} = await manager.send(
      'POST',
      '/purchases',
      shop.buildPurchase({warehouseId: warehouse.id}),
    );
    expect(body.code).toBe('branch_access_denied');
  });
});

describe('receiving', () => {
  it('takes what arrived, and turns the shortfall into a linked draft', async () => {
    const scarf = await shop.createVariant({name: 'Scarf', cost: '1'});
    const lines = [shop.variantId, scarf.id, shop.variantId].map(variantId => ({
      variantId,
      qty: 10,
      unitCost: '5',
    }));
    const draft = await createDraft({lines, otherCharges: '9.99', invoiceNumber: 'A-1'});
    const purchase = await shop.owner.post(`/purchases/${draft.id}/receive`, {
      lines: [
        {purchaseLineId: draft.lines[0].id, qty: 6, unitCost: '9'},
        {purchaseLineId: draft.lines[1].id, qty: 0},
      ],
      createBackorder: true,
    });
    expect(purchase).toMatchObject({
      status: 'received',
      total: '113.99',
      receivedByName: 'Owner',
      lines: [6, 0, 10].map(qty => ({qty, orderedQty: 10})),
    });
    expect([await shop.getQty(), await shop.getAvgCost()]).toEqual([16, '6.500000']);
    expect(await shop.owner.get(`/variants/${scarf.id}`)).toMatchObject({
      avgCost: '1.000000',
      lastCost: null,
    });
    expect((await shop.getLedger()).items).toMatchObject([
      {amount: '-113.99', refId: draft.id, note: 'Mill Supplies, A-1'},
    ]);
    expect(
      await shop.owner.post(`/purchases/${purchase.backorderId}/receive`, {createBackorder: true}),
    ).toMatchObject({
      backorderOfId: draft.id,
      backorderId: null,
      invoiceNumber: null,
      total: '86.00',
      lines: [{qty: 4, unitCost: '9.000000'}, {qty: 10}],
    });
  });

  it('applies simultaneous receives of one purchase once', async () => {
    const {id} = await createDraft();
    const responses = await Promise.all(
      Array.from({length: 8}, () => shop.owner.send('POST', `/purchases/${id}/receive`)),
    );
    expect(responses.map(({body}) => body.code ?? body.status).sort()).toEqual([
      ...Array(7).fill('already_received'),
      'received',
    ]);
    expect([await shop.getQty(), (await shop.getLedger()).balance]).toEqual([10, '-50.00']);
  });

  it('applies nothing when it is refused', async () => {
    const {id, lines} = await createDraft();
    const line = {purchaseLineId: lines[0].id, qty: 1};
    const receiveLines = async (...inputs: object[]) =>
      (await shop.owner.send('POST', `/purchases/${id}/receive`, {lines: inputs})).body;
    expect((await receiveLines(line, line)).fieldErrors).toEqual({
      'lines.1.purchaseLineId': 'This item is listed twice',
    });
    expect((await receiveLines({...line, purchaseLineId: id})).fieldErrors).toEqual({
      'lines.0.purchaseLineId': 'This line no longer exists',
    });
    expect(
      (await receiveLines({...line, qty: 2, unitCost: '9999999999'})).fieldErrors,
    ).toHaveProperty('lines');
    await shop.owner.patch(`/variants/${shop.variantId}`, {archived: true});
    expect(await receiveLines()).toMatchObject({
      code: 'product_archived',
      details: {productName: 'Linen shirt'},
    });
    expect(await shop.owner.get(`/purchases/${id}`)).toMatchObject({status: 'draft', lines});
    expect([await shop.getQty(), await shop.listCostHistory()]).toEqual([0, []]);
  });

  it('sends as many statements for 300 lines as for 2', async () => {
    const values = Array.from({length: 300}, (_, index) => `Shade ${index}`);
    const {variants} = await shop.createProduct({attributes: [{name: 'Colour', values}]});
    async function countStatements(lineCount: number) {
      const querySpy = vi.spyOn(Client.prototype, 'query');
      const purchase = await shop.receiveStock(
        variants.slice(0, lineCount).map(({id}) => ({variantId: id, qty: 2, unitCost: '5'})),
      );
      const lines = purchase.lines.map(({id}) => ({purchaseLineId: id, qty: 1, unitCost: '4'}));
      await shop.owner.post(`/purchases/${purchase.id}/return`, {lines, reason: 'Faulty'});
      await shop.owner.post(`/purchases/${purchase.id}/correct-cost`, {lines, reason: 'Mistyped'});
      const statementCount = querySpy.mock.calls.length;
      querySpy.mockRestore();
      return statementCount;
    }
    const baselineCount = await countStatements(2);
    expect(baselineCount).toBeGreaterThan(0);
    expect(await countStatements(300)).toBe(baselineCount);
  });
});

describe('a received purchase', () => {
  it('cannot be edited or deleted, and a draft cannot be returned or corrected', async () => {
    const url = `/purchases/${(await shop.receive(1, '5')).id}`;
    await expect(shop.owner.put(url, shop.buildPurchase())).rejects.toThrow('already_received');
    await expect(shop.owner.delete(url)).rejects.toThrow('already_received');
    const draft = await createDraft();
    await expect(shop.returnToSupplier(draft, 1)).rejects.toThrow('invalid_status');
    await expect(shop.correctCost(draft, '1')).rejects.toThrow('invalid_status');
  });

  it('refuses a return of more than was received or is in stock', async () => {
    const purchase = await shop.receive(10, '5');
    await shop.returnToSupplier(purchase, 4);
    await expect(shop.returnToSupplier(purchase, 7)).rejects.toThrow('exceeds returnableQty 6');
    await shop.sell(3);
    await expect(shop.returnToSupplier(purchase, 4)).rejects.toThrow(
      /insufficient_stock.*Linen shirt/,
    );
    expect(await shop.getQty()).toBe(3);
  });
});

describe('lists', () => {
  it('filters purchases, with previews and totals by currency', async () => {
    const lines = [1, 2, 3].map(qty => ({variantId: shop.variantId, qty, unitCost: '1'}));
    await shop.receive(10, '5', {supplierName: 'Café 100%', invoiceNumber: 'INV-7'});
    await createDraft({lines});
    const {warehouse} = await shop.createBranch({currency: 'EUR'});
    const beret = await shop.createVariant({currency: 'EUR'});
    await createDraft({warehouseId: warehouse.id, lines: [{...lines[0], variantId: beret.id}]});

    const listTotals = async (query: object) =>
      (await shop.owner.listAll('/purchases', {limit: 1, ...query})).map(({total}) => total);
    expect(await listTotals({})).toEqual(['1.00', '6.00', '50.00']);
    expect(await listTotals({search: 'inv-7 CAFE'})).toEqual(['50.00']);
    expect(await listTotals({search: '%'})).toEqual(['50.00']);
    expect(await listTotals({supplierName: 'café 100%', invoiceNumber: 'inv-7'})).toEqual([
      '50.00',
    ]);
    expect(await listTotals({invoiceNumber: 'INV'})).toEqual([]);
    expect((await shop.owner.get('/purchases', {limit: 1})).totals).toEqual([
      {currency: 'EUR', purchaseCount: 1, total: '1.00'},
      {currency: 'GBP', purchaseCount: 2, total: '56.00'},
    ]);
    expect(
      await shop.owner.listAll('/purchases', {status: 'draft', branchId: shop.branch.id}),
    ).toMatchObject([
      {lineCount: 3, previewLines: [{productName: 'Linen shirt', qty: 1}, {qty: 2}]},
    ]);
  });

  it('names each supplier once, the most recent first', async () => {
    for (const supplierName of ['mill supplies', 'Tannery', 'Mill Supplies']) {
      await createDraft({supplierName, invoiceNumber: 'TAN-1'});
    }
    expect(await shop.owner.listAll('/suppliers', {limit: 1})).toEqual([
      {name: 'Mill Supplies'},
      {name: 'Tannery'},
    ]);
    expect(await shop.owner.listAll('/suppliers', {search: 'tan'})).toEqual([{name: 'Tannery'}]);
  });

  it("omits another branch's document from the cost history", async () => {
    const {warehouse} = await shop.createBranch();
    await shop.receive(1, '5', {warehouseId: warehouse.id});
    const manager = await shop.createMember('manager');
    expect(await manager.listAll(`/variants/${shop.variantId}/cost-history`)).toMatchObject([
      {avgCostAfter: '5.000000', purchaseId: null, supplierName: null},
    ]);
  });
});
