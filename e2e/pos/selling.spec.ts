import {expect, openApp, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  addProduct,
  countTaps,
  getChargeButton,
  getHeadlineAmount,
  getProductTiles,
  openCart,
  openPos,
  payCart,
  pressKeypad,
  scanCodes,
} from '../support/posPage';
import {DRESS, LATTE, SCARF, SHIRT} from './products';

test('a cashier opens a shift, cannot oversell, and gives change', async ({page, shop}) => {
  const shirt = await shop.createProduct({...SHIRT, qty: 3});
  const cashier = await shop.createMember('cashier');
  await openApp(page, cashier, '/sell');

  await test.step('selling is blocked without an open shift', async () => {
    await expect(page.getByText('Open a shift to start selling')).toBeVisible();
    await scanCodes(page, SHIRT.barcode);
    await expect(page.getByText('Open a shift first.')).toBeVisible();
    await expect(getChargeButton(page)).toHaveCount(0);
    await getButton(page, 'Open shift').click();
    await page.getByLabel('Opening float').fill('100');
    await getButton(page, 'Open shift').click();
    await expect(getChargeButton(page)).toHaveText('Charge £0.00');
  });

  await test.step('a quantity of 4 is refused with 3 in stock', async () => {
    await scanCodes(page, ...Array(4).fill(SHIRT.barcode));
    await expect(page.getByText('Only 3 of Linen shirt left.')).toBeVisible();
    await openCart(page);
    await getButton(page, 'Quantity of Linen shirt: 3').click();
    await pressKeypad(page, '2');
    await getButton(page, 'Set quantity').click();
  });

  await test.step('discount and return controls are hidden', async () => {
    await expect(getButton(page, 'Hold')).toBeVisible();
    await expect(getButton(page, /discount|return|refund|exchange/i)).toHaveCount(0);
  });

  await test.step('2 × 50.00 at 10% tax, paid with 120.00, gives 10.00 change', async () => {
    await payCart(page, '£120.00');
    await expect(getHeadlineAmount(page)).toHaveAccessibleName('Change due: £10.00');
    await expect(page.getByLabel('Total: £110.00', {exact: true})).toBeVisible();
    await expect(page.getByText('Receipt #1')).toBeVisible();
    expect(await shop.getStockQty(shirt.variants[0].id)).toBe(1);
  });
});

test('each job stays within its tap budget', async ({page, shop}) => {
  for (const product of [SHIRT, SCARF, LATTE, DRESS]) {
    await shop.createProduct(product);
  }
  const cashier = await shop.createMember('cashier');
  const shift = await shop.openShift(cashier);
  await openPos(page, cashier);

  async function sellByScan(method: string) {
    await scanCodes(page, SHIRT.barcode, SCARF.barcode, LATTE.barcode);
    await expect(getChargeButton(page)).toHaveText('Charge £81.40');
    await payCart(page, method);
  }
  expect(await countTaps(page, () => sellByScan('Exact cash'))).toBe(2);
  expect(await countTaps(page, () => sellByScan('Card'))).toBe(2);
  expect(await countTaps(page, () => sellByScan('£100.00'))).toBe(2);

  const figures = await page.getByText(/\d/).evaluateAll(elements =>
    elements.map(element => ({
      text: element.textContent,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
    })),
  );
  expect(figures.sort((first, second) => second.fontSize - first.fontSize)[0].text).toBe('£18.60');

  await getButton(page, 'New sale').click();
  const variantTapCount = await countTaps(page, async () => {
    await addProduct(page, 'Wrap dress');
    await getButton(page, 'M, Blue, 2 left').click();
    await expect(page.getByTestId('last-item')).toContainText('1 × Wrap dress (M, Blue)');
  });
  expect(variantTapCount).toBe(2);
  await payCart(page, 'Card');
  await expect(page.getByText('Receipt #4')).toBeVisible();

  const closeTapCount = await countTaps(page, async () => {
    await getButton(page, 'My shift').click();
    await getButton(page, 'Close shift').click();
    await expect(page.getByRole('textbox', {name: 'Counted cash'})).toBeFocused();
    await page.keyboard.type('262.80');
    await getButton(page, 'Close shift').click();
    await expect(page.getByRole('alert')).toContainText('Shift closed');
  });
  expect(closeTapCount).toBe(3);
  expect(await cashier.api.getShift(shift.id)).toMatchObject({
    cashSales: '162.80',
    cardSales: '169.40',
    difference: '0.00',
  });
});

test('discounts, removal and a split payment, with the cart beside the products', async ({
  page,
  shop,
}) => {
  for (const product of [SHIRT, SCARF, LATTE]) {
    await shop.createProduct(product);
  }
  await shop.openShift();
  await page.setViewportSize({width: 1024, height: 768});
  await openPos(page, shop.owner);
  const cartLines = page.getByTestId('cart-line');

  for (const {name} of [SHIRT, SCARF, LATTE]) {
    await addProduct(page, name);
  }
  await expect(cartLines).toHaveCount(3);
  const {x, y, width} = await cartLines.filter({hasText: LATTE.name}).boundingBox();
  await page.mouse.move(x + width - 80, y + 16);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 16, {steps: 10});
  await page.mouse.up();
  await expect(getChargeButton(page)).toHaveText('Charge £77.00');

  await getButton(page, 'Discount Linen shirt').click();
  await pressKeypad(page, '10');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Discount').click();
  await page.getByRole('tab', {name: 'Amount'}).click();
  await pressKeypad(page, '5');
  await getButton(page, 'Apply').click();
  await expect(getChargeButton(page)).toHaveText('Charge £66.00');

  await getChargeButton(page).click();
  await getButton(page, 'Split payment').click();
  await pressKeypad(page, '20');
  await page.getByRole('radio', {name: 'On card: 46.00'}).click();
  await pressKeypad(page, '50');
  await expect(page.getByLabel('Change: £4.00')).toBeVisible();
  await getButton(page, 'Complete sale').click();
  await expect(page.getByText('Receipt #1')).toBeVisible();

  const {items} = await shop.owner.api.listSales({});
  expect(await shop.owner.api.getSale(items[0].id)).toMatchObject({
    total: '66.00',
    paidCash: '20.00',
    paidCard: '50.00',
    lines: [{lineDiscount: '8.46'}, {lineDiscount: '1.54'}],
  });
});

test('the till renders no further tiles while another screen covers it', async ({page, shop}) => {
  await Promise.all(
    Array.from({length: 40}, (_, index) => shop.createProduct({name: `Hat ${index}`})),
  );
  await shop.openShift();
  await openPos(page, shop.owner);
  await getButton(page, 'My shift').click();
  await getButton(page, 'Cash in').click();
  await expect(getButton(page, 'Close shift')).toBeHidden();
  await expect(getProductTiles(page).getByText('Hat 0', {exact: true})).toBeAttached();
  await expect(getProductTiles(page).getByText('Hat 39')).not.toBeAttached();
});
