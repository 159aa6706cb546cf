import {signIn, signOut, signUp} from './support/accountPage';
import {expect, test} from './support/fixtures';
import {fillFields, getAlert, getButton, getGroup, openTab} from './support/locators';
import {
  addProduct,
  getChargeButton,
  getHeadlineAmount,
  openCart,
  payCart,
  scanCodes,
} from './support/posPage';
import {fillProductForm, saveProduct} from './support/productPage';
import {createDraft, receiveAsOrdered} from './support/purchasePage';
import {generateEmail, PASSWORD} from './support/shop';

const BARCODE = '5012345678900';

test('a new shop goes from sign-up to a closed shift', async ({page, backend}) => {
  test.slow();
  const ownerEmail = generateEmail();
  const cashierEmail = generateEmail();
  const checklist = getGroup(page, 'Set up your shop');
  const stockPrompt = page.getByRole('heading', {name: 'Add your stock'});
  const openChecklistStep = name => checklist.getByRole('button', {name}).click();

  await test.step('signing up makes an owner with five open steps', async () => {
    await signUp(page, ownerEmail);
    await expect(checklist).toContainText('0 of 5 done');
    await expect(checklist.getByRole('button')).toHaveCount(5);
    await openTab(page, 'More');
    await expect(page.getByRole('heading', {name: 'Linen & Co'})).toBeVisible();
    await expect(page.getByText(`Owner · ${ownerEmail}`)).toBeVisible();
    await openTab(page, 'Home');
  });

  await test.step('the checklist leads through its five forms', async () => {
    await openChecklistStep('Add a branch');
    await fillFields(page, {Name: 'High Street', Currency: 'GBP', 'Tax rate': '10'});
    await getButton(page, 'Save branch').click();
    await openChecklistStep('Add a warehouse');
    await fillFields(page, {Name: 'Shop floor'});
    await getButton(page, 'Save warehouse').click();
    await openChecklistStep('Add a category');
    await fillFields(page, {Name: 'Shirts'});
    await getButton(page, 'Save category').click();
    await openChecklistStep('Add a product');
    await fillProductForm(page, {
      name: 'Linen shirt',
      price: '50',
      sizes: 'S, M',
      colours: 'Red, Blue',
    });
    await page.getByRole('radio', {name: 'Barcode'}).click();
    await fillFields(page, {'Barcode of S, Red': BARCODE});
    await saveProduct(page);
    await expect(checklist).toContainText('4 of 5 done');
    await openChecklistStep('Add a user');
    await fillFields(page, {'E-mail': cashierEmail});
    await getButton(page, 'Send invite').click();
    await expect(page.getByRole('heading', {name: 'Hello, Olivia Owner'})).toBeVisible();
    await expect(checklist).toBeHidden();
    await expect(stockPrompt).toBeVisible();
  });

  await test.step('two sizes and two colours make four variants', async () => {
    await getButton(page, 'Products').click();
    await expect(getButton(page, /Linen shirt/)).toContainText('4 variants');
    await getButton(page, 'Back').click();
  });

  await test.step('receiving 10 at 5.00 and 10 at 7.00 averages 6.00', async () => {
    const deliveries = [
      {cells: {'M, Blue': '10', 'S, Red': '3', 'Unit cost': '5'}, averageCost: '£5.00', qty: 10},
      {cells: {'M, Blue': '10', 'Unit cost': '7'}, averageCost: '£6.00', qty: 20},
    ];
    for (const {cells, averageCost, qty} of deliveries) {
      await openTab(page, 'Purchases');
      await createDraft(page, 'Linen shirt', cells);
      await receiveAsOrdered(page);
      await getButton(page, /M, Blue/).click();
      await expect(getGroup(page, `Average cost: ${averageCost}`)).toBeVisible();
      await getButton(page, 'Back').click();
      await expect(getButton(page, 'Return goods')).toBeVisible();
      await getButton(page, 'Back').click();
      await expectStockQty(page, 'M, Blue', qty);
    }
    await expect(stockPrompt).toBeHidden();
  });

  await test.step('a cashier must open a shift before selling', async () => {
    await signOut(page);
    await page.goto(`/invite${backend.mailer.getLatestLink(cashierEmail).search}`);
    await fillFields(page, {'Your name': 'Chloe Cashier', Password: PASSWORD});
    await getButton(page, 'Accept invite').click();
    await openTab(page, 'Sell');
    await expect(page.getByRole('heading', {name: 'Open a shift to start selling'})).toBeVisible();
    await expect(getChargeButton(page)).toHaveCount(0);
    await getButton(page, 'Open shift').click();
    await fillFields(page, {'Opening float': '100'});
    await getButton(page, 'Open shift').click();
  });

  await test.step('a fourth unit of a stock of 3 is refused', async () => {
    await addProduct(page, 'Linen shirt', 'S, Red');
    await scanCodes(page, BARCODE, BARCODE, BARCODE);
    await expect(getAlert(page, 'Only 3 of Linen shirt (S, Red) left.')).toBeVisible();
    await expect(getChargeButton(page)).toHaveAccessibleName('Charge £165.00');
  });

  await test.step('2 at 50.00 with 10% tax, paid with 120.00, gives 10.00 change', async () => {
    await openCart(page);
    await getButton(page, 'Decrease Linen shirt (S, Red)').click();
    await payCart(page, '£120.00');
    await expect(getGroup(page.getByTestId('receipt'), 'Total: £110.00')).toBeVisible();
    await expect(getHeadlineAmount(page)).toHaveAccessibleName('Change due: £10.00');
    await getButton(page, 'New sale').click();
  });

  await test.step('counting 205.00 of an expected 210.00 needs a note', async () => {
    await getButton(page, 'My shift').click();
    await getButton(page, 'Close shift').click();
    await fillFields(page, {'Counted cash': '205'});
    await expect(page.getByRole('main')).toContainText('Short by £5.00');
    await getButton(page, 'Close shift').click();
    await expect(getAlert(page, 'Add a note to explain the difference')).toBeVisible();
    await fillFields(page, {Note: 'Gave too much change'});
    await getButton(page, 'Close shift').click();
    await expect(page.getByRole('main').getByText('Closed by')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the owner sees the stock fall by 2 and a cash difference of −5.00', async () => {
    await signOut(page);
    await signIn(page, ownerEmail);
    await expect(page.getByRole('button', {name: 'Sales today: £110.00'})).toBeVisible();
    await expectStockQty(page, 'S, Red', 1);
    await getButton(page, 'Finance').click();
    await expect(getButton(page, /^Cash difference/)).toContainText('−£5.00');
  });
});

async function expectStockQty(page, variantLabel, qty) {
  await openTab(page, 'Home');
  await getButton(page, 'Stock').click();
  const row = page.getByRole('button', {name: variantLabel});
  await expect(row.getByText(String(qty), {exact: true})).toBeVisible();
  await getButton(page, 'Back').click();
}
