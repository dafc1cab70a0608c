import { isLimitReached, PLAN_LIMITS } from './limits';

it.each([
  ['cards', 24, false],
  ['cards', 25, true],
  ['cards', 26, true],
  ['reminders', 2, false],
  ['reminders', 3, true],
  ['reminders', 4, true],
  ['packs', 1, false],
  ['packs', 2, true],
  ['packs', 3, true],
  ['systemSearch', 9, false],
  ['systemSearch', 10, true],
  ['systemSearch', 11, true],
] as const)('reports the free %s limit at %i as reached: %s', (limitName, count, expected) => {
  expect(isLimitReached(limitName, 'free', count)).toBe(expected);
});

it.each(['batchCapture', 'backup', 'export'] as const)(
  'withholds %s from the free plan',
  (limitName) => {
    expect(isLimitReached(limitName, 'free')).toBe(true);
  },
);

it.each(Object.keys(PLAN_LIMITS))('sets no %s limit on Plus', (limitName) => {
  expect(isLimitReached(limitName, 'plus', 100_000)).toBe(false);
});
