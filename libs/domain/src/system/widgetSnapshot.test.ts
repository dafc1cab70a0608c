import { buildCard, buildKeyDateField } from '../../../../test/builders';
import type { Card } from '../cards/card';
import { groupCards } from '../cards/groupCards';
import { buildWidgetSnapshot } from './widgetSnapshot';

const CONTEXT = { today: '2027-01-09', locale: 'en-GB' };

function buildSnapshot(cards: Card[]) {
  return buildWidgetSnapshot(groupCards(cards, CONTEXT.today).upcoming, CONTEXT);
}

function buildDatedCard(date: string) {
  return buildCard({ title: 'Passport', fields: [buildKeyDateField(date)] });
}

it('gives a row an absolute date and no day count', () => {
  const card = buildDatedCard('2027-01-29');

  expect(buildSnapshot([card]).rows).toEqual([
    { cardId: card.id, title: 'Passport', caption: 'Expires 29 Jan', date: '2027-01-29' },
  ]);
});

it('lists the dates from today on, earliest first', () => {
  const cards = ['2027-03-01', '2027-01-08', '2027-01-09'].map(buildDatedCard);

  const { rows } = buildSnapshot(cards);

  expect(rows.map((row) => row.date)).toEqual(['2027-01-09', '2027-03-01']);
});

it('lists each key date of a card', () => {
  const returnDate = buildKeyDateField('2027-01-13', { key: 'returnDate', label: 'Return by' });
  const card = buildCard({ fields: [buildKeyDateField('2028-06-02'), returnDate] });

  const { rows } = buildSnapshot([card]);

  expect(rows.map((row) => row.caption)).toEqual(['Return by 13 Jan', 'Expires 2 Jun 2028']);
});

it('leaves out a sensitive key date', () => {
  const card = buildCard({ fields: [buildKeyDateField('2027-01-29', { isSensitive: true })] });

  expect(buildSnapshot([card]).rows).toEqual([]);
});

it('holds at most 50 rows', () => {
  const cards = Array.from({ length: 60 }, () => buildDatedCard('2027-01-29'));

  expect(buildSnapshot(cards).rows).toHaveLength(50);
});

it('keeps an earlier date in place of the second dates of other cards', () => {
  const fields = [
    buildKeyDateField('2027-01-13'),
    buildKeyDateField('2030-01-01', { key: 'endDate' }),
  ];
  const cards = Array.from({ length: 30 }, () => buildCard({ fields }));

  const { rows } = buildSnapshot([...cards, buildDatedCard('2027-06-01')]);

  expect(rows[30]?.date).toBe('2027-06-01');
});
