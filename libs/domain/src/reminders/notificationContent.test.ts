import { buildKeyDateField } from '../../../../test/builders';
import { buildPassport, buildReminder } from '../../../../test/reminders';
import type { Card } from '../cards/card';
import { buildNotificationPayload } from './notificationContent';
import { getCurrentOccurrence } from './occurrences';

function buildPayload(card: Card, leadDays = 14) {
  const reminder = buildReminder(card, { leadDays });
  return buildNotificationPayload(card, reminder, getCurrentOccurrence(reminder), 'en-GB');
}

it.each([
  ['2027-01-29', 14, 'Expires 29 Jan, in 14 days'],
  ['2027-01-29', 0, 'Expires 29 Jan, today'],
  ['2031-03-01', 270, 'Expires 1 Mar 2031, in 8 months'],
  ['2027-01-02', 14, 'Expired 2 Jan'],
])('describes %s with %i lead days as of the fire date', (expiryDate, leadDays, expectedBody) => {
  expect(buildPayload(buildPassport(expiryDate), leadDays).body).toBe(expectedBody);
});

it('states neither a sensitive key date nor the time until it', () => {
  const card = buildPassport(undefined, {
    fields: [buildKeyDateField('2027-01-29', { isSensitive: true })],
  });

  expect(buildPayload(card).body).toBe('You asked to be reminded about this card.');
});

it('omits a sensitive value that the title repeats', () => {
  expect(buildPayload(buildPassport(undefined, { title: 'Passport x482-1907k' })).title).toBe(
    'Passport [omitted]',
  );
});
