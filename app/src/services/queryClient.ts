import AsyncStorage from '@react-native-async-storage/async-storage';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import Constants from 'expo-constants';

export const QUERY_STORAGE_PREFIX = 'query-cache';
export const SESSION_QUERY_KEY = 'session';
const MAX_STORED_QUERY_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Android cannot read back a row above 2 MB, and a character takes up to 3 bytes. */
const MAX_STORED_QUERY_LENGTH = 300_000;

async function getStoredQueryKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(QUERY_STORAGE_PREFIX));
}

export const queryPersister = experimental_createQueryPersister({
  prefix: QUERY_STORAGE_PREFIX,
  // Another version of the app may expect responses of another shape.
  buster: Constants.expoConfig?.version,
  maxAge: MAX_STORED_QUERY_AGE_MS,
  refetchOnRestore: 'always',
  filters: {predicate: query => query.meta?.isPersisted === true},
  storage: {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) =>
      value.length > MAX_STORED_QUERY_LENGTH
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
    entries: async () => {
      const entries = await AsyncStorage.multiGet(await getStoredQueryKeys());
      return entries.map(([key, value]): [string, string] => [key, value ?? '']);
    },
  },
});

// networkMode 'always': offline, a read falls back to its cached data and a write fails at once.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      persister: queryPersister.persisterFn,
    },
    mutations: {networkMode: 'always'},
  },
});

/** Refetches the reads of the focused screen; other screens refetch when they regain focus. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

export function refreshQueriesExceptSession(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) => queryKey[0] !== SESSION_QUERY_KEY,
  });
}

export async function removeStoredQueries(): Promise<void> {
  await AsyncStorage.multiRemove(await getStoredQueryKeys());
}

/** Removes the screens' reads from memory and from storage. */
export function removeCachedReads(): Promise<void> {
  queryClient.removeQueries({predicate: query => query.meta?.isPersisted !== undefined});
  return removeStoredQueries();
}
