import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createBusinessFixture} from './support/fixtures';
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
    const conflict = {status: 409, body: {code: 'id_conflict'}};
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
