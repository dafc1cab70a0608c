import { formatLocalizedDate, type DateStyle } from '../dates/formatDate';
import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import { formatAmount, formatAmountInput } from '../money/formatAmount';
import { parseLocalizedAmount } from '../money/parseLocalizedAmount';
import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/normalizeDigits';
import { MAX_FIELD_VALUE_LENGTH, type Field, type FieldType } from './card';
import { isSensitiveByDefault } from './sensitivity';

export type FieldDefinition = Pick<Field, 'key' | 'label' | 'type'> & Partial<Field>;

/** Digits with an optional sign and separators: "-18", "10,5", "0091 2345-6". */
const NUMBER_TEXT = /^[+\-−(]?[.,]?\d[\d.,'’ ()/-]*$/;

/** `definition.isSensitive` can add sensitivity to the default, never remove it. */
export function createField(definition: FieldDefinition, defaultCurrency: string): Field {
  return {
    value: '',
    isKeyDate: false,
    required: false,
    ...(definition.type === 'money' && { currency: defaultCurrency }),
    ...definition,
    isSensitive: definition.isSensitive === true || isSensitiveByDefault(definition),
  };
}

/** Sensitivity follows the new label unless the user or a template has set it. */
export function renameField(field: Field, label: string): Field {
  const isSetByTemplate = field.isSensitive && !isSensitiveByDefault(field);
  if (field.isSensitivitySetByUser || isSetByTemplate) {
    return { ...field, label };
  }
  return { ...field, label, isSensitive: isSensitiveByDefault({ label, type: field.type }) };
}

/** Converts input text to the stored format of `type`. Empty text is valid for every type. */
export function parseFieldInput(type: FieldType, text: string, locale: string): ParseResult {
  const value = text.trim();
  if (value === '') {
    return { ok: true, value };
  }
  if (value.length > MAX_FIELD_VALUE_LENGTH) {
    return { ok: false, reason: 'Use at most 2,000 characters. Longer text fits in Notes' };
  }
  if (type === 'date') {
    return parseLocalizedDate(value, locale);
  }
  if (type === 'money') {
    return parseLocalizedAmount(value, locale);
  }
  if (type === 'number' && !NUMBER_TEXT.test(normalizeDigits(value))) {
    return { ok: false, reason: 'Enter a number in digits' };
  }
  return { ok: true, value };
}

/** Converts a stored value to input text; the inverse of parseFieldInput. */
export function formatFieldInput(
  { type, value }: Pick<Field, 'type' | 'value'>,
  locale: string,
): string {
  return type === 'money'
    ? formatAmountInput(value, locale)
    : formatFieldValue({ type, value }, locale);
}

/** Formats a stored value for display. */
export function formatFieldValue(
  { type, value, currency }: Pick<Field, 'type' | 'value' | 'currency'>,
  locale: string,
  dateStyle: DateStyle = 'medium',
): string {
  if (value === '') {
    return value;
  }
  if (type === 'date') {
    return formatLocalizedDate(value, locale, dateStyle);
  }
  return type === 'money' ? formatAmount(value, currency, locale) : value;
}

export function setFieldSensitivity(field: Field, isSensitive: boolean): Field {
  return { ...field, isSensitive, isSensitivitySetByUser: true };
}
