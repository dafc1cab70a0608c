import type { Field } from '../cards/card';
import type { CalendarDate } from '../dates/calendarDate';
import { findAmountRanges } from './findAmountRanges';
import { findDateRanges, listDateReadings } from './findDateRanges';
import { findLiteralRanges } from './findLiteralRanges';
import { findMrzRanges } from './findMrzRanges';
import { omitRanges } from './omitRanges';
import { toLiteral } from './toLiteral';

/** A shorter value, such as the size "32", occurs in unrelated text too often. */
const MIN_LITERAL_LENGTH = 4;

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

export function collectSensitiveValues(sensitiveFields: Field[]): SensitiveValues {
  const texts = listValues(sensitiveFields.filter((field) => field.type !== 'money'));
  return {
    literals: texts.map(toLiteral),
    // A text field can hold a date of birth too.
    dates: texts.flatMap(listDateReadings),
    amounts: listValues(sensitiveFields.filter((field) => field.type === 'money')),
  };
}

export function redactText(text: string, values: SensitiveValues): string {
  // Few texts repeat a value, so cheap tests come first. Every written form of an amount has its
  // integer digits, and every form of a date has the last two digits of its year.
  const textLiteral = toLiteral(text);
  const amounts = values.amounts.filter((amount) =>
    textLiteral.includes(String(parseInt(amount, 10))),
  );
  const dates = values.dates.filter((date) => textLiteral.includes(date.slice(2, 4)));
  const literals = [...values.literals, ...amounts.map(toLiteral)].filter(
    (literal) => literal.length >= MIN_LITERAL_LENGTH && textLiteral.includes(literal),
  );
  return omitRanges(text, [
    ...findLiteralRanges(text, literals),
    ...findDateRanges(text, dates),
    ...amounts.flatMap((amount) => findAmountRanges(text, amount)),
    ...findMrzRanges(text),
  ]);
}
