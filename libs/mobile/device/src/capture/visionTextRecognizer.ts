import type { TextRecognizer } from '@holdall/services';
import type { Spec } from '../specs/NativeVisionText';

export function createVisionTextRecognizer(nativeModule: Spec): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const { imageWidth, imageHeight, lines } = await nativeModule.recognizeText(imagePath);
      return {
        imageSize: { width: imageWidth, height: imageHeight },
        lines: lines.map(({ text, x, y, width, height }) => ({
          text,
          frame: {
            left: Math.round(x * imageWidth),
            top: Math.round((1 - y - height) * imageHeight),
            width: Math.round(width * imageWidth),
            height: Math.round(height * imageHeight),
          },
        })),
      };
    },
  };
}
