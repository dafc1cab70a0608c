import { formatAmount } from './formatAmount';

it.each([
  ['1299.50', 'GBP', '£1,299.50'],
  ['90.00', 'GBP', '£90.00'],
  ['1280.00', 'JPY', 'JP¥1,280'],
  ['1280.50', 'JPY', 'JP¥1,280.50'],
  ['7.00', undefined, '7.00'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency, 'en-GB')).toBe(expected);
});
