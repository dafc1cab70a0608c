import type { SqlDatabase } from '@holdall/services';
import { createAttachmentRepository, type AttachmentRepository } from './attachmentRepository';
import { createBackupRepository, type BackupRepository } from './backupRepository';
import { createCardRepository, type CardRepository } from './cardRepository';
import { createCategoryRepository, type CategoryRepository } from './categoryRepository';
import { createDraftRepository, type DraftRepository } from './draftRepository';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createPackRepository, type PackRepository } from './packRepository';
import { createReminderRepository, type ReminderRepository } from './reminderRepository';
import { createSearchRepository, type SearchRepository } from './searchRepository';
import { createTaskQueue } from './taskQueue';
import { runInTransaction } from './transaction';

export interface Repositories {
  attachmentRepository: AttachmentRepository;
  backupRepository: BackupRepository;
  cardRepository: CardRepository;
  categoryRepository: CategoryRepository;
  draftRepository: DraftRepository;
  packRepository: PackRepository;
  reminderRepository: ReminderRepository;
  searchRepository: SearchRepository;
}

/** Its own repositories queue each statement; use them for reads and single-statement writes. */
export interface Storage extends Repositories {
  openStorage(): Promise<void>;
  /** `task` must use only the repositories that it receives; the outer ones would deadlock. */
  runTransaction<Result>(task: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  /** Runs `task` with sole use of the connection and outside a transaction, as VACUUM requires. */
  runExclusively<Result>(task: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
}

function createRepositories(database: SqlDatabase): Repositories {
  return {
    attachmentRepository: createAttachmentRepository(database),
    backupRepository: createBackupRepository(database),
    cardRepository: createCardRepository(database),
    categoryRepository: createCategoryRepository(database),
    draftRepository: createDraftRepository(database),
    packRepository: createPackRepository(database),
    reminderRepository: createReminderRepository(database),
    searchRepository: createSearchRepository(database),
  };
}

export function createStorage(database: SqlDatabase): Storage {
  // There is one connection, so an unqueued statement would join whichever transaction is open.
  const enqueueTask = createTaskQueue();
  const transactionRepositories = createRepositories(database);
  return {
    ...createRepositories({
      executeSql: (sql, parameters) => enqueueTask(() => database.executeSql(sql, parameters)),
    }),
    openStorage: () => enqueueTask(() => migrateDatabase(database)),
    runTransaction: (task) =>
      enqueueTask(() => runInTransaction(database, () => task(transactionRepositories))),
    runExclusively: (task) => enqueueTask(() => task(database)),
  };
}
