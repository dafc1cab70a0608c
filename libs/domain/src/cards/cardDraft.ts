import { z } from 'zod';
import { attachmentSchema, type Attachment } from '../attachments/attachment';
import type { CardTemplate } from '../templates/cardTemplate';
import {
  draftFieldSchema,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type CardContent,
  type Field,
} from './card';
import { OTHER_CATEGORY } from './categories';
import { createField, formatFieldInput, parseFieldInput } from './fields';

const COPY_SUFFIX = ' (copy)';

/** An unsaved card. `id` is the card's id, and field values are input text. */
export const cardDraftSchema = z.object({
  id: z.string(),
  title: z.string(),
  categoryId: z.string(),
  templateId: z.string().optional(),
  fields: z.array(draftFieldSchema),
  notes: z.string(),
  attachments: z.array(attachmentSchema),
});

export type CardDraft = z.infer<typeof cardDraftSchema>;

/** Validates a draft and converts its field values from input text to the stored format. */
export function buildCardFormSchema(locale: string): z.ZodType<CardDraft, CardDraft> {
  const fieldInputSchema = draftFieldSchema.transform((field, context) => {
    const result = parseFieldInput(field.type, field.value, locale);
    if (!result.ok) {
      context.addIssue({ code: 'custom', path: ['value'], message: result.reason });
      return z.NEVER;
    }
    return { ...field, value: result.value };
  });
  return cardDraftSchema.extend({
    title: z
      .string()
      .trim()
      .min(1, 'Give this card a title')
      .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
    fields: z.array(fieldInputSchema),
    notes: z.string().max(MAX_NOTES_LENGTH, 'Notes hold at most 20,000 characters'),
  });
}

export function createBlankDraft(id: string): CardDraft {
  return { id, title: '', categoryId: OTHER_CATEGORY.id, fields: [], notes: '', attachments: [] };
}

export function createTemplateDraft(
  id: string,
  template: CardTemplate,
  defaultCurrency: string,
): CardDraft {
  return {
    ...createBlankDraft(id),
    title: template.titleExample === undefined ? template.name : '',
    categoryId: template.categoryId,
    templateId: template.id,
    fields: template.fields.map((definition) => createField(definition, defaultCurrency)),
  };
}

export function toCardDraft(
  card: CardContent,
  attachments: Attachment[],
  locale: string,
): CardDraft {
  const { id, title, categoryId, templateId, notes } = card;
  const fields = card.fields.map((field) => ({ ...field, value: formatFieldInput(field, locale) }));
  return { id, title, categoryId, templateId, fields, notes, attachments };
}

function duplicateField({ previousValues, ...field }: Field): Field {
  return field.type === 'serial' ? { ...field, value: '' } : field;
}

/** The copy has no serial values, renewal history or attachments. */
export function createDuplicateDraft(id: string, card: CardContent, locale: string): CardDraft {
  const suffixedTitle = card.title + COPY_SUFFIX;
  const title = suffixedTitle.length <= MAX_TITLE_LENGTH ? suffixedTitle : card.title;
  return toCardDraft({ ...card, id, title, fields: card.fields.map(duplicateField) }, [], locale);
}
