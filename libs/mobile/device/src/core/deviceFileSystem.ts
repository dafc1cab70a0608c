import * as fs from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '@holdall/services';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

export const deviceFileSystem: FileSystem = {
  getDataDirectory: () => fs.DocumentDirectoryPath,
  getCacheDirectory: () => fs.CachesDirectoryPath,
  getFileUri: (path) => `file://${encodeURI(path)}`,
  hasPath: (path) => fs.exists(path),
  getFileSize: async (path) => (await fs.stat(path)).size,
  listDirectory: (path) => fs.readdir(path),
  createDirectory: (path) => fs.mkdir(path),
  async readBytes(path, range) {
    const base64 = range
      ? await fs.read(path, range.length, range.offset, 'base64')
      : await fs.readFile(path, 'base64');
    return toByteArray(base64);
  },
  writeBytes: (path, bytes) => fs.writeFile(path, fromByteArray(bytes), 'base64'),
  appendBytes: (path, bytes) => fs.appendFile(path, fromByteArray(bytes), 'base64'),
  copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),
  async deletePath(path) {
    // unlink rejects a missing path.
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
};
