import { z } from 'zod';
import { FIELD_TYPES, MAX_LABEL_LENGTH, type Field } from './card';

/** A label that names a deadline: "Expires", "Valid until", "Return by". */
const DEADLINE_LABEL = /expir|renew|return|warranty|\b(due|ends?|until|next|by|deadline)\b/i;

function parseOptions(optionsText: string): string[] {
  const lines = optionsText.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter((line) => line !== ''))];
}

/** Validates the form that adds or renames a field. `optionsText` has one option per line. */
export const fieldFormSchema = z
  .object({
    label: z
      .string()
      .trim()
      .min(1, 'Give the field a name')
      .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters`),
    type: z.enum(FIELD_TYPES),
    optionsText: z.string(),
  })
  .refine(({ type, optionsText }) => type !== 'choice' || parseOptions(optionsText).length >= 2, {
    path: ['optionsText'],
    message: 'Enter at least two choices, one on each line',
  })
  .transform(({ label, type, optionsText }) => ({
    label,
    type,
    options: type === 'choice' ? parseOptions(optionsText) : undefined,
  }));

export function isKeyDateByDefault({ label, type }: Pick<Field, 'label' | 'type'>): boolean {
  return type === 'date' && DEADLINE_LABEL.test(label);
}
