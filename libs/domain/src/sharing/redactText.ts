import type { Field } from '../cards/card';
import type { CalendarDate } from '../dates/calendarDate';
import { findAmountRanges } from './findAmountRanges';
import { findLiteralRanges, toLiteral } from './findLiteralRanges';
import { findMrzRanges } from './findMrzRanges';
import { findWrittenDates } from './findWrittenDates';
import { omitRanges, type OmittedRange } from './omitRanges';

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

/** Applies to every field type, because a text field can hold a date of birth too. */
function parseAsDates(value: string): CalendarDate[] {
  return findWrittenDates(value)
    .filter(({ start, end }) => start === 0 && end === value.length)
    .flatMap(({ candidates }) => candidates);
}

export function collectSensitiveValues(sensitiveFields: Field[]): SensitiveValues {
  const texts = listValues(sensitiveFields.filter((field) => field.type !== 'money'));
  return {
    literals: texts.map(toLiteral),
    dates: texts.flatMap(parseAsDates),
    amounts: listValues(sensitiveFields.filter((field) => field.type === 'money')),
  };
}

function findDateRanges(text: string, dates: CalendarDate[]): OmittedRange[] {
  if (dates.length === 0) {
    return [];
  }
  return findWrittenDates(text).filter(({ candidates }) =>
    candidates.some((candidate) => dates.includes(candidate)),
  );
}

export function redactText(text: string, { literals, dates, amounts }: SensitiveValues): string {
  if (text === '') {
    return text;
  }
  return omitRanges(text, [
    ...findLiteralRanges(text, [...literals, ...amounts.map(toLiteral)]),
    ...findDateRanges(text, dates),
    ...amounts.flatMap((amount) => findAmountRanges(text, amount)),
    ...findMrzRanges(text),
  ]);
}
