import {
  addFailureReason,
  assertValidZipEntries,
  BackupError,
  decodeArchive,
  type Archive,
} from '@holdall/domain';
import type { Dependencies } from '../../store/types';

/** A validated archive. Each attachment's file is at its `localPath` under `directory`. */
export interface ExtractedArchive extends Archive {
  directory: string;
}

/** Extracts and validates an untrusted ZIP. `directory` must not exist. */
export async function extractArchive(
  { fileSystem, zipArchiver }: Pick<Dependencies, 'fileSystem' | 'zipArchiver'>,
  zipPath: string,
  directory: string,
): Promise<ExtractedArchive> {
  try {
    assertValidZipEntries(await zipArchiver.listEntries(zipPath));
    await fileSystem.createDirectory(directory);
    await zipArchiver.extractZip(zipPath, directory);
    const archive = await decodeArchive((name) => fileSystem.readBytes(`${directory}/${name}`));
    for (const { localPath, bytes } of archive.attachments) {
      const fileSize = await fileSystem.getFileSize(`${directory}/${localPath}`);
      if (fileSize !== bytes) {
        throw new BackupError('damaged', `"${localPath}" has ${fileSize} bytes; expected ${bytes}`);
      }
    }
    return { ...archive, directory };
  } catch (error) {
    throw addFailureReason(error, 'damaged');
  }
}
