import type { Card, CardSummary, Field } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

export interface CardRepository {
  /** Includes tombstones. */
  listCardSummaries(): Promise<CardSummary[]>;
  /** Includes tombstones, notes and scanned text. */
  listCards(): Promise<Card[]>;
  findCard(cardId: string): Promise<Card | undefined>;
  /** Runs several statements; call it in a transaction. */
  upsertCard(card: Card): Promise<void>;
  setDeletedAt(cardId: string, deletedAt: string | undefined): Promise<void>;
  setIsIndexed(cardIds: string[], isIndexed: boolean): Promise<void>;
  moveCardsToCategory(sourceCategoryId: string, targetCategoryId: string): Promise<void>;
  /** Also deletes the rows that reference the cards. */
  deleteCards(cardIds: string[]): Promise<void>;
}

interface SummaryRow {
  id: string;
  title: string;
  category_id: string;
  template_id: string | null;
  pack_item_id: string | null;
  is_indexed: number;
  created_at: string;
  updated_at: string;
  deleted_at: string | null;
  fields_json: string;
}

interface CardRow extends SummaryRow {
  notes: string;
  scanned_text: string;
}

// INSERT OR REPLACE would delete the row first, and cascade to its reminders and attachments.
const UPSERT_CARD = `
  INSERT INTO cards (id, title, category_id, template_id, pack_item_id, is_indexed,
    created_at, updated_at, deleted_at, fields_json)
  VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
  ON CONFLICT (id) DO UPDATE SET title = ?2, category_id = ?3, template_id = ?4, pack_item_id = ?5,
    is_indexed = ?6, created_at = ?7, updated_at = ?8, deleted_at = ?9, fields_json = ?10`;

function decodeSummaryRow(row: SummaryRow): CardSummary {
  return {
    id: row.id,
    title: row.title,
    categoryId: row.category_id,
    templateId: row.template_id ?? undefined,
    packItemId: row.pack_item_id ?? undefined,
    fields: JSON.parse(row.fields_json) as Field[],
    isIndexed: row.is_indexed === 1,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at ?? undefined,
  };
}

function decodeCardRow(row: CardRow): Card {
  return { ...decodeSummaryRow(row), notes: row.notes, scannedText: row.scanned_text };
}

export function createCardRepository(database: SqlDatabase): CardRepository {
  return {
    async listCardSummaries() {
      const rows = await database.executeSql<SummaryRow>('SELECT * FROM cards');
      return rows.map(decodeSummaryRow);
    },

    async listCards() {
      const rows = await database.executeSql<CardRow>(
        'SELECT * FROM cards JOIN card_texts ON card_id = id',
      );
      return rows.map(decodeCardRow);
    },

    async findCard(cardId) {
      const [row] = await database.executeSql<CardRow>(
        'SELECT * FROM cards JOIN card_texts ON card_id = id WHERE id = ?',
        [cardId],
      );
      return row && decodeCardRow(row);
    },

    async upsertCard(card) {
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
        JSON.stringify(card.fields),
      ]);
      await database.executeSql(
        'INSERT OR REPLACE INTO card_texts (card_id, notes, scanned_text) VALUES (?, ?, ?)',
        [card.id, card.notes, card.scannedText],
      );
    },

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
