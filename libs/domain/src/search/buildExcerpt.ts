import type { MatchRange } from './findMatchRanges';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface ExcerptOptions {
  /** The match that must stay visible. Defaults to the first one. */
  anchor?: MatchRange;
  /** The beginning is cut when the anchor starts after this offset. */
  maxAnchorOffset: number;
  /** The end is cut this many characters after the anchor. */
  maxTrailingLength: number;
}

const LEADING_CONTEXT_LENGTH = 12;
const ELLIPSIS = '…';
/** Line breaks and repeated spaces: "\r\n  ". */
const WHITESPACE_RUN = /\s+/g;
/** The first word and the space after it, or the second half of a surrogate pair: "…nit SN". */
const PARTIAL_START = /^\S*\s+|^[\udc00-\udfff]/;
/** The last word and the space before it, or the first half of a surrogate pair: "71 fit…". */
const PARTIAL_END = /\s+\S*$|[\ud800-\udbff]$/;

function findExcerptRange(text: string, anchor: MatchRange, options: ExcerptOptions): MatchRange {
  const excerpt = { start: 0, end: text.length };
  if (anchor.start > Math.max(options.maxAnchorOffset, LEADING_CONTEXT_LENGTH)) {
    const context = text.slice(anchor.start - LEADING_CONTEXT_LENGTH, anchor.start);
    excerpt.start = anchor.start - context.replace(PARTIAL_START, '').length;
  }
  if (text.length - anchor.end > options.maxTrailingLength) {
    const context = text.slice(anchor.end, anchor.end + options.maxTrailingLength);
    excerpt.end = anchor.end + context.replace(PARTIAL_END, '').length;
  }
  return excerpt;
}

/** Cuts `text` to one line around a match, and splits it at the ordered `ranges`. */
export function buildExcerpt(
  text: string,
  ranges: readonly MatchRange[],
  options: ExcerptOptions,
): TextSegment[] {
  const anchor = options.anchor ?? ranges[0] ?? { start: 0, end: 0 };
  const excerpt = findExcerptRange(text, anchor, options);
  const segments: TextSegment[] = excerpt.start > 0 ? [{ text: ELLIPSIS, isMatch: false }] : [];
  let offset = excerpt.start;

  function appendSegment(segmentEnd: number, isMatch: boolean): void {
    const end = Math.min(segmentEnd, excerpt.end);
    if (end > offset) {
      segments.push({ text: text.slice(offset, end).replace(WHITESPACE_RUN, ' '), isMatch });
      offset = end;
    }
  }

  for (const range of ranges) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(excerpt.end, false);
  return excerpt.end < text.length ? [...segments, { text: ELLIPSIS, isMatch: false }] : segments;
}
