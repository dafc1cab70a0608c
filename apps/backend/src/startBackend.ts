import type { Logger } from 'winston';
import { deleteStaleArchives } from './archives';
import type { Config } from './config';
import { createApp } from './createApp';
import type { Dependencies } from './dependencies';
import { startHttpServer, type RunningServer } from './httpServer';
import type { VerifyIdToken } from './identity/idTokenVerifier';
import { logError } from './logger';
import { createBackupRepository } from './storage/backupRepository';
import { connectDatabase, migrateDatabase, pingDatabase } from './storage/database';
import { createDirectoryMediaStorage } from './storage/directoryMediaStorage';
import { createS3MediaStorage } from './storage/s3MediaStorage';
import { createSessionRepository } from './storage/sessionRepository';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Connects to storage, migrates the database and listens. */
export async function startBackend(
  config: Config,
  verifyIdToken: VerifyIdToken,
  logger: Logger,
): Promise<RunningServer> {
  const { media, ownerIdSecret, trustedProxyCount } = config;
  const database = connectDatabase(config.databaseUrl, (error) =>
    logError(logger, 'idle database connection failed', error),
  );
  await migrateDatabase(database);
  const dependencies: Dependencies = {
    backupRepository: createBackupRepository(database),
    sessionRepository: createSessionRepository(database),
    mediaStorage: await ('directory' in media
      ? createDirectoryMediaStorage(media.directory)
      : createS3MediaStorage(media)),
    checkHealth: () => pingDatabase(database),
    verifyIdToken,
    ownerIdSecret,
    trustedProxyCount,
    logger,
  };

  const server = await startHttpServer(createApp(dependencies), config);
  const cleanupInterval = setInterval(() => {
    deleteStaleArchives(dependencies, new Date()).catch((error) =>
      logError(logger, 'deleteStaleArchives failed', error),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    port: server.port,
    async stopServer() {
      clearInterval(cleanupInterval);
      await server.stopServer();
      await database.destroy();
    },
  };
}
