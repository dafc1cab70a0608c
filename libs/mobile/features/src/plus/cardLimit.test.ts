import { buildCard, buildCards, buildDraft } from '../../../../../test/builders';
import { flushPromises, launchStore } from '../../../../../test/testDevice';
import { restoreDeletedCard, saveCard, selectActiveCards, undoCardDeletion } from '../cards';

function buildDeletedCard() {
  return buildCard({ deletedAt: '2027-01-08T12:00:00.000Z' });
}

it.each([
  [24, 'saved'],
  [25, 'cardLimitReached'],
  [26, 'cardLimitReached'],
])('answers a new card beside %i free cards with %s', async (cardCount, expected) => {
  const { store } = await launchStore({ cards: buildCards(cardCount) });

  expect(await store.dispatch(saveCard(buildDraft()))).toBe(expected);
});

it.each([
  [24, 'restored'],
  [25, 'cardLimitReached'],
  [26, 'cardLimitReached'],
])(
  'answers a restore of a deleted card beside %i free cards with %s',
  async (cardCount, expected) => {
    const deletedCard = buildDeletedCard();
    const { store } = await launchStore({ cards: [...buildCards(cardCount), deletedCard] });

    expect(await store.dispatch(restoreDeletedCard(deletedCard.id))).toBe(expected);
  },
);

it('gives the last free slot to one of two concurrent saves', async () => {
  const { store } = await launchStore({ cards: buildCards(24) });

  const results = await Promise.all([
    store.dispatch(saveCard(buildDraft())),
    store.dispatch(saveCard(buildDraft())),
  ]);

  expect(results).toEqual(['saved', 'cardLimitReached']);
});

it('saves a 26th card with Plus', async () => {
  const { store } = await launchStore({ cards: buildCards(25), plan: 'plus' });

  expect(await store.dispatch(saveCard(buildDraft()))).toBe('saved');
});

it('does not count a deleted card', async () => {
  const { store } = await launchStore({ cards: [...buildCards(24), buildDeletedCard()] });

  expect(await store.dispatch(saveCard(buildDraft()))).toBe('saved');
});

it('exempts an edit', async () => {
  const cards = buildCards(26);
  const { store } = await launchStore({ cards });

  expect(await store.dispatch(saveCard(buildDraft({ id: cards[0].id })))).toBe('saved');
});

it('exempts Undo', async () => {
  const deletedCard = buildDeletedCard();
  const { store } = await launchStore({ cards: [...buildCards(25), deletedCard] });

  await store.dispatch(undoCardDeletion(deletedCard.id));

  expect(selectActiveCards(store.getState())).toHaveLength(26);
});

it('hides no card after a refund', async () => {
  const { store, fakes } = await launchStore({ cards: buildCards(30), plan: 'plus' });

  fakes.billing.setPurchaseState('none');
  await flushPromises();

  expect(selectActiveCards(store.getState())).toHaveLength(30);
});
