import type { KeyValueStore } from '../../src/services/key-value-store';

export function createMemoryKeyValueStore(initialValues: Record<string, string> = {}): KeyValueStore {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
