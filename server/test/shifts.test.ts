import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
import {createPosFixture} from './support/posFixture';
import {buildConflict, buildFieldErrors, buildPermissionDenied} from './support/refusals';
import {setUpTestServer, START_TIME} from './support/testServer';

const testServer = setUpTestServer();

function sendMovement(client, shift, kind, amount, fields = {}) {
  const movement = {kind, amount, reason: 'Window cleaner', ...fields};
  return client.send('POST', `/shifts/${shift.id}/cash-movements`, movement);
}

function sendClose(client, shift, input) {
  return client.send('POST', `/shifts/${shift.id}/close`, input);
}

describe('POST /shifts/open', () => {
  it('opens one shift per member and branch, also for concurrent requests', async () => {
    const {owner, branch} = await createBusinessFixture(testServer);
    const input = {branchId: branch.id, openingFloat: '100'};
    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.send('POST', '/shifts/open', input)),
    );
    const [opened, ...refusals] = responses.sort((first, second) => first.status - second.status);
    expect(opened).toMatchObject({
      status: 201,
      body: {status: 'open', openedAt: START_TIME, expectedCash: '100.00', difference: null},
    });
    const refusal = buildConflict('shift_already_open', {shiftId: opened.body.id});
    expect(refusals).toMatchObject([refusal, refusal]);
  });

  it('needs an active branch with a sales warehouse', async () => {
    const {owner, branch, warehouse} = await createBusinessFixture(testServer);
    const sendOpen = () =>
      owner.send('POST', '/shifts/open', {branchId: branch.id, openingFloat: 0});
    await owner.delete(`/warehouses/${warehouse.id}`);
    expect(await sendOpen()).toMatchObject(buildConflict('no_sales_warehouse'));
    await owner.patch(`/branches/${branch.id}`, {archived: true});
    expect(await sendOpen()).toMatchObject(buildConflict('branch_archived'));
  });
});

describe('POST /shifts/:id/cash-movements', () => {
  it('changes expected cash once, and books only expense and income', async () => {
    const {owner, openShift, getLedger} = await createBusinessFixture(testServer);
    const shift = await openShift(owner, '100');
    const amounts = {expense: '12.50', income: '3', deposit: '40', withdrawal: '60'};
    for (const [kind, amount] of Object.entries(amounts)) {
      const fields = {id: randomUUID()};
      const {body} = await sendMovement(owner, shift, kind, amount, fields);
      expect(await sendMovement(owner, shift, kind, amount, fields)).toEqual({status: 200, body});
    }
    expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
      cashIn: '43.00',
      cashOut: '72.50',
      expectedCash: '70.50',
    });
    expect(await getLedger()).toMatchObject({
      items: [
        {kind: 'income', amount: '3.00'},
        {kind: 'expense', amount: '-12.50', note: 'Window cleaner'},
      ],
      balance: '-9.50',
    });
  });

  it('never takes out more than expected cash, also for concurrent requests', async () => {
    const {owner, openShift} = await createBusinessFixture(testServer);
    const shift = await openShift(owner, '100');
    const responses = await Promise.all(
      ['expense', 'withdrawal'].map(kind => sendMovement(owner, shift, kind, '60')),
    );
    expect(responses.filter(response => response.status !== 201)).toMatchObject([
      buildConflict('insufficient_cash', {expectedCash: '40.00'}),
    ]);
    expect((await sendMovement(owner, shift, 'withdrawal', '40')).status).toBe(201);
  });
});

