import {expect, openApp, test} from '../support/fixtures';
import {fillFields, getAlert, getButton, getField, getGroup} from '../support/locators';
import {countTaps, scanCodes} from '../support/posPage';
import {addItems, createDraft, createDraftByApi, receiveAsOrdered} from '../support/purchasePage';

test('averages receipts of 10 at 5.00 and 10 at 7.00 to 6.00', async ({page, shop}) => {
  await shop.createProduct();
  await openApp(page, shop.owner, '/purchases');

  for (const [unitCost, avgCost] of [
    ['5', '£5.00'],
    ['7', '£6.00'],
  ]) {
    await createDraft(page, 'Linen shirt', {Quantity: '10', 'Unit cost': unitCost});
    await receiveAsOrdered(page);
    await page.getByRole('button', {name: 'Linen shirt'}).click();
    await expect(getGroup(page, `Average cost: ${avgCost}`)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Return goods')).toBeVisible();
    await getButton(page, 'Back').click();
  }

  await page.getByRole('tab', {name: 'Received'}).click();
  await expect(getGroup(page, '2 purchases: £120.00')).toBeVisible();
  await page.goto('/stock');
  await page.getByRole('button', {name: 'Linen shirt'}).click();
  await expect(getGroup(page, 'In stock: 20')).toBeVisible();
});

test('receives a draft as ordered in 2 taps', async ({page, shop}) => {
  const {variants} = await shop.createProduct();
  const draft = await createDraftByApi(shop, variants);
  await page.setViewportSize({width: 360, height: 640});
  await openApp(page, shop.owner, `/purchases/${draft.id}`);

  expect(await countTaps(page, () => receiveAsOrdered(page))).toBe(2);
  expect(await shop.getStockQty(variants[0].id)).toBe(10);
});

test('shows a repeated receive as already received', async ({page, shop}) => {
  const {variants} = await shop.createProduct();
  const draft = await createDraftByApi(shop, variants);
  await openApp(page, shop.owner, `/purchases/${draft.id}/receive`);
  await getField(page, 'Quantity of Linen shirt').fill('9');
  await shop.owner.api.receivePurchase(draft.id, {});

  await getButton(page, 'Confirm delivery').click();

  await expect(page.getByRole('heading', {name: 'Already received'})).toBeVisible();
  await getButton(page, 'View the purchase').click();
  await expect(getGroup(page, 'Total: £50.00')).toBeVisible();
  expect(await shop.getStockQty(variants[0].id)).toBe(10);
});

test('traces a 3 × 4 grid through a short delivery, backorder, return and correction', async ({
  page,
  shop,
}) => {
  const name = 'Linen shirt (S, Red)';
  await shop.createProduct({
    basePrice: '20.00',
    baseCost: '7.00',
    attributes: [
      {name: 'Size', values: ['S', 'M', 'L']},
      {name: 'Colour', values: ['Red', 'Blue', 'Black', 'Green']},
    ],
  });
  await openApp(page, shop.owner, '/purchases/form');

  await test.step('enter the grid', async () => {
    await fillFields(page, {
      Supplier: 'Mill Supplies',
      'Invoice number': 'A-17',
      'Other charges': '12,50',
    });
    await addItems(page, 'Linen shirt', {
      'Quantity of each': '5',
      'L, Green': '2',
      'Unit cost': '8',
    });
    await expect(getGroup(page, 'Total for 57 items: £468.50')).toBeVisible();
    await getButton(page, 'Save draft').click();
    await expect(page.getByText('12 lines · 57 items')).toBeVisible();
  });

  await test.step('receive it short, at a changed cost', async () => {
    await getButton(page, 'Receive').click();
    await fillFields(page, {[`Quantity of ${name}`]: '3', [`Unit cost of ${name}`]: '9'});
    const line = getGroup(page, name);
    await expect(line).toContainText('2 short');
    await expect(line.getByLabel('Stock: 0 to 3')).toBeVisible();
    await expect(line.getByLabel('Average cost: £7.00 to £9.00')).toBeVisible();
    await expect(line.getByLabel('Margin: 65% to 55%')).toBeVisible();
    await expect(page.getByRole('switch', {name: 'Backorder the 2 missing'})).toBeChecked();
    await getButton(page, 'Confirm delivery').click();
    await expect(getGroup(page, 'Total: £455.50')).toBeVisible();
  });

  await test.step('receive the backorder', async () => {
    await page.getByRole('button', {name: 'Backorder'}).click();
    await expect(getGroup(page, 'Total: £18.00')).toBeVisible();
    await getButton(page, 'Receive').click();
    await getField(page, `Unit cost of ${name}`).fill('11,50');
    await expect(getGroup(page, 'Average cost: £9.00 to £10.00')).toBeVisible();
    await getButton(page, 'Confirm delivery').click();
    await expect(getGroup(page, 'Total: £23.00')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getGroup(page, 'Total: £455.50')).toBeVisible();
  });

  await test.step('return two items', async () => {
    await getButton(page, 'Return goods').click();
    await getButton(page, 'Faulty').click();
    await getButton(page, `Increase ${name}`).click({clickCount: 2});
    await expect(getGroup(page, 'Credit for 2 items: £18.00')).toBeVisible();
    await getButton(page, 'Return to supplier').click();
    await expect(getGroup(page, `${name}: 2 × £9.00`)).toBeVisible();
  });

  await test.step('correct a cost', async () => {
    await getButton(page, 'Correct a cost').click();
    await fillFields(page, {Reason: 'Read a 6 as a 9', [`Unit cost of ${name}`]: '6'});
    await getButton(page, 'Save correction').click();
    await expect(getGroup(page, `${name}: £9.00 → £6.00`)).toBeVisible();
    await expect(page.getByText('+£3.00')).toBeVisible();
    await expect(getGroup(page, 'Total: £446.50')).toBeVisible();
    await expect(getGroup(page, 'After returns: £434.50')).toBeVisible();
  });

  await page.getByRole('button', {name}).click();
  await expect(getGroup(page, 'Average cost: £9.6667')).toBeVisible();
  await expect(getGroup(page, 'Average: £10.6667 → £9.6667')).toBeVisible();
  await expect(page.getByText('(5 × £10.00 − 2 × £9.00) ÷ 3 = £10.6667')).toBeVisible();
  await expect(page.getByText('(3 × £9.00 + 2 × £11.50) ÷ 5 = £10.00')).toBeVisible();
  expect(await shop.owner.api.listLedgerEntries({branchId: shop.branch.id})).toMatchObject({
    balance: '-457.50',
  });
});

test('refuses a return of more than is in stock, naming the product', async ({page, shop}) => {
  const {variants} = await shop.createProduct();
  const purchase = await shop.receiveStock(variants, 10, '5');
  await shop.owner.api.adjustStock({
    warehouseId: shop.warehouse.id,
    variantId: variants[0].id,
    delta: -7,
    reason: 'Flood',
  });
  await openApp(page, shop.owner, `/purchases/${purchase.id}/return`);

  await fillFields(page, {Reason: 'Faulty', 'Quantity of Linen shirt': '4'});
  await getButton(page, 'Return to supplier').click();

  await expect(getGroup(page, 'Linen shirt').getByRole('alert')).toHaveText(
    'Only 3 of Linen shirt left.',
  );
  await expect(getField(page, 'Quantity of Linen shirt')).toHaveValue('4');
  expect(await shop.getStockQty(variants[0].id)).toBe(3);
});

test('receives nothing from a draft that was edited after it was shown', async ({page, shop}) => {
  const {variants} = await shop.createProduct();
  const draft = await createDraftByApi(shop, variants);
  await openApp(page, shop.owner, `/purchases/${draft.id}/receive`);
  await getField(page, 'Unit cost of Linen shirt').fill('6');
  await shop.owner.api.updatePurchase(draft.id, {...draft, lines: [{...draft.lines[0], qty: 100}]});

  await getButton(page, 'Confirm delivery').click();

  await expect(getAlert(page, 'Someone has edited this draft.')).toBeVisible();
  await expect(getField(page, 'Quantity of Linen shirt')).toHaveValue('100');
  expect(await shop.getStockQty(variants[0].id)).toBe(0);
});

test('shows the whole of a scanned line at the end of a 30-line delivery', async ({page, shop}) => {
  const values = Array.from({length: 30}, (_, index) => String(index + 1));
  const {variants} = await shop.createProduct({attributes: [{name: 'Size', values}]});
  const draft = await createDraftByApi(shop, variants);
  await page.setViewportSize({width: 360, height: 640});
  await openApp(page, shop.owner, `/purchases/${draft.id}/receive`);

  await scanCodes(page, variants[29].sku);

  await expect(page.getByRole('switch', {name: 'Backorder the 299 missing'})).toBeVisible();
  await expect(getGroup(page, 'Stock: 0 to 1')).toBeInViewport({ratio: 1});
});

test('previews the credit of a second supplier return to the cent', async ({page, shop}) => {
  const purchase = await shop.receiveStock((await shop.createProduct()).variants, 3, '0.335');
  const lines = [{purchaseLineId: purchase.lines[0].id, qty: 1}];
  await shop.owner.api.createSupplierReturn(purchase.id, {lines, reason: 'Faulty'});
  await openApp(page, shop.owner, `/purchases/${purchase.id}/return`);

  await getButton(page, 'Faulty').click();
  await getButton(page, 'Increase Linen shirt').click();
  await getButton(page, 'Increase Linen shirt').click();
  await expect(getGroup(page, 'Credit for 2 items: £0.67')).toBeVisible();
  await getButton(page, 'Decrease Linen shirt').click();
  await expect(getGroup(page, 'Credit for 1 item: £0.33')).toBeVisible();
  await getButton(page, 'Return to supplier').click();
  await expect(page.getByText('Return saved. £0.33 credited.')).toBeVisible();
});
