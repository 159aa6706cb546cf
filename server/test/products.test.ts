import {beforeEach, describe, expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

const SIZE = {name: 'Size', values: ['S', 'M']};
const COLOUR = {name: 'Colour', values: ['Black', 'Red']};

function updateProduct(product: {id: string}, input: object) {
  return shop.owner.patch(`/products/${product.id}`, input);
}

/** The inputs of sizes S and M. */
function buildSizeInputs(...inputs: object[]) {
  return inputs.map((input, index) => ({attrs: {Size: SIZE.values[index]}, ...input}));
}

describe('creating a product', () => {
  it('generates one variant per combination, and applies the values given for one', async () => {
    const {variants} = await shop.createProduct({
      id: '11111111-1111-4111-8111-11111114f2a9',
      attributes: [SIZE, COLOUR],
      variants: [{attrs: {colour: 'red', Size: 'M'}, sku: ' MR ', price: '55', cost: '21.5'}],
    });
    expect(variants).toMatchObject([
      {attrs: {Size: 'S', Colour: 'Black'}, sku: 'WOO-4F2A9-S-BLA', price: '50.00'},
      {attrs: {Size: 'S', Colour: 'Red'}, avgCost: '20.000000'},
      {attrs: {Size: 'M', Colour: 'Black'}, barcode: null},
      {attrs: {Size: 'M', Colour: 'Red'}, sku: 'MR', price: '55.00', avgCost: '21.500000'},
    ]);
  });

  it('generates distinct SKUs when the abbreviations are equal or taken', async () => {
    await shop.createVariant({sku: 'abcde-2'});
    const {variants} = await shop.createProduct({
      id: '11111111-1111-4111-8111-1111111abcde',
      name: 'قميص',
      attributes: [{name: 'اللون', values: ['أحمر', 'أزرق', 'أسود']}],
    });
    expect(variants.map(variant => variant.sku)).toEqual(['ABCDE', 'ABCDE-4', 'ABCDE-3']);
  });

  it('refuses a repeated SKU, barcode or combination, and stores nothing', async () => {
    await shop.owner.patch(`/variants/${shop.variantId}`, {sku: 'LS-1', barcode: '036000291452'});
    const cases = [
      [{sku: ' ls-1 '}, '"variants.1.sku":"Linen shirt already has this SKU"'],
      [{barcode: '0036000291452'}, '"variants.1.barcode":"Linen shirt already has this barcode"'],
      [{sku: 'ws-s'}, '"variants.1.sku":"Wool jumper (S) already has this SKU"'],
      [{attrs: {Size: 's'}}, '"variants.1.attrs":"This variant is listed twice"'],
      [{attrs: {Size: 'XL'}}, '"variants.1.attrs":"This isn\'t one of'],
    ] as const;
    for (const [input, expectedError] of cases) {
      const variants = buildSizeInputs({sku: 'WS-S'}, input);
      await expect(shop.createProduct({attributes: [SIZE], variants})).rejects.toThrow(
        expectedError,
      );
    }
    expect(await shop.listProductNames()).toEqual(['Linen shirt']);
  });
});

describe('editing a product', () => {
  async function createStockedProduct(...qtys: number[]) {
    const product = await shop.createProduct({
      attributes: [SIZE],
      variants: buildSizeInputs({barcode: 'S1'}),
    });
    await shop.receiveStock(
      qtys.map((qty, index) => ({variantId: product.variants[index].id, qty, unitCost: '7'})),
    );
    return product;
  }

  it('keeps S 4 and M 6 as 4, 0, 6, 0 when Black and Red are added', async () => {
    const product = await createStockedProduct(4, 6);
    const {variants} = await updateProduct(product, {attributes: [SIZE, COLOUR]});
    const [{id, sku}, medium] = product.variants;
    expect(variants[0]).toMatchObject({id, sku, barcode: 'S1', avgCost: '7.000000'});
    expect(variants[2]).toMatchObject({id: medium.id, attrs: {Size: 'M', Colour: 'Black'}});
    const levels = await Promise.all(variants.map(variant => shop.getStockLevel(variant.id)));
    expect(levels.map(level => level.qty)).toEqual([4, 0, 6, 0]);
  });

  it('archives the variants of a removed value, and restores them with it', async () => {
    const product = await createStockedProduct(4);
    const {id} = product.variants[1];
    const {variants} = await updateProduct(product, {attributes: [{...SIZE, values: ['S']}]});
    expect(variants).toMatchObject([{archived: false}, {id, archived: true}]);
    await expect(shop.owner.patch(`/variants/${id}`, {archived: false})).rejects.toThrow(
      'Add M to the',
    );
    expect((await updateProduct(product, {attributes: [SIZE]})).variants[1]).toMatchObject({
      id,
      archived: false,
    });
  });

  it('refuses to remove a value or stop tracking while stock is in transit', async () => {
    const product = await createStockedProduct(4);
    const lines = [{variantId: product.variants[0].id, qty: 4}];
    const transfer = await shop.owner.post('/transfers', shop.buildTransfer(4, {lines}));
    await shop.owner.post(`/transfers/${transfer.id}/send`);
    await expect(updateProduct(product, {attributes: [{...SIZE, values: ['M']}]})).rejects.toThrow(
      'has_stock',
    );
    await expect(updateProduct(product, {trackStock: false})).rejects.toThrow('has_stock');
  });

  it('keeps the stocked variant when an attribute is removed and added again', async () => {
    const product = await createStockedProduct(4);
    await updateProduct(product, {attributes: []});
    const {variants} = await updateProduct(product, {attributes: [{...SIZE, values: ['M', 'S']}]});
    expect(variants[0]).toMatchObject({id: product.variants[0].id, attrs: {Size: 'M'}});
    expect(variants.map(variant => variant.archived)).toEqual([false, false, true]);
  });

  it('swaps codes between variants in one save', async () => {
    const [first, second] = ['A', 'B'].map(code => ({sku: code, barcode: code}));
    const product = await shop.createProduct({
      attributes: [SIZE],
      variants: buildSizeInputs(first, second),
    });
    const {variants} = await updateProduct(product, {variants: buildSizeInputs(second, first)});
    expect(variants).toMatchObject([second, first]);
  });

  it('moves only the variants that were at the old base price or the entered base cost', async () => {
    const product = await createStockedProduct(4);
    await shop.owner.patch(`/variants/${product.variants[1].id}`, {price: '58'});
    expect(
      (await updateProduct(product, {basePrice: '55', baseCost: '22'})).variants,
    ).toMatchObject([
      {price: '55.00', avgCost: '7.000000'},
      {price: '58.00', avgCost: '22.000000'},
    ]);
  });

  it('stores the home currency as null, and fixes the currency once there are records', async () => {
    const product = {id: shop.variant.productId};
    const {branch} = await shop.createBranch({currency: 'EUR'});
    await updateProduct(product, {currency: 'EUR'});
    expect(await shop.listCatalog()).toEqual([]);
    expect(await shop.listCatalog({branchId: branch.id})).toHaveLength(1);
    expect((await updateProduct(product, {currency: 'GBP'})).currency).toBeNull();
    await shop.receive(1, '5');
    await updateProduct(product, {currency: 'GBP'});
    await expect(updateProduct(product, {currency: 'EUR'})).rejects.toThrow(
      "currency can't change",
    );
  });

  it('deletes an unused product, and only archives a referenced or untracked one', async () => {
    await shop.owner.delete(`/products/${(await shop.createProduct()).id}`);
    await shop.owner.post('/purchases', shop.buildPurchase());
    const coffee = await shop.createProduct({name: 'Coffee', trackStock: false});
    for (const id of [shop.variant.productId, coffee.id]) {
      await expect(shop.owner.delete(`/products/${id}`)).rejects.toThrow('has_records');
    }
    await updateProduct(coffee, {archived: true});
    expect(await shop.listProductNames()).toEqual(['Linen shirt']);
    expect(await shop.listProductNames({archived: true})).toEqual(['Coffee']);
    expect(await shop.listProductNames({includeArchived: true})).toEqual(['Coffee', 'Linen shirt']);
    expect(await shop.listCatalog({productId: coffee.id})).toEqual([]);
  });
});

describe('finding products', () => {
  it('searches the current name, values, SKU and barcode, ignoring case and accents', async () => {
    const variants = [{attrs: {Colour: 'Red'}, sku: 'LIP_9', barcode: '036000291452', price: '9'}];
    await updateProduct(await shop.createProduct({attributes: [COLOUR], variants}), {
      name: 'Éclat',
    });
    for (const search of ['ECLAT red', 'p_9', '0036000291452', '_']) {
      expect(await shop.listProductNames({search})).toEqual(['Éclat']);
    }
    expect(await shop.listProductNames({search: 'jumper'})).toEqual([]);
    expect(await shop.owner.listAll('/products')).toMatchObject([
      {name: 'Éclat', variantCount: 2, minPrice: '9.00', maxPrice: '50.00'},
      {name: 'Linen shirt'},
    ]);
  });

  it('lists the catalog with the stock of the sales warehouse, and looks items up', async () => {
    await shop.receive(3, '5');
    await shop.receive(9, '5', {warehouseId: shop.stockroom.id});
    const scarf = await shop.createVariant({name: 'Scarf', sku: 'SC-1', barcode: '036000291452'});
    expect(await shop.listCatalog({limit: 1})).toMatchObject([
      {availableQty: 3, price: '10.00'},
      {availableQty: 0},
    ]);
    for (const query of [
      {code: 'sc-1'},
      {code: '0036000291452'},
      {variantIds: scarf.id},
      {productId: scarf.productId},
    ]) {
      expect(await shop.listCatalog(query)).toMatchObject([{variantId: scarf.id}]);
    }
    expect(await shop.listCatalog({code: 'SC'})).toEqual([]);
  });
});
