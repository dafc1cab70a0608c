import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDirectoryMediaStorage } from '../../apps/backend/src/storage/directoryMediaStorage';
import { createMemoryMediaStorage } from '../../dev/backupServer/memoryStorage';
import { defineMediaStorageContract } from './mediaStorageContract';

describe('in a directory', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'holdall-media-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  defineMediaStorageContract(() => createDirectoryMediaStorage(directory));
});

describe('in memory', () => {
  defineMediaStorageContract(async () => createMemoryMediaStorage());
});
