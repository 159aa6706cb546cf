import type {TokenStore} from '@plumtill/app/src/services/appServices';

const TOKEN_KEY = 'sessionToken';

export const browserTokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
