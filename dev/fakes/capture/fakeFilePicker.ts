import type { FilePicker, FileSystem, PickedFile } from '@holdall/services';
import type { FakeFile } from './sampleFiles';

export interface FakeFilePicker extends FilePicker {
  /** Sets the user's next choice. Without one, the picker is cancelled. */
  queueFiles(files: FakeFile[]): void;
}

export function toPickedFile(fileSystem: FileSystem, file: FakeFile): PickedFile {
  return {
    name: file.name,
    mimeType: file.mimeType,
    reportedByteCount: file.isSizeUnknown ? undefined : file.bytes.length,
    transferTo: (targetPath) => fileSystem.writeBytes(targetPath, file.bytes),
    releaseFile: () => Promise.resolve(),
  };
}

export function createFakeFilePicker(fileSystem: FileSystem): FakeFilePicker {
  const choices: FakeFile[][] = [];
  return {
    queueFiles: (files) => choices.push(files),
    pickFiles: async () => (choices.shift() ?? []).map((file) => toPickedFile(fileSystem, file)),
  };
}
