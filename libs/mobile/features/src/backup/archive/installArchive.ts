// Installing is atomic: files are added under unused names, one transaction switches the rows, and
// only then are the old files deleted. Whichever set of files no row names at a crash is already
// scheduled for deletion.
import {
  ATTACHMENTS_DIRECTORY,
  getAttachmentPath,
  planImport,
  type Attachment,
  type ImportPlan,
} from '@holdall/domain';
import type { Repositories } from '@holdall/storage';
import { reportFailure } from '../../app/actions';
import { setVaultLoadState } from '../../app/appSlice';
import { loadVault } from '../../app/launch';
import { resolveLocalPath } from '../../capture/absolutePaths';
import { deleteScheduledFiles } from '../../capture/deleteFiles';
import { writeAttachmentRows } from '../../capture/saveAttachments';
import { enqueueCardWrite } from '../../cards/cardWriteQueue';
import { updateSettings } from '../../settings/settings';
import type { AppThunk, Dependencies } from '../../store/types';
import type { ExtractedArchive } from './extractArchive';
import { readLocalVault } from './readVault';

interface Installation {
  directory: string;
  records: ImportPlan['changes'];
  /** Every id in `records.cards`, and those of other cards to delete. */
  replacedCardIds: string[];
  /** Runs first in the transaction. */
  prepareDatabase?: (repositories: Repositories) => Promise<void>;
}

/** Moves the files into the data directory, and returns the attachments with their final paths. */
async function moveAttachmentFiles(
  { attachmentRepository, createId, fileSystem }: Dependencies,
  { directory, records }: Installation,
): Promise<Attachment[]> {
  const moves: { sourcePath: string; attachment: Attachment }[] = [];
  for (const attachment of records.attachments) {
    const isPathInUse = await fileSystem.hasPath(
      resolveLocalPath(fileSystem, attachment.localPath),
    );
    const localPath = isPathInUse
      ? getAttachmentPath({ id: createId(), mime: attachment.mime })
      : attachment.localPath;
    moves.push({
      sourcePath: `${directory}/${attachment.localPath}`,
      attachment: { ...attachment, localPath },
    });
  }
  const attachments = moves.map((move) => move.attachment);
  await attachmentRepository.scheduleFileDeletions(attachments);
  await fileSystem.createDirectory(resolveLocalPath(fileSystem, ATTACHMENTS_DIRECTORY));
  for (const { sourcePath, attachment } of moves) {
    await fileSystem.moveFile(sourcePath, resolveLocalPath(fileSystem, attachment.localPath));
  }
  return attachments;
}

async function replaceRows(
  repositories: Repositories,
  { records, replacedCardIds, prepareDatabase }: Installation,
  attachments: Attachment[],
): Promise<void> {
  const {
    attachmentRepository,
    cardRepository,
    categoryRepository,
    packRepository,
    reminderRepository,
  } = repositories;
  await prepareDatabase?.(repositories);
  await attachmentRepository.scheduleCardFileDeletions(replacedCardIds);
  await cardRepository.deleteCards(replacedCardIds);
  for (const category of records.customCategories) {
    await categoryRepository.upsertCategory(category);
  }
  await cardRepository.upsertCards(records.cards);
  for (const reminder of records.reminders) {
    await reminderRepository.upsertReminder(reminder);
  }
  await writeAttachmentRows(repositories, { attachments, removedAttachments: [] });
  await packRepository.setPackChoices(records);
}

/** Rejects only when the vault is unchanged. */
function installRecords(installation: Installation): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    try {
      const attachments = await moveAttachmentFiles(dependencies, installation);
      await dependencies.runTransaction((repositories) =>
        replaceRows(repositories, installation, attachments),
      );
    } finally {
      await dispatch(deleteScheduledFiles(installation.replacedCardIds));
    }
    await dispatch(applyRestoredSettings());
    await dispatch(loadVault()).catch((error) => {
      dispatch(reportFailure('loadVault', error));
      dispatch(setVaultLoadState('openFailed'));
    });
  };
}

/** Copies the settings of a committed restore to the key-value store. Launch retries it. */
export function applyRestoredSettings(): AppThunk {
  return async (dispatch, _getState, { backupRepository }) => {
    try {
      const settings = await backupRepository.findRestoredSettings();
      if (settings) {
        dispatch(updateSettings({ lastExportAt: undefined, ...settings }));
        await backupRepository.clearRestoredSettings();
      }
    } catch (error) {
      dispatch(reportFailure('restoreBackup', error));
    }
  };
}

/** Replaces the whole vault. Drafts of cards that were never saved are kept. */
export function replaceVaultWithArchive(archive: ExtractedArchive): AppThunk {
  return enqueueCardWrite(async (dispatch, _getState, { runTransaction }) => {
    const localVault = await runTransaction(readLocalVault);
    const cardIds = new Set([...localVault.cards, ...archive.cards].map((card) => card.id));

    async function prepareDatabase({
      backupRepository,
      categoryRepository,
      draftRepository,
    }: Repositories): Promise<void> {
      for (const draft of localVault.drafts.filter(({ id }) => cardIds.has(id))) {
        await draftRepository.deleteDraft(draft.id);
      }
      for (const category of localVault.customCategories) {
        await categoryRepository.deleteCategory(category.id);
      }
      await backupRepository.setRestoredSettings(archive.settings);
    }

    await dispatch(
      installRecords({
        directory: archive.directory,
        records: archive,
        replacedCardIds: [...cardIds],
        prepareDatabase,
      }),
    );
  });
}

export function mergeArchiveIntoVault(archive: ExtractedArchive): AppThunk<ImportPlan> {
  return enqueueCardWrite(async (dispatch, _getState, { runTransaction }) => {
    const plan = planImport(archive, await runTransaction(readLocalVault));
    const replacedCardIds = plan.changes.cards.map((card) => card.id);
    await dispatch(
      installRecords({ directory: archive.directory, records: plan.changes, replacedCardIds }),
    );
    return plan;
  });
}
