import { locateLine, type LineFrame, type ReviewItem, type ScannedPage } from '@holdall/domain';
import type { ReactElement } from 'react';
import { HighlightedPage } from '../../capture/HighlightedPage';

interface SourceImageProps {
  pages: ScannedPage[];
  items: ReviewItem[];
  height: number;
  label: string;
}

interface SourceLine {
  page: ScannedPage;
  frame: LineFrame;
  /** The ticked values that were read from the line. */
  includedItems: ReviewItem[];
}

function listSourceLines(pages: ScannedPage[], items: ReviewItem[]): SourceLine[] {
  return [...new Set(items.flatMap((item) => item.lineIndexes))].flatMap((lineIndex) => {
    const location = locateLine(pages, lineIndex);
    const includedItems = items.filter(
      (item) => item.isIncluded && item.lineIndexes.includes(lineIndex),
    );
    return location?.line.frame
      ? { page: location.page, frame: location.line.frame, includedItems }
      : [];
  });
}

/** Shows the page of the first of `items`, zoomed to the lines that they were read from. */
export function SourceImage({
  pages,
  items,
  height,
  label,
}: SourceImageProps): ReactElement | null {
  const sourceLines = listSourceLines(pages, items);
  const page = sourceLines[0]?.page ?? pages[0];
  if (!page) {
    return null;
  }
  const pageLines = sourceLines.filter((line) => line.page === page);
  const highlights = pageLines
    .filter(({ includedItems }) => includedItems.length > 0)
    .map(({ frame, includedItems }) => ({
      frame,
      isLowConfidence: includedItems.some((item) => item.isLowConfidence),
    }));
  return (
    <HighlightedPage
      page={page}
      highlights={highlights}
      zoomFrames={pageLines.map(({ frame }) => frame)}
      height={height}
      label={label}
    />
  );
}
