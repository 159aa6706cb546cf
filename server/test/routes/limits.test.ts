import {beforeAll, expect, it} from 'vitest';

import {setUpTestServer} from '../support/testServer';
import {getPathValue, replacePathValue} from './routeSchemas';
import {ROUTE_TABLE, sendRouteRequest} from './routeTable';
import {createScenario, type Scenario} from './scenario';

const testServer = setUpTestServer();
const MAX_AMOUNT = '9999999999.99';
const EXCESSIVE_AMOUNT = '10000000000.00';

let scenario: Scenario;
beforeAll(async () => {
  scenario = await createScenario(testServer);
});

const repeatItem = (length: number) => items => Array(length).fill(items[0]);
const changeLine = (fields: object) => lines => [{...lines[0], ...fields}];
const buildAttributes = (...valueCounts: number[]) =>
  valueCounts.map((length, index) => ({
    name: `Attribute ${index}`,
    values: Array.from({length}, (_, valueIndex) => `Value ${valueIndex}`),
  }));

/** Sends the route's valid request, with change (a value or a function) applied at fieldPath. */
async function sendChangedRequest(route: string, fieldPath: string, change: unknown) {
  const [, permission, , template] = ROUTE_TABLE.find(([name]) => name === route);
  const request = await scenario.resolveReferences({input: {}, ...template});
  const path = `input.${fieldPath}`;
  const value = typeof change === 'function' ? change(getPathValue(request, path)) : change;
  const client = permission === 'store_key' ? scenario.store : scenario.manager;
  return sendRouteRequest(client, route, replacePathValue(request, path, value));
}

async function expectFieldError(route: string, fieldPath: string, change: unknown) {
  const {status, body} = await sendChangedRequest(route, fieldPath, change);
  expect([status, Object.keys(body.fieldErrors ?? {})]).toEqual([422, [fieldPath]]);
  return body.fieldErrors[fieldPath];
}

it.each([
  ['POST /purchases', 'lines', repeatItem(2000), repeatItem(2001)],
  ['POST /sales/sync', 'sales', repeatItem(100), repeatItem(101)],
  ['POST /purchases', 'lines.0.qty', 1_000_000, 1_000_001],
  ['POST /stock/adjust', 'delta', 1_000_000, 1_000_001],
  ['POST /ledger', 'amount', MAX_AMOUNT, EXCESSIVE_AMOUNT],
  [
    'POST /purchases',
    'lines',
    changeLine({qty: 1, unitCost: MAX_AMOUNT}),
    changeLine({unitCost: '5000000000'}),
  ],
  [
    'POST /online-orders/inbound',
    'lines',
    changeLine({unitPrice: MAX_AMOUNT}),
    changeLine({qty: 2, unitPrice: '5000000000'}),
  ],
  ['POST /categories', 'name', 'x'.repeat(200), 'x'.repeat(201)],
  ['POST /ledger', 'note', 'x'.repeat(2000), 'x'.repeat(2001)],
  ['POST /auth/signup', 'password', 'x'.repeat(8), 'x'.repeat(7)],
  ['POST /auth/signup', 'password', 'x'.repeat(128), 'x'.repeat(129)],
  ['GET /sales', 'limit', 500, 501],
  ['GET /catalog', 'limit', 5000, 5001],
])(
  '%s accepts %s at its limit, and refuses it beyond',
  async (route, fieldPath, valid, excessive) => {
    await expectFieldError(route, fieldPath, excessive);
    expect((await sendChangedRequest(route, fieldPath, valid)).status).toBeLessThan(300);
  },
);

it.for(ROUTE_TABLE.filter(([, , , request]) => request?.input?.lines))(
  '%s refuses 2,001 lines without parsing any',
  async ([route]) => {
    expect(await expectFieldError(route, 'lines', Array(2001).fill(null))).toBe(
      'Use at most 2000 lines',
    );
  },
);

it('refuses more than 1,000 variants without generating them', async () => {
  const {productId} = await scenario.createVariant({
    attributes: buildAttributes(10, 100),
    variants: [],
  });
  expect((await scenario.owner.get(`/products/${productId}`)).variants).toHaveLength(1000);
  await expectFieldError('POST /products', 'attributes', buildAttributes(7, 11, 13));
  await expectFieldError('POST /products', 'attributes', buildAttributes(...Array(10).fill(1000)));
});

it('refuses a sale whose total exceeds the amount limit', async () => {
  const {id: variantId} = await scenario.createVariant({price: '5000000000', trackStock: false});
  expect(await expectFieldError('POST /sales', 'lines', [{variantId, qty: 2}])).toContain(
    '9999999999.99',
  );
});

it('refuses a body of more than 5 MiB', async () => {
  const sendPadding = (length: number) =>
    sendChangedRequest('POST /ledger', 'padding', 'x'.repeat(length));
  expect((await sendPadding(5 * 1024 * 1024 - 1000)).status).toBe(201);
  expect(await sendPadding(5 * 1024 * 1024)).toMatchObject({
    status: 413,
    body: {code: 'payload_too_large'},
  });
});
