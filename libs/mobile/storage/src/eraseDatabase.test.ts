import { createWasmDatabase } from '../../../../dev/fakes/core/wasmDatabase';
import { createFakeOutcomes } from '../../../../dev/fakes/fakeOutcomes';
import { buildCard, buildDraft } from '../../../../test/builders';
import { eraseDatabase } from './eraseDatabase';
import { createStorage } from './storage';

const CONTENT = 'zanzibar';

async function createFilledDatabase() {
  const connection = new globalThis.sqlite.oo1.DB(':memory:');
  const database = createWasmDatabase(connection, createFakeOutcomes());
  const storage = createStorage(database);
  await storage.openStorage();
  await storage.runTransaction(async ({ cardRepository, draftRepository }) => {
    await cardRepository.upsertCard(
      buildCard({ title: CONTENT, notes: `${CONTENT} `.repeat(2_000) }),
    );
    await draftRepository.upsertDraft(buildDraft({ title: CONTENT }));
  });
  return { connection, database, storage };
}

it('leaves no content in the tables, the search index or free pages', async () => {
  const { connection, database } = await createFilledDatabase();

  await eraseDatabase(database);

  const fileBytes = Buffer.from(globalThis.sqlite.capi.sqlite3_js_db_export(connection));
  expect(fileBytes.includes(CONTENT)).toBe(false);
});

it('leaves the schema of a new installation', async () => {
  const { database } = await createFilledDatabase();
  const expectedSchema = await database.executeSql('SELECT sql FROM sqlite_schema ORDER BY name');

  await eraseDatabase(database);

  expect(await database.executeSql('SELECT sql FROM sqlite_schema ORDER BY name')).toEqual(
    expectedSchema,
  );
});

it('enforces foreign keys afterwards', async () => {
  const { database } = await createFilledDatabase();

  await eraseDatabase(database);

  expect(await database.executeSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('keeps every row when the erasure fails before its commit', async () => {
  const { database, storage } = await createFilledDatabase();

  const erasure = eraseDatabase({
    executeSql: (sql) =>
      sql === 'COMMIT' ? Promise.reject(new Error('disk I/O error')) : database.executeSql(sql),
  });

  await expect(erasure).rejects.toThrow('disk I/O error');
  expect(await storage.cardRepository.listCardSummaries()).toHaveLength(1);
});
