import type { FileSystem } from '@holdall/services';
import type { FakeOutcomes } from '../fakeOutcomes';

export type FileEntry = Uint8Array | 'directory';

/** Where a fake file system keeps its entries. The preview mirrors them to IndexedDB. */
export interface FileBackend {
  entries: Map<string, FileEntry>;
  persistEntry?: (path: string, entry: FileEntry | undefined) => Promise<void>;
  createUri?: (bytes: Uint8Array) => string;
}

export interface FakeFileSystem extends FileSystem {
  listFilePaths(): string[];
  /** Moves every entry to a new container path, as an iOS update does. */
  moveContainer(containerPath: string): void;
}

/** Follows the stricter platform: it creates no parent directory and overwrites no target. */
export function createFakeFileSystem(
  outcomes: FakeOutcomes,
  { entries, persistEntry, createUri }: FileBackend = { entries: new Map() },
): FakeFileSystem {
  const getOutcome = outcomes.declareOutcome('fileSystem', ['working', 'full']);
  let container = '/container';
  entries.set(`${container}/data`, 'directory').set(`${container}/cache`, 'directory');

  async function setEntry(path: string, entry: FileEntry): Promise<void> {
    entries.set(path, entry);
    await persistEntry?.(path, entry);
  }

  function getParentPath(path: string): string {
    return path.slice(0, path.lastIndexOf('/'));
  }

  function assertDirectory(path: string): void {
    if (entries.get(path) !== 'directory') {
      throw new Error(`ENOENT: no such directory "${path}"`);
    }
  }

  function getBytes(path: string): Uint8Array {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory') {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return entry;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertDirectory(getParentPath(path));
    if (getOutcome() === 'full') {
      throw new Error('ENOSPC: no space left on device');
    }
    await setEntry(path, new Uint8Array(bytes));
  }

  async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if (entries.has(targetPath)) {
      throw new Error(`EEXIST: targetPath "${targetPath}" exists`);
    }
    await writeBytes(targetPath, getBytes(sourcePath));
  }

  async function deletePath(path: string): Promise<void> {
    const deletedPaths = [...entries.keys()].filter(
      (key) => key === path || key.startsWith(`${path}/`),
    );
    for (const deletedPath of deletedPaths) {
      entries.delete(deletedPath);
      await persistEntry?.(deletedPath, undefined);
    }
  }

  return {
    getDataDirectory: () => `${container}/data`,
    getCacheDirectory: () => `${container}/cache`,
    getFileUri: (path) =>
      createUri && entries.has(path) ? createUri(getBytes(path)) : `file://${path}`,
    hasPath: async (path) => entries.has(path),
    getFileSize: async (path) => getBytes(path).length,
    async listDirectory(path) {
      assertDirectory(path);
      return [...entries.keys()]
        .filter((key) => getParentPath(key) === path)
        .map((key) => key.slice(path.length + 1));
    },
    async createDirectory(path) {
      for (
        let ancestor = path;
        ancestor !== '' && !entries.has(ancestor);
        ancestor = getParentPath(ancestor)
      ) {
        await setEntry(ancestor, 'directory');
      }
    },
    async readBytes(path, range) {
      const bytes = getBytes(path);
      if (range && (range.length <= 0 || range.offset + range.length > bytes.length)) {
        throw new Error(
          `Invalid range ${JSON.stringify(range)} for a file of ${bytes.length} bytes`,
        );
      }
      return bytes.slice(range?.offset, range && range.offset + range.length);
    },
    writeBytes,
    async appendBytes(path, bytes) {
      const existingBytes = entries.has(path) ? getBytes(path) : new Uint8Array();
      const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      combinedBytes.set(existingBytes);
      combinedBytes.set(bytes, existingBytes.length);
      await writeBytes(path, combinedBytes);
    },
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await deletePath(sourcePath);
    },
    deletePath,
    listFilePaths: () =>
      [...entries.keys()].filter((path) => entries.get(path) !== 'directory').sort(),
    moveContainer(containerPath) {
      for (const [path, entry] of [...entries]) {
        entries.delete(path);
        entries.set(path.replace(container, containerPath), entry);
      }
      container = containerPath;
    },
  };
}
