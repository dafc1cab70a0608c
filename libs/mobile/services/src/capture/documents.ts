import type { ImageSize, RecognizedLine } from '@holdall/domain';

export type FileSource = 'files' | 'photos';

export interface PickedFile {
  /** `name` and `mimeType` are empty when the provider reports none. */
  name: string;
  mimeType: string;
  reportedByteCount: number | undefined;
  /** Brings the content into the app's storage. It works once; `targetPath` must not exist. */
  transferTo(targetPath: string): Promise<void>;
  /** Deletes any temporary copy that remains. */
  releaseFile(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with no files when the user cancels. Some providers ignore `maxCount`. */
  pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[]>;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata. It never enlarges, and rejects an unreadable image. */
  resizeImage(sourcePath: string, targetPath: string, maxDimension: number): Promise<void>;
}

interface PdfPage {
  path: string;
  pageIndex: number;
}

export interface PdfReader {
  /** Resolves with 0 for a PDF that needs a password, and rejects an unreadable one. */
  countPages(path: string): Promise<number>;
  /** Writes a JPEG whose long side is `maxDimension`. */
  renderPage(page: PdfPage, targetPath: string, maxDimension: number): Promise<void>;
  /** Resolves with the text layer. It is empty for a scanned page, and before Android 15. */
  readPageText(page: PdfPage): Promise<string>;
}

export interface RecognizedImage {
  imageSize: ImageSize;
  lines: RecognizedLine[];
}

export interface TextRecognizer {
  /** Runs on the device. `imagePath` must be an upright JPEG. */
  recognizeText(imagePath: string): Promise<RecognizedImage>;
}

export interface DocumentViewer {
  /** Opens the system's viewer. `path` must be inside the cache directory. */
  openDocument(path: string, mimeType: string): Promise<'opened' | 'noViewer'>;
}
