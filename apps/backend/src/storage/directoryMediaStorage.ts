import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStorage } from './interfaces';

export async function createDirectoryMediaStorage(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    writeObject: (key, body) =>
      pipeline(body, createWriteStream(path.join(directory, key), { flush: true })),
    // Opening first rejects for a missing file, before a response has begun.
    readObject: async (key) => (await open(path.join(directory, key))).createReadStream(),
    deleteObject: (key) => rm(path.join(directory, key), { force: true }),
  };
}
