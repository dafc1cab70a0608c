import { getDateOrder } from '../../dates/dateOrder';
import { findRegion } from '../../text/findRegion';
import { hasMatchingRow, type TextRow } from '../layout/groupRows';
import { NUMERIC_DATE } from './datePatterns';
import { hasUsAddress } from './regions';

export interface DateOrderInference {
  isMonthFirst: boolean;
  /** False when the order is a guess, or the document and the locale disagree. */
  isSettled: boolean;
}

/** A currency, tax or decimal comma that the United States does not use: "£", "vat", "12,50". */
const DAY_FIRST_MARKER =
  /[£€₹]|(?<![a-z])(?:eur|euro|gbp|chf|rm|rs|vat|[cs]gst|abn|mwst|tva|iva|btw)(?![a-z])|\d,\d\d$/;
/** "$", "sales tax", or a North American phone number: "(555) 010-0199". */
const MONTH_FIRST_MARKER =
  /\$|(?<![a-z])(?:sales ?)?tax(?! ?inv)|(?<!\d)\d{3}[).-] ?\d{3}[.-]\d{4}(?!\d)/;

/** Returns the orders that dates with a number above 12 prove; true stands for month first. */
function listProvenOrders(rows: readonly TextRow[]): boolean[] {
  const orders = rows
    .flatMap((row) => [...row.foldedText.matchAll(NUMERIC_DATE)])
    .map((match) => ({ first: Number(match[1]), second: Number(match[3]) }))
    .filter(
      ({ first, second }) =>
        Math.min(first, second) <= 12 &&
        Math.max(first, second) > 12 &&
        Math.max(first, second) <= 31,
    )
    .map(({ second }) => second > 12);
  return [...new Set(orders)];
}

/** Decides how to read "04/09/2029": by the document's other dates, its origin, then `locale`. */
export function inferDateOrder(rows: readonly TextRow[], locale: string): DateOrderInference {
  const [provenOrder, conflictingOrder] = listProvenOrders(rows);
  if (provenOrder !== undefined && conflictingOrder === undefined) {
    return { isMonthFirst: provenOrder, isSettled: true };
  }
  const localeOrder = findRegion(locale) === undefined ? undefined : getDateOrder(locale);
  if (hasUsAddress(rows)) {
    return { isMonthFirst: true, isSettled: localeOrder !== 'dayFirst' };
  }
  if (hasMatchingRow(rows, DAY_FIRST_MARKER)) {
    return { isMonthFirst: false, isSettled: localeOrder !== 'monthFirst' };
  }
  if (localeOrder === 'dayFirst' || localeOrder === 'monthFirst') {
    return { isMonthFirst: localeOrder === 'monthFirst', isSettled: true };
  }
  return { isMonthFirst: hasMatchingRow(rows, MONTH_FIRST_MARKER), isSettled: false };
}
