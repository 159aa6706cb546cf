import appConfig from '../../app.json';
import withAsyncStorageSize from '../../plugins/withAsyncStorageSize';
import {createSaleDraft, createTestDevice} from '../support/testDevice';

const ATTRIBUTES = [
  {name: 'Size', values: ['XS', 'S', 'M', 'L', 'XL']},
  {name: 'Colour', values: ['Navy', 'Ivory']},
];
const CHROMIUM_STORAGE_LENGTH = 5 * 1024 * 1024;

async function createFixture(variantCount: number) {
  const device = await createTestDevice();
  const items = Array.from({length: variantCount / 10}, (_, index) =>
    device.fake.addProduct({
      name: `Relaxed linen shirt ${index}`,
      price: '49.90',
      stock: 120,
      attributes: ATTRIBUTES,
      categoryId: device.fake.branch.id,
    }),
  ).flat();
  await device.catalog.refresh();
  return {device, fake: device.fake, items};
}

function recordWrittenKeys(device) {
  const keys: string[] = [];
  device.isFailing = (operation, key) => {
    if (operation === 'write') {
      keys.push(key);
    }
    return false;
  };
  return keys;
}

it('rewrites only the manifest for a stock change, and one more chunk for a price', async () => {
  const {device, fake, items} = await createFixture(2000);
  const writtenKeys = recordWrittenKeys(device);
  const keyCount = device.entries.size;

  fake.variants.forEach(variant => variant.qty--);
  await device.catalog.refresh();
  expect(writtenKeys.splice(0)).toEqual([`catalog:${fake.branch.id}`]);

  fake.variants.get(items[1000].variantId).price = '39.90';
  await device.catalog.refresh();
  expect(writtenKeys).toHaveLength(2);
  expect(device.entries.size).toBe(keyCount);
});

it.each([0, 1, 3])('keeps the previous catalog if storage stops after %i writes', async count => {
  const {device, fake} = await createFixture(2000);
  let writeCount = 0;
  device.isFailing = operation => operation !== 'read' && writeCount++ >= count;
  fake.variants.forEach(variant => (variant.price = '39.90'));
  await device.catalog.refresh();

  await device.restart();

  const prices = device.catalog.searchVariants('', 2001).map(variant => variant.price);
  expect(prices).toEqual(Array(2000).fill('49.90'));
});

it('is unavailable offline when a chunk is missing, and recovers online', async () => {
  const {device, fake} = await createFixture(10);
  device.entries.delete(`catalog:${fake.branch.id}:1`);
  device.setOnline(false);
  await device.restart();
  await device.catalog.refreshIfStale();
  expect(device.catalog.store.getState().status).toBe('unavailable');

  device.setOnline(true);
  await device.catalog.refreshIfStale();
  expect(device.catalog.store.getState()).toMatchObject({status: 'ready', variantCount: 10});
});

it('treats a catalog of 2,000 variants as stale after 30 s', async () => {
  const {device, fake} = await createFixture(2000);
  const listCatalog = jest.spyOn(fake.api, 'listCatalog');

  device.timeMs += 29_999;
  await device.catalog.refreshIfStale();
  expect(listCatalog).toHaveBeenCalledTimes(0);

  device.timeMs += 1;
  await device.catalog.refreshIfStale();
  expect(listCatalog).toHaveBeenCalledTimes(1);
});

it("fits 20,000 variants and 2,000 queued sales in Android's and Chromium's storage", async () => {
  const {device, items} = await createFixture(20_000);
  device.isOnline = false;
  for (let index = 0; index < 2000; index++) {
    const quantities = items.slice(index * 10, index * 10 + 3).map(item => [item, 1]);
    await device.submitDraft(createSaleDraft(device.shift.id, '10.0000', quantities));
  }
  await device.catalog.save();

  const byteCounts = [...device.entries].map(entry => Buffer.byteLength(entry.join('')));
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount);
  expect(device.listKeys('sale:')).toHaveLength(2000);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(totalByteCount).toBeLessThan(CHROMIUM_STORAGE_LENGTH);
});

it('writes no key above 1 MB for a product with the longest permitted text', async () => {
  const device = await createTestDevice();
  const createName = (index: number) => String(index).padEnd(200, '衣');
  const attributes = Array.from({length: 10}, (_, index) => ({
    name: createName(index),
    values: Array.from({length: index < 3 ? 10 : 1}, (_, valueIndex) => createName(valueIndex)),
  }));
  device.fake.addProduct({name: createName(0), price: '1.00', attributes});
  await device.catalog.refresh();

  const byteCounts = [...device.entries.values()].map(text => Buffer.byteLength(text));
  expect(device.catalog.store.getState().variantCount).toBe(1000);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it("raises Android's storage limit to 50 MB", async () => {
  const [, options] = appConfig.expo.plugins.find(
    ([name]) => name === './plugins/withAsyncStorageSize',
  );
  const config = withAsyncStorageSize({...appConfig.expo}, options);

  const {modResults} = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: [],
  });

  expect(modResults).toEqual([{type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50'}]);
});
