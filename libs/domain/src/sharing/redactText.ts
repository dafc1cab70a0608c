import type { Field } from '../cards/card';
import type { CalendarDate } from '../dates/calendarDate';
import { toAlphanumeric } from '../text/toAlphanumeric';
import { findAmountRanges } from './findAmountRanges';
import { findDateRanges, listDateReadings } from './findDateRanges';
import { findLiteralRanges } from './findLiteralRanges';
import { findMrzRanges } from './findMrzRanges';
import { omitRanges } from './omitRanges';

/** A shorter value, such as the size "32", occurs in unrelated text too often. */
const MIN_LITERAL_LENGTH = 4;
/** A shorter part of a value, such as a year or a group of four digits, identifies nothing. */
const MIN_CODE_LENGTH = 6;
/** The spaces and brackets in "QP7710452 (main driver)". */
const PART_SEPARATOR = /[\s,;:()]+/;
/** "7" */
const DIGIT = /\d/;

/** The current and previous values of a card's sensitive fields, in the forms that are matched. */
export interface SensitiveValues {
  literals: string[];
  dates: CalendarDate[];
  amounts: string[];
}

function listValues(fields: Field[]): string[] {
  return fields
    .flatMap((field) => [field.value, ...(field.previousValues ?? [])])
    .filter((value) => value !== '');
}

/** "S/N: QP7710452" gives "snqp7710452", and its code "qp7710452". */
function listLiterals(value: string): string[] {
  const codes = value
    .split(PART_SEPARATOR)
    .map(toAlphanumeric)
    .filter((part) => part.length >= MIN_CODE_LENGTH && DIGIT.test(part));
  return [toAlphanumeric(value), ...codes].filter(
    (literal) => literal.length >= MIN_LITERAL_LENGTH,
  );
}

export function collectSensitiveValues(sensitiveFields: Field[]): SensitiveValues {
  const texts = listValues(sensitiveFields.filter((field) => field.type !== 'money'));
  return {
    literals: texts.flatMap(listLiterals),
    // A text field can hold a date of birth too.
    dates: texts.flatMap(listDateReadings),
    amounts: listValues(sensitiveFields.filter((field) => field.type === 'money')),
  };
}

export function redactText(text: string, values: SensitiveValues): string {
  // Few texts repeat a value, so cheap tests come first. Every written form of an amount has its
  // integer digits, and every form of a date has the last two digits of its year.
  const textLiteral = toAlphanumeric(text);
  const amounts = values.amounts.filter((amount) =>
    textLiteral.includes(String(parseInt(amount, 10))),
  );
  const dates = values.dates.filter((date) => textLiteral.includes(date.slice(2, 4)));
  const literals = values.literals.filter((literal) => textLiteral.includes(literal));
  return omitRanges(text, [
    ...findLiteralRanges(text, literals),
    ...findDateRanges(text, dates),
    ...amounts.flatMap((amount) => findAmountRanges(text, amount)),
    ...findMrzRanges(text),
  ]);
}
