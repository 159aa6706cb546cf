import {describe, expect, it} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {buildPermissionDenied} from './support/refusals';
import {setUpTestServer, START_TIME} from './support/testServer';

const testServer = setUpTestServer();
const PAYMENT = {paidCash: '100'};

function listOutcomes(results) {
  return results.map(result => result.error?.code ?? result.status);
}

function listReviewReasons(results) {
  return results.map(result => result.sale.reviewReasons);
}

describe('a stock conflict', () => {
  it('adjusts by the shortfall before the sale move', async () => {
    const pos = await createPosFixture(testServer, {qty: 1});
    const [{sale}] = await pos.syncSales([pos.buildOfflineSale([{qty: 3}], PAYMENT)]);
    expect(sale).toMatchObject({reviewReasons: ['stock_conflict'], lines: [{shortfallQty: 2}]});
    expect(await pos.owner.listAll('/stock/moves')).toMatchObject([
      {kind: 'sale', delta: -3},
      {kind: 'adjust', delta: 2},
      {kind: 'purchase', delta: 1},
    ]);
    expect(await pos.getStockQty()).toBe(0);
  });

  it('falls on the later sales and lines of a batch', async () => {
    const pos = await createPosFixture(testServer, {qty: 3});
    const batch = [[{qty: 2}], [{}, {qty: 2}], [{}]].map(lines =>
      pos.buildOfflineSale(lines, PAYMENT),
    );
    const results = await pos.syncSales(batch);
    expect(results.map(({sale}) => sale)).toMatchObject([
      {number: 1, needsReview: false, lines: [{shortfallQty: 0}]},
      {number: 2, needsReview: true, lines: [{shortfallQty: 0}, {shortfallQty: 2}]},
      {number: 3, needsReview: true, lines: [{shortfallQty: 1}]},
    ]);
  });

  it('is flagged without a shortfall when the sale took reserved stock', async () => {
    const pos = await createPosFixture(testServer, {qty: 3});
    await pos.reserveStock(pos.variant, 2);
    const [{sale}] = await pos.syncSales([pos.buildOfflineSale([{qty: 2}], PAYMENT)]);
    expect(sale).toMatchObject({reviewReasons: ['stock_conflict'], lines: [{shortfallQty: 0}]});
    expect(await pos.getStockLevel(pos.variant.id)).toMatchObject({qty: 1, reservedQty: 2});
  });
});

describe('review reasons', () => {
  it('keeps the charged price, tax rate and taxable flag', async () => {
    const pos = await createPosFixture(testServer, {taxRatePct: '10'});
    const results = await pos.syncSales([
      pos.buildOfflineSale([{unitPrice: '8'}], PAYMENT),
      pos.buildOfflineSale([{}], {...PAYMENT, taxRatePct: '5'}),
      pos.buildOfflineSale([{taxable: false}], PAYMENT),
    ]);
    expect(results.map(({sale}) => sale.total)).toEqual(['8.80', '10.50', '10.00']);
    expect(listReviewReasons(results)).toEqual(Array(3).fill(['price_mismatch']));
  });

  it("checks the permissions of the shift's member, whoever syncs", async () => {
    const pos = await createPosFixture(testServer, {trackStock: false, qty: 0});
    const cashier = await pos.createMember('cashier');
    const fields = {...PAYMENT, shiftId: (await pos.openShift(cashier)).id};
    await pos.owner.patch(`/members/${cashier.member.id}`, {permissions: []});
    await pos.owner.patch(`/products/${pos.variant.productId}`, {archived: true});
    for (const client of [cashier, pos.owner]) {
      const [{sale}] = await pos.syncSales(
        [pos.buildOfflineSale([{lineDiscount: '1'}], fields)],
        client,
      );
      expect(sale).toMatchObject({
        memberId: cashier.member.id,
        total: '9.00',
        reviewReasons: ['discount_not_permitted', 'sell_not_permitted', 'product_archived'],
      });
    }
  });

  it('clamps soldAt to the shift, and flags a move of more than 5 minutes', async () => {
    const pos = await createPosFixture(testServer);
    testServer.clock.advanceMinutes(60);
    const deviceTimes = [
      '2027-03-10T11:55:00Z',
      '0000-01-01T00:00:00Z',
      '2027-03-10T15:30:00+03:00',
      '2027-03-10T13:05:00.001Z',
    ];
    const results = await pos.syncSales(
      deviceTimes.map(soldAt => pos.buildOfflineSale([{}], {...PAYMENT, soldAt})),
    );
    expect(results.map(({sale}) => [sale.soldAt, ...sale.reviewReasons])).toEqual([
      [START_TIME],
      [START_TIME, 'clock_skew'],
      ['2027-03-10T12:30:00.000Z'],
      ['2027-03-10T13:00:00.000Z', 'clock_skew'],
    ]);
  });

  it('are cleared from the review list by a member with close_others_shift', async () => {
    const pos = await createPosFixture(testServer, {qty: 1});
    const [, {id}] = await pos.syncSales([
      pos.buildOfflineSale([{}], PAYMENT),
      pos.buildOfflineSale([{}], PAYMENT),
    ]);
    expect(await pos.owner.listAll('/sales', {needsReview: true})).toMatchObject([{id}]);
    const cashier = await pos.createMember('cashier');
    expect(await cashier.send('POST', `/sales/${id}/review`)).toMatchObject(
      buildPermissionDenied('close_others_shift'),
    );
    await pos.owner.post(`/sales/${id}/review`, {note: 'Recounted'});
    expect(await pos.owner.post(`/sales/${id}/review`)).toMatchObject({
      reviewReasons: ['stock_conflict'],
      reviewedByName: 'Owner',
      reviewNote: 'Recounted',
    });
    expect(await pos.owner.listAll('/sales', {needsReview: true})).toEqual([]);
  });
});

