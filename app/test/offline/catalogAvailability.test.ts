import {NetworkError} from '../../src/services/api/ApiError';
import {createDeferred, createTestDevice} from '../support/testDevice';

async function createFixture() {
  const device = await createTestDevice();
  const [shirt] = device.fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 10});
  await device.catalog.refresh();
  const getAvailableQty = () => device.catalog.getAvailableQty(shirt.variantId);
  return {device, fake: device.fake, shirt, getAvailableQty};
}

/** Starts a refresh whose response is read now, and arrives when the returned function is called. */
async function startSlowRefresh({fake, catalog}) {
  const {listCatalog} = fake.api;
  const [request, response] = [createDeferred(), createDeferred()];
  jest.spyOn(fake.api, 'listCatalog').mockImplementationOnce(async query => {
    const page = await listCatalog(query);
    request.resolve();
    await response.promise;
    return page;
  });
  const refresh = catalog.refresh();
  await request.promise;
  return () => {
    response.resolve();
    return refresh;
  };
}

it('subtracts confirmed and queued sales once, across restarts and the sync', async () => {
  const {device, shirt, getAvailableQty} = await createFixture();
  device.setOnline(false);
  await device.sellVariant(shirt, 1);
  device.setOnline(true);
  await device.sellVariant(shirt, 2);
  device.setOnline(false);
  await device.sellVariant(shirt, 4);
  expect(getAvailableQty()).toBe(3);

  await device.restart();
  expect(getAvailableQty()).toBe(3);

  device.fake.setFault(null);
  await device.queue.syncSales();
  await device.restart();
  expect(getAvailableQty()).toBe(3);
});

it('subtracts a confirmed sale once when its record could not be removed', async () => {
  const {device, shirt, getAvailableQty} = await createFixture();
  device.isFailing = operation => operation === 'remove';
  await device.sellVariant(shirt, 3);
  device.isFailing = () => false;
  await device.sellVariant(shirt, 1);

  await device.restart();

  expect(getAvailableQty()).toBe(6);
});

it('subtracts a queued sale from a refresh that does not include it', async () => {
  const {device, fake, shirt, getAvailableQty} = await createFixture();
  device.isOnline = false;
  await device.sellVariant(shirt, 2);
  fake.variants.get(shirt.variantId).qty = 30;

  await device.catalog.refresh();

  expect(getAvailableQty()).toBe(28);
});

it('does not subtract a queued sale again when only its response was lost', async () => {
  const {device, fake, shirt, getAvailableQty} = await createFixture();
  const {createSale} = fake.api;
  fake.api.createSale = input => createSale(input).then(() => Promise.reject(new NetworkError()));
  await device.sellVariant(shirt, 2);

  await device.catalog.refresh();
  await device.restart();

  expect(getAvailableQty()).toBe(8);
});

it('subtracts a sale that is confirmed while a refresh is in flight', async () => {
  const {device, shirt, getAvailableQty} = await createFixture();
  const finishRefresh = await startSlowRefresh(device);
  await device.sellVariant(shirt, 2);

  await finishRefresh();

  expect(getAvailableQty()).toBe(8);
});

it('keeps a lookup that is newer than a refresh in flight', async () => {
  const {device, fake, shirt, getAvailableQty} = await createFixture();
  const finishRefresh = await startSlowRefresh(device);
  Object.assign(fake.variants.get(shirt.variantId), {qty: 25, price: '45.00'});
  await device.catalog.refreshVariants([shirt.variantId]);

  await finishRefresh();

  expect(getAvailableQty()).toBe(25);
  expect(device.catalog.getVariant(shirt.variantId).price).toBe('45.00');
});
