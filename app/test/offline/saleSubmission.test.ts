import {randomUUID} from 'node:crypto';

import {toReceiptSale} from '../../src/services/saleQueue/localSale';
import {createApiError} from '../fakeApi/fakeResponses';
import {createDeferred, createTestDevice} from '../support/testDevice';

async function createFixture() {
  const device = await createTestDevice();
  const [shirt] = device.fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 5});
  await device.catalog.refresh();
  return {device, fake: device.fake, shirt};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores a sale before posting it, and removes the record once it is confirmed', async () => {
  const {device, fake, shirt} = await createFixture();
  const {createSale} = fake.api;
  let storedSaleCount = 0;
  fake.api.createSale = input => {
    storedSaleCount = device.listKeys('sale:').length;
    return createSale(input);
  };

  expect(await device.sellVariant(shirt)).toMatchObject({status: 'confirmed', sale: {number: 1}});
  expect(storedSaleCount).toBe(1);
  expect(device.listKeys('sale:')).toEqual([]);
});

it('restores the receipt and the stock snapshot of an offline sale after a restart', async () => {
  const {device, shirt} = await createFixture();
  const id = '7b0c6f0e-3a51-4c3e-9d55-0000abcd1234';
  device.setOnline(false);
  expect((await device.sellVariant(shirt, 2, {id, paidCash: '120.00'})).status).toBe('pending');

  await device.restart();

  expect(toReceiptSale(device.queue.findSale(id))).toMatchObject({
    number: null,
    receiptCode: 'ABCD1234',
    businessName: 'Linen & Co',
    memberName: 'Olivia Owner',
    soldAt: '2027-01-07T10:00:00.000Z',
    total: '110.00',
    change: '10.00',
    lines: [{productName: 'Linen shirt', qty: 2, unitPrice: '50.00', availableQty: 5}],
  });
});

it.each([
  [403, 'refused', 0, 5],
  [409, 'refused', 0, 5],
  [422, 'refused', 0, 5],
  [401, 'pending', 1, 4],
  [429, 'pending', 1, 4],
  [500, 'pending', 1, 4],
])('treats a prompt %i as %s', async (httpStatus, status, recordCount, availableQty) => {
  const {device, fake, shirt} = await createFixture();
  fake.api.createSale = () => Promise.reject(createApiError(httpStatus, 'internal_error'));

  expect((await device.sellVariant(shirt)).status).toBe(status);
  expect(device.listKeys('sale:')).toHaveLength(recordCount);
  expect(device.catalog.getAvailableQty(shirt.variantId)).toBe(availableQty);
});

it('keeps a sale that is refused after 2 s, and syncs it only once its POST has ended', async () => {
  const {device, fake, shirt} = await createFixture();
  const response = createDeferred<never>();
  fake.api.createSale = () => response.promise;
  const onResult = jest.fn();
  void device.sellVariant(shirt).then(onResult);
  await jest.advanceTimersByTimeAsync(1999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({status: 'pending'}));

  device.queue.startSync();
  await jest.advanceTimersByTimeAsync(5000);
  expect(fake.sales.size).toBe(0);

  response.reject(createApiError(409, 'shift_not_open'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(fake.sales.size).toBe(1);
});

it('makes one sale of a draft that is submitted repeatedly', async () => {
  const {device, fake, shirt} = await createFixture();
  const id = randomUUID();
  await Promise.all([device.sellVariant(shirt, 1, {id}), device.sellVariant(shirt, 1, {id})]);

  expect(await device.sellVariant(shirt, 1, {id})).toMatchObject({sale: {number: 1}});
  expect(fake.sales.size).toBe(1);
  expect(device.catalog.getAvailableQty(shirt.variantId)).toBe(4);
});

it('finds the last confirmed sale after a restart, for a cart that still holds its id', async () => {
  const {device, shirt} = await createFixture();
  await device.sellVariant(shirt);
  await device.restart();
  const {sale} = await device.sellVariant(shirt);

  await device.restart();

  expect(device.queue.findSale(sale.id)).toMatchObject({number: 2});
});

it('evicts cached reads before a sale write fails', async () => {
  const {device, shirt} = await createFixture();
  device.entries.set('cached-read', '{}');
  device.isFailing = operation => operation === 'write' && device.entries.has('cached-read');

  expect((await device.sellVariant(shirt)).status).toBe('confirmed');
});

it('sends nothing when the sale cannot be stored', async () => {
  const {device, fake, shirt} = await createFixture();
  device.isFailing = operation => operation === 'write';

  expect(await device.sellVariant(shirt)).toEqual({status: 'storage_failed'});
  expect(fake.sales.size).toBe(0);
  expect(device.catalog.getAvailableQty(shirt.variantId)).toBe(5);
});

it('reports a refused sale as pending when its record cannot be removed', async () => {
  const {device, fake, shirt} = await createFixture();
  fake.setFault('stock_conflict');
  device.isFailing = operation => operation === 'remove';

  expect((await device.sellVariant(shirt)).status).toBe('pending');
});
