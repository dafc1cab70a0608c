import type { ParseResult } from '../parseResult';
import type { Cryptography } from './age/cryptography';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CONFUSABLE_CHARACTERS: Record<string, string> = { O: '0', I: '1', L: '1' };
const SAVED_COPY_HEADING = 'Holdall recovery key';
const GROUP_COUNT = 7;
const GROUP_LENGTH = 4;
const GROUP_SEPARATOR = '-';
const KEY_LENGTH = GROUP_COUNT * GROUP_LENGTH;

/** Spaces, zero-width characters and dashes: "7K2M – 9QXD". */
const TYPED_SEPARATORS = /[\s\u200B-\u2015\u2212-]/g;

function formatRecoveryKey(characters: string[]): string {
  return Array.from({ length: GROUP_COUNT }, (_, index) =>
    characters.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH).join(''),
  ).join(GROUP_SEPARATOR);
}

function normalizeTypedCharacters(text: string): string[] {
  const keyText = text.replace(SAVED_COPY_HEADING, '').normalize('NFKC');
  const characters = [...keyText.toUpperCase().replace(TYPED_SEPARATORS, '')];
  return characters.map((character) => CONFUSABLE_CHARACTERS[character] ?? character);
}

/** Returns 140 random bits as "7K2M-9QXD-…". This exact text is the passphrase of a backup. */
export function generateRecoveryKey(cryptography: Pick<Cryptography, 'getRandomBytes'>): string {
  // 256 is a multiple of 32, so the remainder is uniform.
  const characters = Array.from(cryptography.getRandomBytes(KEY_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  );
  return formatRecoveryKey(characters);
}

export function splitRecoveryKey(recoveryKey: string): string[] {
  return recoveryKey.split(GROUP_SEPARATOR);
}

/** Returns the text that the user saves. parseRecoveryKey accepts it whole. */
export function formatSavedRecoveryKey(recoveryKey: string): string {
  return `${SAVED_COPY_HEADING}\n${recoveryKey}`;
}

/** Converts a typed or pasted key to the format of generateRecoveryKey. */
export function parseRecoveryKey(text: string): ParseResult {
  const characters = normalizeTypedCharacters(text);
  const invalidCharacter = characters.find((character) => !CROCKFORD_ALPHABET.includes(character));
  if (invalidCharacter !== undefined) {
    return { ok: false, reason: `A recovery key never contains “${invalidCharacter}”` };
  }
  if (characters.length !== KEY_LENGTH) {
    return {
      ok: false,
      reason: `A recovery key has ${KEY_LENGTH} characters. You’ve entered ${characters.length}`,
    };
  }
  return { ok: true, value: formatRecoveryKey(characters) };
}

/** Accepts the last group of `recoveryKey`, or any longer suffix, such as the whole pasted key. */
export function isRecoveryKeySuffix(text: string, recoveryKey: string): boolean {
  const suffix = normalizeTypedCharacters(text).join('');
  return suffix.length >= GROUP_LENGTH && splitRecoveryKey(recoveryKey).join('').endsWith(suffix);
}
