import type { FileSystem, ImageResizer } from '@holdall/services';
import { drawSampleDocument } from '../../fakes/capture/sampleDocuments';
import { appendSampleTrailer, readSampleTrailer } from '../../fakes/capture/sampleFiles';

/** An image element applies the EXIF orientation, and a canvas writes no metadata. */
async function encodeJpeg(imageUri: string, maxDimension: number): Promise<Uint8Array> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resizes real images, and draws the picture of a sample file. */
export function createCanvasImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeImage(sourcePath, targetPath, maxDimension) {
      const sampleName = readSampleTrailer(await fileSystem.readBytes(sourcePath))?.pages[0];
      const imageUri = sampleName
        ? drawSampleDocument(sampleName)
        : fileSystem.getFileUri(sourcePath);
      const bytes = await encodeJpeg(imageUri, maxDimension);
      await fileSystem.writeBytes(
        targetPath,
        sampleName ? appendSampleTrailer(bytes, { pages: [sampleName] }) : bytes,
      );
    },
  };
}
