import { buildField, buildKeyDateField } from '../../../../test/builders';
import { buildPassport, buildReminder } from '../../../../test/reminders';
import {
  applyRenewal,
  buildRenewalFormSchema,
  findRenewableNumberField,
  suggestRenewalDate,
} from './renewal';

const RENEWAL = { fieldKey: 'expiryDate', date: '2037-01-29', number: '' };

it.each([
  ['the term of the template', 'passport', buildKeyDateField('2027-01-29'), '2037-01-29'],
  [
    'the previous term',
    undefined,
    buildKeyDateField('2027-01-29', { previousValues: ['2026-07-29'] }),
    '2027-07-29',
  ],
  [
    'a previous term that is shorter than the term of the template',
    'subscription',
    buildKeyDateField('2027-01-29', { previousValues: ['2026-12-29'] }),
    '2027-02-28',
  ],
  ['a year by default', undefined, buildKeyDateField('2027-01-29'), '2028-01-29'],
  [
    'a term from today after a long lapse',
    undefined,
    buildKeyDateField('2020-05-01'),
    '2028-01-09',
  ],
])('suggests %s', (_description, templateId, field, expectedDate) => {
  expect(suggestRenewalDate({ templateId }, field, [], '2027-01-09')).toBe(expectedDate);
});

it.each([
  ['fired', '2027-01-29', '2027-02-28'],
  ['fired', '2027-04-29', '2027-05-29'],
  ['scheduled', '2027-01-29', '2027-02-28'],
  ['scheduled', '2027-04-29', '2027-04-29'],
] as const)('with a monthly reminder %s for %s suggests %s', (state, dueDate, expectedDate) => {
  const card = buildPassport('2027-01-29');
  const reminder = { ...buildReminder(card, { repeat: 'monthly' }), state, dueDate };

  expect(suggestRenewalDate(card, card.fields[1], [reminder], '2027-01-09')).toBe(expectedDate);
});

it('keeps earlier dates, latest first', () => {
  const fields = [buildKeyDateField('2027-01-29', { previousValues: ['2017-01-29'] })];

  expect(applyRenewal({ fields }, RENEWAL)).toMatchObject([
    { value: '2037-01-29', previousValues: ['2027-01-29', '2017-01-29'] },
  ]);
});

it('keeps an earlier number in its sensitive field', () => {
  const [numberField] = applyRenewal(buildPassport(), { ...RENEWAL, number: 'Y5500123' });

  expect(numberField).toMatchObject({
    value: 'Y5500123',
    previousValues: ['X4821907K'],
    isSensitive: true,
  });
});

it.each(['', 'X4821907K'])('leaves the number field unchanged for the input "%s"', (number) => {
  const card = buildPassport();

  expect(applyRenewal(card, { ...RENEWAL, number })[0]).toBe(card.fields[0]);
});

it('does not offer to renew a phone number', () => {
  expect(
    findRenewableNumberField({ fields: [buildField({ label: 'Phone number' })] }),
  ).toBeUndefined();
});

it('rejects a date that is not after the current one', () => {
  const schema = buildRenewalFormSchema(buildPassport(), 'en-GB');

  const result = schema.safeParse({
    fieldKey: 'expiryDate',
    dateText: '29/01/2027',
    numberText: '',
  });

  expect(result.error.issues).toMatchObject([
    { path: ['dateText'], message: 'Choose a date after 29 Jan 2027' },
  ]);
});
