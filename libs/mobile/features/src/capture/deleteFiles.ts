import type { FileSystem } from '@holdall/services';
import { reportFailure } from '../app/actions';
import type { AppThunk } from '../store/types';
import { resolveLocalPath, resolvePreviewDirectory } from './absolutePaths';

export async function deleteWithPreviews(fileSystem: FileSystem, localPath: string): Promise<void> {
  await fileSystem.deletePath(resolveLocalPath(fileSystem, localPath));
  await fileSystem.deletePath(resolvePreviewDirectory(fileSystem, localPath));
}

/**
 * Carries out the due file deletions of `cardIds`, or of all cards. It never rejects: the change
 * that scheduled them is committed, and the next launch tries again.
 */
export function deleteScheduledFiles(cardIds?: string[]): AppThunk {
  return async (dispatch, _getState, { attachmentRepository, fileSystem }) => {
    try {
      const deletions = await attachmentRepository.listDueFileDeletions(cardIds);
      for (const { localPath } of deletions) {
        await deleteWithPreviews(fileSystem, localPath);
      }
      await attachmentRepository.clearFileDeletions(deletions);
    } catch (error) {
      dispatch(reportFailure('deleteFiles', error));
    }
  };
}
