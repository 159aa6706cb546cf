import AsyncStorage from '@react-native-async-storage/async-storage';

import {useSessionStore} from '../store/sessionStore';
import {removeInactiveCatalogs} from './catalog/catalogStorage';
import {removeStoredQueries} from './queryClient';
import {createRecordStorage} from './recordStorage';

export const deviceStorage = createRecordStorage(AsyncStorage, evictCachedReads);

async function evictCachedReads(): Promise<void> {
  const {activeBranchId} = useSessionStore.getState();
  await removeStoredQueries();
  if (activeBranchId) {
    await removeInactiveCatalogs(deviceStorage, activeBranchId);
  }
}
