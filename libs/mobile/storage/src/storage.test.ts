import { buildCard } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/testDevice';
import { createStorage } from './storage';

async function createTestStorage() {
  const { fakes } = await createTestDevice();
  return createStorage(fakes.database);
}

async function writeCardAndFail({ cardRepository }) {
  await cardRepository.upsertCard(buildCard());
  throw new Error('injected failure');
}

it('rolls back a transaction whose task rejects', async () => {
  const storage = await createTestStorage();

  await expect(storage.runTransaction(writeCardAndFail)).rejects.toThrow('injected failure');

  expect(await storage.cardRepository.listCards()).toEqual([]);
});

it('keeps a write that was requested during a transaction that fails', async () => {
  const storage = await createTestStorage();
  const category = { id: 'work', name: 'Work', icon: 'briefcase', builtIn: false };

  await Promise.allSettled([
    storage.runTransaction(writeCardAndFail),
    storage.categoryRepository.upsertCategory(category),
  ]);

  expect(await storage.categoryRepository.listCustomCategories()).toEqual([category]);
});

it('stores text that looks like SQL as text', async () => {
  const storage = await createTestStorage();
  const card = buildCard({ title: `'); DROP TABLE cards; --`, notes: '"?1" 🙂' });

  await storage.runTransaction(({ cardRepository }) => cardRepository.upsertCard(card));

  expect(await storage.cardRepository.findCard(card.id)).toEqual(card);
});

it('configures the connection to need no temporary directory', async () => {
  const memoryTempStore = 2;
  const storage = await createTestStorage();

  await storage.openStorage();

  const rows = await storage.runExclusively((database) => database.executeSql('PRAGMA temp_store'));
  expect(rows).toEqual([{ temp_store: memoryTempStore }]);
});
