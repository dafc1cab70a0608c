import type { Field } from '../cards/card';
import { createTemplateDraft, type CardDraft } from '../cards/cardDraft';
import { isSensitiveByDefault } from '../cards/sensitivity';
import { formatLocalizedDate, type DateContext } from '../dates/formatDate';
import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import { PURCHASE_DATE, WARRANTY_END_DATE } from '../templates/commonFields';
import type { NewCardLink } from './appLink';
import { findWarrantyEndDate } from './warrantyLength';

/** The one field of the `detail` template. The card's title says what it holds. */
const DETAIL_FIELD_KEY = 'detail';

/** Derives the two warranty dates from `length`. A length that cannot be read is kept in notes. */
function resolveWarrantyLength(
  parameters: NewCardLink['parameters'],
  { today, locale }: DateContext,
): NewCardLink['parameters'] {
  const lengthText = parameters.get('length');
  if (lengthText === undefined) {
    return parameters;
  }
  const purchaseText = parameters.get(PURCHASE_DATE.key) ?? formatLocalizedDate(today, locale);
  const purchaseDate = parseLocalizedDate(purchaseText, locale);
  const endDate = purchaseDate.ok ? findWarrantyEndDate(purchaseDate.value, lengthText) : undefined;
  const values = new Map(parameters).set(PURCHASE_DATE.key, purchaseText);
  if (endDate === undefined) {
    return values.set(
      'notes',
      `Warranty length: ${lengthText}\n${values.get('notes') ?? ''}`.trim(),
    );
  }
  return values.set(WARRANTY_END_DATE.key, formatLocalizedDate(endDate, locale));
}

/** Fills a template from the parameters `title`, `notes`, `length` and its own field keys. */
export function buildRequestedDraft(
  cardId: string,
  { template, parameters }: NewCardLink,
  context: DateContext & { currency: string },
): CardDraft {
  const draft = createTemplateDraft(cardId, template, context.currency);
  const values = resolveWarrantyLength(parameters, context);
  const title = values.get('title') ?? draft.title;

  function fillField(field: Field): Field {
    const value = values.get(field.key) ?? field.value;
    const isAllowedValue = field.options?.includes(value) ?? true;
    const hasSensitiveTitle =
      field.key === DETAIL_FIELD_KEY && isSensitiveByDefault({ label: title, type: field.type });
    return {
      ...field,
      value: isAllowedValue ? value : field.value,
      isSensitive: field.isSensitive || hasSensitiveTitle,
    };
  }

  return { ...draft, title, fields: draft.fields.map(fillField), notes: values.get('notes') ?? '' };
}
