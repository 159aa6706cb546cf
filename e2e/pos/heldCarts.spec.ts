import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {getChargeButton, getHeadlineAmount, openCart, openPos, scanCodes} from '../support/posPage';
import {LATTE, SCARF, SHIRT} from './products';

test('carts survive a restart, and a resumed cart says what changed', async ({page, shop}) => {
  const shirt = await shop.createProduct(SHIRT);
  const scarf = await shop.createProduct(SCARF);
  await shop.createProduct(LATTE);
  await shop.openShift();
  await openPos(page, shop.owner);

  async function holdCart(label: string, ...codes: string[]) {
    await scanCodes(page, ...codes);
    await openCart(page);
    await getButton(page, 'Hold').click();
    await page.getByLabel('Label (optional)').fill(label);
    await getButton(page, 'Hold cart').click();
    await expect(getChargeButton(page)).toHaveText('Charge £0.00');
  }
  await holdCart('Anna', SHIRT.barcode, SCARF.barcode);
  await holdCart('Table 4', LATTE.barcode);
  await scanCodes(page, LATTE.barcode, LATTE.barcode);
  await expect(getChargeButton(page)).toHaveText('Charge £8.80');

  await page.reload();
  await expect(getChargeButton(page)).toHaveText('Charge £8.80');
  await shop.owner.api.updateVariant(shirt.variants[0].id, {price: '45.00'});
  await shop.owner.api.updateProduct(scarf.id, {archived: true});
  await getButton(page, /^Held, /).click();
  await getButton(page, /^Held Anna/).click();
  await expect(page.getByText('Linen shirt is now £45.00 (was £50.00).')).toBeVisible();
  await expect(page.getByText('Silk scarf is no longer on sale and was removed.')).toBeVisible();
  await expect(getChargeButton(page)).toHaveText('Charge £49.50');

  await getButton(page, /^Held, /).click();
  await getButton(page, 'Delete Table 4').click();
  await getButton(page, 'Delete cart').click();
  await expect(getButton(page.getByRole('dialog'), /^Held /)).toHaveText([/£8\.80/]);
});

test('a price changed on the server is announced before money is taken', async ({page, shop}) => {
  const shirt = await shop.createProduct(SHIRT);
  const shift = await shop.openShift();
  await openPos(page, shop.owner);
  await scanCodes(page, SHIRT.barcode);
  await expect(getChargeButton(page)).toHaveText('Charge £55.00');

  await shop.owner.api.updateVariant(shirt.variants[0].id, {price: '60.00'});
  await getChargeButton(page).click();
  await expect(page.getByText('Linen shirt is now £60.00 (was £50.00).')).toBeVisible();
  await expect(getHeadlineAmount(page)).toHaveAccessibleName('To pay: £66.00');
  await expect(getButton(page, 'Exact cash')).toHaveCount(0);

  await getButton(page, 'Got it').click();
  await getButton(page, 'Exact cash').dblclick();
  await expect(page.getByText('Receipt #1')).toBeVisible();
  expect(await shop.owner.api.getShift(shift.id)).toMatchObject({saleCount: 1, cashSales: '66.00'});
});
