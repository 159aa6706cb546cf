import '@expo/metro-runtime';
import './browser.css';

import {App} from '@plumtill/app/App';
import type {AppServices} from '@plumtill/app/src/services/appServices';
import {createSessionApiClient} from '@plumtill/app/src/services/session';
import {registerRootComponent} from 'expo';

import {browserPrinter} from './browserPrinter';
import {browserTokenStore} from './browserTokenStore';

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);

const services: AppServices = {
  apiUrl,
  api: createSessionApiClient(apiUrl, browserTokenStore),
  tokenStore: browserTokenStore,
  documentPrinter: browserPrinter,
};

registerRootComponent(() => <App services={services} />);
