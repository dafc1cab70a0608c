import type { OmittedRange } from './omitRanges';

/** The shortest machine-readable zone (MRZ) line has 30 characters; recognition can drop a few. */
const MIN_LINE_LENGTH = 24;
const LINE = /.+/g;
/** "P<UTOERIKSSON<<ANNA<MARIA<<<<". Recognition also reads the filler as "«" or "‹". */
const MRZ_CHARACTER_RUN = new RegExp(`[a-z0-9<«‹]{${MIN_LINE_LENGTH}}`, 'i');
/** Fillers that end a value or pad a line: "N<<", "<<<<<". */
const FILLER_SEQUENCE = /[a-z0-9][<«‹]{2}|[<«‹]{5}/i;
/** Birth date, sex and expiry date with check digits, on a line that may have no filler: "7408122F1204159". */
const DATE_SEQUENCE = /\d{7}[mfx<]\d{7}/i;
const WHITESPACE = /\s/g;

function isMrzLine(line: string): boolean {
  const unspacedLine = line.replace(WHITESPACE, '');
  return (
    MRZ_CHARACTER_RUN.test(unspacedLine) &&
    (FILLER_SEQUENCE.test(line) || DATE_SEQUENCE.test(unspacedLine))
  );
}

/** Matches by shape and ignores check digits, because a misread line is still sensitive. */
export function findMrzRanges(text: string): OmittedRange[] {
  if (text.length < MIN_LINE_LENGTH) {
    return [];
  }
  return [...text.matchAll(LINE)]
    .filter(([line]) => isMrzLine(line))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}
