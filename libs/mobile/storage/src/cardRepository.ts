import { cardSchema, type Card, type CardSummary } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';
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
const INDEX_BATCH_SIZE = 100;

// INSERT OR REPLACE would delete the row first, and cascade to its reminders and attachments.
const UPSERT_CARD = `
  INSERT INTO cards (id, title, category_id, template_id, pack_item_id, is_indexed,
    created_at, updated_at, deleted_at, fields_json)
  VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
  ON CONFLICT (id) DO UPDATE SET title = ?2, category_id = ?3, template_id = ?4, pack_item_id = ?5,
    is_indexed = ?6, created_at = ?7, updated_at = ?8, deleted_at = ?9, fields_json = ?10`;

// Every result cell is a separate call between SQLite and JavaScript, so launch reads one cell.
const SELECT_SUMMARIES = `
  SELECT concat('[', group_concat(${SUMMARY_JSON}), ']') AS summaries_json FROM cards`;

const SELECT_CARDS = `SELECT ${CARD_COLUMNS} FROM cards JOIN card_texts ON card_id = id`;

async function writeCardRows(database: SqlDatabase, card: Card): Promise<void> {
  await database.executeSql(UPSERT_CARD, [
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
  await database.executeSql(
    'INSERT OR REPLACE INTO card_texts (card_id, notes, scanned_text) VALUES (?, ?, ?)',
    [card.id, card.notes, card.scannedText],
  );
}

async function upsertCards(database: SqlDatabase, cards: readonly Card[]): Promise<void> {
  for (let start = 0; start < cards.length; start += INDEX_BATCH_SIZE) {
    const batch = cards.slice(start, start + INDEX_BATCH_SIZE);
    for (const card of batch) {
      await writeCardRows(database, card);
    }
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
