import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import {AppRegistry, Linking} from 'react-native';

import {QUERY_STORAGE_PREFIX, refreshQueries} from '../src/services/queryClient';
import {createSessionApiClient} from '../src/services/session';
import {getServerTime} from '../src/store/sessionStore';
import {createFakeApi} from './fakeApi';
import {createMemoryTokenStore, renderApp, stopApp} from './support/renderApp';

jest.mock('expo-secure-store');

const API_URL = 'http://127.0.0.1';

/** Replaces the transport under the real API client. */
function mockServer() {
  const {profile, branch, warehouse} = createFakeApi();
  const bodies = {
    '/auth/login': {token: 'new-token', ...profile},
    '/me': profile,
    '/branches': {items: [branch], nextCursor: null},
    '/warehouses': {items: [{...warehouse, name: 'Back room'}], nextCursor: null},
    '/onboarding': {steps: []},
    '/home': {
      date: '2027-01-07',
      salesTotal: '0.00',
      saleCount: 0,
      lowStockCount: 0,
      pendingOrderCount: 0,
      pendingTransferCount: 0,
      reviewSaleCount: 0,
    },
  };
  const server = {profile, fault: null, headers: {}};
  axios.defaults.adapter = async config => {
    if (server.fault === 'timeout') {
      throw new axios.AxiosError(`timeout of ${config.timeout}ms exceeded`, 'ECONNABORTED');
    }
    const [status, body] =
      server.fault === 'unauthenticated'
        ? [401, {code: 'unauthenticated', message: 'token is revoked'}]
        : [200, bodies[config.url] ?? {items: [], nextCursor: null}];
    return {status, data: JSON.stringify(body), headers: server.headers, config};
  };
  return server;
}

function renderWarehouseList(tokenStore = createMemoryTokenStore('token')) {
  return renderApp({
    api: createSessionApiClient(API_URL, tokenStore),
    tokenStore,
    path: 'warehouses',
  });
}

async function countStoredWarehouseLists() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(QUERY_STORAGE_PREFIX) && key.includes('listWarehouses'))
    .length;
}

async function renderAndCacheWarehouseList() {
  const services = await renderWarehouseList();
  await screen.findByText('Back room');
  await waitFor(async () => expect(await countStoredWarehouseLists()).toBe(1));
  return services;
}

it('signs in from the phone entry, and keeps the token in the secure store only', async () => {
  mockServer();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const RootComponent = registerComponent.mock.calls.find(([name]) => name === 'main')[1]();

  render(<RootComponent />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'olivia@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(await screen.findByText('Hello, Olivia Owner')).toBeVisible();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'new-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await AsyncStorage.getItem('session')).not.toContain('new-token');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'http://127.0.0.1/health',
      useNativeReachability: false,
    }),
  );
});

it('returns to sign-in on a 401, and deletes the token and the cached reads', async () => {
  const server = mockServer();
  const {tokenStore} = await renderAndCacheWarehouseList();

  server.fault = 'unauthenticated';
  await act(refreshQueries);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  expect(
    await screen.findByText('You have been signed out. Please sign in again.'),
  ).toBeOnTheScreen();
  expect(await tokenStore.getToken()).toBeNull();
  expect(await countStoredWarehouseLists()).toBe(0);
});

it('restarts into cached data under the read-only banner while requests time out', async () => {
  const server = mockServer();
  await renderAndCacheWarehouseList();
  await stopApp();

  server.fault = 'timeout';
  await renderWarehouseList();
  expect(await screen.findByText('Offline. Read-only.')).toBeVisible();
  expect(await screen.findByText('Back room')).toBeOnTheScreen();

  server.fault = null;
  await act(refreshQueries);
  expect(screen.queryByText('Offline. Read-only.')).toBeNull();
});

it('deletes the cached reads and closes the screen when the member loses access', async () => {
  const server = mockServer();
  await renderAndCacheWarehouseList();

  Object.assign(server.profile.member, {role: 'cashier', permissions: ['sell']});
  await act(refreshQueries);

  expect(await screen.findByText("You don't have access")).toBeVisible();
  await stopApp();
  expect(await countStoredWarehouseLists()).toBe(0);
});

it("remembers the server's time across a restart without a connection", async () => {
  const server = mockServer();
  server.headers.date = 'Fri, 01 Jun 2035 12:00:00 GMT';
  await renderAndCacheWarehouseList();
  await stopApp();

  server.fault = 'timeout';
  await renderWarehouseList();

  expect(getServerTime().toISOString()).toMatch(/^2035-06-01T12/);
});

it('asks a signed-in member to sign out before opening an invite link', async () => {
  await renderApp({api: createFakeApi().api, path: 'invite?token=abc'});
  expect(await screen.findByText('Sign out first, then open the link again.')).toBeOnTheScreen();
});
