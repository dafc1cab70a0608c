import type { KeyValueStore } from '@holdall/services';
import * as indexedDb from 'idb-keyval';
import type { FileBackend, FileEntry } from '../fakes/core/fakeFileSystem';

export function createLocalStorageStore(keyPrefix: string): KeyValueStore {
  return {
    getString: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeKey: (key) => localStorage.removeItem(keyPrefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  };
}

export async function loadIndexedDbFiles(): Promise<FileBackend> {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    entries: new Map(await indexedDb.entries<string, FileEntry>()),
    persistEntry: (path, entry) => (entry ? indexedDb.set(path, entry) : indexedDb.del(path)),
    createUri(bytes) {
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}

export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await indexedDb.clear();
}
