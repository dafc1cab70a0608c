import { foldText } from '../text/foldText';
import { normalizeDigits } from '../text/normalizeDigits';

/** "QP 771-0452" */
const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
/** " -" in "qp -77". */
const NON_ALPHANUMERIC_ASCII = /[^a-z0-9]+/g;
/** Spaces, punctuation, symbols and invisible characters in any script: "、", U+200B. */
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;

/** Keeps the letters and digits, without case or accents: "QP 771-0452" becomes "qp7710452". */
export function toLiteral(text: string): string {
  // Unicode normalisation is the main cost of redacting a whole vault.
  if (PRINTABLE_ASCII_TEXT.test(text)) {
    return text.toLowerCase().replace(NON_ALPHANUMERIC_ASCII, '');
  }
  return foldText(normalizeDigits(text)).replace(NON_ALPHANUMERIC, '');
}
