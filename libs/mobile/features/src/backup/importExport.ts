import { planImport, type ImportPlan } from '@holdall/domain';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { extractArchive } from './archive/extractArchive';
import { mergeArchiveIntoVault } from './archive/installArchive';
import { readLocalVault } from './archive/readVault';
import { runInStagingDirectory } from './archive/stagingDirectory';
import { catchBackupFailure, createCancellationError, type BackupResult } from './backupResult';

export type ImportPreview = Omit<ImportPlan, 'changes'> & { createdAt: string };

/** Lets the user pick an export, and merges it if `confirmImport` resolves true. No limit applies. */
export function importExport(
  confirmImport: (preview: ImportPreview) => Promise<boolean | undefined>,
): AppThunk<BackupResult<ImportPlan>> {
  return (dispatch, _getState, dependencies) => {
    async function pickAndMerge(directory: string): Promise<ImportPlan> {
      const zipPath = `${directory}/export.zip`;
      const outcome = await dispatch(
        runSystemInteraction(() => dependencies.zipPicker.pickZip(zipPath)),
      );
      if (outcome === 'cancelled') {
        throw createCancellationError();
      }
      const archive = await extractArchive(dependencies, zipPath, `${directory}/extracted`);
      const { changes, ...counts } = planImport(
        archive,
        await dependencies.runTransaction(readLocalVault),
      );
      if (!(await confirmImport({ ...counts, createdAt: archive.createdAt }))) {
        throw createCancellationError();
      }
      return dispatch(mergeArchiveIntoVault(archive));
    }

    return dispatch(catchBackupFailure('importExport', runInStagingDirectory(pickAndMerge)));
  };
}
