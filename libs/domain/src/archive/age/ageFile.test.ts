import { Decrypter, Encrypter } from 'age-encryption';
import nodeCrypto from 'node:crypto';
import { portableCryptography } from '../../../../../dev/fakes/backup/portableCryptography';
import { decryptAgeStream, encryptAgeStream } from './ageFile';
import { createNodeStyleCryptography } from './nodeStyleCryptography';

const PASSPHRASE = '7K2M-9QXD-40TB-H1ZR-C8WN-5EVA-G3PY';
const CHUNK_BYTES = 65_536;
const PAYLOAD_OFFSET = 166;
const SIZES = [
  0,
  1,
  CHUNK_BYTES - 1,
  CHUNK_BYTES,
  CHUNK_BYTES + 1,
  2 * CHUNK_BYTES,
  16 * CHUNK_BYTES,
  16 * CHUNK_BYTES + 1,
];
const nodeCryptography = createNodeStyleCryptography(nodeCrypto);

async function transformBytes(
  transform,
  input: Uint8Array,
  { passphrase = PASSPHRASE, cryptography = nodeCryptography } = {},
) {
  const parts: Buffer[] = [];
  const result = await transform(cryptography, passphrase, {
    inputByteCount: input.length,
    readInput: async (offset, length) => input.subarray(offset, offset + length),
    writeOutput: async (bytes) => parts.push(Buffer.from(bytes)),
  });
  return { result, output: new Uint8Array(Buffer.concat(parts)) };
}

function createRandomBytes(byteCount: number) {
  return new Uint8Array(nodeCrypto.randomBytes(byteCount));
}

describe('the age-encryption package', () => {
  it.each(SIZES)('opens our file of %i bytes', async (byteCount) => {
    const plaintext = createRandomBytes(byteCount);
    const decrypter = new Decrypter();
    decrypter.addPassphrase(PASSPHRASE);

    const { output } = await transformBytes(encryptAgeStream, plaintext);

    expect(Buffer.compare(await decrypter.decrypt(output), plaintext)).toBe(0);
  });

  it.each(SIZES)('writes a file of %i bytes that we open', async (byteCount) => {
    const plaintext = createRandomBytes(byteCount);
    const encrypter = new Encrypter();
    encrypter.setPassphrase(PASSPHRASE);
    encrypter.setScryptWorkFactor(9);

    const { output } = await transformBytes(decryptAgeStream, await encrypter.encrypt(plaintext));

    expect(Buffer.compare(output, plaintext)).toBe(0);
  });
});

it('opens a file that the preview’s cryptography wrote', async () => {
  const file = await transformBytes(encryptAgeStream, Uint8Array.of(1, 2, 3), {
    cryptography: portableCryptography,
  });

  const { output } = await transformBytes(decryptAgeStream, file.output);

  expect([...output]).toEqual([1, 2, 3]);
});

describe('a file of two chunks', () => {
  let file: Uint8Array;

  beforeAll(async () => {
    file = (await transformBytes(encryptAgeStream, createRandomBytes(2 * CHUNK_BYTES))).output;
  });

  function replaceByte(index: number) {
    return file.with(index, file[index] === 0x41 ? 0x42 : 0x41);
  }

  it('has work factor 15', () => {
    expect(Buffer.from(file).toString('latin1').split('\n')[1]).toMatch(/^-> scrypt \S{22} 15$/);
  });

  it('yields no output for a wrong passphrase', async () => {
    const { result, output } = await transformBytes(decryptAgeStream, file, {
      passphrase: 'wrong',
    });

    expect([result, output.length]).toEqual(['wrongPassphrase', 0]);
  });

  it.each([
    ['is emptied', () => file.subarray(0, 0)],
    ['ends inside the header', () => file.subarray(0, 100)],
    ['ends inside the nonce', () => file.subarray(0, PAYLOAD_OFFSET - 1)],
    ['ends before the payload', () => file.subarray(0, PAYLOAD_OFFSET)],
    ['ends after its first chunk', () => file.subarray(0, PAYLOAD_OFFSET + CHUNK_BYTES + 16)],
    ['lacks its last byte', () => file.subarray(0, -1)],
    ['has an extra byte', () => new Uint8Array(Buffer.concat([file, Buffer.of(0)]))],
    ['has a changed header MAC', () => replaceByte(120)],
    ['has a changed payload byte', () => replaceByte(70_000)],
    ['has a salt that is not base64', () => file.with(35, 0x21)],
    ['demands work factor 35', () => file.with(55, 0x33)],
  ])('is damaged when it %s', async (_description, createInput) => {
    await expect(transformBytes(decryptAgeStream, createInput())).rejects.toMatchObject({
      failure: { reason: 'damaged' },
    });
  });
});
