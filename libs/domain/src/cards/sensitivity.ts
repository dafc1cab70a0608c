import { foldText } from '../text/foldText';
import type { FieldType } from './card';

/** Matches anywhere in a folded label: "policyholder", "date of birth". */
const SENSITIVE_PHRASE =
  /number|policy|passport|licen[cs]e|serial|account|password|passcode|date[\s_-]*of[\s_-]*birth/;
const SENSITIVE_TOKENS = new Set(['id', 'no.', '#', 'iban', 'vin', 'imei', 'ssn', 'pin']);
/** "no." with its point, "#", or a run of letters: "order no.7" has "order" and "no.". */
const LABEL_TOKEN = /no\.|#|\p{L}+/gu;
/** The boundary in "customerId". */
const LOWER_TO_UPPER_BOUNDARY = /(\p{Ll})(\p{Lu})/gu;
/** The boundary in "PINCode". */
const ACRONYM_TO_WORD_BOUNDARY = /(\p{Lu})(\p{Lu}\p{Ll})/gu;

function tokenizeLabel(label: string): string[] {
  return foldText(label).match(LABEL_TOKEN) ?? [];
}

export function isSensitiveByDefault({ label, type }: { label: string; type: FieldType }): boolean {
  if (type === 'serial' || type === 'money' || SENSITIVE_PHRASE.test(foldText(label))) {
    return true;
  }
  const splitLabel = label
    .replace(LOWER_TO_UPPER_BOUNDARY, '$1 $2')
    .replace(ACRONYM_TO_WORD_BOUNDARY, '$1 $2');
  // The unsplit label covers mixed-case spellings such as "iBAN".
  const tokens = [...tokenizeLabel(label), ...tokenizeLabel(splitLabel)];
  return tokens.some((token) => SENSITIVE_TOKENS.has(token));
}
