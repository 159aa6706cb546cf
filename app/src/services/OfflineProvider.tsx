import {createContext, type PropsWithChildren, use, useEffect, useMemo} from 'react';

import {useConnectionStore} from '../store/connectionStore';
import {getServerTime, useSessionStore} from '../store/sessionStore';
import {useApi} from './appServices';
import {deviceStorage} from './deviceStorage';
import {createOfflineServices, type OfflineServices} from './offlineServices';
import {startOfflineTriggers} from './offlineTriggers';
import {refreshQueries, refreshQueriesExceptSession} from './queryClient';

const OfflineContext = createContext<OfflineServices | null>(null);

export function OfflineProvider({children}: PropsWithChildren) {
  const api = useApi();
  const services = useMemo(
    () =>
      createOfflineServices({
        api,
        storage: deviceStorage,
        getMember: () => useSessionStore.getState().profile?.member,
        getActiveBranchId: () => useSessionStore.getState().activeBranchId,
        isOnline: () => useConnectionStore.getState().isOnline,
        getTime: getServerTime,
        // A confirmed sale shows that the session's permissions and tax rate still apply.
        onServerDataChanged: outcome =>
          void (outcome === 'confirmed' ? refreshQueriesExceptSession() : refreshQueries()),
      }),
    [api],
  );
  useEffect(() => startOfflineTriggers(services), [services]);
  return <OfflineContext value={services}>{children}</OfflineContext>;
}

export function useOfflineServices(): OfflineServices {
  const services = use(OfflineContext);
  if (!services) {
    throw new Error('useOfflineServices was called outside OfflineProvider');
  }
  return services;
}
