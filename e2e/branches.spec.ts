import {expect, openApp, test} from './support/fixtures';
import {clickDialogButton, fillFields, getAlert, getButton} from './support/locators';

async function confirmAction(page, name) {
  await getButton(page, name).click();
  await clickDialogButton(page, name);
}

test('an unused branch is deleted, and one with records is archived and restored', async ({
  page,
  shop,
}) => {
  await shop.createProduct({qty: 5});
  await openApp(page, shop.owner, '/branches');
  await getButton(page, 'Add a branch').click();
  await fillFields(page, {Name: 'Riverside', 'Tax rate': '7,5'});
  await page.getByRole('radio', {name: 'EUR'}).click();
  await getButton(page, 'Save branch').click();
  await page.getByRole('button', {name: 'Riverside EUR · 7.5% tax'}).click();
  await confirmAction(page, 'Delete');
  await expect(page.getByRole('button', {name: '% tax'})).toHaveText([/High Street/]);

  await page.getByRole('button', {name: 'High Street'}).click();
  await fillFields(page, {Currency: 'usd'});
  await getButton(page, 'Save branch').click();
  await expect(getAlert(page, 'already has records in GBP')).toBeVisible();
  await confirmAction(page, 'Delete');
  await expect(getAlert(page, "can't be deleted. Archive it instead.")).toBeVisible();
  await confirmAction(page, 'Archive');
  await page.getByRole('button', {name: /High Street.*Archived/}).click();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'High Street GBP · 10% tax')).toBeVisible();
});

test('a new warehouse takes over sales, and one with stock cannot be archived', async ({
  page,
  shop,
}) => {
  await shop.createProduct({qty: 5});
  await openApp(page, shop.owner, '/warehouses');
  await getButton(page, 'Add a warehouse').click();
  await fillFields(page, {Name: 'Back room'});
  await page.getByRole('switch', {name: 'Sell from here'}).check();
  await getButton(page, 'Save warehouse').click();
  await expect(page.getByRole('button', {name: 'Sales warehouse'})).toHaveText([/Back room/]);

  await page.getByRole('button', {name: 'Shop floor'}).click();
  await confirmAction(page, 'Archive');
  await expect(getAlert(page, 'still has stock')).toBeVisible();
});

test('a save whose response is lost is applied once when it is retried', async ({page, shop}) => {
  await openApp(page, shop.owner, '/branches/form');
  await fillFields(page, {Name: 'Riverside'});
  await page.route(
    '**/api/branches',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await getButton(page, 'Save branch').click();
  await expect(getAlert(page, 'No connection')).toBeVisible();
  await getButton(page, 'Save branch').click();

  await getButton(page, 'Branches').click();
  await expect(page.getByRole('button', {name: '% tax'})).toHaveText([/High Street/, /Riverside/]);
});
