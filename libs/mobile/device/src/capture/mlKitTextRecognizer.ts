import type { FileSystem, Region, TextRecognizer } from '@holdall/services';
import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { Image } from 'react-native';

/** ML Kit takes one script for each call. Every model also reads Latin. */
const SCRIPTS_BY_LANGUAGE = new Map([
  ['zh', TextRecognitionScript.CHINESE],
  ['ja', TextRecognitionScript.JAPANESE],
  ['ko', TextRecognitionScript.KOREAN],
  ['hi', TextRecognitionScript.DEVANAGARI],
  ['mr', TextRecognitionScript.DEVANAGARI],
  ['ne', TextRecognitionScript.DEVANAGARI],
]);

export function createMlKitTextRecognizer(fileSystem: FileSystem, region: Region): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const [language = ''] = region.getLocale().split('-');
      const script = SCRIPTS_BY_LANGUAGE.get(language) ?? TextRecognitionScript.LATIN;
      const { blocks } = await TextRecognition.recognize(fileSystem.getFileUri(imagePath), script);
      const lines = blocks.flatMap((block) => block.lines);
      return {
        imageSize: await Image.getSize(fileSystem.getFileUri(imagePath)),
        lines: lines.map(({ text, frame }) => ({ text, frame: frame ?? null })),
      };
    },
  };
}
