import type { Field, FieldType } from '../cards/card';
import { formatFieldInput, parseFieldInput } from '../cards/fields';

/** The caption before a printed value: "Serial No: " in "Serial No: HW26-558201". */
const PRINTED_CAPTION = /^[^:\d]{3,40}:\s*(?=\S)/;
/** A caption without a colon. It counts only before a value that is complete without it. */
const BARE_CAPTIONS: Partial<Record<FieldType, RegExp>> = {
  /** "Valid until " before "18 October 2027" or "18/10/27". */
  date: /^\D+\s(?=\d+(?:[./-]\w+[./-]|\w* \D{3,} )\d)/,
  /** "TOTAL " before "£45.99". */
  money: /^[^\d−–-]+\s(?=\S*\d[.,]\d\d\b)/,
  /** "S/N ", "Serial No. " or "Policy number ". */
  serial: /^(?:s\/n|\D+ (?:no|number))\.?\s+/i,
};
/** The full stop that dictation puts after "3 March 2030". */
const TRAILING_FULL_STOP = /\.$/;
/** A line break with its surrounding spaces: " \n". */
const LINE_BREAK = /\s*\n\s*/g;

export function joinIntoLine(text: string): string {
  return text.trim().replace(LINE_BREAK, ' ');
}

/** Continues `value` with `text`. `separator` is left out after white space. */
export function appendText(value: string, text: string, separator: ' ' | '\n'): string {
  const needsSeparator = value !== '' && text !== '' && value === value.trimEnd();
  return needsSeparator ? value + separator + text : value + text;
}

/**
 * Returns the input text of `field` after `text` is dictated or scanned into it. Free text is
 * appended. Any other value is replaced, through the parser that typed text passes.
 */
export function insertCapturedText(
  field: Pick<Field, 'type' | 'value'>,
  text: string,
  locale: string,
): string {
  const { type, value } = field;
  if (type === 'text' || text.trim() === '') {
    return appendText(value, text.trim(), ' ');
  }
  const line = joinIntoLine(text).replace(PRINTED_CAPTION, '').replace(TRAILING_FULL_STOP, '');
  const bareCaption = BARE_CAPTIONS[type];
  const result = parseFieldInput(type, bareCaption ? line.replace(bareCaption, '') : line, locale);
  return result.ok ? formatFieldInput({ type, value: result.value }, locale) : line;
}
