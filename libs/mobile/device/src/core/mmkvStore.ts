import type { KeyValueStore } from '@holdall/services';
import { createMMKV } from 'react-native-mmkv';

export function createMmkvStore(): KeyValueStore {
  const mmkv = createMMKV({ id: 'holdall' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
