import { getExportFileName, isLimitReached } from '@holdall/domain';
import { runSystemInteraction } from '../app/lifecycle';
import { createTemporaryDirectory } from '../app/temporaryFiles';
import { selectPlan } from '../plus/entitlementSlice';
import { updateSettings } from '../settings/settings';
import type { AppThunk } from '../store/types';
import { readVaultContent } from './archive/readVault';
import { writeArchive } from './archive/writeArchive';
import { throwIfAborted } from './backupResult';

type ExportResult =
  | { status: 'plusRequired' | 'cancelled' }
  /** Each of `incompleteCardTitles` has an unreadable attachment, which the export omits. */
  | { status: 'shared'; incompleteCardTitles: string[] };

export function exportVault(signal?: AbortSignal): AppThunk<ExportResult> {
  return async (dispatch, getState, dependencies) => {
    const { clock, fileSystem, platform, shareSheet } = dependencies;
    if (isLimitReached('export', selectPlan(getState()))) {
      return { status: 'plusRequired' };
    }
    const vault = await dispatch(readVaultContent());
    const directory = await createTemporaryDirectory(dependencies);
    const zipPath = `${directory}/${getExportFileName(clock.getNow())}`;
    let isFileInUse = false;
    try {
      const omittedAttachments = await dispatch(
        writeArchive(vault, { zipPath, isStrict: false, signal }),
      );
      throwIfAborted(signal);
      const status = await dispatch(
        runSystemInteraction(() => shareSheet.shareFile(zipPath, 'application/zip')),
      );
      if (status === 'cancelled') {
        return { status };
      }
      // Android resolves before the receiving app has read the file, so the next launch deletes it.
      isFileInUse = platform === 'android';
      dispatch(updateSettings({ lastExportAt: clock.getNow().toISOString() }));
      const incompleteCardIds = new Set(omittedAttachments.map(({ cardId }) => cardId));
      const incompleteCards = vault.cards.filter(({ id }) => incompleteCardIds.has(id));
      return { status, incompleteCardTitles: incompleteCards.map(({ title }) => title) };
    } catch (error) {
      if (signal?.aborted) {
        return { status: 'cancelled' };
      }
      throw error;
    } finally {
      if (!isFileInUse) {
        await fileSystem.deletePath(directory);
      }
    }
  };
}
