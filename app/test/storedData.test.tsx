import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeApi} from './fakeApi';
import storedEntries from './fixtures/deviceStorage-1.0.0.json';
import {renderApp} from './support/renderApp';

// Installed devices hold data in this format, so the fixture must never be regenerated.
it('opens the device storage of version 1.0.0 without a connection', async () => {
  await AsyncStorage.multiSet(Object.entries(storedEntries));
  const fake = createFakeApi();
  fake.setFault('timeout');
  const syncSales = jest.spyOn(fake.api, 'syncSales');

  await renderApp({api: fake.api, path: 'sell'});

  expect(await screen.findByText('16 left')).toBeOnTheScreen();
  expect(screen.getByText('High Street')).toBeOnTheScreen();
  expect(screen.getByText('Clothing')).toBeOnTheScreen();
  expect(screen.getByText('Charge £7.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: /^Held, /}));
  expect(await screen.findByText('Fitting room 2')).toBeOnTheScreen();
  expect(syncSales.mock.calls[0][0]).toMatchObject([
    {
      paidCash: '120.00',
      lines: [{unitPrice: '50.00'}, {unitPrice: '50.00'}, {unitPrice: '3.50', taxable: false}],
    },
    {paidCard: '55.00', lines: [{qty: 1, unitPrice: '50.00'}]},
  ]);
});
