import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {buildConflict, buildFieldErrors, buildPermissionDenied} from './support/refusals';
import {setUpTestServer, START_TIME} from './support/testServer';

const testServer = setUpTestServer();

describe('POST /sales', () => {
  it('stores the totals, and updates stock, the shift and the ledger', async () => {
    const pos = await createPosFixture(testServer, {price: '50', cost: '30', taxRatePct: '10'});
    const id = '0b9d6f52-7a1c-4e0b-9d55-3f2a8c41e7ab';
    const sale = await pos.createSale([{qty: 2}], {id, paidCash: '120'});
    expect(sale).toMatchObject({
      number: 1,
      receiptCode: '8C41E7AB',
      subtotal: '100.00',
      tax: '10.00',
      total: '110.00',
      change: '10.00',
      costTotal: '60.00',
      soldAt: START_TIME,
      reviewReasons: [],
    });
    expect(await pos.owner.get(`/sales/${id}`)).toEqual(sale);
    expect(await pos.getStockQty()).toBe(8);
    expect(await pos.getShift()).toMatchObject({cashSales: '110.00', saleCount: 1});
    expect(await pos.getLedger({kind: 'sale'})).toMatchObject({
      items: [{amount: '110.00', refId: id}],
      balance: '-190.00',
    });
  });

  it('rounds tax once per sale', async () => {
    const pos = await createPosFixture(testServer, {price: '10.05', taxRatePct: '5'});
    const line = {lineDiscount: '1.01'};
    const sale = await pos.createSale([line, line, line], {paidCash: '30'});
    expect(sale).toMatchObject({discount: '3.03', tax: '1.36', total: '28.48'});
  });

  it('taxes only taxable lines', async () => {
    const pos = await createPosFixture(testServer, {taxRatePct: '20'});
    const exempt = await pos.createVariant({price: '7', taxable: false, qty: 1});
    const sale = await pos.createSale([{}, {variantId: exempt.id}], {paidCard: '19'});
    expect(sale).toMatchObject({tax: '2.00', total: '19.00'});
  });

  it('excludes change and the card amount from cashSales', async () => {
    const pos = await createPosFixture(testServer, {price: '83'});
    const sale = await pos.createSale([{}], {paidCard: '50', paidCash: '40'});
    expect(sale.change).toBe('7.00');
    expect(await pos.getShift()).toMatchObject({cashSales: '33.00', cardSales: '50.00'});
  });

  it('costs a sale at six decimals', async () => {
    const pos = await createPosFixture(testServer, {price: '1', qty: 2000, cost: '0.10'});
    await pos.receiveStock([{variantId: pos.variant.id, qty: 1000, unitCost: '0.11'}]);
    const sale = await pos.createSale([{qty: 3000}], {paidCash: '3000'});
    expect(sale).toMatchObject({costTotal: '310.00', lines: [{unitCost: '0.103333'}]});
  });

  it('reads amounts as people type them, and names an ambiguous one', async () => {
    const pos = await createPosFixture(testServer);
    const paidAmounts = [];
    for (const paidCash of ['47,90', ' 47.9 ', '٤٧٫٩٠', 47.9, '1,250.00', '1.250,00']) {
      paidAmounts.push((await pos.createSale([{}], {paidCash})).paidCash);
    }
    expect(paidAmounts).toEqual(['47.90', '47.90', '47.90', '47.90', '1250.00', '1250.00']);
    expect(await pos.sendSale([{}], {paidCash: '1,250', paidCard: '1.005'})).toMatchObject(
      buildFieldErrors({
        paidCash: '1,250 could mean 1250 or 1.25. Type one of those',
        paidCard: 'Use at most 2 decimals',
      }),
    );
  });

  it('accepts a total of 0.00', async () => {
    const pos = await createPosFixture(testServer, {taxRatePct: '20'});
    const sale = await pos.createSale([{lineDiscount: '10'}]);
    expect(sale).toMatchObject({total: '0.00', change: '0.00'});
  });

  it('moves no stock for a product that tracks none, and uses its entered cost', async () => {
    const pos = await createPosFixture(testServer, {trackStock: false, qty: 0, cost: '0.60'});
    expect((await pos.createSale([{qty: 3}], {paidCash: '30'})).costTotal).toBe('1.80');
    expect(await pos.owner.listAll('/stock/moves')).toEqual([]);
  });

  it('keeps what was charged after the product and the tax rate change', async () => {
    const pos = await createPosFixture(testServer, {taxRatePct: '10'});
    const sale = await pos.createSale([{}], {paidCash: '11'});
    await pos.owner.patch(`/products/${pos.variant.productId}`, {name: 'Tunic', taxable: false});
    await pos.owner.patch(`/variants/${pos.variant.id}`, {sku: 'NEW', price: '99', cost: '50'});
    await pos.owner.patch(`/branches/${pos.branch.id}`, {taxRatePct: '20'});
    expect(await pos.owner.get(`/sales/${sale.id}`)).toEqual(sale);
  });

  it('stores text with quotes, braces and backslashes unchanged', async () => {
    const name = 'NULL, {"a\\b"} \'c\' 👗';
    const pos = await createPosFixture(testServer, {name, sku: 'NULL'});
    const {id} = await pos.createSale([{}], {paidCash: '10'});
    const {lines} = await pos.owner.get(`/sales/${id}`);
    expect(lines).toMatchObject([{productName: name, sku: 'NULL'}]);
  });

  it('sells the last five units to five of twenty cashiers, numbered 1 to 5', async () => {
    const pos = await createPosFixture(testServer, {qty: 5});
    const cashiers = await Promise.all(Array.from({length: 20}, () => pos.createMember('cashier')));
    await Promise.all(cashiers.map(cashier => pos.openShift(cashier)));
    const responses = await Promise.all(
      cashiers.map(cashier => pos.sendSale([{}], {paidCash: '10'}, cashier)),
    );
    const outcomes = responses.map(({body}) => body.number ?? body.code).sort();
    expect(outcomes).toEqual([1, 2, 3, 4, 5, ...Array(15).fill('insufficient_stock')]);
    expect(await pos.getStockQty()).toBe(0);
  });

  it('creates one sale for concurrent repeats, and answers a repeat after the close', async () => {
    const pos = await createPosFixture(testServer, {qty: 1});
    const fields = {id: randomUUID(), paidCash: '10'};
    const responses = await Promise.all(Array.from({length: 4}, () => pos.sendSale([{}], fields)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 201]);

    await pos.owner.post(`/shifts/${pos.shift.id}/close`, {countedCash: '10'});
    expect(await pos.sendSale([{}], fields)).toEqual({status: 200, body: responses[0].body});
    expect(await pos.sendSale([{}], {...fields, paidCash: '20'})).toMatchObject(
      buildConflict('id_conflict'),
    );
  });
});

