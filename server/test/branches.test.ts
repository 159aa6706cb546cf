import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
import {buildConflict, buildFieldErrors} from './support/refusals';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
const BRANCH = {name: 'Harbour', currency: 'eur', taxRatePct: '7,5', timeZone: 'Europe/Paris'};

describe('POST /branches', () => {
  it('creates a branch once for concurrent repeats', async () => {
    const {owner} = await createBusinessFixture(testServer);
    const input = {...BRANCH, id: randomUUID()};
    const responses = await Promise.all(
      Array.from({length: 4}, () => owner.send('POST', '/branches', input)),
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 201]);
    expect(responses[0].body).toEqual({
      id: input.id,
      businessId: owner.member.businessId,
      name: 'Harbour',
      currency: 'EUR',
      taxRatePct: '7.5000',
      timeZone: 'Europe/Paris',
      archived: false,
    });
    const branches = await owner.listAll('/branches', {limit: 1});
    expect(branches.map(branch => branch.name)).toEqual(['High Street', 'Harbour']);
  });

  it('refuses a used id with other content or from another business', async () => {
    const {owner} = await createBusinessFixture(testServer);
    const other = await createBusinessFixture(testServer);
    const input = {...BRANCH, id: randomUUID()};
    await owner.post('/branches', input);
    const conflict = buildConflict('id_conflict');
    expect(await owner.send('POST', '/branches', {...input, name: 'Pier'})).toMatchObject(conflict);
    expect(await other.owner.send('POST', '/branches', input)).toMatchObject(conflict);
  });

  it('names each invalid field', async () => {
    const {owner} = await createBusinessFixture(testServer);
    const response = await owner.send('POST', '/branches', {name: ' ', taxRatePct: 101});
    expect(response).toMatchObject({status: 422, body: {code: 'validation_failed'}});
    expect(response.body.fieldErrors).toEqual({
      name: 'Required',
      currency: 'Required',
      taxRatePct: 'Enter 100 or less',
      timeZone: 'Required',
    });
  });
});

describe('changing a branch', () => {
  it('fixes the currency and blocks deletion once it has records, but archives', async () => {
    const {owner, branch, openShift} = await createBusinessFixture(testServer);
    const path = `/branches/${branch.id}`;
    const shift = await openShift();
    await owner.post(`/shifts/${shift.id}/close`, {countedCash: '0'});
    expect(await owner.send('PATCH', path, {currency: 'USD'})).toMatchObject(
      buildFieldErrors({
        currency: "This branch already has records in GBP, so its currency can't change",
      }),
    );
    expect(await owner.send('DELETE', path)).toMatchObject(buildConflict('has_records'));
    expect(await owner.patch(path)).toEqual(branch);
    await owner.patch(path, {currency: 'GBP', archived: true});
    expect(await owner.listAll('/branches')).toEqual([]);
    expect(await owner.listAll('/branches', {includeArchived: true})).toEqual([
      {...branch, archived: true},
    ]);
  });

  it('moves the home currency with a corrected first branch, and keeps its warehouse', async () => {
    const {owner, branch, createVariant} = await createBusinessFixture(testServer);
    await createVariant();
    await owner.patch(`/branches/${branch.id}`, {currency: 'USD'});
    expect((await owner.get('/me')).business.homeCurrency).toBe('USD');
    expect(await owner.listAll('/catalog', {branchId: branch.id})).toHaveLength(1);
    expect(await owner.listAll('/warehouses')).toMatchObject([{currency: 'USD'}]);
  });

  it('leaves products in the previous home currency while another branch uses it', async () => {
    const {owner, branch, createBranch, createVariant} = await createBusinessFixture(testServer);
    await createBranch();
    const {productId} = await createVariant();
    await owner.patch(`/branches/${branch.id}`, {currency: 'USD'});
    expect((await owner.get(`/products/${productId}`)).currency).toBe('GBP');
  });

  it("deletes an unused branch with its warehouses and its members' access", async () => {
    const {owner, branch, createBranch, createMember} = await createBusinessFixture(testServer);
    await createBranch({currency: 'EUR'});
    const cashier = await createMember('cashier');
    expect(await cashier.listAll('/branches')).toEqual([branch]);
    expect(await owner.send('DELETE', `/branches/${branch.id}`)).toEqual({status: 204});
    expect(await cashier.get('/me')).toMatchObject({
      member: {branchIds: []},
      business: {homeCurrency: 'EUR'},
    });
    expect(await owner.listAll('/warehouses')).toMatchObject([{currency: 'EUR'}]);
  });
});
