import fc from 'fast-check';
import { buildCard, buildKeyDateField } from '../../../../test/builders';
import { addCalendarDays } from '../dates/calendarDate';
import { groupCards, regroupCards } from './groupCards';

const TODAY = '2027-01-09';

/** Expired, upcoming and undated cards that share key dates and differ in update time. */
const CARD_POOL = Array.from({ length: 14 }, (_, index) =>
  buildCard({
    fields: index < 10 ? [buildKeyDateField(addCalendarDays(TODAY, (index % 5) - 2))] : [],
    updatedAt: new Date(Date.UTC(2026, 0, 1, (index * 5) % 14)).toISOString(),
  }),
);

it('equals a full sort after any change of the cards', () => {
  const cardsArbitrary = fc.oneof(fc.subarray(CARD_POOL), fc.shuffledSubarray(CARD_POOL));

  const property = fc.property(cardsArbitrary, cardsArbitrary, (cards, nextCards) => {
    const previous = { cards, today: TODAY, groups: groupCards(cards, TODAY) };

    expect(regroupCards(previous, nextCards, TODAY)).toEqual(groupCards(nextCards, TODAY));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('moves an unchanged card to the expired group on the day after its date', () => {
  const cards = [buildCard({ fields: [buildKeyDateField(TODAY)] })];
  const previous = { cards, today: TODAY, groups: groupCards(cards, TODAY) };

  const groups = regroupCards(previous, cards, '2027-01-10');

  expect(groups).toEqual({ upcoming: [], expired: cards, undated: [] });
});

it('leaves the previous groups unchanged', () => {
  const cards = [buildCard()];
  const previous = { cards, today: TODAY, groups: groupCards(cards, TODAY) };

  regroupCards(previous, [], TODAY);

  expect(previous.groups.undated).toHaveLength(1);
});
