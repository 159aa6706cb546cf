import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {setIsOnline, useConnectionStore} from '../store/connectionStore';

/** Feeds the connection store and TanStack Query's refetch triggers. Returns the stop function. */
export function startConnectionMonitor(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  const unsubscribeFromStore = useConnectionStore.subscribe(({isOnline}) =>
    onlineManager.setOnline(isOnline),
  );
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isInternetReachable}) => {
    if (typeof isInternetReachable === 'boolean') {
      setIsOnline(isInternetReachable);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
