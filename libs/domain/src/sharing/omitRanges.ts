export const OMISSION_MARKER = '[omitted]';

/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface OmittedRange {
  start: number;
  end: number;
}

/** Replaces each range with the marker. Overlapping ranges share one marker. */
export function omitRanges(text: string, ranges: OmittedRange[]): string {
  const sortedRanges = [...ranges].sort((left, right) => left.start - right.start);
  let result = '';
  let offset = 0;
  for (const { start, end } of sortedRanges) {
    if (start >= offset) {
      result += text.slice(offset, start) + OMISSION_MARKER;
    }
    offset = Math.max(offset, end);
  }
  return result + text.slice(offset);
}
