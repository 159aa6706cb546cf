import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeApi} from './fakeApi';
import {createTestDevice} from './support/testDevice';
import {renderApp} from './support/renderApp';
import {pressButton} from './support/userActions';

const EMPTY_REPORT = {
  cashMovements: [],
  paymentCorrections: [],
  largeDiscounts: [],
  returns: [],
  lateSales: [],
};

function renderShiftClose(fake) {
  const [shiftId] = fake.shifts.keys();
  const getShiftReport = async id => ({...EMPTY_REPORT, shift: await fake.api.getShift(id)});
  return renderApp({api: {...fake.api, getShiftReport}, path: `shifts/${shiftId}/close`});
}

async function createFakeWithShift(currency = 'GBP') {
  const fake = createFakeApi();
  fake.branch.currency = currency;
  const {id} = await fake.api.openShift({branchId: fake.branch.id, openingFloat: '100'});
  return {fake, shift: fake.shifts.get(id)};
}

it("replaces the last shift's float with the first key of the keypad", async () => {
  const {fake, shift} = await createFakeWithShift();
  await fake.api.closeShift(shift.id, {countedCash: '100'});
  await renderApp({api: fake.api, path: 'shifts/open'});
  expect(await screen.findByDisplayValue('100.00')).toBeOnTheScreen();

  await pressButton('7');
  await pressButton('5');

  expect(screen.getByLabelText('Opening float')).toHaveDisplayValue('75');
});

it.each([
  ['USD', '$0.25', 'Short by $99.75'],
  ['JPY', '¥10,000', 'Over by ¥9,900.00'],
  ['MNT', 'MNT 100', 'Balanced'],
])('counts %s by its denominations', async (currency, denomination, expectedResult) => {
  await renderShiftClose((await createFakeWithShift(currency)).fake);

  const tab = await screen.findByText('Notes and coins');
  await act(async () => fireEvent.press(tab));
  await pressButton(`Increase ${denomination} count`);

  expect(screen.getByText(expectedResult)).toBeOnTheScreen();
});

it('keeps the count when the close gets no response, and closes on a retry', async () => {
  const {fake, shift} = await createFakeWithShift();
  await renderShiftClose(fake);
  fireEvent.changeText(await screen.findByLabelText('Counted cash'), '١٠٠');

  fake.setFault('timeout');
  await pressButton('Close shift');
  expect(await screen.findByText(/^No connection. Try again/)).toBeOnTheScreen();

  fake.setFault(null);
  await pressButton('Close shift');
  expect(await screen.findByText('Counted £100.00, expected £100.00')).toBeOnTheScreen();
  expect(shift).toMatchObject({status: 'closed', countedCash: '100.00'});
});

it('does not close a shift while the device holds one of its sales', async () => {
  const device = await createTestDevice();
  const [shirt] = device.fake.addProduct({name: 'Linen shirt', price: '50.00', stock: 5});
  device.isOnline = false;
  await device.sellVariant(shirt, 1);
  await AsyncStorage.multiSet([...device.entries]);
  jest.spyOn(device.fake.api, 'syncSales').mockRejectedValue(new Error('syncSales failed'));

  await renderShiftClose(device.fake);

  expect(await screen.findByText(/^1 sale is saved only on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Close shift'})).toBeDisabled();
});
