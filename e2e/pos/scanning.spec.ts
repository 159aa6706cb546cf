import {expect, test} from '../support/fixtures';
import {clickDialogButton, getButton} from '../support/locators';
import {
  addProduct,
  getChargeButton,
  getHeadlineAmount,
  getProductTiles,
  openCart,
  openPos,
  payCart,
  pressKeypad,
  scanCodes,
} from '../support/posPage';
import {LATTE, SCARF, SHIRT} from './products';

test('50 scans with no pause all reach the cart, in order', async ({page, shop}) => {
  const barcodes = Array.from({length: 50}, (_, index) => String(40_000_000 + index));
  await shop.createProduct(SHIRT);
  await shop.createProduct({
    name: 'Nail polish',
    basePrice: '2.00',
    qty: 1,
    attributes: [{name: 'Shade', values: barcodes}],
    variants: barcodes.map(barcode => ({attrs: {Shade: barcode}, barcode})),
  });
  await shop.openShift();
  await openPos(page, shop.owner);
  await scanCodes(page, SHIRT.barcode);
  await payCart(page);

  await scanCodes(page, ...barcodes);
  await expect(getButton(page, 'Cart, 50 items')).toBeVisible();
  await payCart(page);
  await expect(page.getByText('Receipt #2')).toBeVisible();

  const {items} = await shop.owner.api.listSales({});
  const {lines} = await shop.owner.api.getSale(items[0].id);
  expect(lines.map(line => line.attrs.Shade)).toEqual(barcodes);
});

test('a scan reaches the cart whatever was tapped last', async ({page, shop}) => {
  await shop.createProduct(SHIRT);
  await shop.createProduct(LATTE);
  await shop.openShift();
  await openPos(page, shop.owner);

  await test.step('after a tile, and with an unknown code', async () => {
    await addProduct(page, LATTE.name);
    await scanCodes(page, '999', SHIRT.barcode);
    await expect(page.getByText('No product has the code 999.')).toBeVisible();
    await expect(getChargeButton(page)).toHaveText('Charge £59.40');
  });

  await test.step('during a search', async () => {
    await page.getByLabel('Search products').click();
    await page.keyboard.type('LATTE caffe');
    await expect(getProductTiles(page)).toHaveAccessibleName('Add Caffè latte £4.00');
    await page.keyboard.type(`${SHIRT.barcode}\n${SHIRT.barcode}\n`);
    await expect(page.getByTestId('last-item')).toContainText('3 × Linen shirt');
  });

  await test.step('during payment, for a product that the device has not downloaded', async () => {
    await getChargeButton(page).click();
    await shop.createProduct(SCARF);
    await scanCodes(page, SCARF.barcode);
    await expect(getHeadlineAmount(page)).toHaveAccessibleName('To pay: £191.40');
  });

  await test.step('while an amount is being entered', async () => {
    await getButton(page, 'Other amount').click();
    await pressKeypad(page, '300');
    await scanCodes(page, SCARF.barcode);
    await expect(page.getByLabel('Change: £86.60')).toBeVisible();
    await expect(page.getByLabel('Cash given: 300', {exact: true})).toBeVisible();
    expect((await shop.owner.api.listSales({})).items).toEqual([]);
  });
});

test("a scan's Enter key does not answer a confirmation", async ({page, shop}) => {
  await shop.createProduct(SHIRT);
  await shop.openShift();
  await openPos(page, shop.owner);
  await scanCodes(page, SHIRT.barcode);
  await openCart(page);
  await getButton(page, 'Empty').click();
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();

  await page.keyboard.type(`${SHIRT.barcode}\n`);

  await clickDialogButton(page, 'Cancel');
  await expect(getChargeButton(page)).toHaveText('Charge £55.00');
});
