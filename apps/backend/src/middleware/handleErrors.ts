import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { ZodError } from 'zod';
import { HttpError } from '../httpError';
import { logError } from '../logger';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // Express and its body parser set a 4xx `status` on the errors that a client caused.
  const { status = 500 } = error as { status?: number };
  return new HttpError(
    error instanceof ZodError || status < 500 ? 'invalidRequest' : 'internalError',
  );
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error, request, response, _next) => {
    const { code, statusCode } = toHttpError(error);
    // `request.errored` is an upload that the client cancelled, which the request log records.
    if (code === 'internalError' && error !== request.errored) {
      logError(logger, 'request failed', error);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (!request.complete) {
      // Node would otherwise read the rest of a refused upload to reuse the connection.
      response.set('Connection', 'close');
    }
    response.status(statusCode).json({ error: code });
  };
}
