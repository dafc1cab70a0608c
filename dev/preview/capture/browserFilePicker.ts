import type { FilePicker, FileSource, FileSystem } from '@holdall/services';
import { toPickedFile } from '../../fakes/capture/fakeFilePicker';

function openFileDialog(source: FileSource, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = maxCount > 1;
  input.accept = source === 'photos' ? 'image/*' : 'application/pdf,image/*,text/*';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    async pickFiles(source, maxCount) {
      const files = await openFileDialog(source, maxCount);
      return Promise.all(
        files.map(async (file) => {
          const bytes = new Uint8Array(await file.arrayBuffer());
          return toPickedFile(fileSystem, { name: file.name, mimeType: file.type, bytes });
        }),
      );
    },
  };
}
