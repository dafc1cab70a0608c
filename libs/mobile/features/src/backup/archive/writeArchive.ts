import {
  assertCompleteZip,
  assertValidZipEntries,
  ATTACHMENTS_DIRECTORY,
  BackupError,
  classifyError,
  decodeArchive,
  encodeArchive,
  type Attachment,
  type VaultContent,
} from '@holdall/domain';
import type { FileSystem } from '@holdall/services';
import { resolveLocalPath } from '../../capture/absolutePaths';
import type { AppThunk } from '../../store/types';
import { throwIfAborted } from '../backupResult';
import type { TaskOptions } from '../taskProgress';
import { runInStagingDirectory } from './stagingDirectory';

interface WriteArchiveOptions extends TaskOptions {
  zipPath: string;
  /** Rejects unless the archive is complete and restorable. Otherwise it holds what is readable. */
  isStrict: boolean;
}

/** Resolves false when the file is missing, unreadable or of the wrong size. */
async function tryCopyAttachment(
  fileSystem: FileSystem,
  attachment: Attachment,
  directory: string,
): Promise<boolean> {
  const sourcePath = resolveLocalPath(fileSystem, attachment.localPath);
  const targetPath = `${directory}/${attachment.localPath}`;
  try {
    if ((await fileSystem.getFileSize(sourcePath)) !== attachment.bytes) {
      return false;
    }
    await fileSystem.copyFile(sourcePath, targetPath);
    return true;
  } catch (error) {
    if (classifyError(error) === 'diskFull') {
      throw error;
    }
    await fileSystem.deletePath(targetPath);
    return false;
  }
}

/** Resolves with the attachments that were unreadable. */
async function copyAttachments(
  fileSystem: FileSystem,
  attachments: Attachment[],
  directory: string,
  { isStrict, signal, onProgress }: WriteArchiveOptions,
): Promise<Attachment[]> {
  const unreadableAttachments: Attachment[] = [];
  await fileSystem.createDirectory(`${directory}/${ATTACHMENTS_DIRECTORY}`);
  for (const [index, attachment] of attachments.entries()) {
    throwIfAborted(signal);
    onProgress?.(index / attachments.length);
    if (await tryCopyAttachment(fileSystem, attachment, directory)) {
      continue;
    }
    if (isStrict) {
      throw new BackupError('attachmentUnreadable', `Cannot read "${attachment.localPath}"`, {
        cardId: attachment.cardId,
      });
    }
    unreadableAttachments.push(attachment);
  }
  return unreadableAttachments;
}

/** Writes `vault` as a ZIP, and resolves with the attachments that it omits. */
export function writeArchive(
  vault: VaultContent,
  options: WriteArchiveOptions,
): AppThunk<Attachment[]> {
  return (dispatch, _getState, { clock, fileSystem, zipArchiver }) =>
    dispatch(
      runInStagingDirectory(async (directory) => {
        const omittedAttachments = await copyAttachments(
          fileSystem,
          vault.attachments,
          directory,
          options,
        );
        const attachments = vault.attachments.filter(
          (attachment) => !omittedAttachments.includes(attachment),
        );
        const createdAt = clock.getNow().toISOString();
        const documents = encodeArchive({ createdAt, ...vault, attachments });
        for (const [name, bytes] of Object.entries(documents)) {
          await fileSystem.writeBytes(`${directory}/${name}`, bytes);
        }
        await zipArchiver.createZip(directory, options.zipPath);

        const entries = await zipArchiver.listEntries(options.zipPath);
        assertCompleteZip(entries, [
          ...Object.entries(documents).map(([path, bytes]) => ({ path, size: bytes.length })),
          ...attachments.map(({ localPath, bytes }) => ({ path: localPath, size: bytes })),
        ]);
        if (options.isStrict) {
          assertValidZipEntries(entries);
          await decodeArchive(async (name) => documents[name]);
        }
        return omittedAttachments;
      }),
    );
}
