import { setTimeZone } from '../../../../test/timeZone';
import { addCalendarMonths, countDaysBetween, getLocalDate, toLocalInstant } from './calendarDate';
import { formatLocalizedDate, formatInstant } from './formatDate';

it('shows a date picked in Los Angeles unchanged in Auckland', () => {
  setTimeZone('America/Los_Angeles');
  const date = getLocalDate(new Date('2031-03-02T07:30:00Z'));

  setTimeZone('Pacific/Auckland');

  expect(formatLocalizedDate(date, 'en-GB')).toBe('1 Mar 2031');
});

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati', 'America/Santiago'])(
  'converts a date to an instant and back in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(getLocalDate(toLocalInstant('2027-09-05'))).toBe('2027-09-05');
  },
);

it('counts whole days across a daylight saving change', () => {
  setTimeZone('Europe/London');

  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('clamps added months to the end of a shorter month', () => {
  expect(addCalendarMonths('2028-02-29', 12)).toBe('2029-02-28');
});

it.each([
  ['2027-01-09T09:12:00Z', 'en-GB', 'today, 09:12'],
  ['2027-01-08T21:04:00Z', 'en-US', 'yesterday, 9:04 PM'],
  ['2026-12-24T18:00:00Z', 'en-GB', '24 Dec 2026, 18:00'],
])('formats %s in %s as "%s"', (instant, locale, expected) => {
  setTimeZone('Europe/London');

  expect(formatInstant(instant, { today: '2027-01-09', locale })).toBe(expected);
});
