import {createContext, use} from 'react';

import type {ApiClient} from './api/apiClient';

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface PrintableDocument {
  title: string;
  html: string;
  pageWidthMm: number;
}

export interface DocumentPrinter {
  printDocument: (printable: PrintableDocument) => Promise<void>;
  sharePdf: (printable: PrintableDocument) => Promise<void>;
}

/** What an entry point passes to App. */
export interface AppServices {
  apiUrl: string;
  api: ApiClient;
  tokenStore: TokenStore;
  documentPrinter: DocumentPrinter;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
