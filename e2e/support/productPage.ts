import {expect, type Page} from '@playwright/test';

import {getField} from './locators';

export async function addAttribute(page: Page, name: 'Size' | 'Colour', values: string) {
  await page.getByRole('button', {name: `Add ${name}`}).click();
  await getField(page, `${name} values`).fill(values);
}

/** sizes and colours are typed lists, such as "S, M". */
export async function fillProductForm(
  page: Page,
  {name = 'Linen shirt', price = '50.00', cost = '', sizes = '', colours = ''},
) {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Price').fill(price);
  await getField(page, 'Cost').fill(cost);
  if (sizes) {
    await addAttribute(page, 'Size', sizes);
  }
  if (colours) {
    await addAttribute(page, 'Colour', colours);
  }
}

export async function saveProduct(page: Page) {
  const saveButton = page.getByRole('button', {name: 'Save product'});
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}
