import {expect, type Page} from '@playwright/test';

import {openApp} from './fixtures';
import {getButton} from './locators';
import type {User} from './shop';

export const PENDING_RECEIPT_TITLE = 'Receipt (number pending)';

export function getProductTiles(page: Page) {
  return page.getByTestId('product-tile');
}

export function getChargeButton(page: Page) {
  return getButton(page, /^(Charge|Pay back) /);
}

/** Its accessible name is, for example, "To pay: £110.00" or "Change due: £10.00". */
export function getHeadlineAmount(page: Page) {
  return page.getByTestId('headline-amount');
}

/** user must have an open shift. */
export async function openPos(page: Page, user: User) {
  await openApp(page, user, '/sell');
  await expect(getProductTiles(page).first()).toBeVisible();
}

/** Types codes as a keyboard scanner does, with no pause between them. */
export async function scanCodes(page: Page, ...codes: string[]) {
  await expect(page.locator('input:focus')).toHaveAccessibleName('Barcode');
  await page.keyboard.type(codes.map(code => `${code}\n`).join(''));
}

/** variantLabel, such as "M, Blue", selects a cell of the product's grid. */
export async function addProduct(page: Page, productName: string, variantLabel?: string) {
  await getProductTiles(page).getByText(productName, {exact: true}).click();
  if (variantLabel) {
    await getButton(page.getByRole('dialog'), new RegExp(`^${variantLabel},`)).click();
  }
}

export async function pressKeypad(page: Page, text: string) {
  for (const key of text) {
    await getButton(page.getByLabel('Keypad'), key === '.' ? 'Decimal point' : key).click();
  }
}

export async function openCart(page: Page) {
  await getButton(page, /^Cart, /).click();
}

/** method is "Exact cash", "Card" or a suggested amount, such as "£120.00". */
export async function payCart(page: Page, method = 'Exact cash') {
  await getChargeButton(page).click();
  await getButton(page, method).click();
  await expect(page.getByTestId('receipt')).toBeVisible();
}

/** Returns how many taps the page received during performActions. */
export async function countTaps(page: Page, performActions: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const taps = {count: 0};
    addEventListener('pointerdown', () => taps.count++, {capture: true});
    return taps;
  });
  await performActions();
  return counter.evaluate(taps => taps.count);
}
