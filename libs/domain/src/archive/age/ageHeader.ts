import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { addFailureReason, BackupError } from '../backupError';
import { AUTH_TAG_BYTES, type Cryptography } from './cryptography';

/** A header with one scrypt stanza has 149 or 150 bytes. */
export const MAX_HEADER_BYTES = 150;

/** The passphrase has 140 random bits, so a higher factor would only cost time and memory. */
const WORK_FACTOR = 15;
/** The default of the `age` command, which needs 256 MB. */
const MAX_WORK_FACTOR = 18;
const FILE_KEY_BYTES = 16;
const SALT_BYTES = 16;
const SALT_PREFIX = 'age-encryption.org/v1/scrypt';
const ZERO_NONCE = new Uint8Array(12);

/** "age-encryption.org/v1\n-> scrypt SALT 15\nWRAPPED_KEY\n--- MAC\n" */
const SCRYPT_HEADER =
  /^age-encryption\.org\/v1\n-> scrypt (\S{22}) ([1-9]\d?)\n(\S{43})\n--- \S{43}\n/;

interface ScryptStanza {
  salt: Uint8Array;
  workFactor: number;
  wrappedKey: Uint8Array;
}

interface AgeHeader {
  bytes: Uint8Array;
  fileKey: Uint8Array;
}

function encodeBase64(bytes: Uint8Array): string {
  return toBase64(bytes, { padding: false });
}

function decodeBase64(text: string): Uint8Array {
  try {
    return fromBase64(text, { padding: false });
  } catch (error) {
    throw addFailureReason(error, 'damaged');
  }
}

function deriveWrappingKey(
  cryptography: Cryptography,
  passphrase: string,
  { salt, workFactor }: Omit<ScryptStanza, 'wrappedKey'>,
): Promise<Uint8Array> {
  const prefixedSalt = Uint8Array.of(...utf8fromString(SALT_PREFIX), ...salt);
  return cryptography.deriveScryptKey(utf8fromString(passphrase), prefixedSalt, workFactor);
}

function formatHeader(
  cryptography: Cryptography,
  stanza: ScryptStanza,
  fileKey: Uint8Array,
): string {
  const authenticatedText = [
    'age-encryption.org/v1',
    `-> scrypt ${encodeBase64(stanza.salt)} ${stanza.workFactor}`,
    encodeBase64(stanza.wrappedKey),
    '---',
  ].join('\n');
  const macKey = cryptography.deriveHkdfKey(fileKey, new Uint8Array(), utf8fromString('header'));
  const mac = cryptography.computeHmac(macKey, utf8fromString(authenticatedText));
  return `${authenticatedText} ${encodeBase64(mac)}\n`;
}

export async function createHeader(
  cryptography: Cryptography,
  passphrase: string,
): Promise<AgeHeader> {
  const fileKey = cryptography.getRandomBytes(FILE_KEY_BYTES);
  const stanza = {
    salt: cryptography.getRandomBytes(SALT_BYTES),
    workFactor: WORK_FACTOR,
    wrappedKey: new Uint8Array(FILE_KEY_BYTES + AUTH_TAG_BYTES),
  };
  const wrappingKey = await deriveWrappingKey(cryptography, passphrase, stanza);
  cryptography.encryptChunk(wrappingKey, ZERO_NONCE, fileKey, stanza.wrappedKey);
  return { bytes: utf8fromString(formatHeader(cryptography, stanza, fileKey)), fileKey };
}

/** `filePrefix` holds the first bytes of the file. Returns undefined when `passphrase` is wrong. */
export async function openHeader(
  cryptography: Cryptography,
  passphrase: string,
  filePrefix: Uint8Array,
): Promise<AgeHeader | undefined> {
  const [headerText, salt, workFactor, wrappedKey] =
    SCRYPT_HEADER.exec(utf8toStringLoose(filePrefix)) ?? [];
  if (!salt || !wrappedKey || Number(workFactor) > MAX_WORK_FACTOR) {
    throw new BackupError(
      'damaged',
      `Expected an age v1 scrypt header with a work factor of at most ${MAX_WORK_FACTOR}`,
    );
  }
  const stanza = {
    salt: decodeBase64(salt),
    workFactor: Number(workFactor),
    wrappedKey: decodeBase64(wrappedKey),
  };
  const wrappingKey = await deriveWrappingKey(cryptography, passphrase, stanza);
  const fileKey = cryptography.decryptChunk(wrappingKey, ZERO_NONCE, stanza.wrappedKey);
  if (!fileKey) {
    return undefined;
  }
  if (headerText !== formatHeader(cryptography, stanza, fileKey)) {
    throw new BackupError('damaged', 'The header MAC does not match');
  }
  return { bytes: utf8fromString(headerText), fileKey };
}
