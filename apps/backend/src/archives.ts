import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { HttpError } from './httpError';
import type { ArchiveStorage, BackupMetadata } from './storage/interfaces';

const RETAINED_BACKUP_COUNT = 3;
const MAX_UPLOAD_DURATION_MS = 24 * 60 * 60 * 1000;

interface ArchiveUpload {
  ownerId: string;
  body: AsyncIterable<Buffer>;
  /** The size and digest that the client declares. */
  bytes: number;
  sha256: string;
}

async function deleteDiscardedArchives(
  { backupRepository, mediaStorage }: ArchiveStorage,
  backupIds: string[],
): Promise<void> {
  for (const backupId of backupIds) {
    await mediaStorage.deleteObject(backupId);
    await backupRepository.deleteBackup(backupId);
  }
}

/** Yields the body, and throws as soon as it contradicts the declared size or digest. */
async function* verifyChunks({ body, bytes, sha256 }: ArchiveUpload): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of body) {
    hash.update(chunk);
    byteCount += chunk.length;
    if (byteCount > bytes) {
      break;
    }
    yield chunk;
  }
  if (byteCount !== bytes || hash.digest('hex') !== sha256) {
    throw new HttpError('checksumMismatch');
  }
}

/** The backup becomes visible only once its size and SHA-256 match. */
export async function storeArchive(
  storage: ArchiveStorage,
  upload: ArchiveUpload,
): Promise<BackupMetadata> {
  const id = randomUUID();
  await storage.backupRepository.insertBackup(upload.ownerId, {
    id,
    bytes: upload.bytes,
    sha256: upload.sha256,
  });
  const body = Readable.from(verifyChunks(upload), { objectMode: false });
  try {
    await storage.mediaStorage.writeObject(id, body, upload.bytes);
    // An S3 store answers after the declared size, which can precede the final check.
    await finished(body.resume());
  } catch (error) {
    await deleteDiscardedArchives(storage, [id]);
    throw body.errored ?? error;
  }
  const backup = await storage.backupRepository.completeBackup(id);
  if (!backup) {
    await deleteDiscardedArchives(storage, [id]);
    throw new HttpError('uploadDiscarded');
  }
  return backup;
}

export async function deleteSurplusArchives(
  storage: ArchiveStorage,
  ownerId: string,
): Promise<void> {
  const backups = await storage.backupRepository.listBackups(ownerId);
  const surplusIds = backups.slice(RETAINED_BACKUP_COUNT).map((backup) => backup.id);
  await storage.backupRepository.discardBackups(surplusIds);
  await deleteDiscardedArchives(storage, surplusIds);
}

export async function deleteOwnerArchives(storage: ArchiveStorage, ownerId: string): Promise<void> {
  await deleteDiscardedArchives(
    storage,
    await storage.backupRepository.discardOwnerBackups(ownerId),
  );
}

/** Finishes what a crash or a storage outage left: abandoned uploads and failed deletions. */
export async function deleteStaleArchives(storage: ArchiveStorage, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - MAX_UPLOAD_DURATION_MS);
  await deleteDiscardedArchives(
    storage,
    await storage.backupRepository.discardStaleUploads(cutoff),
  );
}
