import * as SecureStore from 'expo-secure-store';

import type {TokenStore} from '../appServices';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: token =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // iOS may start the app while the phone is locked, and a backup must not carry the session.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
