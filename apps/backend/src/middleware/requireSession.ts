import type { RequestHandler } from 'express';
import { HttpError } from '../httpError';
import { computeSha256 } from '../identity/credentials';
import type { SessionRepository } from '../storage/interfaces';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by requireSession. */
    session: { ownerId: string; tokenHash: string };
  }
}

/** "Bearer abc123" */
const BEARER_AUTHORIZATION = /^Bearer (\S+)$/i;

export function requireSession(sessionRepository: SessionRepository): RequestHandler {
  return async (request, response, next) => {
    const token = BEARER_AUTHORIZATION.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    const tokenHash = computeSha256(token);
    const ownerId = await sessionRepository.findOwnerId(tokenHash);
    if (ownerId === undefined) {
      throw new HttpError('invalidSession');
    }
    response.locals.session = { ownerId, tokenHash };
    next();
  };
}
