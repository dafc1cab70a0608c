import { CURRENCY_CODES } from '../../money/currencies';
import { findRegion } from '../../text/findRegion';
import { createDetail, type ExtractedDetail } from '../extraction';
import { hasMatchingRow } from '../layout/groupRows';
import type { ParsedDocument } from '../parseDocument';
import { findDocumentRegion, hasUsAddress } from '../values/regions';

/** Codes that are also words or abbreviations on receipts. */
const AMBIGUOUS_CODES = new Set(
  'ALL AMD BAM BBD BHD BOB CAD COP CRC CUP GEL KGS MAD MOP PEN RON RUB SAR SCR SOS TOP TRY'.split(
    ' ',
  ),
);

/** Folded signs, abbreviations and codes that name one currency. */
const CURRENCY_BY_MARKER = new Map([
  ...CURRENCY_CODES.filter((code) => !AMBIGUOUS_CODES.has(code)).map(
    (code) => [code.toLowerCase(), code] as const,
  ),
  ...Object.entries({
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₪': 'ILS',
    '฿': 'THB',
    '₱': 'PHP',
    '₫': 'VND',
    円: 'JPY',
    us$: 'USD',
    a$: 'AUD',
    au$: 'AUD',
    ca$: 'CAD',
    mx$: 'MXN',
    s$: 'SGD',
    r$: 'BRL',
    hk$: 'HKD',
    nz$: 'NZD',
    cad: 'CAD',
    rm: 'MYR',
    rp: 'IDR',
    zl: 'PLN',
    kc: 'CZK',
  }),
]);

/** Markers that several currencies share, by region. `default` applies elsewhere. */
const REGIONAL_CURRENCIES = new Map<string, Record<string, string> & { default: string }>([
  [
    '$',
    {
      default: 'USD',
      US: 'USD',
      CA: 'CAD',
      AU: 'AUD',
      NZ: 'NZD',
      SG: 'SGD',
      HK: 'HKD',
      MX: 'MXN',
      AR: 'ARS',
      CL: 'CLP',
      CO: 'COP',
    },
  ],
  ['kr', { default: 'SEK', SE: 'SEK', NO: 'NOK', DK: 'DKK', IS: 'ISK' }],
  ['¥', { default: 'JPY', JP: 'JPY', CN: 'CNY' }],
  ['rs', { default: 'INR', IN: 'INR', PK: 'PKR', LK: 'LKR', NP: 'NPR' }],
]);

/** A prefixed dollar sign, a word, or a currency sign: "us$", "eur", "£". */
const MARKER_TOKEN = /(?:us|au?|ca|mx|s|r|hk|nz)\$|[a-z]+|[$€£¥₹₩₺₪฿₱₫円]/g;
/** A row with an amount, or with nothing but a marker: "12.50", "1250", "eur". */
const AMOUNT_OR_COLUMN_HEADING = /\d[.,€]?\d\d|^\S+$/;
/** A tax or a tax number: "btw", "p.iva". */
const EURO_AREA_TAX_TERM = /(?<![a-z])(?:btw|mwst|ust|tva|p\. ?iva|cif|nif)(?![a-z])/;
/** "12,50" */
const DECIMAL_COMMA = /\d,\d\d(?![\d,])/;

function listMarkers(foldedText: string): string[] {
  const tokens = foldedText.match(MARKER_TOKEN) ?? [];
  return tokens.filter((token) => CURRENCY_BY_MARKER.has(token) || REGIONAL_CURRENCIES.has(token));
}

export function hasCurrencyMarker(foldedText: string): boolean {
  return listMarkers(foldedText).length > 0;
}

/** Returns each marker with its first line, most frequent first. */
function rankMarkers({ rows }: ParsedDocument): { marker: string; lineIndex: number }[] {
  const entries = new Map<string, { marker: string; lineIndex: number; count: number }>();
  const cells = rows
    .filter((row) => AMOUNT_OR_COLUMN_HEADING.test(row.foldedText))
    .flatMap((row) => row.cells);
  for (const { foldedText, lineIndex } of cells) {
    for (const marker of listMarkers(foldedText)) {
      const entry = entries.get(marker) ?? { marker, lineIndex, count: 0 };
      entries.set(marker, { ...entry, count: entry.count + 1 });
    }
  }
  return [...entries.values()].sort((first, second) => second.count - first.count);
}

/** Without a result, a receipt from abroad would be saved in the user's default currency. */
function inferUnprintedCurrency({ rows }: ParsedDocument): ExtractedDetail | undefined {
  if (hasUsAddress(rows)) {
    return createDetail('USD', false, []);
  }
  const isFromEuroArea =
    hasMatchingRow(rows, EURO_AREA_TAX_TERM) && hasMatchingRow(rows, DECIMAL_COMMA);
  return isFromEuroArea ? createDetail('EUR', false, []) : undefined;
}

export function findCurrency(document: ParsedDocument): ExtractedDetail | undefined {
  const markers = rankMarkers(document);
  const [best] = markers;
  if (!best) {
    return inferUnprintedCurrency(document);
  }
  const printedCodes = markers.flatMap(({ marker }) => CURRENCY_BY_MARKER.get(marker) ?? []);
  const codeByRegion = REGIONAL_CURRENCIES.get(best.marker);
  if (!codeByRegion) {
    return printedCodes[0] === undefined ? undefined : createDetail(printedCodes[0], true, [best]);
  }
  const region = findDocumentRegion(document.rows) ?? findRegion(document.locale);
  const code =
    printedCodes.find((printedCode) => Object.values(codeByRegion).includes(printedCode)) ??
    codeByRegion[region ?? ''];
  return createDetail(code ?? codeByRegion.default, code !== undefined, [best]);
}
