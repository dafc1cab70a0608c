import { extractDetails, type RecognizedLine } from '@holdall/domain';

export const SCAN_CONTEXT = { locale: 'en-GB', today: '2027-01-09', defaultCurrency: 'GBP' };

export const PASSPORT_ZONE = [
  'P<SWELINDQVIST<<LEO<<<<<<<<<<<<<<<<<<<<<<<<<',
  'X5530218C7SWE1706147M3103223<<<<<<<<<<<<<<00',
] as const;

/** Lays out `rows` on a page. A "|" starts a new box, 400 pixels further right. */
export function buildLines(rows: readonly string[]): RecognizedLine[] {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex) => ({
      text,
      frame: { left: columnIndex * 400, top: rowIndex * 30, width: text.length * 8, height: 20 },
    })),
  );
}

export function extractFromRows(rows: readonly string[], locale = 'en-GB') {
  return extractDetails(buildLines(rows), { ...SCAN_CONTEXT, locale });
}

export function extractValues(rows: readonly string[], locale?: string) {
  const { kind, details } = extractFromRows(rows, locale);
  return {
    kind,
    ...Object.fromEntries(Object.entries(details).map(([key, { value }]) => [key, value])),
  };
}
