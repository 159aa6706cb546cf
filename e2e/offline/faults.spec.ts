import type {Page} from '@playwright/test';

import {signIn} from '../support/accountPage';
import {clickDialogButton, getButton, openTab} from '../support/locators';
import {getChargeButton, openPos, PENDING_RECEIPT_TITLE} from '../support/posPage';
import {createShop} from '../support/shop';
import {
  disconnectApi,
  expect,
  getQueueLink,
  getReceipt,
  reconnectApi,
  sellShirts,
  test,
} from './fixtures';

/** Discards every change after method is called for a queue record, as if the app were killed. */
function freezeStorageAfter(page: Page, method: 'setItem' | 'removeItem') {
  return page.evaluate(lastMethod => {
    let isFrozen = false;
    for (const name of ['setItem', 'removeItem']) {
      const changeStorage = Storage.prototype[name];
      Storage.prototype[name] = function (key: string, value?: string) {
        if (!isFrozen) {
          changeStorage.call(this, key, value);
          isFrozen = name === lastMethod && key.startsWith('sale:');
        }
      };
    }
  }, method);
}

test.describe('records each sale exactly once after', () => {
  test('a reload while the API is unreachable', async ({page, till}) => {
    await disconnectApi(page);
    await sellShirts(page);

    await page.reload();
    await expect(getButton(page, 'Add Linen shirt £50.00 9 left')).toBeVisible();
    await sellShirts(page, 2);
    await expect(getQueueLink(page)).toContainText('2 sales queued');
    await reconnectApi(page);

    expect(await till.listSalesAfterSync(page)).toMatchObject([
      {total: '55.00'},
      {total: '110.00'},
    ]);
  });

  test('a restart between the queue write and the clearing of the cart', async ({page, till}) => {
    async function sellAndRestart(method: 'setItem' | 'removeItem', receiptTitle: string) {
      await freezeStorageAfter(page, method);
      await sellShirts(page);
      await expect(getReceipt(page)).toContainText(receiptTitle);
      await page.reload();
      await expect(getReceipt(page)).toContainText(receiptTitle);
      await getButton(page, 'New sale').click();
      await expect(getChargeButton(page).filter({hasText: '£55.00'})).toBeHidden();
    }

    await sellAndRestart('setItem', 'Receipt #1');
    await sellAndRestart('removeItem', 'Receipt #2');
    await disconnectApi(page);
    await sellAndRestart('setItem', PENDING_RECEIPT_TITLE);
    await reconnectApi(page);

    expect(await till.listSalesAfterSync(page)).toMatchObject(Array(3).fill({total: '55.00'}));
  });

  test('responses that are dropped after the commit', async ({page, shop, till}) => {
    const droppedStatuses: number[] = [];
    for (const url of ['**/api/sales', '**/api/sales/sync']) {
      await page.route(
        url,
        async route => {
          droppedStatuses.push((await route.fetch()).status());
          await route.abort();
        },
        {times: 1},
      );
    }

    await sellShirts(page);

    expect(await till.listSalesAfterSync(page)).toMatchObject([{total: '55.00'}]);
    expect(droppedStatuses).toEqual([201, 200]);
    expect(await shop.getStockQty(till.shirt.id)).toBe(9);
    await expect(getReceipt(page)).toContainText('Receipt #1');
    await getButton(page, 'New sale').click();
    await expect(getButton(page, 'Add Linen shirt £50.00 9 left')).toBeVisible();
  });

  test('a request that hangs, and arrives after the sync', async ({page, till}) => {
    await page.route('**/api/sales', () => undefined);
    const hangingRequest = page.waitForRequest('**/api/sales');

    await sellShirts(page);
    await expect(getReceipt(page)).toContainText(PENDING_RECEIPT_TITLE);
    expect(await till.listSalesAfterSync(page)).toHaveLength(1);
    await till.cashier.api.createSale((await hangingRequest).postDataJSON());

    await expect(getReceipt(page)).toContainText('Receipt #1');
    expect(await till.listSalesAfterSync(page)).toMatchObject([{total: '55.00'}]);
  });

  test("a 401, another business's session, and a new sign-in", async ({page, backend, till}) => {
    const otherShop = await createShop(backend);
    await disconnectApi(page);
    await sellShirts(page);
    await till.cashier.api.logout();
    await reconnectApi(page);
    await expect(getButton(page, 'Sign in')).toBeVisible();
    const requestUrls: string[] = [];
    page.on('request', request => requestUrls.push(request.url()));

    await signIn(page, otherShop.owner.member.email);
    await openTab(page, 'More');
    await expect(page.getByText('Nothing waiting to sync')).toBeVisible();
    await getButton(page, 'Sign out').click();
    await clickDialogButton(page, 'Sign out');
    expect(requestUrls.filter(url => url.endsWith('/sales/sync'))).toEqual([]);
    await signIn(page, till.cashier.member.email);

    expect(await till.listSalesAfterSync(page)).toMatchObject([{memberName: 'Chloe Cashier'}]);
  });

  test('two devices sell the last unit', async ({page, browser, shop, till}) => {
    await sellShirts(page, 9);
    await till.listSalesAfterSync(page);
    await shop.openShift(shop.owner);
    const ownerPage = await browser.newPage();
    await openPos(ownerPage, shop.owner);
    for (const devicePage of [page, ownerPage]) {
      await disconnectApi(devicePage);
      await sellShirts(devicePage);
    }

    await Promise.all([page, ownerPage].map(reconnectApi));

    await till.listSalesAfterSync(ownerPage);
    expect(await till.listSalesAfterSync(page)).toMatchObject([
      {total: '495.00'},
      {total: '55.00', reviewReasons: []},
      {total: '55.00', reviewReasons: ['stock_conflict']},
    ]);
    expect(await shop.getStockQty(till.shirt.id)).toBe(0);
    await ownerPage.goto('/sales/review');
    await expect(ownerPage.getByText('Sold more than was available')).toBeVisible();
    await ownerPage.close();
  });

  test('a price change during the outage', async ({page, shop, till}) => {
    await disconnectApi(page);
    await shop.owner.api.updateVariant(till.shirt.id, {price: '60.00'});
    await sellShirts(page);
    await getButton(page, 'New sale').click();

    await reconnectApi(page);

    expect(await till.listSalesAfterSync(page)).toMatchObject([
      {total: '55.00', reviewReasons: ['price_mismatch']},
    ]);
    await expect(getButton(page, 'Add Linen shirt £60.00 9 left')).toBeVisible();
  });

  test('a manager closes the shift during the outage', async ({page, shop, till}) => {
    const manager = await shop.createMember('manager');
    await disconnectApi(page);
    await sellShirts(page);
    await manager.api.closeShift(till.shift.id, {countedCash: '155.00', note: 'Over by 55'});
    await sellShirts(page, 2);

    await reconnectApi(page);

    expect(await till.listSalesAfterSync(page)).toMatchObject([
      {total: '55.00', reviewReasons: ['shift_closed']},
      {total: '110.00', reviewReasons: ['shift_closed']},
    ]);
    expect(await manager.api.getShift(till.shift.id)).toMatchObject({
      difference: '55.00',
      adjustedDifference: '0.00',
      uncountedCash: '110.00',
    });
    await expect(page.getByText('Open a shift to start selling')).toBeVisible();
  });
});

test("corrects an offline sale's time on a device whose clock is a day fast", async ({
  page,
  till,
}) => {
  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.reload();
  await sellShirts(page);
  await expect(getReceipt(page)).toContainText('Receipt #1');
  await disconnectApi(page);
  await page.reload();

  await sellShirts(page);
  await reconnectApi(page);

  expect(await till.listSalesAfterSync(page)).toMatchObject(Array(2).fill({reviewReasons: []}));
});
