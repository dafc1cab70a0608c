import type { FileSystem, KeyValueStore } from '@holdall/services';
import { eraseDatabase } from '@holdall/storage';
import { reportFailure, resetInstallation } from '../app/actions';
import { loadVault } from '../app/launch';
import { PERSISTED_ENTITLEMENT } from '../plus/entitlementSlice';
import type { AppThunk } from '../store/types';
import { selectIsAppLockEnabled } from './appLockSlice';
import { authenticateOwner } from './appLockThunks';

/**
 * Children of the data directory. `mmkv` has the open file that holds the purchase. iOS owns
 * `Inbox` and can refuse its deletion; incoming files are moved out of it on arrival.
 */
const RETAINED_DIRECTORY_NAMES = ['mmkv', 'Inbox'];

async function listErasablePaths(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const names = await fileSystem.listDirectory(directory);
  return names
    .filter((name) => !RETAINED_DIRECTORY_NAMES.includes(name))
    .map((name) => `${directory}/${name}`);
}

function eraseFiles(): AppThunk {
  return async (dispatch, _getState, { fileSystem }) => {
    for (const path of await listErasablePaths(fileSystem, fileSystem.getDataDirectory())) {
      await fileSystem.deletePath(path);
    }
    for (const path of await listErasablePaths(fileSystem, fileSystem.getCacheDirectory())) {
      // The system keeps entries of its own here, and can refuse their deletion.
      await fileSystem
        .deletePath(path)
        .catch((error) => dispatch(reportFailure('deleteFiles', error)));
    }
  };
}

function eraseKeyValueStore(keyValueStore: KeyValueStore): void {
  for (const key of keyValueStore.listKeys()) {
    if (key !== PERSISTED_ENTITLEMENT.key) {
      keyValueStore.removeKey(key);
    }
  }
}

/** Returns the app to its first launch, and keeps the purchase. After a failure it can run again. */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState, { keyValueStore, runExclusively }) => {
    if (
      selectIsAppLockEnabled(getState()) &&
      !(await dispatch(authenticateOwner('Delete all data')))
    ) {
      return;
    }
    try {
      await runExclusively(eraseDatabase);
      await dispatch(eraseFiles());
      eraseKeyValueStore(keyValueStore);
      dispatch(resetInstallation());
    } finally {
      // A step can fail after the rows are gone, and the store must not keep showing them.
      await dispatch(loadVault());
    }
  };
}
