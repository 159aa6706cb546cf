import AsyncStorage from '@react-native-async-storage/async-storage';
import {createJSONStorage} from 'zustand/middleware';

export function createPersistStorage<State>() {
  return createJSONStorage<State>(() => ({
    ...AsyncStorage,
    // With full storage a store still works from memory.
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
  }));
}