describe('a refused sale', () => {
  it('names its cause, and uses up no stock, number or id', async () => {
    const pos = await createPosFixture(testServer, {qty: 3});
    const other = await createPosFixture(testServer);
    const expensive = await pos.createVariant({price: '9999999999.99', trackStock: false});
    const id = randomUUID();
    const currentPrice = {variantId: pos.variant.id, unitPrice: '10.00', taxable: true};
    const cases = [
      [
        [{qty: 2}, {qty: 2}],
        {},
        buildConflict('insufficient_stock', {
          productName: 'Linen shirt',
          requestedQty: 4,
          availableQty: 3,
        }),
      ],
      [[{}], {paidCash: '9.99'}, buildFieldErrors({paidCash: '0.01 still to pay'})],
      [
        [{}],
        {paidCard: '10.01'},
        buildFieldErrors({paidCard: "The card amount can't be more than the total, 10.00"}),
      ],
      [
        [{}, {lineDiscount: '10.01'}],
        {},
        buildFieldErrors({'lines.1.lineDiscount': "The discount can't be more than the price"}),
      ],
      [
        [{variantId: expensive.id, qty: 2}],
        {},
        buildFieldErrors({lines: "The total can't be more than 9999999999.99"}),
      ],
      [
        [{variantId: other.variant.id}],
        {},
        buildFieldErrors({'lines.0.variantId': 'This item no longer exists'}),
      ],
      [
        [{}],
        {branchId: other.branch.id},
        buildFieldErrors({branchId: 'This branch no longer exists'}),
      ],
      [[], {}, buildFieldErrors({lines: 'Add at least one item'})],
      [
        [{unitPrice: '9'}],
        {paidCash: '9'},
        buildConflict('price_changed', {lines: [currentPrice]}),
      ],
      [[{taxable: false}], {}, buildConflict('price_changed', {lines: [currentPrice]})],
      [[{}], {taxRatePct: '5'}, buildConflict('price_changed', {taxRatePct: '0.0000', lines: []})],
      [[{}], {shiftId: randomUUID()}, buildFieldErrors({shiftId: 'This shift no longer exists'})],
    ];
    for (const [lines, fields, refusal] of cases) {
      expect(await pos.sendSale(lines, {id, paidCash: '100', ...fields})).toMatchObject(refusal);
    }
    expect(await pos.createSale([{qty: 3}], {id, paidCash: '30'})).toMatchObject({number: 1});
    expect(await pos.getShift()).toMatchObject({cashSales: '30.00', saleCount: 1});
  });

  it('needs an open shift, and the discount permission for any discount', async () => {
    const pos = await createPosFixture(testServer);
    const cashier = await pos.createMember('cashier');
    const payment = {paidCash: '10'};
    expect(await pos.sendSale([{}], payment, cashier)).toMatchObject(
      buildConflict('shift_not_open'),
    );
    const {id: shiftId} = await pos.openShift(cashier);
    expect(await pos.sendSale([{}], {...payment, shiftId})).toMatchObject(
      buildConflict('shift_not_open'),
    );
    expect(await pos.sendSale([{lineDiscount: '0.01'}], payment, cashier)).toMatchObject(
      buildPermissionDenied('discount'),
    );
  });

  it('finds no stock of a variant that was never received', async () => {
    const pos = await createPosFixture(testServer, {qty: 0});
    expect(await pos.sendSale([{}, {}], {paidCash: '20'})).toMatchObject(
      buildConflict('insufficient_stock', {requestedQty: 2, availableQty: 0}),
    );
  });

  it('excludes stock that an online order reserved', async () => {
    const pos = await createPosFixture(testServer, {qty: 3});
    await pos.reserveStock(pos.variant, 2);
    expect(await pos.sendSale([{qty: 2}], {paidCash: '20'})).toMatchObject(
      buildConflict('insufficient_stock', {availableQty: 1}),
    );
  });

  it('covers an archived product and another currency', async () => {
    const pos = await createPosFixture(testServer, {trackStock: false, qty: 0});
    const {branch} = await pos.createBranch({currency: 'EUR'});
    await pos.owner.post('/shifts/open', {branchId: branch.id, openingFloat: 0});
    expect(await pos.sendSale([{}], {branchId: branch.id})).toMatchObject(
      buildFieldErrors({'lines.0.variantId': 'Linen shirt is priced in GBP, not EUR'}),
    );
    await pos.owner.patch(`/products/${pos.variant.productId}`, {archived: true});
    expect(await pos.sendSale([{}])).toMatchObject(buildConflict('product_archived'));
  });
});

