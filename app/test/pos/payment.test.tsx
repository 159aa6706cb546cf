import {act, fireEvent, screen} from '@testing-library/react-native';

import {deviceStorage} from '../../src/services/deviceStorage';
import {setIsOnline} from '../../src/store/connectionStore';
import {createFakeApi} from '../fakeApi';
import {renderApp} from '../support/renderApp';
import {createPosFixture, renderPos} from '../support/posScreen';
import {pressControls, pressKeypad, submitScan} from '../support/userActions';

async function renderPayment() {
  const {fake, shirt} = await createPosFixture();
  const createSale = jest.fn(fake.api.createSale);
  const {documentPrinter} = await renderPos({...fake.api, createSale});
  await submitScan('111');
  await pressControls('Charge £55.00');
  await screen.findByLabelText('To pay: £55.00');
  return {fake, shirt, createSale, documentPrinter};
}

it('makes one sale from a double tap, and prints its receipt', async () => {
  const {createSale, documentPrinter} = await renderPayment();
  const [cashButton, cardButton] = [screen.getByText('£60.00'), screen.getByText('Card')];

  await act(async () =>
    [cashButton, cashButton, cardButton].forEach(button => fireEvent.press(button)),
  );

  expect(await screen.findByText('Receipt #1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Change due: £5.00')).toBeOnTheScreen();
  expect(createSale).toHaveBeenCalledTimes(1);
  await pressControls('Print');
  expect(documentPrinter.printDocument.mock.calls[0][0].html).toContain('Linen shirt');
});

it('shows a pending receipt after a timeout, and its number after the retry', async () => {
  const {fake} = await renderPayment();
  fake.setFault('timeout');
  await pressControls('Exact cash');
  expect(await screen.findByText('Receipt (number pending)')).toBeOnTheScreen();

  fake.setFault(null);
  await act(async () => [false, true].forEach(setIsOnline));

  expect(await screen.findByText('Receipt #1')).toBeOnTheScreen();
  expect(fake.sales.size).toBe(1);
});

it('keeps the cart after a 403, a failed write and a stock conflict', async () => {
  const {fake} = await renderPayment();

  fake.setFault('forbidden');
  await pressControls('Card');
  expect(await screen.findByText(/You don't have permission/)).toBeOnTheScreen();

  fake.setFault('stock_conflict');
  const writeRecord = jest.spyOn(deviceStorage, 'writeRecord');
  writeRecord.mockRejectedValue(new Error('storage is full'));
  await pressControls('Card');
  expect(await screen.findByText(/This sale couldn't be saved/)).toBeOnTheScreen();
  writeRecord.mockRestore();

  await pressControls('Card');
  expect(await screen.findByText('Linen shirt is out of stock.')).toBeOnTheScreen();
  expect(screen.getByText('Charge £55.00')).toBeOnTheScreen();
  expect(fake.sales.size).toBe(0);
});

it('announces a price and a tax rate that changed during payment', async () => {
  const {fake, shirt} = await renderPayment();
  shirt.price = '60.00';
  fake.branch.taxRatePct = '20.0000';

  await pressControls('Exact cash');

  expect(await screen.findByLabelText('To pay: £72.00')).toBeOnTheScreen();
  expect(screen.getByText(/Linen shirt is now £60\.00 \(was £50\.00\)/)).toBeOnTheScreen();
  expect(screen.getByText(/Tax is now 20%/)).toBeOnTheScreen();
  expect(fake.sales.size).toBe(0);
});

it('refuses an empty, short or excessive amount beside its field', async () => {
  const {createSale} = await renderPayment();
  await pressControls('Split payment', 'Complete sale');
  expect(screen.getByText('55.00 still to pay')).toBeOnTheScreen();

  await pressKeypad('20.505');
  await pressControls('On card: 34.50');
  await pressKeypad('30');
  await pressControls('Complete sale');
  expect(screen.getByText('4.50 still to pay')).toBeOnTheScreen();

  await pressKeypad('0');
  await pressControls('Complete sale');
  expect(screen.getByText("The card amount can't be more than the total, 55.00")).toBeOnTheScreen();
  expect(createSale).not.toHaveBeenCalled();
});

it('says offline that opening a shift needs a connection', async () => {
  await renderApp({api: createFakeApi().api, path: 'sell'});
  await screen.findByText('Open shift');

  act(() => setIsOnline(false));

  expect(screen.getByText(/Opening a shift needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Open shift')).toBeNull();
});
