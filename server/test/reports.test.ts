import {describe, expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
const YEAR = {from: '2027-01-01', to: '2027-12-31'};

async function createReportFixture(branchFields = {}) {
  const fixture = await createBusinessFixture(testServer, branchFields);
  const {owner} = fixture;
  await fixture.openShift();
  return {
    ...fixture,
    getReport: (query = {}) => owner.get('/reports', {...YEAR, ...query}),
    sellVariant: (variant, qty: number, seller = owner, payment: object = {paidCash: '1000'}) =>
      seller.post('/sales', fixture.buildSale([{variantId: variant.id, qty}], payment)),
    returnSale: (sale, qty: number) =>
      owner.post(`/sales/${sale.id}/return`, {lines: [{saleLineId: sale.lines[0].id, qty}]}),
  };
}

describe('GET /reports', () => {
  it('counts a return on its own day, against the seller, and filters by member', async () => {
    const fixture = await createReportFixture({taxRatePct: '10'});
    const {owner, getReport, sellVariant} = fixture;
    const cashier = await fixture.createMember('cashier');
    await fixture.openShift(cashier);
    const shirt = await fixture.createVariant({price: '50', cost: '20', qty: 10});
    const scarf = await fixture.createVariant({name: 'Scarf', price: '25', cost: '9', qty: 4});
    await sellVariant(shirt, 2);
    const sale = await sellVariant(scarf, 3, cashier, {paidCash: '40', paidCard: '50'});
    testServer.clock.advanceMinutes(24 * 60);
    await fixture.returnSale(sale, 1);
    const order = await (
      await fixture.connectStore()
    ).post('/online-orders/inbound', {
      externalId: '1',
      customerName: 'Nadia',
      lines: [{sku: shirt.sku, qty: 1, unitPrice: '40'}],
    });
    await owner.post(`/online-orders/${order.id}/accept`);
    await owner.post(`/online-orders/${order.id}/fulfil`);

    expect(await getReport()).toMatchObject({
      currency: 'GBP',
      saleCount: 3,
      salesTotal: '209.00',
      cashTotal: '142.50',
      cardTotal: '50.00',
      onlineTotal: '44.00',
      refundTotal: '27.50',
      tax: '19.00',
      costTotal: '78.00',
      profit: '112.00',
      qtySold: 5,
      qtyReceived: 14,
      byDay: [
        {date: '2027-03-10', salesTotal: '192.50', profit: '108.00'},
        {date: '2027-03-11', salesTotal: '16.50', profit: '4.00'},
      ],
      byBranch: [{name: 'High Street', salesTotal: '209.00', profit: '112.00'}],
      byMember: [
        {name: 'Owner', salesTotal: '154.00', profit: '80.00'},
        {name: 'cashier', salesTotal: '55.00', profit: '32.00'},
      ],
      topProducts: [
        {name: 'Linen shirt', qtySold: 3, netSales: '140.00'},
        {name: 'Scarf', qtySold: 2, netSales: '50.00'},
      ],
    });
    expect(await getReport({memberId: cashier.member.id})).toMatchObject({
      saleCount: 1,
      salesTotal: '55.00',
      profit: '32.00',
      topProducts: [{name: 'Scarf'}],
    });
  });

  it.each([
    ['America/New_York', '2027-03-13', '-05:00'],
    ['America/New_York', '2027-03-14', '-04:00'],
    ['America/New_York', '2027-11-06', '-04:00'],
    ['America/New_York', '2027-11-07', '-05:00'],
    ['Pacific/Auckland', '2027-04-04', '+12:00'],
    // The clock goes back at midnight, so 23:30 occurs twice.
    ['Africa/Cairo', '2027-10-28', '+02:00'],
    // The next day starts at 01:00.
    ['Africa/Cairo', '2027-04-29', '+02:00'],
  ])(
    'counts a sale at 23:30 in %s on %s, and one 30 minutes later not',
    async (timeZone, date, offset) => {
      testServer.clock.setTime(`${date}T23:30${offset}`);
      const fixture = await createReportFixture({timeZone});
      const variant = await fixture.createVariant({trackStock: false});
      const getHome = () => fixture.owner.get('/home', {branchId: fixture.branch.id});
      await fixture.sellVariant(variant, 1);
      expect(await getHome()).toMatchObject({date, salesTotal: '10.00'});
      testServer.clock.advanceMinutes(30);
      await fixture.sellVariant(variant, 2);

      const range = {from: date, to: date};
      expect((await getHome()).salesTotal).toBe('20.00');
      expect((await fixture.getReport(range)).byDay).toMatchObject([{date, salesTotal: '10.00'}]);
      expect((await fixture.getLedger(range)).items).toMatchObject([{amount: '10.00'}]);
    },
  );

  it('covers one currency, and only the branches of the member', async () => {
    const fixture = await createReportFixture();
    const {owner, getReport} = fixture;
    await fixture.sellVariant(await fixture.createVariant({qty: 1}), 1);
    const branchId = (await fixture.createBranch({currency: 'EUR'})).branch.id;
    await owner.post('/shifts/open', {branchId, openingFloat: '0'});
    const variant = await fixture.createVariant({price: '7', currency: 'EUR', trackStock: false});
    await fixture.sellVariant(variant, 1, owner, {branchId, paidCash: '7'});
    const manager = await fixture.createMember('manager', {branchIds: [branchId]});

    const euroReport = {currency: 'EUR', salesTotal: '7.00'};
    expect(await getReport()).toMatchObject({currency: 'GBP', salesTotal: '10.00'});
    expect(await getReport({currency: 'eur'})).toMatchObject(euroReport);
    expect(await getReport({branchId})).toMatchObject(euroReport);
    expect(await manager.get('/reports', YEAR)).toMatchObject(euroReport);
    expect(await manager.get('/reports', {...YEAR, currency: 'GBP'})).toMatchObject({
      salesTotal: '0.00',
      byDay: [],
      topProducts: [],
    });
    expect((await owner.send('GET', '/reports', {...YEAR, branchId, currency: 'GBP'})).status).toBe(
      422,
    );
  });
});

describe('reported costTotal', () => {
  it('is 310.00 for 2,000 units at 0.10 and 1,000 at 0.11', async () => {
    const {createVariant, receiveStock, sellVariant, getReport} = await createReportFixture();
    const variant = await createVariant({price: '0.20', cost: '0.10', qty: 2000});
    await receiveStock([{variantId: variant.id, qty: 1000, unitCost: '0.11'}]);
    await sellVariant(variant, 3000);
    expect((await getReport()).costTotal).toBe('310.00');
  });

  it('is 24.00 after a cost correction, and 0.00 after the return', async () => {
    const fixture = await createReportFixture();
    const variant = await fixture.createVariant({cost: '5', qty: 10});
    const purchase = await fixture.receiveStock([
      {variantId: variant.id, qty: 10, unitCost: '700'},
    ]);
    const sale = await fixture.sellVariant(variant, 4);
    const lines = [{purchaseLineId: purchase.lines[0].id, unitCost: '7'}];
    await fixture.owner.post(`/purchases/${purchase.id}/correct-cost`, {lines, reason: 'Typo'});
    expect(await fixture.getReport()).toMatchObject({
      costTotal: '24.00',
      byMember: [
        {name: 'Owner', profit: '-1370.00'},
        {memberId: null, name: null, profit: '1386.00'},
      ],
    });
    await fixture.returnSale(sale, 4);
    expect(await fixture.getReport()).toMatchObject({costTotal: '0.00', profit: '0.00'});
  });

  it('includes the variance of 200.00 from a supplier return', async () => {
    const fixture = await createReportFixture();
    const variant = await fixture.createVariant({cost: '9', qty: 100});
    const purchase = await fixture.receiveStock([{variantId: variant.id, qty: 100, unitCost: '5'}]);
    await fixture.sellVariant(variant, 99);
    const lines = [{purchaseLineId: purchase.lines[0].id, qty: 100}];
    await fixture.owner.post(`/purchases/${purchase.id}/return`, {lines, reason: 'Faulty'});
    expect(await fixture.getReport()).toMatchObject({costTotal: '893.00', qtyReceived: 100});
  });
});

describe('GET /reports/quantities', () => {
  it('pages the variants with activity, most sold first', async () => {
    const {owner, createVariant, sellVariant} = await createReportFixture();
    await createVariant({sku: 'IDLE'});
    await createVariant({sku: 'C', qty: 30});
    await sellVariant(await createVariant({sku: 'B', qty: 9}), 9);
    const variant = await createVariant({sku: 'A', qty: 12});
    await sellVariant(variant, 5);
    testServer.clock.advanceMinutes(24 * 60);
    await sellVariant(variant, 5);
    expect(await owner.listAll('/reports/quantities', {...YEAR, limit: 1})).toMatchObject([
      {sku: 'A', productName: 'Linen shirt', qtySold: 10, qtyReceived: 12},
      {sku: 'B', qtySold: 9, qtyReceived: 9},
      {sku: 'C', qtySold: 0, qtyReceived: 30},
    ]);
  });
});
