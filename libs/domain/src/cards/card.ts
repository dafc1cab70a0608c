import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { hasDuplicate } from '../hasDuplicate';

export const MAX_TITLE_LENGTH = 120;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_FIELD_VALUE_LENGTH = 2_000;

export const FIELD_TYPES = ['text', 'number', 'date', 'money', 'choice', 'serial'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** "1299.50" */
const STORED_AMOUNT = /^\d+\.\d{2}$/;
/** "NOK" */
const CURRENCY_CODE = /^[A-Z]{3}$/;

function hasStoredValueFormat({ type, value }: { type: FieldType; value: string }): boolean {
  if (type === 'date' && value !== '') {
    return calendarDateSchema.safeParse(value).success;
  }
  return type !== 'money' || value === '' || STORED_AMOUNT.test(value);
}

/** The shape of a field, with any text as its value. */
export const draftFieldSchema = z.object({
  key: z.string().min(1),
  label: z.string().max(MAX_LABEL_LENGTH),
  type: z.enum(FIELD_TYPES),
  value: z.string(),
  currency: z.string().regex(CURRENCY_CODE).optional(),
  isSensitive: z.boolean(),
  isKeyDate: z.boolean(),
  required: z.boolean(),
  options: z.array(z.string()).optional(),
  isSensitivitySetByUser: z.boolean().optional(),
  /** Values that Renew replaced, latest first. They share the field's sensitivity. */
  previousValues: z.array(z.string()).optional(),
});

/** A stored value is empty, or `YYYY-MM-DD` for a date and a two-place decimal for money. */
export const fieldSchema = draftFieldSchema.refine(hasStoredValueFormat);

export const cardSchema = z.object({
  id: z.guid(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  categoryId: z.string().min(1),
  templateId: z.string().optional(),
  packItemId: z.string().optional(),
  fields: z.array(fieldSchema).refine((fields) => !hasDuplicate(fields, 'key')),
  notes: z.string().max(MAX_NOTES_LENGTH),
  scannedText: z.string(),
  isIndexed: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().optional(),
});

export type Field = z.infer<typeof fieldSchema>;
export type Card = z.infer<typeof cardSchema>;

/** The part of a card that launch loads and the store holds. */
export type CardSummary = Omit<Card, 'notes' | 'scannedText'>;

/** The part of a card that the user edits, with field values in their stored format. */
export type CardContent = Pick<
  Card,
  'id' | 'title' | 'categoryId' | 'templateId' | 'fields' | 'notes'
>;

export function toCardSummary({ notes, scannedText, ...summary }: Card): CardSummary {
  return summary;
}
