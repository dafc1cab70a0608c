import type { FileSystem, ZipPicker } from '@holdall/services';

export interface FakeZipPicker extends ZipPicker {
  /** Each call of pickZip takes the first file. With none queued, the user cancels. */
  queuedFiles: Uint8Array[];
}

export function createFakeZipPicker(fileSystem: FileSystem): FakeZipPicker {
  const queuedFiles: Uint8Array[] = [];
  return {
    queuedFiles,
    async pickZip(targetPath) {
      const bytes = queuedFiles.shift();
      if (!bytes) {
        return 'cancelled';
      }
      await fileSystem.writeBytes(targetPath, bytes);
      return 'picked';
    },
  };
}
