import { MONTH_NUMBER_BY_NAME } from '../../dates/dateWords';

const MONTH = `(?:${[...MONTH_NUMBER_BY_NAME.keys()].join('|')})(?![a-z])`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|er)?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const GAP = `(?: del? | of |[ ,./'’-]{0,3})`;
/** A date ends before other digits, except a time whose leading space was dropped. */
const END = String.raw`(?=[0-2]?\d:[0-5]\d|(?!\d|:\d|[.,]\d\d(?![\d:])))`;
const YEAR = String.raw`(?:${FULL_YEAR}(?!:\d)|\d\d${END})`;

/** "14/12/2026", "14.12.26". The groups are the first number, the separator and the second. */
export const NUMERIC_DATE = new RegExp(
  String.raw`(?<!\d|\d[/.])(\d{1,2}) ?([/.-]) ?(\d{1,2}) ?\2 ?${YEAR}`,
  'g',
);

/** Patterns over folded text, in order of precedence. */
export const DATE_PATTERNS: readonly RegExp[] = [
  // "2026-12-14"
  new RegExp(String.raw`(?<!\d)${FULL_YEAR}([/.-])\d{1,2}\1\d{1,2}${END}`, 'g'),
  NUMERIC_DATE,
  // "dec 14, 2026", "dec14'26"
  new RegExp(
    String.raw`${MONTH}[ ./-]{0,2}${DAY}(?:${GAP}${FULL_YEAR}|(?:, ?| ?['’])\d\d${END})`,
    'g',
  ),
  // "14 dec 2026", "14 de diciembre de 2026", "03 may/mai 30"
  new RegExp(String.raw`(?<!\d)${DAY}${GAP}${MONTH}(?: ?/ ?${MONTH})?${GAP}${YEAR}`, 'g'),
  // "14/12/2026" directly after another number, and "14 12 2026"
  new RegExp(String.raw`\d\d/\d\d/${YEAR}|(?<!\d)\d\d \d\d ${FULL_YEAR}(?!\d)`, 'g'),
  // "2026年12月14日"
  new RegExp(String.raw`${FULL_YEAR}年 ?\d{1,2}月 ?\d{1,2}日`, 'g'),
];