describe('POST /shifts/:id/close', () => {
  it('needs a note for a difference, books it, and locks the shift', async () => {
    const pos = await createPosFixture(testServer, {openingFloat: '100', price: '110'});
    const {owner, shift} = pos;
    await pos.createSale([{}], {paidCash: '120'});
    expect(await sendClose(owner, shift, {countedCash: '205', note: ' '})).toMatchObject(
      buildFieldErrors({note: 'Add a note to explain the difference'}),
    );
    const count = {countedCash: '205', note: 'Wrong change'};
    expect((await sendClose(owner, shift, count)).body).toMatchObject({
      status: 'closed',
      expectedCash: '210.00',
      difference: '-5.00',
    });
    expect(await sendClose(owner, shift, count)).toMatchObject(buildConflict('shift_not_open'));
    expect(await sendMovement(owner, shift, 'deposit', '5')).toMatchObject(
      buildConflict('shift_not_open'),
    );
    expect((await pos.getLedger({kind: 'cash_diff'})).items).toMatchObject([
      {amount: '-5.00', refId: shift.id, note: 'Wrong change'},
    ]);
  });

  it('refuses an outdated expectedCash, and books nothing for a balanced count', async () => {
    const pos = await createPosFixture(testServer);
    await pos.createSale([{}], {paidCash: '10'});
    expect(await sendClose(pos.owner, pos.shift, {countedCash: 0, expectedCash: 0})).toMatchObject(
      buildConflict('expected_cash_changed', {expectedCash: '10.00'}),
    );
    const {body} = await sendClose(pos.owner, pos.shift, {countedCash: 10, expectedCash: 10});
    expect(body.difference).toBe('0.00');
    expect((await pos.getLedger({kind: 'cash_diff'})).items).toEqual([]);
  });

  it("needs close_others_shift for another member's shift, and records who closed it", async () => {
    const {createMember, openShift} = await createBusinessFixture(testServer);
    const shift = await openShift();
    const cashier = await createMember('cashier');
    const refusal = buildPermissionDenied('close_others_shift');
    expect(await sendClose(cashier, shift, {countedCash: 0})).toMatchObject(refusal);
    expect(await sendMovement(cashier, shift, 'deposit', '5')).toMatchObject(refusal);
    const manager = await createMember('manager', {displayName: 'Mia'});
    const {body} = await sendClose(manager, shift, {countedCash: 0});
    expect(body).toMatchObject({
      memberName: 'Owner',
      closedBy: manager.member.id,
      closedByName: 'Mia',
    });
  });
});

describe('reading shifts', () => {
  it('shows a cashier only their own, newest first', async () => {
    const {owner, createMember, openShift} = await createBusinessFixture(testServer);
    const cashier = await createMember('cashier');
    await sendClose(cashier, await openShift(cashier, '1'), {countedCash: '1'});
    const ownerShift = await openShift(owner, '2');
    await openShift(cashier, '3');
    const listFloats = async (client, query = {}) =>
      (await client.listAll('/shifts', query)).map(shift => shift.openingFloat);
    expect(await listFloats(cashier)).toEqual(['3.00', '1.00']);
    expect(await listFloats(owner, {status: 'open'})).toEqual(['3.00', '2.00']);
    expect(await listFloats(owner, {memberId: cashier.member.id})).toEqual(['3.00', '1.00']);
    for (const path of [
      `/${ownerShift.id}`,
      `/${ownerShift.id}/report`,
      `?memberId=${owner.member.id}`,
    ]) {
      expect((await cashier.send('GET', `/shifts${path}`)).status, path).toBe(403);
    }
  });

  it('reports movements, corrections, discounts above 20% and suspicious returns', async () => {
    const pos = await createPosFixture(testServer, {openingFloat: '100'});
    const {owner, shift} = pos;
    await sendMovement(owner, shift, 'expense', '5');
    const {id} = await pos.createSale([{lineDiscount: '2'}, {lineDiscount: '2.01'}], {
      paidCash: '20',
    });
    await owner.post(`/sales/${id}/correct-payment`, {paidCash: '0', paidCard: '15.99'});
    const mixedSale = await pos.createSale([{qty: 2}], {paidCash: '10', paidCard: '10'});
    for (const restock of [true, false]) {
      const lines = [{saleLineId: mixedSale.lines[0].id, qty: 1, restock}];
      await owner.post(`/sales/${mixedSale.id}/return`, {lines});
    }
    expect(await owner.get(`/shifts/${shift.id}/report`)).toMatchObject({
      shift: {expectedCash: '85.00'},
      cashMovements: [{kind: 'expense', amount: '5.00', memberName: 'Owner'}],
      paymentCorrections: [{saleNumber: 1, previousPaidCard: '0.00', paidCard: '15.99'}],
      largeDiscounts: [{saleNumber: 1, lineDiscount: '2.01'}],
      returns: [
        {saleNumber: 2, isCashRefundOfCardPayment: false, lines: [{restock: true}]},
        {saleNumber: 2, isCashRefundOfCardPayment: true, lines: [{restock: false}]},
      ],
      lateSales: [],
    });
  });
});
