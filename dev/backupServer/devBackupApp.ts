import express, { type Express } from 'express';
import { createLogger } from 'winston';
import { z } from 'zod';
import { createApp } from '../../apps/backend/src/createApp';
import {
  createMemoryBackupRepository,
  createMemoryMediaStorage,
  createMemorySessionRepository,
} from './memoryStorage';

const FAKE_TOKEN_PREFIX = 'fake:';
const FAILURE_STATUS_CODES = { unavailable: 503, unauthorized: 401, forbidden: 403 };

const modeSchema = z.enum(['working', 'timeout', 'unavailable', 'unauthorized', 'forbidden']);

/**
 * The backend's own routes over in-memory storage. It accepts the ID token `fake:SUBJECT`.
 * `PUT /mode/MODE` sets how it answers, and the header `X-Dev-Mode` does so for one request.
 */
export function createDevBackupApp(): Express {
  let defaultMode = modeSchema.parse('working');
  const app = express();

  app.put('/mode/:mode', (request, response) => {
    defaultMode = modeSchema.parse(request.params.mode);
    response.status(204).end();
  });

  app.use((request, response, next) => {
    const mode = modeSchema.parse(request.get('X-Dev-Mode') ?? defaultMode);
    if (mode === 'working') {
      next();
    } else if (mode !== 'timeout') {
      response.status(FAILURE_STATUS_CODES[mode]).json({ error: mode });
    }
  });

  return app.use(
    createApp({
      backupRepository: createMemoryBackupRepository(),
      sessionRepository: createMemorySessionRepository(),
      mediaStorage: createMemoryMediaStorage(),
      verifyIdToken: async ({ idToken }) =>
        idToken.startsWith(FAKE_TOKEN_PREFIX) ? idToken.slice(FAKE_TOKEN_PREFIX.length) : undefined,
      checkHealth: () => Promise.resolve(),
      ownerIdSecret: 'development',
      trustedProxyCount: 0,
      logger: createLogger({ silent: true }),
    }),
  );
}
