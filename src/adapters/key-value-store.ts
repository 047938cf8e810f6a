import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services/key-value-store';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
