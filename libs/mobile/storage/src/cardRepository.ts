import { cardSchema, type Card, type CardSummary } from '@holdall/domain';
import type { SqlDatabase, SqlValue } from '@holdall/services';
import {
  CARD_COLUMNS,
  decodeCardRow,
  decodeSummary,
  encodeFields,
  SUMMARY_JSON,
  type CardRow,
  type SummaryTuple,
} from './cardRows';
import { indexCards } from './searchIndex';

export interface CardRepository {
  /** Includes tombstones. */
  listCardSummaries(): Promise<CardSummary[]>;
  /** Includes tombstones, notes and scanned text, in insertion order. */
  listCards(): Promise<Card[]>;
  findCard(cardId: string): Promise<Card | undefined>;
  /** Rejects when no card has `cardId`. */
  getCard(cardId: string): Promise<Card>;
  /**
   * Rejects a `card` that cardSchema rejects, because no backup could hold it. Also updates the
   * search index, in several statements; call it in a transaction.
   */
  upsertCard(card: Card): Promise<void>;
  /** A faster upsertCard for many `cards`, which must be validated and have distinct ids. */
  upsertCards(cards: readonly Card[]): Promise<void>;
  setDeletedAt(cardId: string, deletedAt: string | undefined): Promise<void>;
  setIsIndexed(cardIds: string[], isIndexed: boolean): Promise<void>;
  moveCardsToCategory(sourceCategoryId: string, targetCategoryId: string): Promise<void>;
  /** Also deletes the rows that reference the cards. */
  deleteCards(cardIds: string[]): Promise<void>;
}

/** FTS5 writes a segment per statement, while tokenizing a batch blocks the JavaScript thread. */
const WRITE_BATCH_SIZE = 500;

// Every result cell is a separate call between SQLite and JavaScript, so launch reads one cell.
const SELECT_SUMMARIES = `
  SELECT concat('[', group_concat(${SUMMARY_JSON}), ']') AS summaries_json FROM cards`;

const SELECT_CARDS = `SELECT ${CARD_COLUMNS} FROM cards JOIN card_texts ON card_id = id`;

/** Returns "(?, ?), (?, ?)" for two rows of two values. */
function buildPlaceholders(rows: SqlValue[][]): string {
  return rows.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
}

async function writeSummaryRows(database: SqlDatabase, cards: Card[]): Promise<void> {
  const rows = cards.map((card) => [
    card.id,
    card.title,
    card.categoryId,
    card.templateId ?? null,
    card.packItemId ?? null,
    Number(card.isIndexed),
    card.createdAt,
    card.updatedAt,
    card.deletedAt ?? null,
    encodeFields(card.fields),
  ]);
  // INSERT OR REPLACE would delete a row first, and cascade to its reminders and attachments.
  await database.executeSql(
    `INSERT INTO cards (id, title, category_id, template_id, pack_item_id, is_indexed,
       created_at, updated_at, deleted_at, fields_json)
     VALUES ${buildPlaceholders(rows)}
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title,
       category_id = excluded.category_id,
       template_id = excluded.template_id,
       pack_item_id = excluded.pack_item_id,
       is_indexed = excluded.is_indexed,
       created_at = excluded.created_at,
       updated_at = excluded.updated_at,
       deleted_at = excluded.deleted_at,
       fields_json = excluded.fields_json`,
    rows.flat(),
  );
}

async function writeTextRows(database: SqlDatabase, cards: Card[]): Promise<void> {
  const rows = cards.map((card) => [card.id, card.notes, card.scannedText]);
  await database.executeSql(
    `INSERT OR REPLACE INTO card_texts (card_id, notes, scanned_text)
     VALUES ${buildPlaceholders(rows)}`,
    rows.flat(),
  );
}

async function upsertCards(database: SqlDatabase, cards: readonly Card[]): Promise<void> {
  for (let start = 0; start < cards.length; start += WRITE_BATCH_SIZE) {
    const batch = cards.slice(start, start + WRITE_BATCH_SIZE);
    await writeSummaryRows(database, batch);
    await writeTextRows(database, batch);
    await indexCards(database, batch);
  }
}

export function createCardRepository(database: SqlDatabase): CardRepository {
  async function findCard(cardId: string): Promise<Card | undefined> {
    const [row] = await database.executeSql<CardRow>(`${SELECT_CARDS} WHERE id = ?`, [cardId]);
    return row && decodeCardRow(row);
  }

  return {
    async listCardSummaries() {
      const rows = await database.executeSql<{ summaries_json: string }>(SELECT_SUMMARIES);
      return rows
        .flatMap((row) => JSON.parse(row.summaries_json) as SummaryTuple[])
        .map(decodeSummary);
    },

    async listCards() {
      const rows = await database.executeSql<CardRow>(`${SELECT_CARDS} ORDER BY row_id`);
      return rows.map(decodeCardRow);
    },

    findCard,

    async getCard(cardId) {
      const card = await findCard(cardId);
      if (!card) {
        throw new Error(`No card with cardId ${cardId}`);
      }
      return card;
    },

    upsertCard: async (card) => upsertCards(database, [cardSchema.parse(card)]),

    upsertCards: (cards) => upsertCards(database, cards),

    async setDeletedAt(cardId, deletedAt) {
      await database.executeSql('UPDATE cards SET deleted_at = ? WHERE id = ?', [
        deletedAt ?? null,
        cardId,
      ]);
    },

    async setIsIndexed(cardIds, isIndexed) {
      await database.executeSql(
        'UPDATE cards SET is_indexed = ? WHERE id IN (SELECT value FROM json_each(?))',
        [Number(isIndexed), JSON.stringify(cardIds)],
      );
    },

    async moveCardsToCategory(sourceCategoryId, targetCategoryId) {
      await database.executeSql('UPDATE cards SET category_id = ? WHERE category_id = ?', [
        targetCategoryId,
        sourceCategoryId,
      ]);
    },

    async deleteCards(cardIds) {
      await database.executeSql('DELETE FROM cards WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(cardIds),
      ]);
    },
  };
}
