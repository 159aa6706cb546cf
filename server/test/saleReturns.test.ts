import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createPosFixture} from './support/posFixture';
import {buildConflict, buildFieldErrors, buildPermissionDenied} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

/** Each line defaults to one unit of the sale's first line. */
function sendReturn(client, sale, {lines = [{}], ...fields} = {}) {
  return client.send('POST', `/sales/${sale.id}/return`, {
    lines: lines.map(line => ({saleLineId: sale.lines[0].id, qty: 1, ...line})),
    ...fields,
  });
}

function sendCorrection(client, sale, payment) {
  return client.send('POST', `/sales/${sale.id}/correct-payment`, payment);
}

describe('POST /sales/:id/return', () => {
  it('refunds and reverses cost cumulatively, so partial returns sum to the sale', async () => {
    const pos = await createPosFixture(testServer, {taxRatePct: '10', cost: '0.335'});
    const sale = await pos.createSale([{qty: 3, lineDiscount: '1'}], {paidCash: '31.90'});
    const results = [];
    for (let index = 0; index < 3; index += 1) {
      const {body} = await sendReturn(pos.owner, sale);
      const {status, returns} = await pos.owner.get(`/sales/${sale.id}`);
      expect(returns[index]).toEqual(body);
      results.push([body.total, body.costTotal, status]);
    }
    expect(results).toEqual([
      ['10.64', '0.34', 'partially_returned'],
      ['10.62', '0.33', 'partially_returned'],
      ['10.64', '0.34', 'returned'],
    ]);
    expect(await pos.getShift()).toMatchObject({cashRefunds: '31.90', expectedCash: '0.00'});
    expect(await pos.getStockQty()).toBe(10);
    expect(await pos.getReport()).toMatchObject({
      salesTotal: '0.00',
      refundTotal: '31.90',
      tax: '0.00',
      costTotal: '0.00',
      qtySold: 0,
    });
  });

  it('restocks through the average cost formula, at the cost of the sale', async () => {
    const pos = await createPosFixture(testServer, {qty: 2, cost: '5'});
    const sale = await pos.createSale([{qty: 2}], {paidCash: '20'});
    await pos.receiveStock([{variantId: pos.variant.id, qty: 8, unitCost: '8'}]);
    await sendReturn(pos.owner, sale, {lines: [{qty: 2}]});
    expect((await pos.owner.get(`/variants/${pos.variant.id}`)).avgCost).toBe('7.400000');
    const history = await pos.owner.get(`/variants/${pos.variant.id}/cost-history`);
    expect(history.items[0]).toMatchObject({kind: 'sale_return', oldQty: 8, qty: 2, saleNumber: 1});
  });

  it('leaves damaged goods out of stock and does not reverse their cost', async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{qty: 3}], {paidCash: '30'});
    const {body} = await sendReturn(pos.owner, sale, {lines: [{qty: 2, restock: false}, {}]});
    expect(body).toMatchObject({total: '30.00', costTotal: '4.00'});
    expect(await pos.getStockQty()).toBe(8);
    expect(await pos.getReport()).toMatchObject({costTotal: '8.00', profit: '-8.00'});
  });

  it('moves no stock for a product that tracks none', async () => {
    const pos = await createPosFixture(testServer, {trackStock: false, qty: 0});
    const sale = await pos.createSale([{}], {paidCash: '10'});
    expect(await sendReturn(pos.owner, sale)).toMatchObject({status: 201, body: {total: '10.00'}});
    expect(await pos.owner.listAll('/stock/moves')).toEqual([]);
  });

  it('restocks the sales warehouse when the original one is archived', async () => {
    const pos = await createPosFixture(testServer, {qty: 1});
    const sale = await pos.createSale([{}], {paidCash: '10'});
    const {id} = await pos.owner.post('/warehouses', {
      branchId: pos.branch.id,
      name: 'New floor',
      isDefaultSales: true,
    });
    await pos.owner.patch(`/warehouses/${pos.warehouse.id}`, {archived: true});
    await sendReturn(pos.owner, sale);
    expect(await pos.getStockLevel(pos.variant.id, id)).toMatchObject({qty: 1});
  });

  it('limits refundCard to the refund and to the card payment not yet refunded', async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{qty: 3}], {paidCard: '15', paidCash: '15'});
    expect(await sendReturn(pos.owner, sale, {refundCard: '11'})).toMatchObject(
      buildFieldErrors({refundCard: 'At most 10.00 can go back to the card'}),
    );
    await sendReturn(pos.owner, sale, {refundCard: '10'});
    expect(await sendReturn(pos.owner, sale, {refundCard: '5.01'})).toMatchObject(
      buildFieldErrors({refundCard: 'At most 5.00 can go back to the card'}),
    );
    await sendReturn(pos.owner, sale, {refundCard: '5'});
    expect(await pos.getShift()).toMatchObject({cardRefunds: '15.00', cashRefunds: '5.00'});
  });

  it('refuses too many units, a foreign line and cash above the drawer', async () => {
    const pos = await createPosFixture(testServer, {openingFloat: '9.99'});
    const sale = await pos.createSale([{qty: 2}], {paidCard: '20'});
    expect(await sendReturn(pos.owner, sale, {lines: [{qty: 2}, {}]})).toMatchObject(
      buildConflict('return_qty_exceeded', {requestedQty: 3, returnableQty: 2}),
    );
    expect(await sendReturn(pos.owner, sale, {lines: [{saleLineId: randomUUID()}]})).toMatchObject(
      buildFieldErrors({'lines.0.saleLineId': 'This item is not part of the sale'}),
    );
    expect(await sendReturn(pos.owner, sale)).toMatchObject(
      buildConflict('insufficient_cash', {expectedCash: '9.99'}),
    );
    expect(await pos.owner.get(`/sales/${sale.id}`)).toEqual(sale);
    expect(await pos.getStockQty()).toBe(8);
  });

  it('refunds a unit once, for concurrent repeats and for concurrent returns', async () => {
    const pos = await createPosFixture(testServer, {openingFloat: '100'});
    const sale = await pos.createSale([{qty: 2}], {paidCash: '20'});
    const sendAll = async ids => {
      const responses = await Promise.all(ids.map(id => sendReturn(pos.owner, sale, {id})));
      return responses.map(response => response.status).sort();
    };
    expect(await sendAll(Array(3).fill(randomUUID()))).toEqual([200, 200, 201]);
    expect(await sendAll([randomUUID(), randomUUID(), randomUUID()])).toEqual([201, 409, 409]);
    expect(await pos.getShift()).toMatchObject({cashRefunds: '20.00'});
  });

  it("pays from the refunder's shift, and counts on its own day against the seller", async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{}], {paidCash: '10'});
    testServer.clock.setTime('2027-03-11T09:00:00Z');
    const manager = await pos.createMember('manager');
    expect(await sendReturn(manager, sale)).toMatchObject(buildConflict('shift_not_open'));
    const shift = await pos.openShift(manager, '50');
    await sendReturn(manager, sale);
    expect(await manager.get(`/shifts/${shift.id}`)).toMatchObject({expectedCash: '40.00'});
    expect(await pos.getShift()).toMatchObject({expectedCash: '10.00'});
    expect((await pos.getReport({memberId: pos.owner.member.id})).byDay).toEqual([
      {date: '2027-03-10', salesTotal: '10.00', profit: '6.00'},
      {date: '2027-03-11', salesTotal: '-10.00', profit: '-6.00'},
    ]);
  });

  it("needs refund, and close_others_shift to pay from another member's drawer", async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{}], {paidCash: '10'});
    const fields = {shiftId: pos.shift.id};
    const cashier = await pos.createMember('cashier');
    expect(await sendReturn(cashier, sale)).toMatchObject(buildPermissionDenied('refund'));
    const refunder = await pos.createMember('cashier', {permissions: ['refund']});
    expect(await sendReturn(refunder, sale, fields)).toMatchObject(
      buildPermissionDenied('close_others_shift'),
    );

    const {branch} = await pos.createBranch();
    const otherShift = await pos.owner.post('/shifts/open', {
      branchId: branch.id,
      openingFloat: 50,
    });
    expect(await sendReturn(pos.owner, sale, {shiftId: otherShift.id})).toMatchObject(
      buildFieldErrors({shiftId: 'This shift is at another branch'}),
    );
    await sendReturn(await pos.createMember('manager'), sale, fields);
    expect(await pos.getShift()).toMatchObject({cashRefunds: '10.00'});
  });
});

