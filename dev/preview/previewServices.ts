import type { Clock, Services, ShareSheet } from '@holdall/services';
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { addFakeViews } from '../fakes/fakeViews';
import { createBrowserBackupServices } from './backup';
import { createLocalStorageStore, loadIndexedDbFiles } from './browserStorage';
import { createBrowserCaptureServices } from './capture';

/** A running clock that starts at `startInstant`, or at the real time. */
function createPreviewClock(startInstant: string | null): Clock {
  const offset = startInstant ? Date.parse(startInstant) - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offset),
    addMinuteListener: (listener) => setInterval(listener, 60_000),
  };
}

/** Opens the database in localStorage, or a copy in memory of the file at `databaseFileUrl`. */
async function openConnection(databaseFileUrl: string | null): Promise<Database> {
  const sqlite = await initializeSqlite();
  if (databaseFileUrl === null) {
    return new sqlite.oo1.JsStorageDb('local');
  }
  const response = await fetch(databaseFileUrl);
  sqlite.capi.sqlite3_js_posix_create_file('/vault.sqlite', await response.arrayBuffer());
  return new sqlite.oo1.DB('/vault.sqlite');
}

/** Also downloads each shared file. */
function createDownloadingShareSheet({ shareSheet, fileSystem }: FakeServices): ShareSheet {
  return {
    ...shareSheet,
    async shareFile(path, mimeType) {
      const outcome = await shareSheet.shareFile(path, mimeType);
      if (outcome === 'shared') {
        const link = document.createElement('a');
        link.href = fileSystem.getFileUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      }
      return outcome;
    },
  };
}

export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<{ fakes: FakeServices; services: Services }> {
  const fakes = createFakeServices({
    connection: await openConnection(parameters.get('databaseFile')),
    clock: createPreviewClock(parameters.get('now')),
    outcomeValues: Object.fromEntries(parameters),
    keyValueStore: createLocalStorageStore('app:'),
    externalStore: createLocalStorageStore('external:'),
    fileBackend: await loadIndexedDbFiles(),
  });
  const services = {
    ...addFakeViews(fakes),
    ...createBrowserBackupServices(fakes),
    ...createBrowserCaptureServices(fakes),
    shareSheet: createDownloadingShareSheet(fakes),
  };
  return { fakes, services };
}
