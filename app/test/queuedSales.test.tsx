import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderApp} from './support/renderApp';
import {createTestDevice} from './support/testDevice';
import {pressButton} from './support/userActions';

const SALE_ID = '7b0c6f0e-3a51-4c3e-9d55-0000abcd1234';
const UNDERPAYMENT_TEXT = "The payment doesn't match the total. 5.00 still to pay.";

/** Stores one offline sale of 55.00. */
async function storeQueuedSale(paidCash: string) {
  const device = await createTestDevice();
  const [shirt] = device.fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 5});
  device.isOnline = false;
  await device.sellVariant(shirt, 1, {id: SALE_ID, paidCash});
  await AsyncStorage.multiSet([...device.entries]);
  return {fake: device.fake, saleKey: device.listKeys('sale:')[0]};
}

it('syncs a waiting sale on request, and says why an attempt failed', async () => {
  const {fake} = await storeQueuedSale('55.00');
  const syncSales = jest.fn().mockRejectedValue(new Error('sync failed'));
  await renderApp({api: {...fake.api, syncSales}, path: 'queued-sales'});
  expect(await screen.findByText('1 sale waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('£55.00')).toBeOnTheScreen();

  await pressButton('Sync now');
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();

  const syncButton = await screen.findByRole('button', {name: 'Sync now'});
  syncSales.mockImplementation(fake.api.syncSales);
  fireEvent.press(syncButton);
  expect(await screen.findByText('Nothing to sync')).toBeOnTheScreen();
  expect([...fake.sales.keys()]).toEqual([SALE_ID]);
});

it('shows a cashier why a sale was rejected, without a way to dismiss it', async () => {
  const {fake} = await storeQueuedSale('50.00');
  Object.assign(fake.profile.member, {role: 'cashier', permissions: ['sell']});
  await renderApp({api: fake.api, path: 'more'});

  await pressButton(/1 sale to check/);
  expect(await screen.findByText(UNDERPAYMENT_TEXT)).toBeOnTheScreen();
  await pressButton(/ABCD1234/);

  expect(await screen.findByRole('button', {name: 'Try to sync again'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Dismiss'})).toBeNull();
});

it('keeps a rejected sale readable after a manager dismisses it', async () => {
  const {fake} = await storeQueuedSale('50.00');
  await renderApp({api: fake.api, path: 'queued-sales'});
  await screen.findByText('Not accepted');

  await pressButton(/ABCD1234/);
  await pressButton('Dismiss');
  await pressButton('Dismiss sale');
  expect(await screen.findByText('Nothing to sync')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', {name: 'Dismissed'}));
  await pressButton(/ABCD1234/);

  expect(await screen.findByText(/^Dismissed by Olivia Owner on /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: £55.00')).toBeOnTheScreen();
});

it('reports an unreadable record, and keeps it after its dismissal', async () => {
  const {fake, saleKey} = await storeQueuedSale('55.00');
  await AsyncStorage.setItem(saleKey, '{"version":1,"val');
  await renderApp({api: fake.api, path: 'queued-sales'});
  await screen.findByText('Damaged');

  await pressButton(/ABCD1234/);
  await pressButton('Dismiss');
  await pressButton('Dismiss sale');

  await waitFor(() => expect(screen.queryByText('Damaged')).toBeNull());
  expect(await AsyncStorage.getItem(saleKey)).toBe('{"version":1,"val');
});
