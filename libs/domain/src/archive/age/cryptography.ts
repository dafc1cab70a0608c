import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

export const DERIVED_KEY_BYTES = 32;
export const AUTH_TAG_BYTES = 16;

export interface Sha256Hash {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
}

/** The primitives of the age format. Every derived key has DERIVED_KEY_BYTES. */
export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  createSha256Hash(): Sha256Hash;
  /** HMAC-SHA-256. */
  computeHmac(key: Uint8Array, message: Uint8Array): Uint8Array;
  /** HKDF-SHA-256. */
  deriveHkdfKey(secret: Uint8Array, salt: Uint8Array, info: Uint8Array): Uint8Array;
  /** scrypt with N = 2^workFactor, r = 8 and p = 1. */
  deriveScryptKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    workFactor: number,
  ): Promise<Uint8Array>;
  /** ChaCha20-Poly1305. Writes the ciphertext and then the tag to the start of `output`. */
  encryptChunk(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array, output: Uint8Array): void;
  /** `chunk` ends with its tag. Returns undefined when authentication fails. */
  decryptChunk(key: Uint8Array, nonce: Uint8Array, chunk: Uint8Array): Uint8Array | undefined;
}

export function getHexDigest(hash: Sha256Hash): string {
  return toHex(hash.digest());
}

/** Returns the SHA-256 of the UTF-8 encoding of `text`, as lower-case hex. */
export function hashText(cryptography: Cryptography, text: string): string {
  const hash = cryptography.createSha256Hash();
  hash.update(utf8fromStringLoose(text));
  return getHexDigest(hash);
}
