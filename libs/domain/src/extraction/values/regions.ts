import { hasMatchingRow, type TextRow } from '../layout/groupRows';

const US_STATE_CODES = [
  'AL AK AZ AR CA CO CT DE DC FL GA HI IL IN IA KS KY LA ME MD MA MI MN MS MO',
  'MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY',
].flatMap((line) => line.split(' '));

/** The end of "Springfield, IL 62701". Idaho is absent because "ID 12345" is usually a label. */
const US_CITY_LINE = new RegExp(
  String.raw`[A-Za-z]{3}[,. ]{1,2}(?:${US_STATE_CODES.join('|')})[,. ]{0,2}\d{5}(?:-\d{4})?$`,
);
/** Taxes and tax numbers of one region that uses the dollar sign: "hst", "abn 26". */
const REGIONAL_TAX_TERMS = {
  CA: /(?<![a-z])(?:hst|qst|tvq)(?![a-z])/,
  AU: /(?<![a-z])abn:? ?\d\d/,
  MX: /(?<![a-z])rfc:? ?[a-z]{3,4}-?\d{6}/,
  AR: /(?<![a-z])cuit\D{0,8}\d\d-\d{8}/,
};

export function hasUsAddress(rows: readonly TextRow[]): boolean {
  return rows.some((row) => row.cells.some((cell) => US_CITY_LINE.test(cell.text)));
}

/** Returns the region that a document's own address or taxes point to. */
export function findDocumentRegion(rows: readonly TextRow[]): string | undefined {
  return hasUsAddress(rows)
    ? 'US'
    : Object.entries(REGIONAL_TAX_TERMS).find(([, term]) => hasMatchingRow(rows, term))?.[0];
}
