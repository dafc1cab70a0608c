import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from '../httpError';

const MINUTE_MS = 60_000;

const COMMON_OPTIONS: Partial<Options> = {
  standardHeaders: true,
  legacyHeaders: false,
  handler: (_request, _response, next) => next(new HttpError('tooManyRequests')),
};

export function limitRequestsPerAddress(): RequestHandler {
  return rateLimit({ ...COMMON_OPTIONS, windowMs: MINUTE_MS, limit: 300 });
}

/** Must follow requireSession. */
export function limitUploadsPerOwner(): RequestHandler {
  return rateLimit({
    ...COMMON_OPTIONS,
    windowMs: 60 * MINUTE_MS,
    limit: 30,
    keyGenerator: (_request, response) => response.locals.session.ownerId,
  });
}
