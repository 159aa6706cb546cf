import {AppState} from 'react-native';

import {useConnectionStore} from '../store/connectionStore';
import {useSessionStore} from '../store/sessionStore';
import type {OfflineServices} from './offlineServices';
import {queryClient} from './queryClient';

/**
 * When one endpoint fails and another answers, each round of requests reports a new reconnect.
 * This interval keeps that from becoming a busy loop.
 */
const MIN_RECONNECT_INTERVAL_MS = 3000;

/** Connects the offline services to the app's events. Returns the stop function. */
export function startOfflineTriggers({saleQueue, getActiveCaches}: OfflineServices): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let nextReconnectAt = 0;

  function syncDevice(catalogRefresh: 'refresh' | 'refreshIfStale'): void {
    const caches = getActiveCaches();
    void saleQueue.syncSales();
    void caches?.openShift.refresh();
    void caches?.catalog[catalogRefresh]();
  }

  function handleReconnect(): void {
    nextReconnectAt = performance.now() + MIN_RECONNECT_INTERVAL_MS;
    syncDevice('refresh');
  }

  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      syncDevice('refreshIfStale');
    }
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    () => clearTimeout(reconnectTimer),
    saleQueue.startSync(),
    useSessionStore.subscribe((session, previousSession) => {
      if (
        session.profile?.member !== previousSession.profile?.member ||
        session.activeBranchId !== previousSession.activeBranchId
      ) {
        syncDevice('refreshIfStale');
      }
    }),
    useConnectionStore.subscribe(({isOnline}) => {
      clearTimeout(reconnectTimer);
      if (isOnline) {
        reconnectTimer = setTimeout(
          handleReconnect,
          Math.max(0, nextReconnectAt - performance.now()),
        );
      }
    }),
    queryClient.getMutationCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        syncDevice('refresh');
      }
    }),
  ];
  syncDevice('refreshIfStale');
  return () => stopFunctions.forEach(stop => stop());
}
