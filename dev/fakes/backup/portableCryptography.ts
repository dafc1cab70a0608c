import { DERIVED_KEY_BYTES, type Cryptography } from '@holdall/domain';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scrypt } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

/** The real algorithms in JavaScript, because a browser has neither scrypt nor ChaCha20. */
export const portableCryptography: Cryptography = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  createSha256Hash: () => sha256.create(),
  computeHmac: (key, message) => hmac(sha256, key, message),
  deriveHkdfKey: (secret, salt, info) => hkdf(sha256, secret, salt, info, DERIVED_KEY_BYTES),
  deriveScryptKey: async (passphrase, salt, workFactor) =>
    scrypt(passphrase, salt, { N: 2 ** workFactor, r: 8, p: 1, dkLen: DERIVED_KEY_BYTES }),
  encryptChunk: (key, nonce, plaintext, output) =>
    output.set(chacha20poly1305(key, nonce).encrypt(plaintext)),
  decryptChunk(key, nonce, chunk) {
    try {
      return chacha20poly1305(key, nonce).decrypt(chunk);
    } catch {
      // decrypt() reports a tag mismatch by throwing.
      return undefined;
    }
  },
};
