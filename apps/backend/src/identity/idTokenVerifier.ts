import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { computeSha256 } from './credentials';

export type ProviderName = 'apple' | 'google';

interface SignInProof {
  provider: ProviderName;
  idToken: string;
  /** The token's `nonce` claim is its SHA-256, so a token alone cannot open a session. */
  nonce: string;
}

/** Resolves with the token's subject, or undefined for an invalid token. */
export type VerifyIdToken = (proof: SignInProof) => Promise<string | undefined>;

const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
} satisfies Record<ProviderName, string[]>;

const CLOCK_TOLERANCE_SECONDS = 60;

// Any other error means that the provider's keys are unavailable, which is not the client's fault.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function createProviderKeySets(): Record<ProviderName, JWTVerifyGetKey> {
  return {
    apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}

/** A provider without a client ID is disabled. */
export function createIdTokenVerifier(
  clientIds: Partial<Record<ProviderName, string>>,
  keySets: Record<ProviderName, JWTVerifyGetKey>,
): VerifyIdToken {
  return async ({ provider, idToken, nonce }) => {
    const audience = clientIds[provider];
    if (audience === undefined) {
      return undefined;
    }
    try {
      const { payload } = await jwtVerify(idToken, keySets[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience,
        requiredClaims: ['sub', 'exp', 'nonce'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload.nonce === computeSha256(nonce) ? payload.sub : undefined;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
        return undefined;
      }
      throw error;
    }
  };
}
