import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Modal, Platform} from 'react-native';

import {createFakeApi} from './fakeApi';
import {createPosFixture, renderPos} from './support/posScreen';
import {renderApp} from './support/renderApp';
import {pressButton, pressControls, submitScan} from './support/userActions';

const listModals = () => screen.UNSAFE_queryAllByType(Modal);

it('asks before the back button closes an edited sheet, with no stacked modal on iOS', async () => {
  await renderApp({api: createFakeApi().api, path: 'settings'});
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton(/The name on your receipts/);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  fireEvent.changeText(screen.getByLabelText('Business name'), 'Fig & Thread');
  await act(async () => void listModals()[0].props.onRequestClose());
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(listModals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await pressButton('Discard');
  expect(listModals()).toHaveLength(0);
});

it('presents a sheet that replaces another only after the dismissal on iOS', async () => {
  const {fake} = await createPosFixture();
  await renderApp({api: fake.api, path: 'stock/count'});
  await pressControls('Add items');

  fireEvent.press(await screen.findByText('Linen shirt'));
  expect(listModals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByLabelText('Quantity')).toBeOnTheScreen();
});

it("returns from the payment to the cart, then to the products, by the platform's back button", async () => {
  const pressBack = () =>
    Platform.OS === 'android'
      ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
      : pressControls('Back');
  await renderPos((await createPosFixture()).fake.api);
  await submitScan('111');
  await pressControls('Charge £55.00');
  await screen.findByText('Exact cash');

  await pressBack();
  expect(await screen.findByText('Hold')).toBeOnTheScreen();
  await pressBack();
  expect(await screen.findByLabelText('Cart, 1 item')).toBeOnTheScreen();
});
