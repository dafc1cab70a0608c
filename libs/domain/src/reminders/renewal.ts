import { z } from 'zod';
import type { CardSummary, Field } from '../cards/card';
import { parseFieldInput } from '../cards/fields';
import { addCalendarMonths, type CalendarDate } from '../dates/calendarDate';
import { formatLocalizedDate } from '../dates/formatDate';
import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import type { ParseResult } from '../parseResult';
import { findTemplate } from '../templates';
import { findDateField } from './describeReminder';
import {
  countCalendarMonthsBetween,
  findRepeatDateAfter,
  getCurrentOccurrence,
  getReminderRule,
} from './occurrences';
import type { Reminder } from './reminder';

const DEFAULT_TERM_MONTHS = 12;
/** "Policy number", "Permit no."; not "Phone number". */
const DOCUMENT_NUMBER_LABEL = /^(?!.*(phone|mobile|contact)).*\b(number|no\.)/i;

const renewalFormValuesSchema = z.object({
  fieldKey: z.string(),
  dateText: z.string(),
  numberText: z.string(),
});

export type RenewalFormValues = z.infer<typeof renewalFormValuesSchema>;

export interface Renewal {
  fieldKey: string;
  date: CalendarDate;
  /** The new value of the field that findRenewableNumberField returns. Empty keeps the old one. */
  number: string;
}

export function findRenewableNumberField({
  fields,
}: Pick<CardSummary, 'fields'>): Field | undefined {
  return (
    fields.find(({ type }) => type === 'serial') ??
    fields.find(
      ({ type, label }) =>
        (type === 'text' || type === 'number') && DOCUMENT_NUMBER_LABEL.test(label),
    )
  );
}

/** The shorter of the template's term and the previous one: a late suggestion would skip a date. */
function getTermMonths(card: Pick<CardSummary, 'templateId'>, field: Field): number {
  const templateTermMonths = findTemplate(card.templateId)?.termMonths;
  const previousDate = field.previousValues?.[0] ?? field.value;
  const previousTermMonths = countCalendarMonthsBetween(previousDate, field.value);
  return previousTermMonths > 0
    ? Math.min(previousTermMonths, templateTermMonths ?? Infinity)
    : (templateTermMonths ?? DEFAULT_TERM_MONTHS);
}

/** Returns the first date of a repeating `reminder` that is after its field's and not announced. */
function findNextSeriesDate(reminder: Reminder): CalendarDate | undefined {
  const rule = getReminderRule(reminder);
  const { dueDate } = getCurrentOccurrence(reminder);
  return reminder.state === 'scheduled' && dueDate > rule.anchorDate
    ? dueDate
    : findRepeatDateAfter(rule, dueDate);
}

/**
 * Returns one term after the field's date, or after `today` when that would have passed too. A
 * repeating reminder of the field sets the term, because a later date would skip its repeats.
 */
export function suggestRenewalDate(
  card: Pick<CardSummary, 'templateId'>,
  field: Field,
  cardReminders: readonly Reminder[],
  today: CalendarDate,
): CalendarDate {
  const [seriesDate] = cardReminders
    .filter(({ fieldKey }) => fieldKey === field.key)
    .flatMap((reminder) => findNextSeriesDate(reminder) ?? [])
    .sort();
  if (seriesDate !== undefined) {
    return seriesDate;
  }
  const termMonths = getTermMonths(card, field);
  const date = addCalendarMonths(field.value, termMonths);
  return date > today ? date : addCalendarMonths(today, termMonths);
}

function parseRenewalDate(text: string, field: Field | undefined, locale: string): ParseResult {
  const result = parseLocalizedDate(text, locale);
  return result.ok && field && result.value <= field.value
    ? { ok: false, reason: `Choose a date after ${formatLocalizedDate(field.value, locale)}` }
    : result;
}

export function buildRenewalFormSchema(
  card: Pick<CardSummary, 'fields'>,
  locale: string,
): z.ZodType<Renewal, RenewalFormValues> {
  const numberType = findRenewableNumberField(card)?.type ?? 'text';
  return renewalFormValuesSchema.transform(({ fieldKey, dateText, numberText }, context) => {
    const date = parseRenewalDate(dateText, findDateField(card, fieldKey), locale);
    const number = parseFieldInput(numberType, numberText, locale);
    if (!date.ok) {
      context.addIssue({ code: 'custom', path: ['dateText'], message: date.reason });
    }
    if (!number.ok) {
      context.addIssue({ code: 'custom', path: ['numberText'], message: number.reason });
    }
    return date.ok && number.ok ? { fieldKey, date: date.value, number: number.value } : z.NEVER;
  });
}

function replaceFieldValue(field: Field, value: string): Field {
  if (value === '' || value === field.value) {
    return field;
  }
  // Nothing is dropped, because redaction needs every earlier number.
  const previousValues =
    field.value === '' ? field.previousValues : [field.value, ...(field.previousValues ?? [])];
  return { ...field, value, previousValues };
}

/** Returns the card's fields with the new values, and the replaced ones in `previousValues`. */
export function applyRenewal(card: Pick<CardSummary, 'fields'>, renewal: Renewal): Field[] {
  const numberField = findRenewableNumberField(card);
  return card.fields.map((field) => {
    if (field.key === renewal.fieldKey) {
      return replaceFieldValue(field, renewal.date);
    }
    return field === numberField ? replaceFieldValue(field, renewal.number) : field;
  });
}
