import { findWarrantyEndDate } from './warrantyLength';

it.each([
  ['2 years', '2029-01-09'],
  ['Two years.', '2029-01-09'],
  ['a year', '2028-01-09'],
  ['5-year warranty', '2032-01-09'],
  ['18 months', '2028-07-09'],
  ['for twenty-four months', '2029-01-09'],
  ['1.5 years', '2028-07-09'],
  ['a year and a half', '2028-07-09'],
  ['two and a half years', '2029-07-09'],
  ['6 weeks', '2027-02-20'],
  ['ninety days', '2027-04-09'],
])('adds "%s" to 2027-01-09', (lengthText, expectedDate) => {
  expect(findWarrantyEndDate('2027-01-09', lengthText)).toBe(expectedDate);
});

it('ends a leap-day warranty on the last day of February', () => {
  expect(findWarrantyEndDate('2028-02-29', '1 year')).toBe('2029-02-28');
});

it.each([
  'lifetime',
  '2',
  '0 years',
  '-2 years',
  'two three years',
  '2-3 years',
  '1.5 days',
  '1 year 6 months',
])('does not guess a date from "%s"', (lengthText) => {
  expect(findWarrantyEndDate('2027-01-09', lengthText)).toBeUndefined();
});
