import * as SecureStore from 'expo-secure-store';

import type {TokenStore} from '../appServices';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: token => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
