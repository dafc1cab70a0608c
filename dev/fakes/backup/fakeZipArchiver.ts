import type { ZipEntry } from '@holdall/domain';
import type { ZipArchiver } from '@holdall/services';
import { unzipSync, zipSync } from 'fflate';
import type { FakeFileSystem } from '../core/fakeFileSystem';

/** Reads and writes real ZIP files, in memory. */
export function createFakeZipArchiver(fileSystem: FakeFileSystem): ZipArchiver {
  return {
    async createZip(sourceDirectory, zipPath) {
      if (await fileSystem.hasPath(zipPath)) {
        throw new Error(`EEXIST: zipPath "${zipPath}" exists`);
      }
      const prefix = `${sourceDirectory}/`;
      const files: Record<string, Uint8Array> = {};
      for (const path of fileSystem.listFilePaths().filter((path) => path.startsWith(prefix))) {
        files[path.slice(prefix.length)] = await fileSystem.readBytes(path);
      }
      await fileSystem.writeBytes(zipPath, zipSync(files, { level: 1 }));
    },

    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(zipPath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractZip(zipPath, targetDirectory) {
      for (const [name, bytes] of Object.entries(unzipSync(await fileSystem.readBytes(zipPath)))) {
        const path = `${targetDirectory}/${name}`;
        await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!name.endsWith('/')) {
          await fileSystem.writeBytes(path, bytes);
        }
      }
    },
  };
}
