import { findRegion } from '../text/findRegion';

type DecimalSeparator = '.' | ',';

// Intl ignores the region of a pair that it has no data for, such as en-BR or de-US.
const DECIMAL_COMMA_REGIONS = new Set(
  `AL AM AO AR AT AZ BA BE BG BO BR BY CL CO CR CZ DE DK DZ EC EE ES FI FR GE GR HR HU ID IS IT KZ LT
  LU LV MA MD ME MK NL NO PL PT PY RO RS RU SE SI SK TN TR UA UY UZ VE VN`.split(/\s+/),
);
const DECIMAL_POINT_REGIONS = new Set(
  'AE AU CH CN GB HK IE IL IN JP KE KR MX MY NG NZ PH PK SG TH TW US'.split(' '),
);

// Constructing an Intl formatter crosses into native code on Hermes.
const separatorCache = new Map<string, DecimalSeparator>();

function detectDecimalSeparator(locale: string): DecimalSeparator {
  const region = findRegion(locale) ?? '';
  if (DECIMAL_COMMA_REGIONS.has(region)) {
    return ',';
  }
  if (DECIMAL_POINT_REGIONS.has(region)) {
    return '.';
  }
  // Hermes on iOS has no NumberFormat.formatToParts.
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export function getDecimalSeparator(locale: string): DecimalSeparator {
  const separator = separatorCache.get(locale) ?? detectDecimalSeparator(locale);
  separatorCache.set(locale, separator);
  return separator;
}
