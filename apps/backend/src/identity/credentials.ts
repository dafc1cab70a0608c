import { createHash, createHmac, randomBytes } from 'node:crypto';

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Without `secret`, the database cannot be matched to an Apple or Google account. */
export function deriveOwnerId(secret: string, provider: string, subject: string): string {
  return createHmac('sha256', secret).update(`${provider}:${subject}`).digest('hex');
}
