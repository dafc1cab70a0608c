import { json, Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../httpError';
import { computeSha256, deriveOwnerId, generateSessionToken } from '../identity/credentials';
import { requireSession } from '../middleware/requireSession';

const signInProofSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1),
  nonce: z.string().min(16).max(200),
});

export function createSessionsRouter({
  sessionRepository,
  verifyIdToken,
  ownerIdSecret,
}: Dependencies): Router {
  const router = Router();

  router.post('/', json({ limit: '16kb' }), async (request, response) => {
    const proof = signInProofSchema.parse(request.body);
    const subject = await verifyIdToken(proof);
    if (!subject) {
      throw new HttpError('invalidIdToken');
    }
    const token = generateSessionToken();
    await sessionRepository.insertSession(
      computeSha256(token),
      deriveOwnerId(ownerIdSecret, proof.provider, subject),
    );
    response.status(201).json({ token });
  });

  router.delete('/current', requireSession(sessionRepository), async (_request, response) => {
    await sessionRepository.deleteSession(response.locals.session.tokenHash);
    response.status(204).end();
  });

  return router;
}
