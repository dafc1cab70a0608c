import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { HttpError } from './httpError';
import { handleErrors } from './middleware/handleErrors';
import { logRequests } from './middleware/logRequests';
import { limitRequestsPerAddress } from './middleware/rateLimits';
import { createBackupsRouter } from './routes/backups';
import { createSessionsRouter } from './routes/sessions';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await dependencies.checkHealth();
    response.json({ status: 'ok' });
  });

  app.use(logRequests(dependencies.logger));
  app.use(limitRequestsPerAddress());
  app.use('/sessions', createSessionsRouter(dependencies));
  app.use('/backups', createBackupsRouter(dependencies));
  app.use(() => {
    throw new HttpError('notFound');
  });
  app.use(handleErrors(dependencies.logger));
  return app;
}
