import {AppState} from 'react-native';

import {useConnectionStore} from '../store/connectionStore';
import {useSessionStore} from '../store/sessionStore';
import type {OfflineServices} from './offlineServices';
import {queryClient} from './queryClient';

/** Connects the offline services to the app's events. Returns the stop function. */
export function startOfflineTriggers({saleQueue, getActiveCaches}: OfflineServices): () => void {
  function syncDevice(catalogRefresh: 'refresh' | 'refreshIfStale'): void {
    const caches = getActiveCaches();
    void saleQueue.syncSales();
    void caches?.openShift.refresh();
    void caches?.catalog[catalogRefresh]();
  }

  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      syncDevice('refreshIfStale');
    }
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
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
      if (isOnline) {
        syncDevice('refresh');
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
