import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';

import {QUERY_STORAGE_PREFIX} from '../src/services/queryClient';
import {createFakeApi} from './fakeApi';
import storedEntries from './fixtures/deviceStorage-1.0.0.json';
import {renderApp, stopApp} from './support/renderApp';
import {pressButton, pressControls} from './support/userActions';

const FALLBACK_TITLE = "Couldn't show this screen";

/** Starts offline on Home, with queued sales, a cart, and a cached read that Home cannot render. */
async function renderWithInvalidCachedRead() {
  const queryKey = [JSON.parse(storedEntries.session).state.profile.member.id, 'getOnboarding'];
  const queryHash = JSON.stringify(queryKey);
  const state = {data: {steps: 5}, dataUpdatedAt: Date.now(), errorUpdatedAt: 0};
  await AsyncStorage.multiSet([
    ...Object.entries(storedEntries),
    [
      `${QUERY_STORAGE_PREFIX}-${queryHash}`,
      JSON.stringify({buster: '', queryKey, queryHash, state}),
    ],
  ]);
  const fake = createFakeApi();
  fake.setFault('timeout');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({api: fake.api});
  await screen.findByText(FALLBACK_TITLE);
  return fake;
}

afterEach(() => jest.mocked(console.error).mockRestore?.());

it('keeps the till usable when another screen fails, and recovers that screen', async () => {
  await renderWithInvalidCachedRead();

  await pressControls('Sell');
  expect(await screen.findByText('Charge £7.00')).toBeOnTheScreen();
  await pressControls('Home');
  await pressButton('Try again');
  expect(await screen.findByText(/^Hello, /)).toBeOnTheScreen();
  expect(await screen.findByText('2 sales queued')).toBeOnTheScreen();
});

it('discards an invalid cached read before the next start, and keeps the queued sales', async () => {
  const {api} = await renderWithInvalidCachedRead();
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('getOnboarding'),
  );
  await stopApp();

  await renderApp({api});
  expect(await screen.findByText('2 sales queued')).toBeOnTheScreen();
  expect(screen.getByText(/^Hello, /)).toBeOnTheScreen();
});

it('fetches the profile when the stored one has an unexpected shape', async () => {
  const state = {profile: {member: {id: 7}}, branches: 'none'};
  await AsyncStorage.setItem('session', JSON.stringify({version: 1, state}));
  await renderApp({api: createFakeApi().api});

  expect(await screen.findByText('Hello, Olivia Owner')).toBeOnTheScreen();
});
