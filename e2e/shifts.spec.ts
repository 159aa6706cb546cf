import {expect, openApp, test} from './support/fixtures';
import {fillFields, getAlert, getButton, getField} from './support/locators';
import {countTaps, openPos, pressKeypad} from './support/posPage';
import {listLedgerEntries, postSale, syncSale} from './support/saleRequests';
import {expectFigures, expectTexts, printDocument} from './support/screenContent';
import type {Shop} from './support/shop';

/** Float 100.00 and one cash sale of 110.00. */
async function createTradingShift(shop: Shop) {
  const cashier = await shop.createMember('cashier');
  const [variant] = (await shop.createProduct({qty: 10})).variants;
  const shift = await shop.openShift(cashier);
  await postSale(cashier, shift, {lines: [{variant, qty: 2}], paidCash: '120'});
  return {cashier, variant, shift};
}

test('a balanced shift closes in 3 taps and the count, and the next takes its float', async ({
  page,
  shop,
}) => {
  const {cashier, shift} = await createTradingShift(shop);
  await page.setViewportSize({width: 360, height: 640});
  await openPos(page, cashier);

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'My shift').click();
    await getButton(page, 'Close shift').click();
    await expect(getField(page, 'Counted cash')).toBeFocused();
    await expect(getButton(page, 'Delete digit')).toBeInViewport({ratio: 1});
    await page.keyboard.type('210');
    await expect(page.getByTestId('difference')).toContainText('Balanced');
    await getButton(page, 'Close shift').click();
  });

  await expect(page.getByTestId('shift-result')).toContainText('Balanced');
  expect(tapCount).toBe(3);
  expect(await cashier.api.getShift(shift.id)).toMatchObject({
    status: 'closed',
    difference: '0.00',
  });
  expect(await listLedgerEntries(shop)).toEqual(['sale 110.00']);

  await getButton(page, 'Back').click();
  await getButton(page, 'Open shift').click();
  await expect(getField(page, 'Opening float')).toHaveValue('100.00');
  await getField(page, 'Opening float').clear();
  await getButton(page, 'Open shift').click();
  await expect(getAlert(page, 'Enter a number, like 12.50')).toBeVisible();
  await pressKeypad(page, '80.5');
  await getButton(page, 'Open shift').click();
  await getButton(page, 'My shift').click();
  await expectFigures(page, 'In the drawer: £80.50');
});

test('a count of 205.00 against 210.00 needs a note and books −5.00', async ({page, shop}) => {
  const {cashier, shift} = await createTradingShift(shop);
  await openApp(page, cashier, `/shifts/${shift.id}/close`);
  const difference = page.getByTestId('difference');
  await expectFigures(
    page,
    'Opening float: £100.00',
    'Cash sales: +£110.00',
    'Expected cash: £210.00',
  );

  await getButton(page, 'Close shift').click();
  await expect(getAlert(page, 'Enter a number, like 12.50')).toBeVisible();
  await getField(page, 'Counted cash').fill('212,50');
  await expect(difference).toContainText('Over by £2.50');

  await page.getByRole('tab', {name: 'Notes and coins'}).click();
  await fillFields(page, {
    '£50 count': '2',
    '£20 count': '5',
    '£0.20 count': '1.5',
    'Other cash': '0,40',
  });
  await getButton(page, 'Close shift').click();
  await expect(getAlert(page, 'Enter a whole number')).toBeVisible();
  await getField(page, '£0.20 count').fill('13');
  await getButton(page, 'Increase £2 count').click();
  await expect(difference).toContainText('Short by £5.00');
  await expect(difference).toContainText('Counted £205.00');

  await page.getByRole('tab', {name: 'Enter total'}).click();
  await getButton(page, 'Close shift').click();
  await expect(getAlert(page, 'Add a note to explain the difference')).toBeInViewport();
  await expect(getField(page, 'Counted cash')).toHaveValue('205.00');
  await getField(page, 'Note').fill('<b>Wrong</b> change');
  await getButton(page, 'Close shift').click();

  await expect(page.getByTestId('shift-result')).toContainText('Short by £5.00');
  expect(await listLedgerEntries(shop)).toEqual(['sale 110.00', 'cash_diff -5.00']);
  const report = await printDocument(page);
  await expect(report).toContainText('Difference−£5.00');
  await expect(report).toContainText('Note: <b>Wrong</b> change');
});

test('cash movements change expected cash, and only an expense reaches the ledger', async ({
  page,
  shop,
}) => {
  const cashier = await shop.createMember('cashier');
  const shift = await shop.openShift(cashier);
  await openApp(page, cashier, `/shifts/${shift.id}`);

  await getButton(page, 'Cash out').click();
  await getButton(page, 'Record cash out').click();
  await expectTexts(
    page,
    'Enter a number, like 12.50',
    'Choose what the cash is for',
    'Give a reason',
  );
  await page.getByRole('radio', {name: 'Pay a supplier'}).click();
  await fillFields(page, {Amount: '100.01', Reason: 'Mill Supplies, invoice 7'});
  await getButton(page, 'Record cash out').click();
  await expect(getAlert(page, 'The drawer holds only £100.00')).toBeVisible();
  await expect(getField(page, 'Reason')).toHaveValue('Mill Supplies, invoice 7');
  await getField(page, 'Amount').fill('40');
  await getButton(page, 'Record cash out').click();
  await expectFigures(page, 'In the drawer: £60.00');

  await getButton(page, 'Cash out').click();
  await page.getByRole('radio', {name: 'Shop expense'}).click();
  await fillFields(page, {Amount: '12,50', Reason: 'Window cleaner'});
  await getButton(page, 'Record cash out').click();

  await getButton(page, 'Cash in').click();
  await getField(page, 'Amount').fill('20');
  await page.getByRole('radio', {name: 'From the safe'}).click();
  await getButton(page, 'Record cash in').click();

  await expectFigures(page, 'Cash in: +£20.00', 'Cash out: −£52.50', 'Expected cash: £67.50');
  await expectTexts(page, 'Mill Supplies, invoice 7', 'Window cleaner', 'Change from the safe');
  expect(await listLedgerEntries(shop)).toEqual(['expense -12.50']);
});

