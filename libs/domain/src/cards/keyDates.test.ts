import { buildCard, buildKeyDateField } from '../../../../test/builders';
import { getDateBadge } from './keyDates';

it.each([
  ['2027-01-08', 'expired', 'Expired'],
  ['2027-01-09', 'expiringSoon', 'Today'],
  ['2027-01-10', 'expiringSoon', '1 day'],
  ['2027-02-08', 'expiringSoon', '30 days'],
  ['2027-02-09', 'upcoming', '31 days'],
  ['2028-06-02', 'upcoming', '16 months'],
  ['2031-03-29', 'upcoming', '4 years'],
])('on 2027-01-09, marks %s as %s with the label "%s"', (date, status, label) => {
  const card = buildCard({ fields: [buildKeyDateField(date)] });

  expect(getDateBadge(card, '2027-01-09')).toEqual({ status, label });
});

it('uses the earliest future key date when another has passed', () => {
  const fields = ['2027-06-01', '2026-12-01', '2027-01-14'].map((date) => buildKeyDateField(date));

  expect(getDateBadge(buildCard({ fields }), '2027-01-09')?.label).toBe('5 days');
});

it('ignores a date that is not a key date', () => {
  const card = buildCard({ fields: [buildKeyDateField('2027-01-14', { isKeyDate: false })] });

  expect(getDateBadge(card, '2027-01-09')).toBeUndefined();
});
