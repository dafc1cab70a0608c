import type { FileSystem } from '@holdall/services';
import type { Dependencies } from '../store/types';

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.getCacheDirectory()}/temporary`;
}

/** Creates an empty directory that the next launch deletes. The share sheet can read from it. */
export async function createTemporaryDirectory({
  fileSystem,
  createId,
}: Pick<Dependencies, 'fileSystem' | 'createId'>): Promise<string> {
  const path = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.createDirectory(path);
  return path;
}

export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getTemporaryRoot(fileSystem));
}