describe('a sale that arrives after the close', () => {
  it('explains the surplus of the count when it was sold before the close', async () => {
    const pos = await createPosFixture(testServer, {
      openingFloat: '100',
      price: '5',
      qty: 20,
      cost: '0',
    });
    await pos.createSale([{qty: 10}], PAYMENT);
    const queuedSale = pos.buildOfflineSale([{qty: 9}], PAYMENT);
    testServer.clock.advanceMinutes(10);
    const manager = await pos.createMember('manager');
    const closedShift = await manager.post(`/shifts/${pos.shift.id}/close`, {
      countedCash: '195',
      note: 'Over',
    });
    expect(closedShift).toMatchObject({difference: '45.00', adjustedDifference: '45.00'});

    testServer.clock.advanceMinutes(24 * 60);
    expect(listReviewReasons(await pos.syncSales([queuedSale]))).toEqual([['shift_closed']]);
    expect(await pos.getShift()).toEqual({
      ...closedShift,
      adjustedDifference: '0.00',
      lateSaleCount: 1,
    });
    expect(await pos.getLedger({from: '2027-03-11'})).toMatchObject({items: [], balance: '95.00'});
    expect((await pos.getReport()).byDay).toMatchObject([
      {date: '2027-03-10', salesTotal: '95.00'},
    ]);
  });

  it('shows as uncountedCash when it was sold after the close', async () => {
    const pos = await createPosFixture(testServer, {cost: '0'});
    await pos.owner.post(`/shifts/${pos.shift.id}/close`, {countedCash: '0'});
    testServer.clock.advanceMinutes(1);
    await pos.syncSales([pos.buildOfflineSale([{}], {paidCash: '20', paidCard: '3'})]);
    expect(await pos.owner.get(`/shifts/${pos.shift.id}/report`)).toMatchObject({
      shift: {cashSales: '0.00', adjustedDifference: '0.00', uncountedCash: '7.00'},
      lateSales: [{saleNumber: 1, total: '10.00', netCash: '7.00', isSoldAfterClose: true}],
    });
    expect(await pos.getLedger({kind: 'cash_diff'})).toMatchObject({items: [], balance: '10.00'});
  });
});

