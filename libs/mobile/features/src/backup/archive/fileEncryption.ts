import {
  decryptAgeStream,
  encryptAgeStream,
  getHexDigest,
  type AgeStream,
  type Cryptography,
} from '@holdall/domain';
import type { FileSystem } from '@holdall/services';
import { throwIfAborted } from '../backupResult';
import type { TaskOptions } from '../taskProgress';

const HASH_READ_BYTES = 1024 * 1024;

interface EncryptionServices {
  cryptography: Cryptography;
  fileSystem: Pick<FileSystem, 'getFileSize' | 'readBytes' | 'appendBytes'>;
}

interface EncryptionTask extends TaskOptions {
  inputPath: string;
  /** Must not exist. */
  outputPath: string;
  recoveryKey: string;
}

export interface EncryptedFile {
  path: string;
  bytes: number;
  sha256: string;
}

async function openFileStream(
  fileSystem: EncryptionServices['fileSystem'],
  { inputPath, outputPath, signal, onProgress }: EncryptionTask,
): Promise<AgeStream> {
  const inputByteCount = await fileSystem.getFileSize(inputPath);
  return {
    inputByteCount,
    readInput(offset, length) {
      throwIfAborted(signal);
      onProgress?.(offset / inputByteCount);
      return fileSystem.readBytes(inputPath, { offset, length });
    },
    writeOutput: (bytes) => fileSystem.appendBytes(outputPath, bytes),
  };
}

export async function encryptFile(
  { cryptography, fileSystem }: EncryptionServices,
  task: EncryptionTask,
): Promise<EncryptedFile> {
  const stream = await openFileStream(fileSystem, task);
  const hash = cryptography.createSha256Hash();
  await encryptAgeStream(cryptography, task.recoveryKey, {
    ...stream,
    writeOutput(bytes) {
      hash.update(bytes);
      return stream.writeOutput(bytes);
    },
  });
  return {
    path: task.outputPath,
    bytes: await fileSystem.getFileSize(task.outputPath),
    sha256: getHexDigest(hash),
  };
}

/** Resolves false, with nothing written, when `task.recoveryKey` is wrong. */
export async function tryDecryptFile(
  { cryptography, fileSystem }: EncryptionServices,
  task: EncryptionTask,
): Promise<boolean> {
  const stream = await openFileStream(fileSystem, task);
  return (await decryptAgeStream(cryptography, task.recoveryKey, stream)) === 'decrypted';
}

/** Returns the SHA-256 of the file as lower-case hex. */
export async function hashFile(
  { cryptography, fileSystem }: EncryptionServices,
  path: string,
): Promise<string> {
  const byteCount = await fileSystem.getFileSize(path);
  const hash = cryptography.createSha256Hash();
  for (let offset = 0; offset < byteCount; offset += HASH_READ_BYTES) {
    const length = Math.min(HASH_READ_BYTES, byteCount - offset);
    hash.update(await fileSystem.readBytes(path, { offset, length }));
  }
  return getHexDigest(hash);
}
