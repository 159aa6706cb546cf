import type {Page, Route} from '@playwright/test';

import {expect, test as baseTest} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openPos, payCart, scanCodes} from '../support/posPage';
import type {Shop} from '../support/shop';

export {expect};

export const SHIRT_BARCODE = '5012345678900';
const API_URL_PATTERN = '**/api/**';

/** A cashier's open shift with a float of 100.00, and 10 shirts that cost 55.00 with tax. */
async function createTill(shop: Shop) {
  const cashier = await shop.createMember('cashier');
  const shift = await shop.openShift(cashier);
  const [shirt] = (await shop.createProduct({qty: 10, barcode: SHIRT_BARCODE})).variants;
  return {
    cashier,
    shift,
    shirt,
    /** Waits until page's storage holds no queued sale, then lists the server's, oldest first. */
    async listSalesAfterSync(page: Page) {
      const listSaleKeys = () => Object.keys(localStorage).filter(key => key.startsWith('sale:'));
      await expect.poll(() => page.evaluate(listSaleKeys), {timeout: 60_000}).toEqual([]);
      return (await shop.owner.api.listSales({})).items.sort(
        (first, second) => first.number - second.number,
      );
    },
  };
}

/** Starts each test on the till's POS. */
export const test = baseTest.extend<{till: Awaited<ReturnType<typeof createTill>>}>({
  till: async ({page, shop}, provide) => {
    const till = await createTill(shop);
    await openPos(page, till.cashier);
    await provide(till);
  },
});

const abortRequest = (route: Route) => route.abort();

/** Unlike BrowserContext.setOffline, this still lets the page reload. */
export function disconnectApi(page: Page) {
  return page.route(API_URL_PATTERN, abortRequest);
}

export function reconnectApi(page: Page) {
  return page.unroute(API_URL_PATTERN, abortRequest);
}

export async function sellShirts(page: Page, qty = 1, paymentMethod?: string) {
  await scanCodes(page, ...Array(qty).fill(SHIRT_BARCODE));
  await payCart(page, paymentMethod);
}

export function getReceipt(page: Page) {
  return page.getByTestId('receipt');
}

export function getQueueLink(page: Page) {
  return getButton(page, /sales? queued/);
}
