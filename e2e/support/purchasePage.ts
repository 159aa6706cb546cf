import {expect, type Page} from '@playwright/test';

import {getButton, getField} from './locators';
import type {Shop} from './shop';

/** textsByLabel has "Quantity" or cells such as "M, Blue", and in a purchase "Unit cost". */
export async function addItems(
  page: Page,
  productName: string,
  textsByLabel: Record<string, string>,
) {
  await getButton(page, 'Add items').click();
  await page.getByRole('dialog').getByRole('button', {name: productName}).click();
  const sheet = page.getByRole('dialog', {name: productName});
  for (const [label, text] of Object.entries(textsByLabel)) {
    await sheet.getByLabel(label, {exact: true}).fill(text);
  }
  await sheet.getByRole('button', {name: /^Add \d/}).click();
  await expect(sheet).toBeHidden();
}

/** Starts on the Purchases tab and ends on the draft's detail. */
export async function createDraft(
  page: Page,
  productName: string,
  textsByLabel: Record<string, string>,
) {
  await getButton(page, 'New purchase').click();
  await getField(page, 'Supplier').fill('Mill Supplies');
  await addItems(page, productName, textsByLabel);
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, 'Receive')).toBeVisible();
}

/** Starts and ends on the purchase's detail. */
export async function receiveAsOrdered(page: Page) {
  await getButton(page, 'Receive').click();
  await getButton(page, 'Confirm delivery').click();
  await expect(getButton(page, 'Return goods')).toBeVisible();
}

/** Orders 10 of each variant at 5.00. */
export function createDraftByApi(shop: Shop, variants: {id: string}[]) {
  return shop.owner.api.createPurchase({
    warehouseId: shop.warehouse.id,
    supplierName: 'Mill Supplies',
    lines: variants.map(({id}) => ({variantId: id, qty: 10, unitCost: '5'})),
  });
}
