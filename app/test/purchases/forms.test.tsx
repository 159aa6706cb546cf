import {fireEvent, screen} from '@testing-library/react-native';

import {LineCard} from '../../src/components/common/lineEditor/LineCard';
import {createFakeApi} from '../fakeApi';
import {renderApp} from '../support/renderApp';
import {pressButton, submitScan, submitText} from '../support/userActions';

jest.mock('../../src/components/common/lineEditor/LineCard', () => {
  const actual = jest.requireActual('../../src/components/common/lineEditor/LineCard');
  return {...actual, LineCard: jest.fn(actual.LineCard)};
});

function createFixture() {
  const fake = createFakeApi();
  const [shirt] = fake.addProduct({name: 'Shirt', price: '20', cost: '5', stock: 4, sku: '1001'});
  const [bag] = fake.addProduct({name: 'Bag', price: '10', cost: '3'});
  const getProduct = async productId => ({
    variants: await Promise.all(
      [shirt, bag]
        .filter(item => item.productId === productId)
        .map(item => fake.api.getVariant(item.variantId)),
    ),
  });
  const createDraft = (lines, fields = {}) =>
    fake.api.createPurchase({
      warehouseId: fake.warehouse.id,
      supplierName: 'Mill Supplies',
      lines: lines.map(([{variantId}, qty, unitCost]) => ({variantId, qty, unitCost})),
      ...fields,
    });
  return {fake, api: {...fake.api, getProduct}, shirt, bag, createDraft};
}

describe('purchase form', () => {
  it('completes the supplier and the last cost, and saves despite warnings', async () => {
    const {fake, api, shirt, createDraft} = createFixture();
    await api.receivePurchase(
      (await createDraft([[shirt, 4, '9']], {invoiceNumber: 'A-17'})).id,
      {},
    );
    await renderApp({api, path: 'purchases/form'});

    await pressButton('Mill Supplies');
    fireEvent.changeText(screen.getByLabelText('Invoice number'), 'A-17');
    await submitScan(shirt.barcode);
    fireEvent.changeText(await screen.findByDisplayValue('9.00'), '90');

    await screen.findByText(/^Invoice A-17 from Mill Supplies was already entered/);
    await screen.findByText(
      'Above the selling price of £20.00. Over 50% more than the last cost of £9.00.',
    );
    await pressButton('Save draft');
    await screen.findByLabelText('Total: £90.00');
    expect(fake.purchases.size).toBe(2);
  });

  it.each([
    ['timeout', 'No connection. Try again when you are back online.'],
    ['forbidden', "You don't have permission to do this. Ask the owner."],
  ])('keeps its lines after the fault %s', async (fault, message) => {
    const {api, shirt} = createFixture();
    const faultyFake = createFakeApi();
    faultyFake.setFault(fault);
    await renderApp({
      api: {...api, createPurchase: faultyFake.api.createPurchase},
      path: 'purchases/form',
    });
    await submitText('Supplier', 'Mill Supplies');
    await submitScan(shirt.barcode);
    await screen.findByDisplayValue('5.00');

    await pressButton('Save draft');

    await screen.findByText(message);
    expect(screen.getByLabelText('Total for 1 item: £5.00')).toBeOnTheScreen();
  });

  it('undoes an unknown scan into a cost, but keeps a typed number that equals a SKU', async () => {
    const {api, shirt} = createFixture();
    await renderApp({api, path: 'purchases/form'});
    await submitScan(shirt.barcode);
    const costField = await screen.findByDisplayValue('5.00');

    const text = '96385074';
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    [...text].forEach((_, index) => fireEvent.changeText(costField, text.slice(0, index + 1)));
    clock.mockRestore();
    fireEvent(costField, 'submitEditing', {nativeEvent: {text}});
    await screen.findByText("That scan wasn't read. Scan it again.");
    await submitText('Quantity of Shirt', '1001');

    expect(screen.getByLabelText('Total for 1,001 items: £5,005.00')).toBeOnTheScreen();
  });

  it('renders one row for a keystroke in a draft of 200 lines', async () => {
    const {fake, api, createDraft} = createFixture();
    const values = Array.from({length: 200}, (_, index) => String(index + 1));
    const items = fake.addProduct({
      name: 'Lipstick',
      price: '9',
      attributes: [{name: 'Shade', values}],
    });
    const draft = await createDraft(items.map(item => [item, 1, '2']));
    await renderApp({api, path: `purchases/form?purchaseId=${draft.id}`});
    const costField = await screen.findByLabelText('Unit cost of Lipstick (2)');
    // The first edit also renders the screen, which starts to guard against leaving.
    fireEvent.changeText(costField, '3');
    LineCard.mockClear();

    fireEvent.changeText(costField, '3,5');

    expect(LineCard).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Total for 200 items: £401.50')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('previews two lines of one variant as one step', async () => {
    const {api, shirt, createDraft} = createFixture();
    const draft = await createDraft([
      [shirt, 2, '8'],
      [shirt, 4, '12.50'],
    ]);
    await renderApp({api, path: `purchases/${draft.id}/receive`});

    expect(await screen.findAllByLabelText('Average cost: £5.00 to £8.60')).toHaveLength(2);
    expect(screen.getAllByLabelText('Stock: 4 to 10')).toHaveLength(2);
    expect(screen.getAllByLabelText('Margin: 75% to 57%')).toHaveLength(2);
  });

  it('counts scans from 0, lists the differences, and can decline the backorder', async () => {
    const {fake, api, shirt, bag, createDraft} = createFixture();
    const [scarf] = fake.addProduct({name: 'Scarf', price: '15'});
    const draft = await createDraft([
      [shirt, 2, '5'],
      [bag, 3, '3'],
    ]);
    await renderApp({api, path: `purchases/${draft.id}/receive`});

    for (const {barcode} of [shirt, bag, shirt, scarf]) {
      await submitScan(barcode);
    }
    await screen.findByText("Scarf isn't on this list.");
    await pressButton('Find a line');
    fireEvent.press(screen.getByText('Differences'));
    expect(screen.queryByLabelText('Quantity of Shirt')).toBeNull();
    expect(screen.getByText('2 short')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Backorder the 2 missing'));
    await pressButton('Confirm delivery');

    await screen.findByText(/^3 items added/);
    expect(fake.purchases.get(draft.id)).toMatchObject({total: '13.00', backorderId: null});
  });

  it('refuses a delivery in which nothing is counted', async () => {
    const {fake, api, shirt, createDraft} = createFixture();
    const draft = await createDraft([[shirt, 2, '5']]);
    await renderApp({api, path: `purchases/${draft.id}/receive`});

    await pressButton('Count from 0');
    await pressButton('Confirm delivery');

    await screen.findByText('Nothing is counted yet. Enter or scan what arrived.');
    expect(fake.purchases.get(draft.id).status).toBe('draft');
  });
});

describe('a cashier', () => {
  it.each(['purchases/form', 'stock/count', 'transfers', 'cost-history/1'])(
    'has no access to %s',
    async path => {
      const {fake, api} = createFixture();
      Object.assign(fake.profile.member, {role: 'cashier', permissions: ['sell']});
      await renderApp({api, path});

      expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
    },
  );
});
