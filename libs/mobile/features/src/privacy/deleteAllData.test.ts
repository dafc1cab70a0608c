import { buildCard, buildDraft, buildKeyDateField } from '../../../../../test/builders';
import { flushPromises, launchStore, relaunchStore } from '../../../../../test/testDevice';
import {
  addKeyDateReminder,
  deleteAllData,
  reportFailure,
  selectActiveCards,
  selectDeletedCards,
  selectDiagnosticRecords,
  selectDrafts,
  selectIsAppLockEnabled,
  selectPlan,
  selectSettings,
  setAppLockEnabled,
  storeDraft,
  updateSettings,
} from '../index';

it('deletes the cards', async () => {
  const { store } = await launchStore({ cards: [buildCard()] });

  await store.dispatch(deleteAllData());

  expect(selectActiveCards(store.getState())).toEqual([]);
});

it('deletes recently deleted cards', async () => {
  const { store } = await launchStore({
    cards: [buildCard({ deletedAt: '2027-01-08T12:00:00.000Z' })],
  });

  await store.dispatch(deleteAllData());

  expect(selectDeletedCards(store.getState())).toEqual([]);
});

it('deletes drafts', async () => {
  const { store } = await launchStore();
  await store.dispatch(storeDraft(buildDraft()));

  await store.dispatch(deleteAllData());

  expect(selectDrafts(store.getState())).toEqual([]);
});

it.each(['getDataDirectory', 'getCacheDirectory'] as const)('empties %s()', async (getterName) => {
  const { store, fakes } = await launchStore();
  const directory = fakes.fileSystem[getterName]();
  await fakes.fileSystem.createDirectory(`${directory}/attachments`);
  await fakes.fileSystem.writeBytes(`${directory}/attachments/scan.jpg`, Uint8Array.of(1));

  await store.dispatch(deleteAllData());

  expect(await fakes.fileSystem.listDirectory(directory)).toEqual([]);
});

it('keeps the directory of the key-value store', async () => {
  const { store, fakes } = await launchStore();
  const path = `${fakes.fileSystem.getDataDirectory()}/mmkv`;
  await fakes.fileSystem.createDirectory(path);

  await store.dispatch(deleteAllData());

  expect(await fakes.fileSystem.hasPath(path)).toBe(true);
});

it('cancels notifications', async () => {
  const card = buildCard({ fields: [buildKeyDateField('2027-06-01')] });
  const { store, fakes } = await launchStore({ cards: [card] });
  await store.dispatch(
    addKeyDateReminder({ cardId: card.id, fieldKey: 'expiryDate', leadDays: 30 }),
  );
  await flushPromises();

  await store.dispatch(deleteAllData());
  await flushPromises();

  expect(fakes.notifier.listPendingNotifications()).toEqual([]);
});

it('deletes stored settings', async () => {
  const app = await launchStore();
  app.store.dispatch(updateSettings({ appearance: 'dark' }));

  await app.store.dispatch(deleteAllData());

  const { store } = await relaunchStore(app);
  expect(selectSettings(store.getState()).appearance).toBe('system');
});

it('leaves an empty diagnostic log', async () => {
  const { store } = await launchStore();
  store.dispatch(reportFailure('saveCard', new Error()));

  await store.dispatch(deleteAllData());
  await flushPromises();

  expect(selectDiagnosticRecords(store.getState())).toEqual([]);
});

it('keeps the purchase without asking the store', async () => {
  const app = await launchStore({ plan: 'plus', outcomes: { store: 'unavailable' } });

  await app.store.dispatch(deleteAllData());

  const { store } = await relaunchStore(app);
  expect(selectPlan(store.getState())).toBe('plus');
});

it('turns app lock off', async () => {
  const { store } = await launchStore();
  await store.dispatch(setAppLockEnabled(true));

  await store.dispatch(deleteAllData());

  expect(selectIsAppLockEnabled(store.getState())).toBe(false);
});

it('deletes nothing when app lock is on and the prompt is cancelled', async () => {
  const { store, fakes } = await launchStore({ cards: [buildCard()] });
  await store.dispatch(setAppLockEnabled(true));
  fakes.outcomes.setOutcome('authentication', 'cancelled');

  await store.dispatch(deleteAllData());

  expect(selectActiveCards(store.getState())).toHaveLength(1);
});

it('rejects and shows no erased card when a file cannot be deleted', async () => {
  const { store, fakes } = await launchStore({ cards: [buildCard()] });
  await fakes.fileSystem.createDirectory(`${fakes.fileSystem.getDataDirectory()}/attachments`);
  fakes.fileSystem.deletePath = () => Promise.reject(new Error('EIO'));

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('EIO');

  expect(selectActiveCards(store.getState())).toEqual([]);
});
