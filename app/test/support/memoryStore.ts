import type {KeyValueStore} from '../../src/services/recordStorage';

export type StoreOperation = 'read' | 'write' | 'remove';

/** beforeOperation runs ahead of each operation on a key, and fails it by throwing. */
export function createMemoryStore(
  entries: Map<string, string>,
  beforeOperation: (operation: StoreOperation, key: string) => void | Promise<void>,
): KeyValueStore {
  return {
    async getItem(key) {
      await beforeOperation('read', key);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      await beforeOperation('write', key);
      entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await beforeOperation('remove', key);
        entries.delete(key);
      }
    },
    getAllKeys: async () => [...entries.keys()].sort(),
  };
}
