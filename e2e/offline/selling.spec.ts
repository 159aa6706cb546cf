import {openApp} from '../support/fixtures';
import {clickDialogButton, getAlert, getButton, getField} from '../support/locators';
import {
  addProduct,
  getChargeButton,
  getHeadlineAmount,
  openCart,
  payCart,
  PENDING_RECEIPT_TITLE,
  scanCodes,
} from '../support/posPage';
import {
  disconnectApi,
  expect,
  getQueueLink,
  getReceipt,
  reconnectApi,
  sellShirts,
  SHIRT_BARCODE,
  test,
} from './fixtures';

test('syncs two offline sales and their stock on reconnect', async ({page, shop, till}) => {
  await page.context().setOffline(true);
  await sellShirts(page, 2, '£120.00');
  await expect(getHeadlineAmount(page)).toHaveAccessibleName('Change due: £10.00');
  await sellShirts(page, 1, 'Card');
  await expect(getReceipt(page)).toContainText(PENDING_RECEIPT_TITLE);
  await expect(page.getByText('Offline. Keep selling.')).toBeVisible();
  await expect(getQueueLink(page)).toContainText('2 sales queued');
  expect(await shop.getStockQty(till.shirt.id)).toBe(10);

  await page.context().setOffline(false);

  await expect(getReceipt(page)).toContainText('Receipt #2');
  await expect(getQueueLink(page)).toBeHidden();
  expect(await till.listSalesAfterSync(page)).toMatchObject([
    {total: '110.00', paidCash: '120.00', reviewReasons: []},
    {total: '55.00', paidCard: '55.00', reviewReasons: []},
  ]);
  expect(await shop.getStockQty(till.shirt.id)).toBe(7);
  await getButton(page, 'New sale').click();
  await expect(getButton(page, 'Add Linen shirt £50.00 7 left')).toBeVisible();
});

test('starts without a connection, with search, held carts and stock', async ({page, till}) => {
  await disconnectApi(page);
  await page.reload();
  await sellShirts(page, 9);
  await getButton(page, 'New sale').click();
  await getField(page, 'Search products').fill('SHIRT lin');
  await addProduct(page, 'Linen shirt');
  await openCart(page);
  await getButton(page, 'Hold').click();
  await getButton(page, 'Hold cart').click();
  await expect(getButton(page, /^Held, /)).toBeVisible();

  await page.reload();
  await getButton(page, /^Held, /).click();
  await getButton(page, /^Held Cart/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await scanCodes(page, SHIRT_BARCODE);
  await expect(getAlert(page, 'Only 1 of Linen shirt left.')).toBeVisible();
  await payCart(page);
  await reconnectApi(page);

  expect(await till.listSalesAfterSync(page)).toMatchObject([{total: '495.00'}, {total: '55.00'}]);
});

test('says that opening a shift needs a connection', async ({page, shop}) => {
  await openApp(page, shop.owner, '/sell');
  await expect(getButton(page, 'Open shift')).toBeVisible();

  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText('Opening a shift needs a connection.')).toBeVisible();
});

test('blocks signing out and closing the shift until the sync', async ({page, till}) => {
  await page.route('**/api/sales{,/sync}', route =>
    route.fulfill({status: 503, json: {code: 'service_unavailable', message: 'injected fault'}}),
  );
  await sellShirts(page);

  await page.goto('/more');
  await expect(getQueueLink(page)).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Let it sync before you sign out.');
  await clickDialogButton(page, 'See queued sales');
  await getButton(page, 'Sync now').click();
  await expect(getAlert(page, 'Plumtill is unavailable just now.')).toBeVisible();

  await page.goto(`/shifts/${till.shift.id}/close`);
  await expect(page.getByText('Let it sync before you close the shift.')).toBeVisible();
  await expect(getButton(page, 'Close shift')).toBeDisabled();

  await page.unrouteAll();
  await expect(page.getByLabel('Expected cash: £155.00').first()).toBeVisible();
  await getField(page, 'Counted cash').fill('155');
  await getButton(page, 'Close shift').click();
  await expect(getAlert(page, 'Shift closed')).toBeVisible();
  expect(await till.cashier.api.getShift(till.shift.id)).toMatchObject({difference: '0.00'});
});

test('evicts cached reads for a sale, and keeps the cart if storage is full', async ({
  page,
  till,
}) => {
  const fillStorage = (fillerKey: string) =>
    page.evaluate(key => {
      for (let length = 2 ** 22; length >= 1; length /= 2) {
        try {
          localStorage.setItem(key, (localStorage.getItem(key) ?? '') + 'x'.repeat(length));
        } catch {
          // The quota has no room for length more characters.
        }
      }
    }, fillerKey);

  await fillStorage('unrelated-data');
  await scanCodes(page, SHIRT_BARCODE);
  await getChargeButton(page).click();
  await fillStorage('unrelated-data');
  await getButton(page, 'Exact cash').click();
  await expect(getAlert(page, "This sale couldn't be saved.")).toBeVisible();
  await expect(getHeadlineAmount(page)).toHaveAccessibleName('To pay: £55.00');
  expect(await till.listSalesAfterSync(page)).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('unrelated-data'));
  await fillStorage('query-cache-filler');
  await getButton(page, 'Exact cash').click();
  await expect(getReceipt(page)).toContainText('Receipt #1');
  expect(await till.listSalesAfterSync(page)).toMatchObject([{total: '55.00'}]);
});

test("shows another module's cached data, and does not queue its write", async ({page, shop}) => {
  await shop.owner.api.createCategory({name: 'Shirts'});
  await openApp(page, shop.owner, '/categories');
  await expect(page.getByText('Shirts', {exact: true})).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('listCategories'));

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Offline. Read-only.')).toBeVisible();
  await expect(page.getByText('Shirts', {exact: true})).toBeVisible();
  await getButton(page, 'Add a category').click();
  const nameField = getField(page, 'Name');
  await nameField.fill('Shoes');
  await getButton(page, 'Save category').click();
  await expect(getAlert(page, 'No connection.')).toBeVisible();
  await expect(nameField).toHaveValue('Shoes');

  await reconnectApi(page);
  await page.waitForResponse('**/api/catalog?*');
  expect((await shop.owner.api.listCategories({})).items).toMatchObject([{name: 'Shirts'}]);
});
