/** Arabic-Indic and Persian digits: "٣". In both blocks the low four bits are the value. */
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts full-width and Eastern Arabic digits to ASCII, and no-break spaces to U+0020. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(EASTERN_ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
