import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { computeSha256 } from '../../apps/backend/src/identity/credentials';
import {
  createIdTokenVerifier,
  type ProviderName,
} from '../../apps/backend/src/identity/idTokenVerifier';

export const CLIENT_IDS = { apple: 'app.holdall', google: 'holdall.apps.example' };
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

export interface IdTokenRequest {
  subject: string;
  /** The token's claim is its SHA-256. */
  nonce: string;
  provider?: ProviderName;
  /** Overrides any claim. */
  claims?: JWTPayload;
}

/** Signs ID tokens with a local key, and builds the real verifier on that key. */
export async function createLocalIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
  const keySets = { apple: keySet, google: keySet };

  function signIdToken({ subject, nonce, provider = 'apple', claims }: IdTokenRequest) {
    const payload = {
      iss: ISSUERS[provider],
      aud: CLIENT_IDS[provider],
      sub: subject,
      exp: Math.floor(Date.now() / 1000) + 600,
      nonce: computeSha256(nonce),
      ...claims,
    };
    return new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
  }

  return { signIdToken, keySets, verifyIdToken: createIdTokenVerifier(CLIENT_IDS, keySets) };
}
