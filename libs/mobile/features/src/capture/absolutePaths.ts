import { getPreviewDirectory } from '@holdall/domain';
import type { FileSystem } from '@holdall/services';

export function resolveLocalPath(fileSystem: FileSystem, localPath: string): string {
  return `${fileSystem.getDataDirectory()}/${localPath}`;
}

export function resolvePreviewDirectory(fileSystem: FileSystem, localPath: string): string {
  return `${fileSystem.getCacheDirectory()}/${getPreviewDirectory(localPath)}`;
}
