import type { Services } from '@holdall/services';
import type { FakeServices } from '../../fakes/fakeServices';
import { createBrowserFilePicker } from './browserFilePicker';
import { createCanvasImageResizer } from './canvasImageResizer';

export function createBrowserCaptureServices({
  fileSystem,
  pdfReader,
}: FakeServices): Partial<Services> {
  const imageResizer = createCanvasImageResizer(fileSystem);
  return {
    filePicker: createBrowserFilePicker(fileSystem),
    imageResizer,
    pdfReader: {
      ...pdfReader,
      async renderPage(page, targetPath, maxDimension) {
        await pdfReader.renderPage(page, targetPath, maxDimension);
        await imageResizer.resizeImage(targetPath, targetPath, maxDimension);
      },
    },
  };
}
