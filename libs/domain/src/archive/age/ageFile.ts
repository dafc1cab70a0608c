// The age v1 format with an scrypt recipient: https://age-encryption.org/v1
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { BackupError } from '../backupError';
import { createHeader, MAX_HEADER_BYTES, openHeader } from './ageHeader';
import { AUTH_TAG_BYTES, type Cryptography } from './cryptography';

const PAYLOAD_NONCE_BYTES = 16;
const PLAINTEXT_CHUNK_BYTES = 64 * 1024;
const ENCRYPTED_CHUNK_BYTES = PLAINTEXT_CHUNK_BYTES + AUTH_TAG_BYTES;
/** Each read and write is a native call, so one call carries several chunks. */
const CHUNKS_PER_BATCH = 16;

export interface AgeStream {
  inputByteCount: number;
  /** Never called with a `length` of 0. */
  readInput(offset: number, length: number): Promise<Uint8Array>;
  /** `bytes` is overwritten after the returned promise resolves. */
  writeOutput(bytes: Uint8Array): Promise<void>;
}

interface ChunkTransform {
  inputOffset: number;
  inputChunkBytes: number;
  /** Writes to the start of `output`, and returns the number of bytes written. */
  transformChunk(chunk: Uint8Array, nonce: Uint8Array, output: Uint8Array): number;
}

/** Reads `maxLength` bytes, or fewer at the end of the input. */
async function readAtMost(
  stream: AgeStream,
  offset: number,
  maxLength: number,
): Promise<Uint8Array> {
  const length = Math.min(maxLength, stream.inputByteCount - offset);
  return length > 0 ? stream.readInput(offset, length) : new Uint8Array();
}

/** An 11-byte big-endian counter, then 1 for the last chunk and 0 for the others. */
function createChunkNonce(chunkIndex: number, isLastChunk: boolean): Uint8Array {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, chunkIndex);
  nonce[11] = Number(isLastChunk);
  return nonce;
}

async function transformPayload(
  stream: AgeStream,
  { inputOffset, inputChunkBytes, transformChunk }: ChunkTransform,
): Promise<void> {
  // An empty plaintext is one empty chunk.
  const chunkCount = Math.max(
    1,
    Math.ceil((stream.inputByteCount - inputOffset) / inputChunkBytes),
  );
  const output = new Uint8Array(CHUNKS_PER_BATCH * ENCRYPTED_CHUNK_BYTES);
  for (let startIndex = 0; startIndex < chunkCount; startIndex += CHUNKS_PER_BATCH) {
    const endIndex = Math.min(startIndex + CHUNKS_PER_BATCH, chunkCount);
    const batchOffset = inputOffset + startIndex * inputChunkBytes;
    const batch = await readAtMost(stream, batchOffset, CHUNKS_PER_BATCH * inputChunkBytes);
    let outputLength = 0;
    for (let chunkIndex = startIndex; chunkIndex < endIndex; chunkIndex += 1) {
      const chunkOffset = (chunkIndex - startIndex) * inputChunkBytes;
      outputLength += transformChunk(
        batch.subarray(chunkOffset, chunkOffset + inputChunkBytes),
        createChunkNonce(chunkIndex, chunkIndex === chunkCount - 1),
        output.subarray(outputLength),
      );
    }
    await stream.writeOutput(output.subarray(0, outputLength));
  }
}

function derivePayloadKey(
  cryptography: Cryptography,
  fileKey: Uint8Array,
  payloadNonce: Uint8Array,
): Uint8Array {
  return cryptography.deriveHkdfKey(fileKey, payloadNonce, utf8fromString('payload'));
}

export async function encryptAgeStream(
  cryptography: Cryptography,
  passphrase: string,
  stream: AgeStream,
): Promise<void> {
  const header = await createHeader(cryptography, passphrase);
  const payloadNonce = cryptography.getRandomBytes(PAYLOAD_NONCE_BYTES);
  const payloadKey = derivePayloadKey(cryptography, header.fileKey, payloadNonce);
  await stream.writeOutput(Uint8Array.of(...header.bytes, ...payloadNonce));
  await transformPayload(stream, {
    inputOffset: 0,
    inputChunkBytes: PLAINTEXT_CHUNK_BYTES,
    transformChunk(chunk, nonce, output) {
      cryptography.encryptChunk(payloadKey, nonce, chunk, output);
      return chunk.length + AUTH_TAG_BYTES;
    },
  });
}

/** Writes nothing for a wrong passphrase. After a rejection, the output is incomplete. */
export async function decryptAgeStream(
  cryptography: Cryptography,
  passphrase: string,
  stream: AgeStream,
): Promise<'decrypted' | 'wrongPassphrase'> {
  const filePrefix = await readAtMost(stream, 0, MAX_HEADER_BYTES);
  const header = await openHeader(cryptography, passphrase, filePrefix);
  if (!header) {
    return 'wrongPassphrase';
  }
  const payloadNonce = await readAtMost(stream, header.bytes.length, PAYLOAD_NONCE_BYTES);
  const payloadKey = derivePayloadKey(cryptography, header.fileKey, payloadNonce);
  await transformPayload(stream, {
    inputOffset: header.bytes.length + PAYLOAD_NONCE_BYTES,
    inputChunkBytes: ENCRYPTED_CHUNK_BYTES,
    transformChunk(chunk, nonce, output) {
      const plaintext =
        chunk.length >= AUTH_TAG_BYTES && cryptography.decryptChunk(payloadKey, nonce, chunk);
      if (!plaintext) {
        throw new BackupError('damaged', `A chunk of ${chunk.length} bytes failed authentication`);
      }
      output.set(plaintext);
      return plaintext.length;
    },
  });
  return 'decrypted';
}
