import { getTemplate } from '../templates';
import { buildRequestedDraft } from './cardRequest';

function requestDraft(templateId: string, parameters: Record<string, string>) {
  const draft = buildRequestedDraft(
    'card-1',
    {
      type: 'newCard',
      template: getTemplate(templateId),
      parameters: new Map(Object.entries(parameters)),
    },
    { today: '2027-01-09', locale: 'en-GB', currency: 'GBP' },
  );
  return { ...draft, fields: Object.fromEntries(draft.fields.map((field) => [field.key, field])) };
}

it('counts a warranty from the purchase date that the request states', () => {
  const draft = requestDraft('warranty', { purchaseDate: '2026-11-20', length: '1 year' });

  expect(draft.fields.warrantyEndDate?.value).toBe('20 Nov 2027');
});

it('keeps a length that it cannot read in the notes', () => {
  expect(requestDraft('warranty', { length: 'lifetime' }).notes).toBe('Warranty length: lifetime');
});

it.each([
  ['Passport number', true],
  ['Bike lock PIN', true],
  ['Shoe size', false],
])('sets the sensitivity of the detail titled "%s" to %s', (title, expectedSensitivity) => {
  const draft = requestDraft('detail', { title, detail: '4471' });

  expect(draft.fields.detail?.isSensitive).toBe(expectedSensitivity);
});

it('does not let a parameter choose the card id', () => {
  expect(requestDraft('detail', { id: 'card-2' }).id).toBe('card-1');
});
