import type { CardDraft } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

export interface DraftRepository {
  listDrafts(): Promise<CardDraft[]>;
  upsertDraft(draft: CardDraft): Promise<void>;
  deleteDraft(cardId: string): Promise<void>;
}

export function createDraftRepository(database: SqlDatabase): DraftRepository {
  return {
    async listDrafts() {
      const rows = await database.executeSql<{ draft_json: string }>(
        'SELECT draft_json FROM drafts ORDER BY rowid',
      );
      return rows.map((row) => JSON.parse(row.draft_json) as CardDraft);
    },

    async upsertDraft(draft) {
      await database.executeSql(
        'INSERT OR REPLACE INTO drafts (card_id, draft_json) VALUES (?, ?)',
        [draft.id, JSON.stringify(draft)],
      );
    },

    async deleteDraft(cardId) {
      await database.executeSql('DELETE FROM drafts WHERE card_id = ?', [cardId]);
    },
  };
}
