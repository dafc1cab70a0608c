import type { RequestHandler } from 'express';
import type { Logger } from 'winston';

/** Logs no header, query, body, client address or owner id. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info('request', {
        method,
        path,
        status: response.writableFinished ? response.statusCode : 'aborted',
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