describe('a batch', () => {
  it('rejects malformed, underpaid and foreign sales without blocking the rest', async () => {
    const pos = await createPosFixture(testServer);
    const other = await createPosFixture(testServer);
    const underpaidSale = pos.buildOfflineSale([{}], {paidCash: '9'});
    const invalidSales = [
      null,
      {id: 'not a uuid'},
      underpaidSale,
      pos.buildOfflineSale([{lineDiscount: '11'}], PAYMENT),
      pos.buildOfflineSale([{unitPrice: '9999999999', qty: 2}], PAYMENT),
      pos.buildOfflineSale([{variantId: other.variant.id}], PAYMENT),
      pos.buildOfflineSale([{}], {...PAYMENT, branchId: other.branch.id}),
      other.buildOfflineSale([{}], PAYMENT),
    ];
    const results = await pos.syncSales([...invalidSales, pos.buildOfflineSale([{}], PAYMENT)]);
    expect(listOutcomes(results)).toEqual([...Array(8).fill('validation_failed'), 'created']);
    expect(results.slice(0, 3).map(result => result.id)).toEqual([
      null,
      'not a uuid',
      underpaidSale.id,
    ]);
    expect(await pos.syncSales([{...underpaidSale, ...PAYMENT}])).toMatchObject([
      {status: 'created', sale: {number: 2}},
    ]);
    expect(await pos.getStockQty()).toBe(8);
  });

  it("needs close_others_shift for another member's sale, new or repeated", async () => {
    const pos = await createPosFixture(testServer);
    const cashier = await pos.createMember('cashier');
    const manager = await pos.createMember('manager');
    const batch = [pos.buildOfflineSale([{}], PAYMENT)];
    expect(listOutcomes(await pos.syncSales(batch, cashier))).toEqual(['permission_denied']);
    expect(await pos.syncSales(batch, manager)).toMatchObject([{sale: {memberName: 'Owner'}}]);
    expect(listOutcomes(await pos.syncSales(batch, cashier))).toEqual(['permission_denied']);
  });

  it('numbers the sales of each branch on their own', async () => {
    const pos = await createPosFixture(testServer);
    const {branch} = await pos.createBranch();
    const shift = await pos.owner.post('/shifts/open', {branchId: branch.id, openingFloat: 0});
    const secondBranch = {...PAYMENT, branchId: branch.id, shiftId: shift.id};
    await pos.createSale([{}], PAYMENT);
    const results = await pos.syncSales(
      [PAYMENT, secondBranch, PAYMENT, secondBranch].map(fields =>
        pos.buildOfflineSale([{}], fields),
      ),
    );
    expect(results.map(({sale}) => sale.number)).toEqual([2, 1, 3, 2]);
  });

  it('may be empty', async () => {
    const pos = await createPosFixture(testServer);
    expect(await pos.syncSales([])).toEqual([]);
  });
});

describe('idempotency', () => {
  it('holds between POST /sales and POST /sales/sync, in both directions', async () => {
    const pos = await createPosFixture(testServer);
    const posted = await pos.createSale([{}], PAYMENT);
    const [repeat, synced] = await pos.syncSales([
      pos.buildOfflineSale([{}], {...PAYMENT, id: posted.id}),
      pos.buildOfflineSale([{}], PAYMENT),
    ]);
    expect(repeat).toEqual({id: posted.id, status: 'duplicate', sale: posted});
    expect(await pos.sendSale([{}], {...PAYMENT, id: synced.id})).toEqual({
      status: 200,
      body: synced.sale,
    });
    expect(await pos.getStockQty()).toBe(8);
  });

  it('rejects a used id with other content, also within one batch', async () => {
    const pos = await createPosFixture(testServer);
    const other = await createPosFixture(testServer);
    const sale = pos.buildOfflineSale([{}], PAYMENT);
    const changedSale = {...sale, paidCash: '50'};
    const batch = [sale, sale, changedSale, {...sale, id: pos.shift.id}];
    expect(listOutcomes(await pos.syncSales(batch))).toEqual([
      'created',
      'duplicate',
      'id_conflict',
      'id_conflict',
    ]);
    expect(listOutcomes(await pos.syncSales([changedSale, sale]))).toEqual([
      'id_conflict',
      'duplicate',
    ]);
    expect(listOutcomes(await other.syncSales([sale]))).toEqual(['id_conflict']);
  });

  it('creates each sale once when batches in opposite orders race single requests', async () => {
    const pos = await createPosFixture(testServer, {qty: 50});
    const batch = Array.from({length: 12}, () => pos.buildOfflineSale([{}], PAYMENT));
    const postSale = async sale => {
      const {status} = await pos.owner.send('POST', '/sales', sale);
      return [{status: {200: 'duplicate', 201: 'created'}[status]}];
    };
    const results = await Promise.all([
      postSale(batch[5]),
      pos.syncSales(batch),
      pos.syncSales(batch.toReversed()),
      ...batch.map(postSale),
    ]);
    expect(listOutcomes(results.flat()).sort()).toEqual([
      ...Array(12).fill('created'),
      ...Array(25).fill('duplicate'),
    ]);
    expect(await pos.getShift()).toMatchObject({saleCount: 12, cashSales: '120.00'});
    expect(await pos.getStockQty()).toBe(38);
  });
});
