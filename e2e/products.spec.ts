import {expect, openApp, test} from './support/fixtures';
import {clickDialogButton, getButton, getField} from './support/locators';
import {addAttribute, fillProductForm, saveProduct} from './support/productPage';
import type {Shop} from './support/shop';

async function getFirstProduct({owner: {api}}: Shop, search?: string) {
  const {items} = await api.listProducts({search});
  return api.getProduct(items[0].id);
}

test('sizes S, M and colours Red, Blue save as 4 variants', async ({page, shop}) => {
  await shop.createProduct({name: 'Wool scarf', barcode: '5012345678900'});
  await openApp(page, shop.owner, '/products');
  await getButton(page, 'Add a product').click();
  await getButton(page, 'Save product').click();
  await expect(page.getByText('Required')).toBeVisible();

  await fillProductForm(page, {price: '47,90', cost: '20', sizes: 'S, M'});
  await getButton(page, 'New category').click();
  await getField(page, 'Category name').fill('Shirts');
  await getButton(page, 'Add category').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Price of M').fill('52');
  await addAttribute(page, 'Colour', 'Red, Blue');
  await expect(page.getByRole('heading', {name: '4 variants'})).toBeVisible();

  await page.getByRole('radio', {name: 'Barcode'}).click();
  await getField(page, 'Barcode of S, Red').click();
  for (const barcode of ['SR-1', '5012345678900', 'MR-1']) {
    await page.locator('input:focus').fill(barcode);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Save product').click();
  await expect(page.getByText('Wool scarf already has this barcode', {exact: true})).toBeVisible();
  await getField(page, 'Barcode of S, Blue').fill('SB-1');
  await saveProduct(page);

  await expect(page.getByRole('button', {name: /Linen shirt/})).toContainText(
    'Shirts · 4 variants£47.90to £52.00',
  );
  expect((await getFirstProduct(shop, 'linen')).variants).toMatchObject([
    {attrs: {Size: 'S', Colour: 'Red'}, barcode: 'SR-1', price: '47.90', avgCost: '20.000000'},
    {attrs: {Size: 'S', Colour: 'Blue'}, barcode: 'SB-1', price: '47.90'},
    {attrs: {Size: 'M', Colour: 'Red'}, barcode: 'MR-1', price: '52.00'},
    {attrs: {Size: 'M', Colour: 'Blue'}, barcode: null, price: '47.90'},
  ]);
});

test('editing the options keeps each variant with its stock and cost', async ({page, shop}) => {
  const attributes = [{name: 'Size', values: ['S', 'M']}];
  const {
    variants: [small, medium],
  } = await shop.createProduct({attributes, qty: 4});
  await openApp(page, shop.owner, '/products');
  await page.getByRole('button', {name: /Linen shirt/}).click();

  await getButton(page, 'Edit M').click();
  await clickDialogButton(page, 'Remove');
  await expect(page.getByText('Saving archives 1 variant')).toBeVisible();
  await getButton(page, 'Save product').click();
  await expect(page.getByText('Linen shirt (M) still has stock.')).toBeVisible();
  await getButton(page, 'Back').click();
  await clickDialogButton(page, 'Keep editing');

  await getField(page, 'Size values').fill('M');
  await getButton(page, 'Edit S').click();
  await page.getByRole('dialog').getByLabel('Name').fill('Small');
  await clickDialogButton(page, 'Done');
  await addAttribute(page, 'Colour', 'Black, Red');
  await getField(page, 'Price').fill('55');
  await shop.receiveStock([medium], 4, '30');
  await shop.owner.api.updateProduct(small.productId, {name: 'Linen blouse'});
  await saveProduct(page);

  const {variants} = await getFirstProduct(shop, 'blouse');
  expect(variants).toMatchObject([
    {id: small.id, sku: small.sku, attrs: {Size: 'Small', Colour: 'Black'}, price: '55.00'},
    {attrs: {Size: 'Small', Colour: 'Red'}, price: '55.00'},
    {id: medium.id, attrs: {Size: 'M', Colour: 'Black'}, avgCost: '25.000000'},
    {attrs: {Size: 'M', Colour: 'Red'}, avgCost: '20.000000'},
  ]);
  expect(await Promise.all(variants.map(({id}) => shop.getStockQty(id)))).toEqual([4, 0, 8, 0]);
});

test('a grid of 600 variants mounts few rows and sets the filtered ones at once', async ({
  page,
  shop,
}) => {
  const listValues = (prefix: string, length: number) =>
    Array.from({length}, (_, index) => `${prefix}${index + 10}`).join(', ');
  await openApp(page, shop.owner, '/products');
  await getButton(page, 'Add a product').click();
  await fillProductForm(page, {sizes: listValues('W', 30), colours: listValues('Shade ', 20)});
  await expect(page.getByRole('heading', {name: '600 variants'})).toBeVisible();
  expect(await page.getByLabel(/^Price of/).count()).toBeLessThan(40);

  await getField(page, 'Find a variant').fill('w39');
  await getButton(page, 'Set all 20').click();
  await page.getByRole('dialog').getByLabel('Price').fill('60');
  await clickDialogButton(page, 'Apply');
  await saveProduct(page);

  const {variants} = await getFirstProduct(shop);
  expect(variants.map(variant => variant.price)).toEqual([
    ...Array(580).fill('50.00'),
    ...Array(20).fill('60.00'),
  ]);
});

test('categories form a tree that filters products, which are archived or deleted', async ({
  page,
  shop,
}) => {
  await openApp(page, shop.owner, '/categories');
  await getButton(page, 'Add a category').click();
  await getField(page, 'Name').fill('Clothing');
  await getButton(page, 'Save category').click();
  await getButton(page, 'Add a subcategory to Clothing').click();
  await getField(page, 'Name').fill('Shirts');
  await getButton(page, 'Save category').click();
  await getButton(page, 'Clothing').click();
  await expect(page.getByLabel('Subcategory of').getByRole('option')).toHaveText([
    'None (top level)',
  ]);

  const [, shirts] = (await shop.owner.api.listCategories({})).items;
  await shop.createProduct({categoryId: shirts.id, qty: 1});
  await page.goto('/products/form?barcode=5012345678900');
  await expect(getField(page, 'Barcode')).toHaveValue('5012345678900');
  await fillProductForm(page, {name: 'Lip balm'});
  await saveProduct(page);

  await page.goto('/products');
  const productRows = page.getByRole('button', {name: /£50.00/});
  await expect(productRows).toHaveText([/Linen shirt/, /Lip balm/]);
  await page.getByRole('radio', {name: 'Clothing'}).click();
  await expect(productRows).toHaveText([/Linen shirt/]);
  await productRows.click();
  await getButton(page, 'Delete').click();
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('Archive it instead')).toBeVisible();
  await getButton(page, 'Archive').click();
  await clickDialogButton(page, 'Archive');
  await expect(page.getByText('This category has no products yet.')).toBeVisible();
  await page.getByRole('radio', {name: 'Archived'}).click();
  await expect(productRows).toHaveText([/Linen shirt/]);

  await page.getByRole('radio', {name: 'All'}).click();
  await getField(page, 'Search products').fill('5012345678900');
  await productRows.click();
  await getButton(page, 'Delete').click();
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('No products match')).toBeVisible();
});
