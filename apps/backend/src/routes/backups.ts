import { Router, type Request } from 'express';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { deleteOwnerArchives, deleteSurplusArchives, storeArchive } from '../archives';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../httpError';
import { logError } from '../logger';
import { limitUploadsPerOwner } from '../middleware/rateLimits';
import { requireSession } from '../middleware/requireSession';
import type { BackupMetadata } from '../storage/interfaces';

const MAX_ARCHIVE_BYTES = 2_000_000_000;

// The app streams with chunked encoding, so the size does not come from Content-Length.
const uploadHeadersSchema = z.object({
  'x-archive-bytes': z.coerce.number().int().positive(),
  'x-archive-sha256': z.hash('sha256').toLowerCase(),
});

function parseUploadHeaders({ headers }: Request): Pick<BackupMetadata, 'bytes' | 'sha256'> {
  const { 'x-archive-bytes': bytes, 'x-archive-sha256': sha256 } =
    uploadHeadersSchema.parse(headers);
  if (bytes > MAX_ARCHIVE_BYTES) {
    throw new HttpError('archiveTooLarge');
  }
  return { bytes, sha256 };
}

export function createBackupsRouter(dependencies: Dependencies): Router {
  const { backupRepository, mediaStorage, sessionRepository, logger } = dependencies;
  const router = Router();
  router.use(requireSession(sessionRepository));

  /** Searches only the owner's own backups. `backupId` may be "latest". */
  async function getBackup(ownerId: string, backupId: string): Promise<BackupMetadata> {
    const backups = await backupRepository.listBackups(ownerId);
    const backup = backupId === 'latest' ? backups[0] : backups.find(({ id }) => id === backupId);
    if (!backup) {
      throw new HttpError('notFound');
    }
    return backup;
  }

  router.post('/', limitUploadsPerOwner(), async (request, response) => {
    const { ownerId } = response.locals.session;
    const backup = await storeArchive(dependencies, {
      ownerId,
      // Destroying the request would close the socket before an error response is sent.
      body: request.iterator({ destroyOnReturn: false }),
      ...parseUploadHeaders(request),
    });
    // The new backup is stored whether or not the oldest one can be deleted now.
    await deleteSurplusArchives(dependencies, ownerId).catch((error) =>
      logError(logger, 'deleteSurplusArchives failed', error),
    );
    response.status(201).json(backup);
  });

  router.get('/', async (_request, response) => {
    response.json({ backups: await backupRepository.listBackups(response.locals.session.ownerId) });
  });

  router.get('/latest/meta', async (_request, response) => {
    response.json(await getBackup(response.locals.session.ownerId, 'latest'));
  });

  router.get('/:backupId', async (request, response) => {
    const backup = await getBackup(response.locals.session.ownerId, request.params.backupId);
    const archive = await mediaStorage.readObject(backup.id);
    response.type('application/octet-stream').set('Content-Length', String(backup.bytes));
    await pipeline(archive, response);
  });

  router.delete('/', async (_request, response) => {
    const { ownerId } = response.locals.session;
    await deleteOwnerArchives(dependencies, ownerId);
    await sessionRepository.deleteOwnerSessions(ownerId);
    response.status(204).end();
  });

  return router;
}
