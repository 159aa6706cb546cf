import {expect, openApp, test} from './support/fixtures';

test('an expense changes the ledger and the balance of its branch only', async ({page, shop}) => {
  await shop.createBranch({name: 'Harbour'});
  await shop.createProduct({qty: 5});
  await openApp(page, shop.owner, '/finance');
  await expect(page.getByLabel('Balance: −£100.00')).toBeVisible();

  await page.getByRole('button', {name: 'Add expense'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('0');
  await page.getByRole('textbox', {name: 'What was it for?'}).fill('Window cleaning');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Enter 0.01 or more')).toBeVisible();
  await page.getByRole('textbox', {name: 'Amount'}).fill('47,9');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByLabel('Balance: −£147.90')).toBeVisible();

  await page.getByRole('checkbox', {name: 'Expenses'}).click();
  await expect(page.getByText('−£47.90')).toBeVisible();
  await expect(page.getByText('−£100.00')).toBeHidden();
  await page.getByRole('button', {name: 'Dates: All dates'}).click();
  await page.getByRole('radio', {name: 'Last month'}).click();
  await page.getByRole('button', {name: 'Show all entries'}).click();
  await expect(page.getByText('−£100.00')).toBeVisible();

  await page.getByRole('combobox', {name: 'Branch'}).selectOption({label: 'Harbour'});
  await expect(page.getByLabel('Balance: £0.00')).toBeVisible();
  await expect(page.getByText('No entries yet')).toBeVisible();
});
