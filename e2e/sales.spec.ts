import {expect, openApp, test} from './support/fixtures';
import {clickDialogButton, getAlert, getButton, getField, getGroup} from './support/locators';
import {addProduct, getChargeButton, openPos} from './support/posPage';
import {listLedgerEntries, postSale, syncSale} from './support/saleRequests';
import {expectFigures, expectTexts, printDocument} from './support/screenContent';

const SHIRT_QTY_LABEL = 'Linen shirt to return';

test('history finds a sale by each key and filter, and reprints it at the remembered width', async ({
  page,
  shop,
}) => {
  const markup = '<img src=x> & "scarf"';
  const [shirt] = (await shop.createProduct({qty: 5, barcode: '5012345678900'})).variants;
  const [scarf] = (await shop.createProduct({qty: 5, name: `${markup} ${'W'.repeat(60)}`}))
    .variants;
  const cashier = await shop.createMember('cashier');
  await postSale(cashier, await shop.openShift(cashier), {
    lines: [{variant: shirt}],
    paidCash: '55',
  });
  const scarfSale = await postSale(shop.owner, await shop.openShift(), {
    lines: [{variant: scarf}],
    paidCash: '60',
  });
  await openApp(page, shop.owner, '/sales');
  const cards = getButton(page, /Sale #/);
  await expect(cards).toHaveCount(2);

  const searches = [
    ['#1', 1],
    [scarfSale.receiptCode.toLowerCase(), 2],
    ['5012345678900', 1],
    ['SCARF', 2],
  ] as const;
  for (const [search, saleNumber] of searches) {
    await getField(page, 'Search sales').fill(search);
    await expect(cards).toHaveText([new RegExp(`Sale #${saleNumber}`)]);
  }
  await getButton(page, 'Dates: All dates').click();
  await page.getByRole('radio', {name: 'Last month'}).click();
  await getButton(page, 'Show all sales').click();
  await expect(cards).toHaveCount(2);
  await getButton(page, 'Shift: All shifts').click();
  await getButton(page.getByRole('dialog'), /Olivia Owner/).click();
  await expect(cards).toHaveText([/Sale #2/]);

  await cards.click();
  await expectFigures(page, 'Total: £55.00', 'Cash: £60.00', 'Change: £5.00');
  const receipt = await printDocument(page);
  await expect(receipt).toContainText(markup);
  await expect(receipt.locator('img')).toHaveCount(0);
  await getButton(page, 'Paper width: 80 mm').click();
  await page.getByRole('radio', {name: '58 mm'}).click();
  await page.reload();
  // 58 mm at 96 pixels per inch, so the long name has wrapped.
  await expect(await printDocument(page)).toHaveJSProperty('scrollWidth', 219);
});

test('partial returns add up to the payment, and the shift report flags what to check', async ({
  page,
  shop,
}) => {
  const [variant] = (await shop.createProduct({qty: 3, basePrice: '10.00'})).variants;
  const shift = await shop.openShift();
  const sale = await postSale(shop.owner, shift, {
    lines: [{variant, qty: 3, lineDiscount: '1.00'}],
    paidCard: '31.90',
  });
  await openApp(page, shop.owner, `/sales/${sale.id}`);

  await getButton(page, 'Return or exchange').click();
  await getButton(page, 'Refund').click();
  await expect(getAlert(page, 'Choose at least one item to return')).toBeVisible();
  await getButton(page, `Increase ${SHIRT_QTY_LABEL}`).click();
  await expectFigures(page, 'To card: £10.64');
  await getButton(page, 'Refund £10.64').click();
  await expectFigures(page, 'Refund on the card terminal: £10.64');
  await expect(await printDocument(page)).toContainText(/Return from sale #1.*To card£10.64/s);

  await getButton(page, 'Back').click();
  await expectTexts(page, 'Some items were returned');
  await expect(getButton(page, /Correct payment/)).toHaveCount(0);
  await getButton(page, 'Return or exchange').click();
  await getField(page, 'Reason (optional)').fill('Torn seam');
  await getField(page, SHIRT_QTY_LABEL).fill('3');
  await getButton(page, 'Refund').click();
  await expect(getGroup(page, 'Linen shirt')).toContainText('Only 2 can be returned');
  await getButton(page, 'Select all').click();
  await page.getByRole('tab', {name: 'Damaged'}).click();
  await getButton(page, 'Decrease damaged items').click();
  await page.getByRole('tab', {name: 'Cash'}).click();
  await getButton(page, 'Refund £21.26').click();
  await expectFigures(page, 'Hand back in cash: £21.26');

  expect(await shop.getStockQty(variant.id)).toBe(2);
  expect(await listLedgerEntries(shop)).toEqual(['sale 31.90', 'refund -10.64', 'refund -21.26']);
  await getButton(page, 'Back').click();
  await expectTexts(page, 'Everything was returned');
  await expect(getButton(page, 'Return or exchange')).toHaveCount(0);
  await getButton(page, /Olivia Owner's shift/).click();
  await expectFigures(page, 'Expected cash: £78.74', 'Card total: £21.26');
  await expectTexts(
    page,
    'Torn seam',
    'Cash refund of a card payment',
    'Not restocked: 1 × Linen shirt',
  );
});

test('a manager chooses the drawer, and a lost response still ends on the receipt', async ({
  page,
  shop,
}) => {
  const [variant] = (await shop.createProduct({qty: 2})).variants;
  const cashier = await shop.createMember('cashier');
  const cashierShift = await shop.openShift(cashier);
  const ownerShift = await shop.openShift(shop.owner, '10.00');
  const sale = await postSale(cashier, cashierShift, {
    lines: [{variant, qty: 2}],
    paidCash: '90',
    paidCard: '20',
  });
  await openApp(page, await shop.createMember('manager'), `/sales/${sale.id}/return`);
  const refundButton = getButton(page, 'Refund £55.00');

  await getField(page, SHIRT_QTY_LABEL).fill('1');
  await expectFigures(page, 'To card: £20.00', 'In cash: £35.00');
  await expect(refundButton).toBeDisabled();
  await page.getByLabel('Drawer that pays').selectOption(ownerShift.id);
  await expect(getButton(page, 'Exchange')).toHaveCount(0);
  await refundButton.click();
  await expectTexts(page, 'Only £10.00 is in the drawer');

  await page.getByLabel('Drawer that pays').selectOption(cashierShift.id);
  await page.route('**/api/sales/*/return', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await refundButton.click();

  await expectFigures(page, 'Hand back in cash: £35.00', 'Refund on the card terminal: £20.00');
  expect(await cashier.api.getShift(cashierShift.id)).toMatchObject({
    cashRefunds: '35.00',
    cardRefunds: '20.00',
  });
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', {name: 'Sales'})).toBeVisible();
});

test('an exchange from the till asks only for the difference', async ({page, shop}) => {
  const [variant] = (await shop.createProduct({qty: 1, barcode: '5012345678900'})).variants;
  await shop.createProduct({qty: 1, name: 'Silk shirt', basePrice: '60.00'});
  await postSale(shop.owner, await shop.openShift(), {lines: [{variant}], paidCash: '55'});
  await openPos(page, shop.owner);

  await getButton(page, 'Return or exchange').click();
  await expect(getField(page, 'Search sales')).toBeFocused();
  await page.keyboard.type('5012345678900\n');
  await getButton(page, /Sale #1/).click();
  await expect(getField(page, SHIRT_QTY_LABEL)).toHaveValue('1');
  await getButton(page, 'Exchange').click();
  await addProduct(page, 'Silk shirt');

  await expect(getChargeButton(page)).toContainText('£11.00');
  expect(await shop.getStockQty(variant.id)).toBe(1);
  await getButton(page, 'My shift').click();
  await getButton(page, 'Close shift').click();
  await expectTexts(page, 'An exchange is not finished', '£55.00 is booked as refunded');
});

test('a manager reads why a sale was flagged, opens its stock count and marks it', async ({
  page,
  shop,
}) => {
  const [shirt] = (await shop.createProduct({qty: 1})).variants;
  const [scarf] = (await shop.createProduct({qty: 5, name: 'Wool scarf'})).variants;
  const cashier = await shop.createMember('cashier');
  const sale = await syncSale(cashier, await shop.openShift(cashier), {
    lines: [
      {variant: shirt, qty: 3},
      {variant: scarf, unitPrice: '45', lineDiscount: '5'},
    ],
    paidCash: '209',
  });
  await openApp(page, await shop.createMember('manager'), '/sales');

  await getButton(page, '1 sale to review').click();
  await expectTexts(
    page,
    'Linen shirt: 3 sold with only 1 in stock.',
    'Sold at an old price',
    'Chloe Cashier took £5.00 off',
  );
  await getButton(page, 'Count stock').click();
  await expectTexts(page, 'Apply count', 'Linen shirt');
  await expect(page.getByRole('main')).not.toContainText('Wool scarf');
  await getButton(page, 'Back').click();

  await getButton(page, 'Mark as reviewed').click();
  await getField(page, 'Note (optional)').fill('Found a second box');
  await clickDialogButton(page, 'Mark as reviewed');
  await expectTexts(page, 'Nothing to review');
  expect(await cashier.api.getSale(sale.id)).toMatchObject({
    needsReview: false,
    reviewedByName: 'Mateo Manager',
    reviewNote: 'Found a second box',
  });
});

test('a cashier sees no control to return, correct or review', async ({page, shop}) => {
  const [variant] = (await shop.createProduct()).variants;
  const cashier = await shop.createMember('cashier');
  const sale = await syncSale(cashier, await shop.openShift(cashier), {
    lines: [{variant}],
    paidCash: '55',
  });
  await openApp(page, cashier, '/sales');

  await expectTexts(page, 'Sale #1');
  await expect(getButton(page, '1 sale to review')).toHaveCount(0);
  await getButton(page, /Sale #1/).click();
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(5);
  await expect(
    getButton(page, /^(Back|Chloe Cashier's shift|Print|Share|Paper width)/),
  ).toHaveCount(5);
  for (const path of [`/sales/${sale.id}/return`, '/sales/review']) {
    await page.goto(path);
    await expectTexts(page, "You don't have access");
  }
});
