import {expect, type Page} from '@playwright/test';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function addAttribute(page: Page, name: 'Size' | 'Colour', values: string) {
  await page.getByRole('button', {name: `Add ${name}`}).click();
  await getTextbox(page, `${name} values`).fill(values);
}

/** sizes and colours are typed lists, such as "S, M". */
export async function fillProductForm(
  page: Page,
  {name = 'Linen shirt', price = '50.00', cost = '', sizes = '', colours = ''},
) {
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Price').fill(price);
  await getTextbox(page, 'Cost').fill(cost);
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
