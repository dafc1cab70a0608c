export type DecimalSeparator = '.' | ',';

// Constructing an Intl formatter crosses into native code on Hermes.
const separatorCache = new Map<string, DecimalSeparator>();

function detectDecimalSeparator(locale: string): DecimalSeparator {
  // Hermes on iOS has no NumberFormat.formatToParts.
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export function getDecimalSeparator(locale: string): DecimalSeparator {
  const separator = separatorCache.get(locale) ?? detectDecimalSeparator(locale);
  separatorCache.set(locale, separator);
  return separator;
}
