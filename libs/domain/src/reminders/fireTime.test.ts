import { setTimeZone } from '../../../../test/timeZone';
import { computeFireTime } from './fireTime';

beforeEach(() => setTimeZone('Europe/London'));

it.each([
  [14, '2027-03-27T09:00:00.000Z'],
  [13, '2027-03-28T08:00:00.000Z'],
  [0, '2027-04-10T08:00:00.000Z'],
])('fires at 09:00 local time across daylight saving with %i lead days', (leadDays, fireAt) => {
  const now = new Date('2027-01-09T10:00Z');

  expect(computeFireTime({ keyDate: '2027-04-10', leadDays, now })).toEqual({
    fireAt,
    isLate: false,
  });
});

it.each([
  ['2027-01-09T08:59Z', '2027-01-09T09:00:00.000Z'],
  ['2027-01-09T09:00Z', '2027-01-10T09:00:00.000Z'],
  ['2027-01-09T23:59Z', '2027-01-10T09:00:00.000Z'],
])('fires a late reminder set at %s at the next 09:00', (now, fireAt) => {
  const result = computeFireTime({ keyDate: '2027-01-29', leadDays: 30, now: new Date(now) });

  expect(result).toEqual({ fireAt, isLate: true });
});

it('is not late before 09:00 on the fire date', () => {
  const result = computeFireTime({
    keyDate: '2027-01-10',
    leadDays: 1,
    now: new Date('2027-01-09T08:00Z'),
  });

  expect(result).toEqual({ fireAt: '2027-01-09T09:00:00.000Z', isLate: false });
});

it.each([-1, 366, 1.5, NaN])('rejects leadDays %d', (leadDays) => {
  expect(() => computeFireTime({ keyDate: '2027-04-10', leadDays, now: new Date(0) })).toThrow(
    `leadDays ${leadDays}`,
  );
});

it('rejects a keyDate that is not a calendar date', () => {
  expect(() => computeFireTime({ keyDate: '2027-02-30', leadDays: 1, now: new Date(0) })).toThrow(
    'keyDate "2027-02-30"',
  );
});
