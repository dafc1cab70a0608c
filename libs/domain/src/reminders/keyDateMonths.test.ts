import { buildPassport } from '../../../../test/reminders';
import { groupKeyDatesByMonth } from './keyDateMonths';

it('counts the key dates from today to the end of the twelfth month', () => {
  const cards = [
    '2027-03-30',
    '2027-03-31',
    '2027-05-01',
    '2027-05-31',
    '2028-02-29',
    '2028-03-01',
  ].map((date) => buildPassport(date));

  const months = groupKeyDatesByMonth(cards, '2027-03-31');

  expect(months.map(({ entries }) => entries.length)).toEqual([1, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('names consecutive months when today is the 31st', () => {
  const [, secondMonth] = groupKeyDatesByMonth([], '2027-01-31');

  expect(secondMonth.name).toBe('February 2027');
});
