import {randomUUID} from 'node:crypto';

import {createApiError} from '../fakeApi/fakeResponses';
import {createSaleDraft, createTestDevice} from '../support/testDevice';

async function createFixture(saleCount: number) {
  const device = await createTestDevice();
  const {fake} = device;
  const [shirt] = fake.addProduct({name: 'Linen shirt', price: '10.00', stock: 1000});
  await device.catalog.refresh();
  device.isOnline = false;
  const saleIds = Array.from({length: saleCount}, () => randomUUID());
  for (const id of saleIds) {
    await device.sellVariant(shirt, 1, {id});
    device.timeMs -= 60_000;
  }
  const {syncSales} = fake.api;
  const syncSpy = jest.spyOn(fake.api, 'syncSales');
  const getBatchSizes = () => syncSpy.mock.calls.map(([sales]) => sales.length);
  return {device, fake, shirt, saleIds, syncSales, syncSpy, getBatchSizes};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('syncs in order of sale, in batches and once, after a restart and a clock change', async () => {
  const {device, fake, saleIds, getBatchSizes} = await createFixture(230);
  await device.restart();

  await Promise.all([device.queue.syncSales(), device.queue.syncSales()]);

  expect(getBatchSizes()).toEqual([100, 100, 30]);
  expect([...fake.sales.keys()]).toEqual(saleIds);
  expect(device.queue.findSale(saleIds[229])).toMatchObject({number: 230});
  expect(device.listKeys('sale:')).toEqual([]);
});

it('bounds a batch by its body size', async () => {
  const {device, fake, getBatchSizes} = await createFixture(0);
  const [coffee] = fake.addProduct({name: 'Coffee', price: '3.00', trackStock: false});
  for (let index = 0; index < 5; index++) {
    await device.submitDraft(createSaleDraft(device.shift.id, '10', Array(1000).fill([coffee, 1])));
  }

  await device.queue.syncSales();

  expect(getBatchSizes()).toEqual([4, 1]);
});

it('retries with a doubling delay of at most a minute', async () => {
  const {device, fake, syncSpy} = await createFixture(2);
  fake.setFault('timeout');
  device.queue.startSync();

  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 32 + 60) * 1000);
  expect(syncSpy).toHaveBeenCalledTimes(8);

  fake.setFault(null);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(fake.sales.size).toBe(2);
});

it('keeps a rejected sale with its reason, also after dismissal, and blocks no other', async () => {
  const {device, fake, shirt, getBatchSizes} = await createFixture(0);
  const {sale} = await device.sellVariant(shirt, 1, {paidCash: '1.00'});
  await device.sellVariant(shirt);

  await device.queue.syncSales();
  await device.queue.dismissRejection(device.queue.findSale(sale.id), 'Mia Manager');
  await device.restart();
  await device.queue.syncSales();

  expect(fake.sales.size).toBe(1);
  expect(getBatchSizes()).toEqual([2]);
  expect(device.queue.findSale(sale.id).rejection).toMatchObject({
    error: {fieldErrors: {paidCash: '10.00 still to pay'}},
    dismissedByName: 'Mia Manager',
  });
});

it('delivers the sales behind one that fails every batch it is in', async () => {
  const {device, fake, saleIds, syncSales, syncSpy} = await createFixture(5);
  syncSpy.mockImplementation(sales =>
    sales.some(sale => sale.id === saleIds[1])
      ? Promise.reject(createApiError(500, 'internal_error'))
      : syncSales(sales),
  );
  device.queue.startSync();

  await jest.advanceTimersByTimeAsync(120_000);

  expect([...fake.sales.keys()]).toEqual(saleIds.toSpliced(1, 1));
  expect(device.queue.store.getState().sales).toMatchObject([{id: saleIds[1]}]);
});

it.each([
  ['truncated', (text: string) => text.slice(0, 200)],
  ['of an unknown version', (text: string) => text.replace('"version":1', '"version":2')],
  ['missing a field', (text: string) => text.replace('"paidCash"', '"paid"')],
])('keeps and reports a record that is %s', async (_description, corruptText) => {
  const {device, fake, saleIds} = await createFixture(2);
  const [key] = device.listKeys('sale:');
  const text = corruptText(device.entries.get(key));
  device.entries.set(key, text);
  await device.restart();

  await device.queue.syncSales();

  expect([...fake.sales.keys()]).toEqual([saleIds[1]]);
  expect(device.queue.store.getState().unreadableSales).toMatchObject([{id: saleIds[0], text}]);
  expect(device.entries.get(key)).toBe(text);
});

it.each([
  ['the owner of another business', {businessId: randomUUID()}, 0],
  ['another cashier', {role: 'cashier', permissions: ['sell']}, 0],
  ['a manager of another branch', {role: 'manager', branchIds: []}, 0],
  ['a manager of the branch', {role: 'manager'}, 1],
])('limits what %s sends', async (_description, memberFields, saleCount) => {
  const {device, fake} = await createFixture(1);
  Object.assign(fake.profile.member, memberFields, {id: randomUUID()});

  await device.queue.syncSales();

  expect(fake.sales.size).toBe(saleCount);
  expect(device.listKeys('sale:')).toHaveLength(1 - saleCount);
});

it("leaves another member's sale pending when the sender has lost the permission", async () => {
  const {device, fake, saleIds, syncSpy} = await createFixture(1);
  fake.profile.member.id = randomUUID();
  const error = createApiError(403, 'permission_denied').body;
  syncSpy.mockResolvedValue({results: [{id: saleIds[0], status: 'rejected', error}]});

  await device.queue.syncSales();

  expect(syncSpy).toHaveBeenCalledTimes(1);
  expect(device.queue.findSale(saleIds[0]).rejection).toBeUndefined();
});
