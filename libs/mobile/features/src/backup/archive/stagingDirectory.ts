import { reportFailure } from '../../app/actions';
import { createTemporaryDirectory } from '../../app/temporaryFiles';
import type { AppThunk } from '../../store/types';

/** Runs `task` in a new directory, and deletes it afterwards: it holds the vault as plain text. */
export function runInStagingDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, dependencies) => {
    const directory = await createTemporaryDirectory(dependencies);
    try {
      return await task(directory);
    } finally {
      await dependencies.fileSystem
        .deletePath(directory)
        .catch((error) => dispatch(reportFailure('deleteFiles', error)));
    }
  };
}
