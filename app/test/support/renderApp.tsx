import AsyncStorage from '@react-native-async-storage/async-storage';
import {notifyManager} from '@tanstack/react-query';
import {act, cleanup, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {App} from '../../App';
import {queryClient} from '../../src/services/queryClient';
import {useConnectionStore} from '../../src/store/connectionStore';
import {useOverlayStore} from '../../src/store/overlayStore';
import {useSessionStore} from '../../src/store/sessionStore';

notifyManager.setNotifyFunction(notify => act(notify));

/** Discards the app's memory and keeps its storage, as the end of the process does. */
export async function stopApp() {
  cleanup();
  const storedSession = await AsyncStorage.getItem('session');
  queryClient.clear();
  for (const store of [useSessionStore, useConnectionStore, useOverlayStore]) {
    store.setState(store.getInitialState(), true);
  }
  // Resetting the session store has also overwritten its stored copy.
  if (storedSession) {
    await AsyncStorage.setItem('session', storedSession);
  }
}

afterEach(stopApp);

export function createMemoryTokenStore(token = null) {
  return {
    getToken: async () => token,
    setToken: async newToken => void (token = newToken),
    deleteToken: async () => void (token = null),
  };
}

/** Renders the whole app at path, signed in as the member that api.getProfile returns. */
export async function renderApp({api, path = '', tokenStore = createMemoryTokenStore('token')}) {
  const documentPrinter = {
    printDocument: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
  };
  const services = {apiUrl: 'http://127.0.0.1', api, tokenStore, documentPrinter};
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`plumtill://${path}`);
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return services;
}
