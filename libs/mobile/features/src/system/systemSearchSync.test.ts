import { toCardDraft, type Card } from '@holdall/domain';
import {
  buyPlus,
  deleteAllData,
  deleteCard,
  loadVault,
  restoreDeletedCard,
  saveCard,
  setAppLockEnabled,
  updateSettings,
  type SyncThunk,
} from '@holdall/features';
import { createStorage } from '@holdall/storage';
import { buildCard, buildDraft, buildField } from '../../../../../test/builders';
import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestStore,
} from '../../../../../test/testDevice';

const BRAND = buildField({ key: 'brand', label: 'Brand', value: 'Miele' });
const DISHWASHER = buildCard({ templateId: 'appliance', fields: [BRAND] });

/** "Card 1" has the oldest update. */
function buildCardsInUpdateOrder(cardCount: number) {
  return Array.from({ length: cardCount }, (_, index) =>
    buildCard({ title: `Card ${index + 1}`, updatedAt: new Date(index * 60_000).toISOString() }),
  );
}

async function dispatchAndFlush({ store }: TestStore, thunk: SyncThunk<unknown>) {
  await store.dispatch(thunk);
  await flushPromises();
}

function editDishwasher(app: TestStore, changes: Partial<Card>) {
  return dispatchAndFlush(app, saveCard(toCardDraft({ ...DISHWASHER, ...changes }, [], 'en-GB')));
}

function listTitles({ fakes }: TestStore) {
  return fakes.systemSearch.listEntries().map((entry) => entry.title);
}

describe('membership', () => {
  it('is the 10 most recently updated cards on the free plan', async () => {
    const app = await launchStore({ cards: buildCardsInUpdateOrder(11) });

    expect(listTitles(app)).toHaveLength(10);
    expect(listTitles(app)).not.toContain('Card 1');
  });

  it('loses the oldest card to a new one on the free plan', async () => {
    const app = await launchStore({ cards: buildCardsInUpdateOrder(10) });

    await dispatchAndFlush(app, saveCard(buildDraft({ title: 'Kettle' })));

    expect(listTitles(app)).toContain('Kettle');
    expect(listTitles(app)).not.toContain('Card 1');
  });

  it('is stored in isIndexed', async () => {
    const app = await launchStore({ cards: buildCardsInUpdateOrder(10) });

    await dispatchAndFlush(app, saveCard(buildDraft()));

    const cards = await createStorage(app.fakes.database).cardRepository.listCards();
    expect(cards.filter((card) => !card.isIndexed)).toMatchObject([{ title: 'Card 1' }]);
  });

  it('becomes every card after a purchase', async () => {
    const app = await launchStore({ cards: buildCardsInUpdateOrder(20) });

    await dispatchAndFlush(app, buyPlus());

    expect(listTitles(app)).toHaveLength(20);
  });

  it('stops at the capacity of the platform', async () => {
    const cards = buildCardsInUpdateOrder(20);

    const app = await launchStore({ cards, plan: 'plus', outcomes: { platform: 'android' } });

    expect(listTitles(app)).toHaveLength(13);
  });

  it.each([
    ['the card is deleted', deleteCard(DISHWASHER.id)],
    ['the setting is turned off', updateSettings({ spotlightEnabled: false })],
    ['all data is deleted', deleteAllData()],
  ])('ends when %s', async (_name, thunk) => {
    const app = await launchStore({ cards: [DISHWASHER] });

    await dispatchAndFlush(app, thunk);

    expect(listTitles(app)).toEqual([]);
  });

  it('returns with a card from Recently deleted', async () => {
    const app = await launchStore({
      cards: [{ ...DISHWASHER, deletedAt: '2027-01-08T12:00:00.000Z' }],
    });

    await dispatchAndFlush(app, restoreDeletedCard(DISHWASHER.id));

    expect(listTitles(app)).toEqual(['Dishwasher']);
  });

  it('follows a vault that a restore has replaced', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });
    await createStorage(app.fakes.database).runTransaction(async ({ cardRepository }) => {
      await cardRepository.deleteCards([DISHWASHER.id]);
      await cardRepository.upsertCard(buildCard({ title: 'Boiler', isIndexed: true }));
    });

    await dispatchAndFlush(app, loadVault());

    expect(listTitles(app)).toEqual(['Boiler']);
  });

  it('gains no erased card when Delete all data turns the setting back on', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });
    await dispatchAndFlush(app, updateSettings({ spotlightEnabled: false }));
    app.fakes.systemSearch.takeBatches();

    await dispatchAndFlush(app, deleteAllData());

    expect(app.fakes.systemSearch.takeBatches()).toEqual([]);
  });
});

describe('an entry', () => {
  it('loses a field that becomes sensitive', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });

    await editDishwasher(app, { fields: [{ ...BRAND, isSensitive: true }] });

    expect(app.fakes.systemSearch.listEntries()).toMatchObject([{ description: '' }]);
  });

  it('holds only the title with app lock on', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });

    await dispatchAndFlush(app, setAppLockEnabled(true));

    expect(app.fakes.systemSearch.listEntries()).toMatchObject([
      { title: 'Dishwasher', description: '' },
    ]);
  });
});

describe('writing', () => {
  it('sends a large vault in batches of 100', async () => {
    const { fakes } = await launchStore({ cards: buildCardsInUpdateOrder(250), plan: 'plus' });

    const entryCounts = fakes.systemSearch.takeBatches().map((batch) => batch.entries.length);

    expect(entryCounts.filter((entryCount) => entryCount > 0)).toEqual([100, 100, 50]);
  });

  it('sends one entry for one edit', async () => {
    const app = await launchStore({
      cards: [DISHWASHER, ...buildCardsInUpdateOrder(250)],
      plan: 'plus',
    });
    app.fakes.systemSearch.takeBatches();

    await editDishwasher(app, { title: 'Kitchen dishwasher' });

    expect(app.fakes.systemSearch.takeBatches()).toMatchObject([
      { entries: [{ title: 'Kitchen dishwasher' }], deletedCardIds: [] },
    ]);
  });

  it('sends nothing at a launch when the index is current', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });
    await editDishwasher(app, { title: 'Kitchen dishwasher' });
    app.fakes.systemSearch.takeBatches();

    await relaunchStore(app);

    expect(app.fakes.systemSearch.takeBatches()).toEqual([]);
  });

  it('rebuilds at launch an index that the system has lost', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });
    app.fakes.systemSearch.resetIndex();

    await relaunchStore(app);

    expect(listTitles(app)).toEqual(['Dishwasher']);
  });

  it('applies at launch an edit that the index missed', async () => {
    const app = await launchStore({ cards: [DISHWASHER] });
    app.fakes.outcomes.setOutcome('systemSearch', 'failed');
    await editDishwasher(app, { title: 'Kitchen dishwasher' });
    app.fakes.outcomes.setOutcome('systemSearch', 'working');

    await relaunchStore(app);

    expect(listTitles(app)).toEqual(['Kitchen dishwasher']);
  });
});
