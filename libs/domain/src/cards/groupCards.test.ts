import { buildCard, buildKeyDateField } from '../../../../test/builders';
import { groupCards } from './groupCards';

function buildDatedCards(dates) {
  return dates.map((date) => buildCard({ title: date, fields: [buildKeyDateField(date)] }));
}

function listTitles(cards) {
  return cards.map((card) => card.title);
}

it('orders upcoming cards by ascending key date, from today', () => {
  const { upcoming } = groupCards(
    buildDatedCards(['2027-05-01', '2027-01-08', '2027-01-09']),
    '2027-01-09',
  );

  expect(listTitles(upcoming)).toEqual(['2027-01-09', '2027-05-01']);
});

it('orders expired cards latest first', () => {
  const { expired } = groupCards(buildDatedCards(['2025-01-01', '2027-01-08']), '2027-01-09');

  expect(listTitles(expired)).toEqual(['2027-01-08', '2025-01-01']);
});

it('orders cards without a key date by latest update', () => {
  const cards = [
    buildCard({ title: 'Older', updatedAt: '2027-01-01T00:00:00.000Z' }),
    buildCard({ title: 'Newer', updatedAt: '2027-01-02T00:00:00.000Z' }),
  ];

  expect(listTitles(groupCards(cards, '2027-01-09').undated)).toEqual(['Newer', 'Older']);
});
