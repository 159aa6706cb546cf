import AsyncStorage from '@react-native-async-storage/async-storage';

import {removeStoredQueries} from './queryClient';
import {createRecordStorage} from './recordStorage';

export const deviceStorage = createRecordStorage(AsyncStorage, removeStoredQueries);