describe('cost fields', () => {
  it('are in no sale, return or shift response to a cashier', async () => {
    const pos = await createPosFixture(testServer, {cost: '4.37'});
    const cashier = await pos.createMember('cashier', {permissions: ['sell', 'refund']});
    const shift = await pos.openShift(cashier);
    const sale = await pos.createSale([{}], {paidCard: '10'}, cashier);
    const offlineSale = pos.buildOfflineSale([{}], {shiftId: shift.id, paidCash: '10'});
    const returnLines = [{saleLineId: sale.lines[0].id, qty: 1}];
    const bodies = [
      sale,
      await pos.syncSales([offlineSale], cashier),
      await pos.syncSales([offlineSale], cashier),
      await cashier.post(`/sales/${sale.id}/correct-payment`, {paidCash: '10', paidCard: '0'}),
      await cashier.post(`/sales/${sale.id}/return`, {lines: returnLines}),
      await cashier.get(`/sales/${sale.id}`),
      await cashier.get('/sales'),
      await cashier.get(`/shifts/${shift.id}/report`),
      await cashier.get('/catalog', {branchId: pos.branch.id}),
    ];
    expect(JSON.stringify(bodies)).not.toMatch(/cost|profit|"4\.37/i);
    expect(await pos.owner.get(`/sales/${sale.id}`)).toMatchObject({
      costTotal: '4.37',
      lines: [{unitCost: '4.370000'}],
      returns: [{costTotal: '4.37'}],
    });
  });
});
