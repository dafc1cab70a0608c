import { buildPassport } from '../../../../test/reminders';
import { buildReminderFormSchema, OWN_DATE_KEY, type ReminderFormValues } from './reminderForm';

function parseForm(overrides: Partial<ReminderFormValues>) {
  const schema = buildReminderFormSchema(buildPassport(), { today: '2027-01-09', locale: 'en-GB' });
  return schema.safeParse({
    fieldKey: 'expiryDate',
    leadDaysText: '14',
    dateText: '',
    repeat: 'none',
    intervalText: '1',
    ...overrides,
  });
}

it.each([
  ['0', 0],
  [' 365 ', 365],
  ['１４', 14],
])('reads the lead time "%s"', (leadDaysText, expectedLeadDays) => {
  expect(parseForm({ leadDaysText }).data.leadDays).toBe(expectedLeadDays);
});

it.each(['', '-1', '366', '1.5', '1e2', 'soon'])('rejects the lead time "%s"', (leadDaysText) => {
  expect(parseForm({ leadDaysText }).error.issues).toMatchObject([
    { path: ['leadDaysText'], message: 'Enter a whole number from 0 to 365' },
  ]);
});

it.each(['', '0', '100'])('rejects the repeat interval "%s"', (intervalText) => {
  expect(parseForm({ repeat: 'monthly', intervalText }).error.issues).toMatchObject([
    { path: ['intervalText'] },
  ]);
});

it('ignores the inputs that the form hides', () => {
  const result = parseForm({
    fieldKey: OWN_DATE_KEY,
    dateText: '1/3/27',
    leadDaysText: 'x',
    intervalText: 'x',
  });

  expect(result.data).toEqual({
    anchorDate: '2027-03-01',
    leadDays: 0,
    repeat: 'none',
    repeatInterval: 1,
  });
});

it('rejects a past date of its own', () => {
  const result = parseForm({ fieldKey: OWN_DATE_KEY, dateText: '8 Jan 2027' });

  expect(result.error.issues).toMatchObject([
    { path: ['dateText'], message: 'Choose a date that hasn’t passed' },
  ]);
});

it('accepts a past date as the start of a series', () => {
  expect(
    parseForm({ fieldKey: OWN_DATE_KEY, dateText: '8 Jan 2027', repeat: 'yearly' }).success,
  ).toBe(true);
});
