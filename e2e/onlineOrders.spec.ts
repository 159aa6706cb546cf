import {expect, openApp, test} from './support/fixtures';
import {deliverOrder} from './support/onlineStore';

test('accepting an order reserves stock, and fulfilling it creates an online sale', async ({
  page,
  shop,
  backend,
}) => {
  const {api} = shop.owner;
  const [{id: variantId, sku}] = (await shop.createProduct({qty: 5})).variants;
  await deliverOrder(backend, shop, {lines: [{sku, qty: 2, unitPrice: '45'}], total: '103.95'});
  await openApp(page, shop.owner, '/online-orders');
  await page.getByRole('button', {name: 'Nadia Rahman'}).click();
  await expect(page.getByLabel('Sale total: £99.00')).toBeVisible();
  await expect(page.getByLabel('Charged by the store: £103.95')).toBeVisible();

  await page.getByRole('button', {name: 'Accept', exact: true}).click();
  await page.getByRole('button', {name: 'Fulfil', exact: true}).click();
  expect((await api.listStock({variantId})).items).toMatchObject([{qty: 5, reservedQty: 2}]);
  await page.getByRole('button', {name: 'Fulfil order'}).click();
  await expect(page.getByRole('button', {name: 'View sale'})).toBeVisible();
  expect((await api.listStock({variantId})).items).toMatchObject([{qty: 3, reservedQty: 0}]);
  expect((await api.listSales({})).items).toMatchObject([{source: 'online', total: '99.00'}]);

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('No orders waiting')).toBeVisible();
  await page.getByRole('tab', {name: 'Fulfilled'}).click();
  await expect(page.getByRole('button', {name: 'Nadia Rahman'})).toContainText('£103.95');
});

test('an order with an unknown SKU cannot be accepted, and is rejected with a reason', async ({
  page,
  shop,
  backend,
}) => {
  await deliverOrder(backend, shop, {lines: [{sku: 'HAT-9', qty: 1, unitPrice: '12'}]});
  await openApp(page, shop.owner, '/online-orders');
  await page.getByRole('button', {name: 'Unmatched SKU'}).click();
  await expect(page.getByRole('button', {name: 'Accept'})).toBeDisabled();

  await page.getByRole('button', {name: 'Reject'}).click();
  await page.getByRole('button', {name: 'Reject order'}).click();
  await expect(page.getByText('Give a reason')).toBeVisible();
  await page.getByRole('textbox', {name: 'Reason'}).fill('We no longer stock hats');
  await page.getByRole('button', {name: 'Reject order'}).click();
  await expect(page.getByText('Why it was rejected')).toBeVisible();
  expect((await shop.owner.api.listOnlineOrders({})).items).toMatchObject([
    {status: 'rejected', rejectReason: 'We no longer stock hats'},
  ]);
});
