import { createTemplateDraft, findPackItemId, getTemplate, type Card } from '@holdall/domain';
import { buildCard } from './builders';

/** Builds a card as the editor saves it. `values` are stored values by field key. */
export function buildTemplateCard(
  templateId: string,
  values: Record<string, string> = {},
  overrides: Partial<Card> = {},
): Card {
  const template = getTemplate(templateId);
  const { fields } = createTemplateDraft(templateId, template, 'GBP');
  return buildCard({
    title: template.name,
    categoryId: template.categoryId,
    templateId,
    packItemId: findPackItemId(templateId),
    fields: fields.map((field) => ({ ...field, value: values[field.key] ?? '' })),
    ...overrides,
  });
}

export function buildCompletePassport(overrides: Partial<Card> = {}): Card {
  return buildTemplateCard(
    'passport',
    { documentNumber: 'X4821907K', expiryDate: '2031-03-01' },
    overrides,
  );
}
