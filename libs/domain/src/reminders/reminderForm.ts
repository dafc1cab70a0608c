import { z } from 'zod';
import type { CardSummary } from '../cards/card';
import { formatLocalizedDate, type DateContext } from '../dates/formatDate';
import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/normalizeDigits';
import { findDateField } from './describeReminder';
import type { ReminderRule } from './occurrences';
import { MAX_LEAD_DAYS, MAX_REPEAT_INTERVAL, reminderSchema } from './reminder';

/** The `fieldKey` form value of a reminder with a date of its own. No field has an empty key. */
export const OWN_DATE_KEY = '';

/** "14" */
const UNSIGNED_INTEGER = /^\d+$/;

const reminderFormValuesSchema = z.object({
  fieldKey: z.string(),
  leadDaysText: z.string(),
  dateText: z.string(),
  repeat: reminderSchema.shape.repeat,
  intervalText: z.string(),
});

export type ReminderFormValues = z.infer<typeof reminderFormValuesSchema>;

function parseInteger(text: string, minimum: number, maximum: number): ParseResult {
  const value = normalizeDigits(text.trim());
  return UNSIGNED_INTEGER.test(value) && Number(value) >= minimum && Number(value) <= maximum
    ? { ok: true, value }
    : { ok: false, reason: `Enter a whole number from ${minimum} to ${maximum}` };
}

function parseOwnDate(
  { dateText, repeat }: ReminderFormValues,
  { today, locale }: DateContext,
): ParseResult {
  const result = parseLocalizedDate(dateText, locale);
  return result.ok && repeat === 'none' && result.value < today
    ? { ok: false, reason: 'Choose a date that hasn’t passed' }
    : result;
}

/** Validates the inputs that apply to the selected date and repeat, and converts them to a rule. */
export function buildReminderFormSchema(
  card: Pick<CardSummary, 'fields'>,
  dateContext: DateContext,
): z.ZodType<ReminderRule, ReminderFormValues> {
  return reminderFormValuesSchema.transform((values, context) => {
    function unwrapResult(inputName: keyof ReminderFormValues, result: ParseResult): string {
      if (result.ok) {
        return result.value;
      }
      context.addIssue({ code: 'custom', path: [inputName], message: result.reason });
      return z.NEVER;
    }

    const field = findDateField(card, values.fieldKey);
    const leadDays = parseInteger(values.leadDaysText, 0, MAX_LEAD_DAYS);
    const interval = parseInteger(values.intervalText, 1, MAX_REPEAT_INTERVAL);
    return {
      fieldKey: field?.key,
      anchorDate: field?.value ?? unwrapResult('dateText', parseOwnDate(values, dateContext)),
      leadDays: field ? Number(unwrapResult('leadDaysText', leadDays)) : 0,
      repeat: values.repeat,
      repeatInterval: values.repeat === 'none' ? 1 : Number(unwrapResult('intervalText', interval)),
    };
  });
}

export function toReminderFormValues(rule: ReminderRule, locale: string): ReminderFormValues {
  return {
    fieldKey: rule.fieldKey ?? OWN_DATE_KEY,
    leadDaysText: String(rule.leadDays),
    dateText: rule.fieldKey === undefined ? formatLocalizedDate(rule.anchorDate, locale) : '',
    repeat: rule.repeat,
    intervalText: String(rule.repeatInterval),
  };
}