test("a manager closes a cashier's shift while it trades, and sees its late sales", async ({
  page,
  shop,
}) => {
  const {cashier, variant, shift} = await createTradingShift(shop);
  const sale = {lines: [{variant}], paidCash: '55'};
  await openApp(page, await shop.createMember('manager'), '/shifts');
  await getButton(page, /Chloe Cashier.*£210.00 expected/).click();
  await expectFigures(page, 'In the drawer: £210.00');
  const reportResponse = page.waitForResponse('**/report');
  await getButton(page, 'Close shift').click();
  await reportResponse;

  await getField(page, 'Counted cash').fill('210');
  await postSale(cashier, shift, sale);
  await getButton(page, 'Close shift').click();
  await expectTexts(page, 'Expected cash was £210.00 and is now £265.00', 'Short by £55.00');
  await fillFields(page, {'Counted cash': '320', Note: 'Her till was offline'});
  await getButton(page, 'Close shift').click();
  const result = page.getByTestId('shift-result');
  await expect(result).toContainText(/Over by £55.00.*Closed by Mateo Manager/);

  await syncSale(cashier, shift, {...sale, soldAt: shift.openedAt});
  await syncSale(cashier, shift, {lines: [{variant, qty: 2}], paidCash: '110'});
  await getButton(page, 'Back').click();
  await getButton(page, /Balanced.*2 late sales, £110.00 never counted/).click();
  await expect(result).toContainText(
    /Balanced.*Counted £320.00, expected £320.00.*Over by £55.00 at the close/,
  );
  await expectFigures(
    page,
    'Difference at close: +£55.00',
    'Adjusted difference: £0.00',
    'Uncounted cash: £110.00',
  );
  await expect(getButton(page, /Sale #3.*before the close/)).toBeVisible();
  await expect(getButton(page, /Sale #4.*£110.00 cash was never counted/)).toBeVisible();
});

test('a shortage leads to the sale with the wrong payment, and the count survives its correction', async ({
  page,
  shop,
}) => {
  const {shift} = await createTradingShift(shop);
  await openApp(page, shop.owner, `/shifts/${shift.id}/close`);
  await getField(page, 'Counted cash').fill('100');
  await expectTexts(page, 'Was this sale paid by card, but rung up as cash?');
  await getButton(page, /Sale #1/).click();

  await getButton(page, /Correct payment/).click();
  await getButton(page, 'Save correction').click();
  await expect(getAlert(page, 'This split is already recorded')).toBeVisible();
  await getField(page, 'Paid by card').fill('110.01');
  await expect(getAlert(page, "The card amount can't be more than the total")).toBeVisible();
  await getField(page, 'Paid by card').fill('60');
  await expect(getField(page, 'Paid in cash')).toHaveValue('50.00');
  await getField(page, 'Paid in cash').fill('45');
  await getButton(page, 'Save correction').click();
  await expect(getAlert(page, '5.00 still to pay')).toBeVisible();
  await page.getByRole('radio', {name: 'All card'}).click();
  await expect(page.getByRole('dialog')).toContainText('Expected cash goes down by £110.00');
  await getButton(page, 'Save correction').click();
  await expectTexts(page, 'Was £120.00 cash, now £110.00 card');

  await getButton(page, 'Back').click();
  await expect(page.getByTestId('difference')).toContainText('Balanced');
  await getButton(page, 'Close shift').click();
  await expect(page.getByTestId('shift-result')).toContainText('1 payment correction');
  await expect(getButton(page, /Sale #1.*−£110.00 cash.*Olivia Owner/)).toBeVisible();
});

test("without close_others_shift, a colleague's shift is hidden or read-only", async ({
  page,
  shop,
}) => {
  const {cashier} = await createTradingShift(shop);
  const ownerShift = await shop.openShift();
  await openApp(page, cashier, '/shifts');
  await expectTexts(page, '£210.00 expected');
  await expect(page.getByRole('main')).not.toContainText('Olivia Owner');
  await page.goto(`/shifts/${ownerShift.id}/close`);
  await expectTexts(page, "You don't have access");

  const analyst = await shop.createMember('cashier', {permissions: ['sell', 'view_reports']});
  await openApp(page, analyst, `/shifts/${ownerShift.id}`);
  await expectFigures(page, 'In the drawer: £100.00');
  await expect(getButton(page, /Close shift|Cash in|Cash out/)).toHaveCount(0);
});
