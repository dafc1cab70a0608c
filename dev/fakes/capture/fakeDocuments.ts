import { joinLines } from '@holdall/domain';
import type {
  DocumentViewer,
  FileSystem,
  ImageResizer,
  PdfReader,
  TextRecognizer,
} from '@holdall/services';
import type { FakeContext } from '../core';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';
import {
  buildSamplePhotoFile,
  PDF_ENCRYPTION_KEY,
  PDF_SIGNATURE,
  readSampleTrailer,
  type SampleContent,
} from './sampleFiles';

/** The first byte of a JPEG and of a PNG. */
const IMAGE_LEAD_BYTES = [0xff, 0x89];
/** A PDF declares its version at its start, and its encryption at its end. */
const PDF_INSPECTED_BYTES = 2_048;

export function createFakeImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeImage(sourcePath, targetPath) {
      const bytes = await fileSystem.readBytes(sourcePath);
      if (!IMAGE_LEAD_BYTES.includes(bytes[0] ?? 0)) {
        throw new Error(`sourcePath "${sourcePath}" is not an image`);
      }
      const sampleName = readSampleTrailer(bytes)?.pages[0] ?? 'blank';
      await fileSystem.writeBytes(targetPath, buildSamplePhotoFile(sampleName).bytes);
    },
  };
}

/** A PDF that is not a sample has one blank page. */
export function createFakePdfReader(fileSystem: FileSystem): PdfReader {
  async function readContent(path: string): Promise<SampleContent> {
    const bytes = await fileSystem.readBytes(path);
    const decoder = new TextDecoder();
    if (!decoder.decode(bytes.subarray(0, PDF_INSPECTED_BYTES)).includes(PDF_SIGNATURE)) {
      throw new Error(`path "${path}" is not a PDF`);
    }
    if (decoder.decode(bytes.subarray(-PDF_INSPECTED_BYTES)).includes(PDF_ENCRYPTION_KEY)) {
      return { pages: [] };
    }
    return readSampleTrailer(bytes) ?? { pages: ['blank'] };
  }

  return {
    countPages: async (path) => (await readContent(path)).pages.length,
    async renderPage({ path, pageIndex }, targetPath) {
      const sampleName = (await readContent(path)).pages[pageIndex];
      if (!sampleName) {
        throw new Error(`pageIndex ${pageIndex} is not readable in "${path}"`);
      }
      await fileSystem.writeBytes(targetPath, buildSamplePhotoFile(sampleName).bytes);
    },
    async readPageText({ path, pageIndex }) {
      const { pages, hasTextLayer } = await readContent(path);
      return hasTextLayer ? joinLines(SAMPLE_DOCUMENTS[pages[pageIndex] ?? 'blank'].lines) : '';
    },
  };
}

/** Finds no text in an image that is not a sample. The outcome `pending` never answers. */
export function createFakeTextRecognizer({ outcomes, fileSystem }: FakeContext): TextRecognizer {
  const getOutcome = outcomes.declareOutcome('textRecognition', [
    'working',
    'noText',
    'failed',
    'pending',
  ]);
  return {
    async recognizeText(imagePath) {
      if (getOutcome() === 'failed') {
        throw new Error('The text recogniser failed');
      }
      if (getOutcome() === 'pending') {
        return new Promise(() => undefined);
      }
      const content = readSampleTrailer(await fileSystem.readBytes(imagePath));
      const { imageSize, lines } = SAMPLE_DOCUMENTS[content?.pages[0] ?? 'blank'];
      const recognizedLines = lines.map(({ text, frame }) => ({ text, frame }));
      return { imageSize, lines: getOutcome() === 'noText' ? [] : recognizedLines };
    },
  };
}

export interface FakeDocumentViewer extends DocumentViewer {
  openedPaths: string[];
}

export function createFakeDocumentViewer({ outcomes }: FakeContext): FakeDocumentViewer {
  const getOutcome = outcomes.declareOutcome('documentViewer', ['opened', 'noViewer']);
  const openedPaths: string[] = [];
  return {
    openedPaths,
    async openDocument(path) {
      if (getOutcome() === 'opened') {
        openedPaths.push(path);
      }
      return getOutcome();
    },
  };
}
