import {expect, type Page} from '@playwright/test';

import {getButton, getGroup} from './locators';

/** Each of figures is the accessible name of a row or card, such as "Total: £110.00". */
export async function expectFigures(page: Page, ...figures: string[]) {
  for (const figure of figures) {
    await expect(getGroup(page, figure)).toBeVisible();
  }
}

/** Screens under the top one stay in the DOM, but not in the accessibility tree. */
export async function expectTexts(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await expect(page.getByRole('main')).toContainText(text);
  }
}

export async function printDocument(page: Page) {
  await getButton(page, 'Print').click();
  return page.frameLocator('#print-frame').locator('body');
}
