import type { TextRow } from '../layout/groupRows';

const US_STATE_CODES = [
  'AL AK AZ AR CA CO CT DE DC FL GA HI IL IN IA KS KY LA ME MD MA MI MN MS MO',
  'MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY',
].flatMap((line) => line.split(' '));

/** The end of "Springfield, IL 62701". Idaho is absent because "ID 12345" is usually a label. */
const US_CITY_LINE = new RegExp(
  String.raw`[A-Za-z]{3}[,. ]{1,2}(?:${US_STATE_CODES.join('|')})[,. ]{0,2}\d{5}(?:-\d{4})?$`,
);
/** "GB" in "en-GB" and "TW" in "zh-Hant-TW". */
const REGION_SUBTAG = /^[a-z]{2,3}(?:-[A-Z][a-z]{3})?-([A-Z]{2}|\d{3})(?:-|$)/;

export function findRegion(locale: string): string | undefined {
  return REGION_SUBTAG.exec(locale)?.[1];
}

export function hasUsAddress(rows: readonly TextRow[]): boolean {
  return rows.some((row) => row.cells.some((cell) => US_CITY_LINE.test(cell.text)));
}
