import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, Modal, Platform} from 'react-native';

import {createFakeApi} from './fakeApi';
import {pressButton, renderApp} from './support/renderApp';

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
