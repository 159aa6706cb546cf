import {useQuery} from '@tanstack/react-query';

import {useApi} from '../services/appServices';
import {SESSION_QUERY_KEY} from '../services/queryClient';
import {refreshSession} from '../services/session';
import {useIsOnline} from '../store/connectionStore';

const REFRESH_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** The background work of a signed-in session. */
export function SessionEffects() {
  const api = useApi();
  const isOnline = useIsOnline();
  // As a query, the session also refreshes after each save, on reconnect and in the foreground.
  useQuery({
    queryKey: [SESSION_QUERY_KEY],
    queryFn: ({signal}) => refreshSession(api, signal).then(() => null),
    initialData: null,
    refetchInterval: isOnline ? REFRESH_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
  return null;
}
