import {expect, openApp, test} from './support/fixtures';
import {getGroup} from './support/locators';

test('a report filtered by one user shows only their totals and profit', async ({page, shop}) => {
  const cashier = await shop.createMember('cashier');
  const shirt = await shop.createProduct({qty: 5});
  const scarf = await shop.createProduct({name: 'Scarf', basePrice: '25', baseCost: '9', qty: 4});
  for (const {user, product, qty} of [
    {user: shop.owner, product: shirt, qty: 2},
    {user: cashier, product: scarf, qty: 1},
  ]) {
    await shop.openShift(user);
    const lines = [{variantId: product.variants[0].id, qty}];
    await user.api.createSale({branchId: shop.branch.id, lines, paidCash: '200', paidCard: '0'});
  }

  await openApp(page, shop.owner, '/reports');
  await expect(getGroup(page, 'Sales: £137.50')).toBeVisible();
  await expect(getGroup(page, 'Profit: £76.00')).toBeVisible();
  await expect(getGroup(page, 'Linen shirt: 80%, £100.00')).toBeVisible();
  await page.getByTestId('sales-bars').click();
  await expect(page.getByText('£0.00 profit')).toBeVisible();

  await page.getByRole('combobox', {name: 'User'}).selectOption({label: 'Chloe Cashier'});
  await expect(getGroup(page, 'Sales: £27.50')).toBeVisible();
  await expect(getGroup(page, 'Profit: £16.00')).toBeVisible();
  await expect(page.getByText('Linen shirt')).toHaveCount(0);

  await page.getByRole('combobox', {name: 'User'}).selectOption({label: 'All users'});
  await page.getByRole('tab', {name: 'Quantities'}).click();
  await expect(getGroup(page, 'Items sold: 3')).toBeVisible();
  await expect(getGroup(page, 'Items received: 9')).toBeVisible();
  await expect(page.getByText('4 received')).toBeVisible();
});

test('a cashier is denied the back office, and its menu items are hidden', async ({page, shop}) => {
  await openApp(page, await shop.createMember('cashier'), '/more');
  await expect(page.getByRole('button', {name: 'Settings'})).toBeVisible();
  await expect(page.getByText(/^(Reports|Finance|Online orders|Users.*)$/)).toHaveCount(0);
  for (const path of ['/reports', '/finance', '/online-orders', '/users']) {
    await page.goto(path);
    await expect(page.getByRole('heading', {name: "You don't have access"})).toBeVisible();
  }
});
