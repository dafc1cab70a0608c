import {
  buildCard,
  buildCards,
  buildDraft,
  buildField,
  buildKeyDateField,
} from '../../../../../test/builders';
import { searchTitles } from '../../../../../test/searchTitles';
import { launchStore } from '../../../../../test/testDevice';
import { deleteCard, purgeCards, saveCard, undoCardDeletion } from '../cards';
import { searchCards } from './searchCards';
import { selectFilteredCards } from './searchSelectors';

describe('ranking', () => {
  it('orders whole title words, title prefixes, fields, then notes', async () => {
    const { store } = await launchStore({
      cards: [
        buildCard({ title: 'Family car' }),
        buildCard({ title: 'Carpet' }),
        buildCard({ title: 'Insurance', fields: [buildField({ value: 'Car' })] }),
        buildCard({ title: 'Keys', notes: 'Car, car and car' }),
      ],
    });

    expect(await searchTitles(store, 'car')).toEqual(['Family car', 'Carpet', 'Insurance', 'Keys']);
  });

  it('puts a title with one of the words before a field with both', async () => {
    const { store } = await launchStore({
      cards: [
        buildCard({ title: 'Shoes', notes: 'For Leo' }),
        buildCard({ title: 'Ideas', fields: [buildField({ value: 'Shoes for Leo' })] }),
      ],
    });

    expect(await searchTitles(store, 'leo shoes')).toEqual(['Shoes', 'Ideas']);
  });

  it('puts the newest card first within a rank', async () => {
    const { store } = await launchStore({ cards: buildCards(3) });

    expect(await searchTitles(store, 'card')).toEqual(['Card 3', 'Card 2', 'Card 1']);
  });
});

describe('filters', () => {
  function buildDatedCard(title: string, ...dates: string[]) {
    const fields = dates.map((date) => buildKeyDateField(date, { key: date }));
    return buildCard({ title, fields, notes: 'Ours' });
  }
  const cards = [
    buildCard({ title: 'Undated', categoryId: 'ids', notes: 'Ours' }),
    buildDatedCard('Yesterday', '2027-01-08'),
    buildDatedCard('Lapsed and distant', '2027-01-01', '2028-01-01'),
    buildDatedCard('31 days', '2027-02-09'),
    buildDatedCard('30 days', '2027-02-08'),
    { ...buildDatedCard('Today', '2027-01-09'), categoryId: 'ids' },
  ];

  describe.each([
    [{ categoryId: 'ids' }, ['Today', 'Undated']],
    [{ hasDate: true }, ['Today', '30 days', '31 days', 'Lapsed and distant', 'Yesterday']],
    [{ isExpiringSoon: true }, ['Today', '30 days']],
    [{ categoryId: 'home', hasDate: true, isExpiringSoon: true }, ['30 days']],
  ])('%j', (filters, expectedTitles) => {
    it('narrows the results of a query', async () => {
      const { store } = await launchStore({ cards });

      expect(await searchTitles(store, 'ours', filters)).toEqual(expectedTitles);
    });

    it('lists cards without a query', async () => {
      const { store } = await launchStore({ cards });

      const filteredCards = selectFilteredCards(store.getState(), filters);

      expect(filteredCards.map((card) => card.title)).toEqual(expectedTitles);
    });
  });

  it('find a card that ranks below the first page', async () => {
    const lastCard = buildCard({ title: 'Voucher', categoryId: 'gifts', notes: 'Gift card' });
    const { store } = await launchStore({ cards: [lastCard, ...buildCards(60)] });

    expect(await searchTitles(store, 'card', { categoryId: 'gifts' })).toEqual(['Voucher']);
  });
});

describe('paging', () => {
  it.each([
    { cardCount: 50, pageCount: 1, expected: [50, false] },
    { cardCount: 51, pageCount: 1, expected: [50, true] },
    { cardCount: 51, pageCount: 2, expected: [51, false] },
  ])('cuts $cardCount matches at page $pageCount', async ({ cardCount, pageCount, expected }) => {
    const { store } = await launchStore({ cards: buildCards(cardCount) });

    const { cards, hasMore } = await store.dispatch(searchCards({ query: 'card', pageCount }));

    expect([cards.length, hasMore]).toEqual(expected);
  });
});

describe('the index', () => {
  const card = buildCard({ title: 'Dishwasher', fields: [buildKeyDateField('2027-01-20')] });

  it('has the new text of an edited card', async () => {
    const { store } = await launchStore({ cards: [card] });

    await store.dispatch(saveCard(buildDraft({ id: card.id, title: 'Oven' })));

    expect(await searchTitles(store, 'oven')).toEqual(['Oven']);
  });

  it('drops the old text of an edited card', async () => {
    const { store } = await launchStore({ cards: [card] });

    await store.dispatch(saveCard(buildDraft({ id: card.id, title: 'Oven' })));

    expect(await searchTitles(store, 'dish')).toEqual([]);
  });

  it('drops a removed key date', async () => {
    const { store } = await launchStore({ cards: [card] });

    await store.dispatch(saveCard(buildDraft({ id: card.id, fields: [] })));

    expect(await searchTitles(store, 'dish', { hasDate: true })).toEqual([]);
  });

  it('is unchanged when the transaction of an edit fails', async () => {
    const { store } = await launchStore({ cards: [card] });

    const edit = store.dispatch((_dispatch, _getState, { runTransaction }) =>
      runTransaction(async ({ cardRepository }) => {
        await cardRepository.upsertCard({ ...card, title: 'Oven' });
        throw new Error('Injected failure');
      }),
    );

    await expect(edit).rejects.toThrow('Injected failure');
    expect(await searchTitles(store, 'dish')).toEqual(['Dishwasher']);
  });

  it('has every card of a write that spans several batches', async () => {
    const { store } = await launchStore({
      seedRows: ({ cardRepository }) => cardRepository.upsertCards(buildCards(1_001)),
    });

    const { cards } = await store.dispatch(searchCards({ query: 'card', pageCount: 21 }));

    expect(cards).toHaveLength(1_001);
  });

  it('omits a tombstone', async () => {
    const { store } = await launchStore({ cards: [card] });

    await store.dispatch(deleteCard(card.id));

    expect(await searchTitles(store, 'dish')).toEqual([]);
  });

  it('has a card again after Undo', async () => {
    const { store } = await launchStore({ cards: [card] });
    await store.dispatch(deleteCard(card.id));

    await store.dispatch(undoCardDeletion(card.id));

    expect(await searchTitles(store, 'dish')).toEqual(['Dishwasher']);
  });

  it('has no entry for a purged card', async () => {
    const { store, fakes } = await launchStore({ cards: [card] });
    await store.dispatch(deleteCard(card.id));

    await store.dispatch(purgeCards([card.id]));

    const rows = await fakes.database.executeSql(`SELECT rowid FROM card_search ('dishwasher')`);
    expect(rows).toEqual([]);
  });

  it('gives none of a purged card’s terms to the card that reuses its row', async () => {
    const { store } = await launchStore({ cards: [card] });
    await store.dispatch(deleteCard(card.id));
    await store.dispatch(purgeCards([card.id]));

    await store.dispatch(saveCard(buildDraft({ title: 'Oven' })));

    expect(await searchTitles(store, 'dish')).toEqual([]);
  });
});
