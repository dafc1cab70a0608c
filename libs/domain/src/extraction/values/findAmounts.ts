import { parseLocalizedAmount } from '../../money/parseLocalizedAmount';
import type { TextCell } from '../layout/groupRows';

export interface AmountMatch {
  /** Hundredths of the currency unit, without a sign, so that sums are exact. */
  cents: number;
  lineIndex: number;
}

/** "1,299.50", "1 299,50", "12 , 50", "12€50" or ".74", but no percentage, rating or date. */
export const DECIMAL_AMOUNT =
  /(?<!\d|\d[.,/])(?:\d{1,3}(?: \d{3}){1,3}[.,]|(?:\d{1,3}(?:[.,'’]\d{2,3}){0,2}[.,'’]\d{3}|\d{1,9})(?: ?[.,] ?|€)|(?<![a-z.])\.)\d\d(?!\d|[.,/:]\d| ?%| ?(?:w|kw|kwh|kg|hz)(?![a-z]))/g;
/** An amount without minor units at the end of a cell: "1,18,000", "60.000", "45,-", "900 kr". */
export const WHOLE_AMOUNT =
  /(?<![\d#*/-]|\d[.,:])(?:\d{1,3}(?:,\d\d){0,2}(?:[.,'’ ]\d{3}){1,3}|[1-9]\d{0,6})(?=(?:[.,:/]-)? ?[^\d\s%]{0,3}$)/g;
/** The end of "12,50" and of "60.000". */
const DECIMAL_COMMA_ENDING = /,\d\d$|\.\d{3}$/;

/** A document's separators are independent of the phone's region, so the text picks the locale. */
function parseCents(text: string): number | undefined {
  const result = parseLocalizedAmount(text, DECIMAL_COMMA_ENDING.test(text) ? 'de-DE' : 'en-GB');
  return result.ok ? Number(result.value.replace('.', '')) : undefined;
}

export function findAmounts(cells: readonly TextCell[], pattern: RegExp): AmountMatch[] {
  return cells.flatMap(({ foldedText, lineIndex }) =>
    (foldedText.match(pattern) ?? [])
      .flatMap((text) => parseCents(text.replaceAll(' ', '')) ?? [])
      .map((cents) => ({ cents, lineIndex })),
  );
}
