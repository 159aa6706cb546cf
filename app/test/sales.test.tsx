import {REVIEW_REASONS} from '@plumtill/domain';
import {screen} from '@testing-library/react-native';

import {createFakeApi} from './fakeApi';
import {renderApp} from './support/renderApp';
import {pressButton} from './support/userActions';

async function createFakeWithSale() {
  const fake = createFakeApi();
  const branchId = fake.branch.id;
  const [{variantId}] = fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 5});
  await fake.api.openShift({branchId, openingFloat: '100'});
  const {id} = await fake.api.createSale({
    branchId,
    paidCash: '55',
    paidCard: '0',
    lines: [{variantId, qty: 1}],
  });
  return {fake, sale: fake.sales.get(id)};
}

it('shares a receipt as a PDF, and reports a printer failure', async () => {
  const {fake, sale} = await createFakeWithSale();
  const {documentPrinter} = await renderApp({api: fake.api, path: `sales/${sale.id}`});
  documentPrinter.printDocument.mockRejectedValue(new Error('printDocument failed'));

  await pressButton('Share');
  await pressButton('Print');

  expect(documentPrinter.sharePdf).toHaveBeenCalledWith({
    title: 'Receipt #1',
    pageWidthMm: 80,
    html: expect.stringContaining('Linen shirt'),
  });
  expect(await screen.findByText(/^Couldn't print/)).toBeOnTheScreen();
});

it('offers no correction after the close, and a return only once a shift is open', async () => {
  const {fake, sale} = await createFakeWithSale();
  await fake.api.closeShift(sale.shiftId, {countedCash: '155'});
  await renderApp({api: fake.api, path: `sales/${sale.id}`});
  await screen.findByText("Olivia Owner's shift");
  expect(screen.queryByText('Correct payment')).toBeNull();

  await pressButton('Return or exchange');
  await pressButton('Open shift');
  await screen.findByDisplayValue('100.00');
  await pressButton('Open shift');

  expect(
    await screen.findByRole('button', {name: 'Refund £55.00', disabled: false}),
  ).toBeOnTheScreen();
});

it('shows what to hand back when the connection drops right after the return', async () => {
  const {fake, sale} = await createFakeWithSale();
  async function createSaleReturn(_saleId, {id}) {
    fake.setFault('timeout');
    const lines = [{...sale.lines[0], net: '50.00', restock: true}];
    return {...sale, id, lines, refundCash: '55.00', refundCard: '0.00', reason: null};
  }
  await renderApp({api: {...fake.api, createSaleReturn}, path: `sales/${sale.id}/return`});

  await pressButton('Refund £55.00');

  expect(await screen.findByLabelText('Hand back in cash: £55.00')).toBeOnTheScreen();
});

it("words every review reason in the shop's terms", async () => {
  const {fake, sale} = await createFakeWithSale();
  Object.assign(sale, {needsReview: true, reviewReasons: REVIEW_REASONS});
  await renderApp({api: fake.api, path: 'sales/review'});

  for (const text of [
    'It took stock that was set aside for an online order.',
    'Sold at an old price',
    'Discount without permission',
    'Sold without permission',
    'Product no longer on sale',
    'Synced after the shift closed',
    "The device's clock was wrong",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
