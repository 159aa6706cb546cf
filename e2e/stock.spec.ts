import {expect, openApp, test} from './support/fixtures';
import {
  clickDialogButton,
  fillFields,
  getAlert,
  getButton,
  getField,
  getGroup,
} from './support/locators';
import {scanCodes} from './support/posPage';
import {addItems} from './support/purchasePage';

test('applies a count as its differences, so a later sale still counts', async ({page, shop}) => {
  const [shirt] = (await shop.createProduct({qty: 10})).variants;
  const [bag] = (await shop.createProduct({name: 'Canvas bag', barcode: '96385074'})).variants;
  await shop.openShift();
  await openApp(page, shop.owner, `/stock/count?variantIds=${shirt.id}`);

  await expect(getGroup(page, 'Expected: 10')).toBeVisible();
  await scanCodes(page, '96385074', '96385074', '96385074');
  await expect(getGroup(page, 'Canvas bag')).toContainText('3 extra');
  await getField(page, 'Quantity of Linen shirt').fill('9');
  await expect(getGroup(page, '2 lines counted: 1 short, 3 extra')).toBeVisible();
  await shop.owner.api.createSale({
    branchId: shop.branch.id,
    paidCash: '110',
    paidCard: '0',
    lines: [{variantId: shirt.id, qty: 2}],
  });

  await getButton(page, 'Apply count').click();
  await expect(getAlert(page, 'Give a reason')).toBeInViewport();
  await getButton(page, 'Stocktake').click();
  await getButton(page, 'Apply count').click();
  await clickDialogButton(page, 'Apply');

  await expect(getAlert(page, 'Count applied. 2 lines changed.')).toBeVisible();
  expect([await shop.getStockQty(shirt.id), await shop.getStockQty(bag.id)]).toEqual([7, 3]);
});

test('refuses an adjustment below zero, and lists the adjusted item as low', async ({
  page,
  shop,
}) => {
  await shop.createProduct({qty: 3, variants: [{attrs: {}, lowStockLevel: 2}]});
  await shop.createProduct({name: 'Canvas bag', qty: 30});
  await openApp(page, shop.owner, '/stock');
  const shirtRow = page.getByRole('button', {name: 'Linen shirt'});
  await shirtRow.click();

  await getButton(page, 'Adjust stock').click();
  await fillFields(page, {Quantity: '4', Reason: 'Moth holes'});
  await getButton(page, 'Save adjustment').click();
  await expect(getAlert(page, 'Only 3 of Linen shirt left.')).toBeVisible();
  await getField(page, 'Quantity').fill('1');
  await getButton(page, 'Save adjustment').click();

  await expect(getGroup(page, 'In stock: 2')).toBeVisible();
  await expect(page.getByText('Moth holes')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('checkbox', {name: 'Low stock'}).click();
  await expect(shirtRow).toContainText('Low stock');
  await expect(page.getByRole('button', {name: 'Canvas bag'})).toHaveCount(0);
});

test('moves stock out when a transfer is sent and in when it is received', async ({page, shop}) => {
  const [{id}] = (await shop.createProduct({qty: 12})).variants;
  const {warehouse: destination} = await shop.createBranch({name: 'Riverside'});
  const getQtys = () => Promise.all([shop.getStockQty(id), shop.getStockQty(id, destination.id)]);
  await openApp(page, shop.owner, '/transfers', shop.branch.id);
  const destinationSelect = page.getByLabel('To', {exact: true});

  await getButton(page, 'Add a transfer').click();
  await destinationSelect.selectOption({label: 'Shop floor · High Street'});
  await addItems(page, 'Linen shirt', {Quantity: '5'});
  await expect(getGroup(page, 'Available: 12')).toBeVisible();
  await getButton(page, 'Save draft').click();
  await expect(getAlert(page, 'Choose a different warehouse')).toBeInViewport();
  await destinationSelect.selectOption({label: 'Shop floor · Riverside'});
  await getButton(page, 'Save draft').click();

  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Receive')).toBeVisible();
  expect(await getQtys()).toEqual([7, 0]);
  await getButton(page, 'Receive').click();
  await clickDialogButton(page, 'Mark received');
  await expect(getAlert(page, 'Transfer received')).toBeVisible();

  await page.goto('/stock');
  await page.getByRole('checkbox', {name: 'All branches'}).click();
  await expect(getButton(page, 'Linen shirt Shop floor · High Street 7')).toBeVisible();
  await expect(getButton(page, 'Linen shirt Shop floor · Riverside 5')).toBeVisible();
});

test('returns the stock of a cancelled transfer, which its sender cannot receive', async ({
  page,
  shop,
}) => {
  const [{id}] = (await shop.createProduct({qty: 12})).variants;
  const {warehouse: destination} = await shop.createBranch({name: 'Riverside'});
  const manager = await shop.createMember('manager');
  const transfer = await manager.api.createTransfer({
    fromWarehouseId: shop.warehouse.id,
    toWarehouseId: destination.id,
    lines: [{variantId: id, qty: 5}],
  });
  await manager.api.sendTransfer(transfer.id);
  await openApp(page, manager, `/transfers/${transfer.id}`);

  await expect(getButton(page, 'Cancel transfer')).toBeVisible();
  await expect(getButton(page, 'Receive')).toHaveCount(0);
  await getButton(page, 'Cancel transfer').click();
  await clickDialogButton(page, 'Cancel it');

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  expect(await shop.getStockQty(id)).toBe(12);

  const draft = await manager.api.createTransfer({...transfer, id: undefined});
  await page.goto(`/transfers/${draft.id}`);
  await getButton(page, 'Cancel transfer').click();
  await clickDialogButton(page, 'Cancel it');
  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  expect(await shop.getStockQty(id)).toBe(12);
});
