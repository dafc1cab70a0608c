import type { KeyValueStore } from '@holdall/services';

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: (key) => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}
