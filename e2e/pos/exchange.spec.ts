import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  addProduct,
  getChargeButton,
  getHeadlineAmount,
  openPos,
  payCart,
  scanCodes,
} from '../support/posPage';
import {DRESS, LATTE, SHIRT} from './products';

async function startExchange(page: Page, saleNumber: number) {
  await getButton(page, 'Return or exchange').click();
  await page.getByRole('button', {name: `#${saleNumber}`}).click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Exchange').click();
}

test('an exchange moves only the difference through the drawer and the card total', async ({
  page,
  shop,
}) => {
  const dress = await shop.createProduct(DRESS);
  const latte = await shop.createProduct(LATTE);
  await shop.createProduct(SHIRT);
  const shift = await shop.openShift();
  await shop.owner.api.createSale({
    branchId: shop.branch.id,
    paidCash: '30.00',
    paidCard: '62.40',
    lines: [dress, latte].map(({variants}) => ({variantId: variants[0].id, qty: 1})),
  });
  await openPos(page, shop.owner);

  await test.step('dearer goods: the customer pays 50.60 in cash', async () => {
    await startExchange(page, 1);
    await expect(page.getByText('Exchange for sale #1: £92.40 credit')).toBeVisible();
    await page.waitForURL('/sell');
    await page.reload();
    await addProduct(page, 'Wrap dress', 'M, Blue');
    await expect(getChargeButton(page)).toHaveText('Pay back £4.40');
    await scanCodes(page, SHIRT.barcode);
    await expect(getChargeButton(page)).toHaveText('Charge £50.60');
    await payCart(page, '£60.00');
    await expect(getHeadlineAmount(page)).toHaveAccessibleName('Change due: £9.40');
    await expect(page.getByText('Receipt #2')).toBeVisible();
    expect(await shop.owner.api.getShift(shift.id)).toMatchObject({
      expectedCash: '180.60',
      cardSales: '124.80',
      cardRefunds: '62.40',
    });
  });

  await test.step('cheaper goods: the shop pays back 88.00', async () => {
    await startExchange(page, 2);
    await scanCodes(page, SHIRT.barcode);
    await expect(getChargeButton(page)).toHaveText('Pay back £88.00');
    await payCart(page, 'Complete exchange');
    await expect(getHeadlineAmount(page)).toContainText('£25.60 in cash and £62.40 by card');
    await expect(page.getByText('Receipt #3')).toBeVisible();
    expect(await shop.owner.api.getShift(shift.id)).toMatchObject({
      expectedCash: '155.00',
      cardSales: '124.80',
      cardRefunds: '124.80',
    });
  });
});
