import {randomUUID} from 'node:crypto';

import {expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();

it('signs a manual entry by its kind, applies it once, and keeps a balance per branch', async () => {
  const {owner, branch, createBranch, getLedger} = await createBusinessFixture(testServer);
  const other = await createBranch();
  const expense = {
    id: randomUUID(),
    branchId: branch.id,
    kind: 'expense',
    amount: '47,90',
    note: 'Rent',
  };
  expect(await owner.send('POST', '/ledger', expense)).toMatchObject({
    status: 201,
    body: {id: expense.id, amount: '-47.90'},
  });
  expect((await owner.send('POST', '/ledger', expense)).status).toBe(200);
  await owner.post('/ledger', {branchId: branch.id, kind: 'income', amount: 10, note: 'Boxes'});
  expect((await getLedger()).balance).toBe('-37.90');
  expect(await getLedger({kind: 'income'})).toMatchObject({
    balance: '-37.90',
    items: [{amount: '10.00'}],
  });
  expect(await getLedger({branchId: other.branch.id})).toMatchObject({balance: '0.00', items: []});
});

it('filters by inclusive local dates, newest first', async () => {
  const {owner, branch} = await createBusinessFixture(testServer, {timeZone: 'Asia/Riyadh'});
  const branchId = branch.id;
  for (const note of ['03-10T23:59', '03-11T00:00', '03-11T23:59', '03-12T00:00']) {
    testServer.clock.setTime(`2027-${note}+03:00`);
    await owner.post('/ledger', {branchId, kind: 'income', amount: '1', note});
  }
  const entries = await owner.listAll('/ledger', {
    branchId,
    from: '2027-03-11',
    to: '2027-03-11',
    limit: 1,
  });
  expect(entries.map(entry => entry.note)).toEqual(['03-11T23:59', '03-11T00:00']);
});

it.each(['/ledger', '/reports', '/reports/quantities'])('%s refuses from after to', async url => {
  const {owner, branch} = await createBusinessFixture(testServer);
  const query = {branchId: branch.id, from: '2027-03-11', to: '2027-03-10'};
  expect(await owner.send('GET', url, query)).toMatchObject({
    status: 422,
    body: {fieldErrors: {to: "The end date can't be before the start date"}},
  });
});
