import { generateRecoveryKey, isRecoveryKeySuffix, parseRecoveryKey } from './recoveryKey';

const KEY = '7K2M-9QXD-40TB-H1ZR-C8WN-5EVA-G3P0';

it('generates seven groups of four Crockford characters', () => {
  const key = generateRecoveryKey({
    getRandomBytes: (length) => Uint8Array.from({ length }, (_, index) => 228 + index),
  });

  expect(key).toBe('4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ');
});

it.each([
  ['lower case', '7k2m-9qxd-40tb-h1zr-c8wn-5eva-g3p0'],
  ['no separators', '7K2M9QXD40TBH1ZRC8WN5EVAG3P0'],
  ['spaces, line breaks and long dashes', ' 7K2M 9QXD\u00A040TB\nH1ZR – C8WN—5EVA\u200BG3P0\r\n'],
  ['O for 0 and I for 1', '7K2M-9QXD-4OTB-HIZR-C8WN-5EVA-G3Po'],
  ['l for 1', '7K2M-9QXD-40TB-HlZR-C8WN-5EVA-G3P0'],
  ['full-width characters', '７Ｋ２Ｍ－9QXD-40TB-H1ZR-C8WN-5EVA-G3P0'],
  ['the heading of the saved copy', 'Holdall recovery key\n7K2M-9QXD-40TB-H1ZR-C8WN-5EVA-G3P0'],
])('reads a key entered with %s', (_description, text) => {
  expect(parseRecoveryKey(text)).toEqual({ ok: true, value: KEY });
});

it.each([
  ['7K2M-9QXD', 'A recovery key has 28 characters. You’ve entered 8'],
  ['UK2M-9QXD-40TB-H1ZR-C8WN-5EVA-G3P0', 'A recovery key never contains “U”'],
])('explains why %s is not a key', (text, reason) => {
  expect(parseRecoveryKey(text)).toEqual({ ok: false, reason });
});

it.each([
  ['g3po', true],
  [KEY, true],
  ['3P0', false],
  ['7K2M', false],
  ['', false],
])('checks whether "%s" ends the key', (text, expected) => {
  expect(isRecoveryKeySuffix(text, KEY)).toBe(expected);
});
