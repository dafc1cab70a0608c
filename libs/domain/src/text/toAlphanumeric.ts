import { foldText, isAsciiText } from './foldText';
import { normalizeDigits } from './normalizeDigits';

/** " -" in "qp -77". */
const NON_ALPHANUMERIC_ASCII = /[^a-z0-9]+/g;
/** Spaces, punctuation, symbols and invisible characters in any script: "、", U+200B. */
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;

/** Keeps the letters and digits, without case or accents: "QP 771-0452" becomes "qp7710452". */
export function toAlphanumeric(text: string): string {
  // Unicode normalisation is the main cost of redacting a whole vault.
  if (isAsciiText(text)) {
    return text.toLowerCase().replace(NON_ALPHANUMERIC_ASCII, '');
  }
  return foldText(normalizeDigits(text)).replace(NON_ALPHANUMERIC, '');
}
