import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

describe('a receipt', () => {
  it('averages 10 at 5.00 and 10 at 7.00 to 6.00, and records each step', async () => {
    await shop.receive(10, '5');
    expect([await shop.getQty(), await shop.getAvgCost()]).toEqual([10, '5.000000']);
    const {id: purchaseId} = await shop.receive(10, '7', {invoiceNumber: 'A-2'});
    await shop.receive(1, '6');
    expect(await shop.listCostHistory()).toMatchObject([
      {oldQty: 20, qty: 1, avgCostBefore: '6.000000', avgCostAfter: '6.000000'},
      {oldQty: 10, qty: 10, unitCost: '7.000000', purchaseId, invoiceNumber: 'A-2'},
      {oldQty: 0, kind: 'purchase', supplierName: 'Mill Supplies', memberName: 'Owner'},
    ]);
  });

  it('keeps six decimals, so 3,000 cheap items cost 310.00', async () => {
    await shop.receive(2000, '0.10');
    await shop.receive(1000, '0.11');
    expect(await shop.getAvgCost()).toBe('0.103333');
    expect((await shop.sell(3000)).costTotal).toBe('310.00');
  });

  it('counts the stock of every warehouse and of sent transfers', async () => {
    await shop.receive(90, '5');
    await shop.owner.post('/transfers', shop.buildTransfer(7));
    const transfer = await shop.owner.post('/transfers', shop.buildTransfer(30));
    await shop.owner.post(`/transfers/${transfer.id}/send`);
    const purchase = await shop.receive(10, '9', {warehouseId: shop.stockroom.id});
    expect((await shop.owner.get(`/purchases/${purchase.id}/stock`)).variants).toMatchObject([
      {avgCost: '5.400000', lastCost: '9.000000', warehouseQty: 10, businessQty: 100},
    ]);
  });

  it('applies all lines of a variant as one step', async () => {
    const {variantId} = shop;
    await shop.receive(4, '5');
    await shop.receiveStock([
      {variantId, qty: 2, unitCost: '8'},
      {variantId, qty: 4, unitCost: '12,50'},
    ]);
    expect(await shop.listCostHistory()).toMatchObject([
      {qty: 6, unitCost: '11.000000', avgCostAfter: '8.600000'},
      {qty: 4},
    ]);
  });

  it('averages with opening stock at the entered cost', async () => {
    await shop.owner.patch(`/variants/${shop.variantId}`, {cost: '3'});
    await shop.count({countedQty: 10});
    await shop.receive(10, '5');
    expect(await shop.listCostHistory()).toMatchObject([
      {kind: 'purchase', avgCostAfter: '4.000000'},
      {kind: 'manual', qty: 0, avgCostBefore: '0.000000', avgCostAfter: '3.000000'},
    ]);
  });

  it('gives the sequential result for simultaneous receipts into two warehouses', async () => {
    const drafts = await Promise.all(
      ['6', '12', '27', '39'].map((unitCost, index) => {
        const warehouseId = (index % 2 ? shop.stockroom : shop.warehouse).id;
        const lines = [{variantId: shop.variantId, qty: 10, unitCost}];
        return shop.owner.post('/purchases', shop.buildPurchase({warehouseId, lines}));
      }),
    );
    await Promise.all(drafts.map(({id}) => shop.owner.post(`/purchases/${id}/receive`)));
    expect(await shop.getAvgCost()).toBe('21.000000');
    expect((await shop.listCostHistory()).map(record => record.oldQty)).toEqual([30, 20, 10, 0]);
  });
});

