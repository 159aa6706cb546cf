import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './App';
import type {AppServices} from './src/services/appServices';
import {secureTokenStore} from './src/services/phone/secureTokenStore';
import {systemPrinter} from './src/services/phone/systemPrinter';
import {createSessionApiClient} from './src/services/session';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string' || !apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API when bundling');
}

const services: AppServices = {
  apiUrl,
  api: createSessionApiClient(apiUrl, secureTokenStore),
  tokenStore: secureTokenStore,
  documentPrinter: systemPrinter,
};

registerRootComponent(() => createElement(App, {services}));
