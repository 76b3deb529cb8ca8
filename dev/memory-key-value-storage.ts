import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

/** Creates a `KeyValueStorage` without size limits that reads and writes `values`. */
export function createMemoryKeyValueStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      values.delete(key);
      return Promise.resolve();
    },
  };
}
