import type { CardSummary, Field } from '../cards/card';
import { OMISSION_MARKER } from './omitRanges';
import { collectSensitiveValues, redactText, type SensitiveValues } from './redactText';

/** The parts of a card that may leave the app. */
interface RedactedCard {
  title: string;
  /**
   * The fields that are not sensitive, without `options` and `previousValues`. A date or amount
   * that repeats a sensitive value becomes a text field, and is no longer a key date.
   */
  fields: Field[];
  notes: string;
  /** The labels of the sensitive fields that have a value. */
  omittedLabels: string[];
}

function redactField({ options, previousValues, ...field }: Field, values: SensitiveValues): Field {
  const label = redactText(field.label, values);
  // A date can only repeat a date: a PIN or price of 2027 must not remove the dates in 2027.
  const value = redactText(
    field.value,
    field.type === 'date' ? { dates: values.dates, literals: [], amounts: [] } : values,
  );
  const hasStoredFormat = field.type === 'date' || field.type === 'money';
  if (hasStoredFormat && value !== field.value) {
    return { ...field, label, type: 'text', value: OMISSION_MARKER, isKeyDate: false };
  }
  return { ...field, label, value };
}

/** Every text that leaves the app, except in an export or a backup, derives from this result. */
export function redactCard(card: CardSummary & { notes?: string }): RedactedCard {
  const sensitiveFields = card.fields.filter((field) => field.isSensitive);
  const values = collectSensitiveValues(sensitiveFields);
  return {
    title: redactText(card.title, values),
    fields: card.fields
      .filter((field) => !field.isSensitive)
      .map((field) => redactField(field, values)),
    notes: redactText(card.notes ?? '', values),
    omittedLabels: sensitiveFields
      .filter((field) => field.value !== '')
      .map((field) => redactText(field.label, values)),
  };
}
