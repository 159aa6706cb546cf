import {createTestDevice} from '../support/testDevice';

async function createFixture() {
  const device = await createTestDevice();
  const {fake} = device;
  const clothing = fake.addCategory('Clothing');
  const shirts = fake.addCategory('Shirts', clothing.id);
  fake.addCategory('Unused');
  const [shirt] = fake.addProduct({
    name: 'Linen shirt',
    price: '50.00',
    sku: 'LIN-S',
    barcode: '012345678905',
    categoryId: shirts.id,
    attributes: [
      {name: 'Size', values: ['S', 'M']},
      {name: 'Colour', values: ['Red', 'Blue']},
    ],
  });
  fake.addProduct({name: 'Café crème', price: '3.00', trackStock: false});
  await device.catalog.refresh();
  await device.restart();
  const listNames = query =>
    device.catalog.listProducts({limit: 10, ...query}).products.map(item => item.productName);
  return {device, fake, shirt, clothing, listNames};
}

it.each(['012345678905', '0012345678905', ' lin-s '])('finds the code "%s"', async code => {
  const {device} = await createFixture();
  expect(device.catalog.findByCode(code)).toMatchObject({
    productName: 'Linen shirt',
    attrs: {Size: 'S', Colour: 'Red'},
    price: '50.00',
  });
});

it.each([
  ['', ['Café crème', 'Linen shirt']],
  ['CREME cafe', ['Café crème']],
  ['blue linen', ['Linen shirt']],
  ['345678', ['Linen shirt']],
  ['linen café', []],
])('searches for "%s"', async (search, expectedNames) => {
  const {listNames} = await createFixture();
  expect(listNames({search})).toEqual(expectedNames);
});

it('lists a category with its subcategories, and omits empty categories', async () => {
  const {device, clothing, listNames} = await createFixture();
  expect(listNames({categoryId: clothing.id})).toEqual(['Linen shirt']);
  expect(device.catalog.store.getState().categories).toMatchObject([
    {name: 'Clothing'},
    {name: 'Shirts'},
  ]);
});

it('reports that more products follow limit', async () => {
  const {device} = await createFixture();
  expect(device.catalog.listProducts({limit: 1})).toMatchObject({products: [{}], hasMore: true});
  expect(device.catalog.listProducts({limit: 2}).hasMore).toBe(false);
});

it('asks the server for an unknown code, and stores the answer', async () => {
  const {device, fake} = await createFixture();
  fake.addProduct({name: 'Belt', price: '20.00', barcode: 'BELT1', stock: 4});

  const belt = await device.catalog.lookUpCode('BELT1');
  await device.restart();

  expect(device.catalog.getAvailableQty(belt.variantId)).toBe(4);
  expect(await device.catalog.lookUpCode('BELT2')).toBeUndefined();
});

it('applies a changed price and a removed variant from a lookup by id', async () => {
  const {device, fake, shirt} = await createFixture();
  const [, removedId] = fake.variants.keys();
  fake.variants.get(shirt.variantId).price = '45.00';
  fake.variants.delete(removedId);

  await device.catalog.refreshVariants([shirt.variantId, removedId]);

  const {variants} = device.catalog.getProduct(shirt.productId);
  expect(variants.map(variant => variant.price)).toEqual(['45.00', '50.00', '50.00']);
});

it('returns the whole of a product that spans chunks', async () => {
  const {device, fake} = await createFixture();
  const values = Array.from({length: 1000}, (_, index) => `Shade ${index}`);
  const items = fake.addProduct({name: 'Lipstick', price: '9', attributes: [{name: 'S', values}]});
  await device.catalog.refresh();
  await device.restart();

  const {productId} = device.catalog.findByCode(items[999].barcode);

  expect(device.catalog.getProduct(productId).variants.map(({attrs}) => attrs.S)).toEqual(values);
});

it('is not ready after only a lookup, because a cart would lose its other lines', async () => {
  const {fake, catalog} = await createTestDevice();
  fake.addProduct({name: 'Belt', price: '20.00', barcode: 'BELT1'});

  expect(await catalog.lookUpCode('BELT1')).toMatchObject({productName: 'Belt'});
  expect(catalog.store.getState().status).toBe('loading');
});
