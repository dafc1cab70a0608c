import { truncateText } from '../text/truncateText';
import type { Attachment } from './attachment';

/** For each attachment. It bounds the search index for a long manual or log file. */
export const MAX_RECOGNIZED_TEXT_LENGTH = 100_000;
const MIN_TEXT_LAYER_LENGTH = 50;

/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  /** In pixels from the top left corner of the upright image. */
  frame: { left: number; top: number; width: number; height: number } | null;
}

export function joinLines(lines: readonly Pick<RecognizedLine, 'text'>[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Returns a card's `scannedText`. */
export function joinRecognizedTexts(attachments: readonly Attachment[]): string {
  return attachments
    .map((attachment) => attachment.recognizedText ?? '')
    .filter((text) => text !== '')
    .join('\n\n');
}

export function limitRecognizedText(text: string): string {
  return truncateText(text, MAX_RECOGNIZED_TEXT_LENGTH).trim();
}

/** The text layer of a scanned page is empty, or only a scanner's watermark or a page number. */
export function isUsableTextLayer(text: string): boolean {
  return text.trim().length >= MIN_TEXT_LAYER_LENGTH;
}