describe('POST /sales/:id/correct-payment', () => {
  it('moves the amount between cash and card in the shift and the report, once', async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{qty: 3}], {paidCash: '50'});
    const correction = {id: randomUUID(), paidCash: '20', paidCard: '18'};
    await sendCorrection(pos.owner, sale, correction);
    expect((await sendCorrection(pos.owner, sale, correction)).body).toMatchObject({
      change: '8.00',
      paymentCorrections: [{previousPaidCash: '50.00', paidCard: '18.00', memberName: 'Owner'}],
    });
    expect(await pos.getShift()).toMatchObject({cashSales: '12.00', cardSales: '18.00'});
    expect(await pos.getReport()).toMatchObject({cashTotal: '12.00', cardTotal: '18.00'});
  });

  it('refuses a cashier, an underpayment, a returned sale and a closed shift', async () => {
    const pos = await createPosFixture(testServer);
    const sale = await pos.createSale([{}], {paidCash: '10'});
    const returnedSale = await pos.createSale([{qty: 2}], {paidCash: '20'});
    await sendReturn(pos.owner, returnedSale);
    const payment = {paidCash: '0', paidCard: '10'};
    expect(await sendCorrection(await pos.createMember('cashier'), sale, payment)).toMatchObject(
      buildPermissionDenied('refund'),
    );
    expect(await sendCorrection(pos.owner, sale, {...payment, paidCard: '9'})).toMatchObject(
      buildFieldErrors({paidCash: '1.00 still to pay'}),
    );
    expect(await sendCorrection(pos.owner, returnedSale, payment)).toMatchObject(
      buildConflict('sale_has_returns'),
    );
    await pos.owner.post(`/shifts/${pos.shift.id}/close`, {countedCash: '20'});
    expect(await sendCorrection(pos.owner, sale, payment)).toMatchObject(
      buildConflict('shift_not_open'),
    );
  });
});
