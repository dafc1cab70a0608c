import {
  buildCard,
  buildDraft,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { buildCardFormSchema, createDuplicateDraft } from './cardDraft';

const schema = buildCardFormSchema('en-GB');

it.each([
  ['a blank title', { title: '  ' }, 'Give this card a title'],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, 'Use at most 120 characters'],
  [
    'notes of 20,001 characters',
    { notes: 'a'.repeat(20_001) },
    'Notes hold at most 20,000 characters',
  ],
])('rejects %s', (_description, overrides, message) => {
  expect(schema.safeParse(buildDraft(overrides)).error?.issues).toMatchObject([{ message }]);
});

it('accepts a title and notes of the maximum length', () => {
  expect(
    schema.safeParse(buildDraft({ title: 'a'.repeat(120), notes: 'a'.repeat(20_000) })).success,
  ).toBe(true);
});

it('accepts an empty required field', () => {
  expect(
    schema.safeParse(buildDraft({ fields: [buildKeyDateField('', { required: true })] })).success,
  ).toBe(true);
});

it('leaves serial values out of a duplicate', () => {
  const card = buildCard({
    fields: [buildField({ value: 'DW-600' }), buildSerialField('SN-4471')],
  });

  const draft = createDuplicateDraft('copy', card, 'en-GB');

  expect(draft.fields.map((field) => field.value)).toEqual(['DW-600', '']);
});

it('leaves renewal history out of a duplicate', () => {
  const card = buildCard({
    fields: [buildSerialField('SN-4471', { previousValues: ['SN-1000'] })],
  });

  expect(createDuplicateDraft('copy', card, 'en-GB').fields[0].previousValues).toBeUndefined();
});
