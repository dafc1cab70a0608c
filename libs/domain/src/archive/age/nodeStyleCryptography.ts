import {
  AUTH_TAG_BYTES,
  DERIVED_KEY_BYTES,
  type Cryptography,
  type Sha256Hash,
} from './cryptography';

const CIPHER_NAME = 'chacha20-poly1305';
const CIPHER_OPTIONS = { authTagLength: AUTH_TAG_BYTES };

type CipherParameters = [
  name: typeof CIPHER_NAME,
  key: Uint8Array,
  nonce: Uint8Array,
  options: typeof CIPHER_OPTIONS,
];

interface StreamCipher {
  update(bytes: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of node:crypto that react-native-quick-crypto also implements. */
interface NodeStyleCrypto {
  randomBytes(byteCount: number): Uint8Array;
  createHash(digest: 'sha256'): Sha256Hash;
  createHmac(digest: 'sha256', key: Uint8Array): Sha256Hash;
  /** Node returns an ArrayBuffer, and quick-crypto a Buffer. */
  hkdfSync(
    digest: 'sha256',
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    keyLength: number,
  ): ArrayBuffer | Uint8Array;
  scrypt(
    passphrase: Uint8Array,
    salt: Uint8Array,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(...parameters: CipherParameters): StreamCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    ...parameters: CipherParameters
  ): StreamCipher & { setAuthTag(tag: Uint8Array): unknown };
}

/** One implementation serves the phone and Node, so the tests run the code that ships. */
export function createNodeStyleCryptography(crypto: NodeStyleCrypto): Cryptography {
  return {
    getRandomBytes: (byteCount) => crypto.randomBytes(byteCount),
    createSha256Hash: () => crypto.createHash('sha256'),

    computeHmac(key, message) {
      const hmac = crypto.createHmac('sha256', key);
      hmac.update(message);
      return hmac.digest();
    },

    deriveHkdfKey: (secret, salt, info) =>
      new Uint8Array(crypto.hkdfSync('sha256', secret, salt, info, DERIVED_KEY_BYTES)),

    deriveScryptKey(passphrase, salt, workFactor) {
      const cost = 2 ** workFactor;
      // scrypt needs slightly more than 1024 * N bytes, which exceeds the default maxmem.
      const options = { N: cost, r: 8, p: 1, maxmem: 2048 * cost };
      return new Promise((resolve, reject) => {
        crypto.scrypt(passphrase, salt, DERIVED_KEY_BYTES, options, (error, key) =>
          key ? resolve(key) : reject(error),
        );
      });
    },

    encryptChunk(key, nonce, plaintext, output) {
      const cipher = crypto.createCipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
      output.set(cipher.update(plaintext));
      cipher.final();
      output.set(cipher.getAuthTag(), plaintext.length);
    },

    decryptChunk(key, nonce, chunk) {
      const decipher = crypto.createDecipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
      decipher.setAuthTag(chunk.subarray(-AUTH_TAG_BYTES));
      const plaintext = decipher.update(chunk.subarray(0, -AUTH_TAG_BYTES));
      try {
        decipher.final();
        return plaintext;
      } catch {
        // final() reports a tag mismatch by throwing.
        return undefined;
      }
    },
  };
}
