import type {Locator} from '@playwright/test';

import {expect, openApp, test} from '../support/fixtures';
import {
  clickDialogButton,
  fillFields,
  getAlert,
  getButton,
  getField,
  getGroup,
} from '../support/locators';
import {scanCodes} from '../support/posPage';
import {addItems, createDraftByApi} from '../support/purchasePage';

const SHIRT_BARCODE = '5012345678900';

test('refuses each invalid purchase, and keeps its lines', async ({page, shop}) => {
  await shop.createProduct({barcode: SHIRT_BARCODE});
  await shop.createBranch({name: 'Riverside'});
  await openApp(page, shop.owner, '/purchases/form', shop.branch.id);
  const line = getGroup(page, 'Linen shirt');
  async function saveLine(qty: string, unitCost: string) {
    await fillFields(page, {'Quantity of Linen shirt': qty, 'Unit cost of Linen shirt': unitCost});
    await getButton(page, 'Save draft').click();
  }

  await expect(page.getByLabel('Warehouse', {exact: true}).getByRole('option')).toHaveCount(1);
  await getField(page, 'Supplier').fill('Mill Supplies');
  await getButton(page, 'Save draft').click();
  await expect(getAlert(page, 'Add at least one item')).toBeVisible();

  await scanCodes(page, SHIRT_BARCODE);
  for (const [qty, unitCost, message] of [
    ['0', '5', 'Enter 1 or more'],
    ['2', '-5', 'Enter 0 or more'],
    ['-3', '5', 'Enter 1 or more'],
    ['2', '1,250', '1,250 could mean 1250 or 1.25. Type one of those'],
  ]) {
    await saveLine(qty, unitCost);
    await expect(line.getByRole('alert')).toHaveText(message);
    await expect(getAlert(page, `Linen shirt: ${message}`)).toBeVisible();
  }
  await saveLine('1000000', '10000');
  await expect(getAlert(page, 'total')).toBeVisible();
  expect((await shop.owner.api.listPurchases({})).items).toEqual([]);

  await saveLine('2', '12,50');
  await expect(getGroup(page, 'Total: £25.00')).toBeVisible();
});

test('refuses a warehouse of a branch that the member cannot access', async ({page, shop}) => {
  await shop.createProduct();
  const {branch: otherBranch} = await shop.createBranch({name: 'Riverside'});
  const manager = await shop.createMember('manager');
  await openApp(page, manager, '/purchases/form');
  await getField(page, 'Supplier').fill('Mill Supplies');
  await addItems(page, 'Linen shirt', {Quantity: '4', 'Unit cost': '5'});
  await shop.owner.api.updateMember(manager.member.id, {branchIds: [otherBranch.id]});

  await getButton(page, 'Save draft').click();

  await expect(getAlert(page, "You don't have access to this branch.")).toBeVisible();
  expect((await shop.owner.api.listPurchases({})).items).toEqual([]);
});

test('adds lines by scan, also from a focused field and for unknown barcodes', async ({
  page,
  shop,
}) => {
  await shop.createProduct({barcode: SHIRT_BARCODE});
  await shop.createProduct({name: 'Canvas bag', baseCost: '4.00'});
  await openApp(page, shop.owner, '/purchases/form');
  const shirtQty = getField(page, 'Quantity of Linen shirt');
  const shirtCost = getField(page, 'Unit cost of Linen shirt');

  async function typeThenScan(field: Locator, text: string) {
    await expect(getField(page, 'Barcode')).toBeFocused();
    await field.click();
    // react-native-web selects a number field's text in a timer after the focus.
    await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
    await page.keyboard.type(`${text}${SHIRT_BARCODE}\n`);
  }

  await scanCodes(page, SHIRT_BARCODE);
  await expect(shirtQty).toHaveValue('1');
  await typeThenScan(getField(page, 'Supplier'), 'Mill Supplies');
  await expect(shirtQty).toHaveValue('2');
  await expect(shirtCost).toHaveValue('20.00');
  await typeThenScan(shirtCost, '12.5');
  await expect(shirtCost).toHaveValue('12.5');
  await expect(shirtQty).toHaveValue('3');
  await typeThenScan(shirtQty, '');
  await expect(shirtQty).toHaveValue('4');
  await typeThenScan(shirtQty, '10');
  await expect(shirtQty).toHaveValue('11');

  await scanCodes(page, '4006381333931', '4006381333931', '96385074');
  await expect(page.getByText('Unknown barcode (1 of 2)')).toBeVisible();
  await getButton(page, 'Attach').click();
  await page.getByRole('button', {name: 'Canvas bag'}).click();
  await expect(getField(page, 'Quantity of Canvas bag')).toHaveValue('2');
  await getButton(page, 'New product').click();
  await fillFields(page, {Name: 'Wool scarf', Price: '15', Cost: '6'});
  await getButton(page, 'Save product').click();
  await expect(getField(page, 'Unit cost of Wool scarf')).toHaveValue('6.00');

  await getButton(page, 'Save draft').click();
  await expect(getGroup(page, 'Total: £151.50')).toBeVisible();
  await expect(page.getByText('Mill Supplies', {exact: true})).toBeVisible();
});

test('scrolls back to an invalid line of 200, then saves and deletes the draft', async ({
  page,
  shop,
}) => {
  const values = Array.from({length: 200}, (_, index) => `No. ${index + 1}`);
  const {variants} = await shop.createProduct({
    name: 'Lipstick',
    attributes: [{name: 'Shade', values}],
  });
  const draft = await createDraftByApi(shop, variants);
  await openApp(page, shop.owner, `/purchases/${draft.id}`);
  await getButton(page, 'Edit').click();
  const firstQty = getField(page, 'Quantity of Lipstick (No. 1)');

  await firstQty.fill('');
  await firstQty.press('Enter');
  await scanCodes(page, variants[199].sku);
  await expect(getGroup(page, 'Lipstick (No. 200)')).toBeInViewport();
  await expect(firstQty).toHaveCount(0);
  await getButton(page, 'Save draft').click();
  await expect(
    getGroup(page, 'Lipstick (No. 1)').getByText('Enter a whole number'),
  ).toBeInViewport();

  await firstQty.fill('1');
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('200 lines · 1,992 items')).toBeVisible();
  await getButton(page, 'Delete draft').click();
  await clickDialogButton(page, 'Delete');
  await expect(getAlert(page, 'Draft deleted')).toBeVisible();
  expect((await shop.owner.api.listPurchases({})).items).toEqual([]);
});