describe('a supplier return', () => {
  it('runs the formula in reverse and credits the ledger', async () => {
    await shop.receive(10, '5');
    const purchase = await shop.receive(10, '7');
    expect(await shop.returnToSupplier(purchase, 5)).toMatchObject({
      total: '35.00',
      costVariance: '0.00',
    });
    expect([await shop.getQty(), await shop.getAvgCost()]).toEqual([15, '5.666667']);
    expect((await shop.owner.get('/stock/moves')).items[0]).toMatchObject({
      kind: 'purchase',
      delta: -5,
      unitCost: '7.000000',
    });
    expect((await shop.getLedger()).items[0]).toMatchObject({kind: 'purchase', amount: '35.00'});
    expect((await shop.getReport()).qtyReceived).toBe(15);
    expect(await shop.owner.get(`/purchases/${purchase.id}`)).toMatchObject({
      lines: [{qty: 10, returnedQty: 5}],
      returns: [{reason: 'Faulty', memberName: 'Owner', lines: [{qty: 5}]}],
    });
  });

  it('rounds cumulatively, so partial returns credit exactly what was paid', async () => {
    const purchase = await shop.receive(3, '0.335');
    const returnUnit = async () => (await shop.returnToSupplier(purchase, 1)).total;
    expect([await returnUnit(), await returnUnit(), await returnUnit()]).toEqual([
      '0.34',
      '0.33',
      '0.34',
    ]);
    expect([purchase.total, (await shop.getLedger()).balance]).toEqual(['1.01', '0.00']);
  });

  it('credits exactly what was paid when a correction comes between two returns', async () => {
    const purchase = await shop.receive(2, '0.335');
    await shop.returnToSupplier(purchase, 1);
    await shop.correctCost(purchase, '0.124');
    await shop.returnToSupplier(purchase, 1);
    expect((await shop.getLedger()).balance).toBe('0.00');
  });

  it('keeps 7.00 in place of 207.00, and reports a variance under no member', async () => {
    await shop.receive(100, '9');
    const purchase = await shop.receive(100, '5');
    await shop.sell(99);
    expect((await shop.returnToSupplier(purchase, 100)).costVariance).toBe('200.00');
    expect((await shop.listCostHistory())[0]).toMatchObject({
      kind: 'supplier_return',
      qty: -100,
      avgCostAfter: '7.000000',
      costVariance: '200.00',
    });
    expect((await shop.getReport()).costTotal).toBe('893.00');
    expect((await shop.getReport({memberId: shop.owner.member.id})).costTotal).toBe('693.00');
  });

  it('is not bounded by a cost that has been corrected', async () => {
    const mistypedPurchase = await shop.receive(100, '900');
    const purchase = await shop.receive(100, '5');
    await shop.correctCost(mistypedPurchase, '9');
    await shop.sell(99);
    await shop.returnToSupplier(purchase, 100);
    expect(await shop.getAvgCost()).toBe('7.000000');
  });
});

describe('a cost correction', () => {
  async function sellAtMistypedCost() {
    await shop.receive(10, '5');
    const purchase = await shop.receive(10, '700');
    return {purchase, sale: await shop.sell(4)};
  }

  async function getCostFigures() {
    return [await shop.getAvgCost(), (await shop.getReport()).costTotal];
  }

  it('corrects avgCost, the ledger, the report and the cost of a later return', async () => {
    const {purchase, sale} = await sellAtMistypedCost();
    expect(await getCostFigures()).toEqual(['352.500000', '1410.00']);
    expect(await shop.correctCost(purchase, '7')).toMatchObject({
      total: '70.00',
      costCorrections: [{ledgerAmount: '6930.00', costVariance: '-1386.00'}],
    });
    expect(await getCostFigures()).toEqual(['6.000000', '24.00']);
    expect((await shop.getLedger()).items[0]).toMatchObject({kind: 'purchase', amount: '6930.00'});
    expect((await shop.listCostHistory())[0]).toMatchObject({
      kind: 'cost_correction',
      previousUnitCost: '700.000000',
      unitCost: '7.000000',
      reason: 'Mistyped',
    });
    expect((await shop.owner.get(`/sales/${sale.id}`)).lines[0].unitCost).toBe('352.500000');

    await shop.returnSale(sale, 4);
    expect(await getCostFigures()).toEqual(['6.000000', '0.00']);
  });

  it('replays a customer return that came before it', async () => {
    const {purchase, sale} = await sellAtMistypedCost();
    await shop.returnSale(sale, 3);
    await shop.correctCost(purchase, '7');
    expect(await getCostFigures()).toEqual(['6.000000', '6.00']);
  });

  it('skips an earlier correction, and updates the sales made since', async () => {
    const {purchase} = await sellAtMistypedCost();
    await shop.correctCost(purchase, '70');
    const laterSale = await shop.sell(2);
    await shop.correctCost(purchase, '7');
    await shop.returnSale(laterSale, 2);
    expect(await getCostFigures()).toEqual(['6.000000', '24.00']);
  });

  it('posts the difference only for what was not returned to the supplier', async () => {
    const purchase = await shop.receive(10, '70');
    await shop.returnToSupplier(purchase, 4);
    await shop.correctCost(purchase, '7');
    expect((await shop.getLedger()).balance).toBe('-42.00');
    expect(await getCostFigures()).toEqual(['7.000000', '0.00']);
  });

  it('leaves a later manual cost in force', async () => {
    const purchase = await shop.receive(10, '8');
    await shop.owner.patch(`/variants/${shop.variantId}`, {cost: '6.5'});
    await shop.correctCost(purchase, '7');
    expect(await getCostFigures()).toEqual(['6.500000', '-10.00']);
  });
});

it.each([
  ['return', {qty: 2}, '-40.00'],
  ['correct-cost', {unitCost: '3'}, '-30.00'],
])('applies a repeated %s once', async (action, line, expectedBalance) => {
  const purchase = await shop.receive(10, '5');
  const lines = [{purchaseLineId: purchase.lines[0].id, ...line}];
  const body = {id: randomUUID(), reason: 'Checked', lines};
  await Promise.all(
    [1, 2, 3].map(() => shop.owner.post(`/purchases/${purchase.id}/${action}`, body)),
  );
  const {balance, items} = await shop.getLedger();
  expect([balance, items.length]).toEqual([expectedBalance, 2]);
});
