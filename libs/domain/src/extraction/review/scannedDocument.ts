import type { ImageSize, RecognizedLine } from '../../attachments/recognizedText';

export interface ScannedPage {
  imageUri: string;
  imageSize: ImageSize;
  lines: RecognizedLine[];
}

/** Lays the pages out one below another, so that rows of different pages never merge. */
export function stackPageLines(pages: readonly ScannedPage[]): RecognizedLine[] {
  const lines: RecognizedLine[] = [];
  let pageTop = 0;
  for (const page of pages) {
    for (const { text, frame } of page.lines) {
      lines.push({ text, frame: frame && { ...frame, top: frame.top + pageTop } });
    }
    pageTop += page.imageSize.height;
  }
  return lines;
}

/** Maps an index into the result of stackPageLines back to its page and its line on that page. */
export function locateLine(
  pages: readonly ScannedPage[],
  lineIndex: number,
): { page: ScannedPage; line: RecognizedLine } | undefined {
  let firstLineIndex = 0;
  for (const page of pages) {
    const line = page.lines[lineIndex - firstLineIndex];
    if (line) {
      return { page, line };
    }
    firstLineIndex += page.lines.length;
  }
  return undefined;
}
