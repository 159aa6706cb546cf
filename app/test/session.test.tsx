import {screen} from '@testing-library/react-native';

import {createFakeApi} from './fakeApi';
import {renderApp} from './support/renderApp';

it('opens Home for a stored token', async () => {
  await renderApp({api: createFakeApi().api});
  expect(await screen.findByText('No open shift')).toBeVisible();
});
