import type { Attachment } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

export interface AttachmentRepository {
  /** Ordered by card, then by `pageOrder`. Includes the attachments of tombstones. */
  listAttachments(): Promise<Attachment[]>;
  /** Ordered by `pageOrder`. */
  listCardAttachments(cardId: string): Promise<Attachment[]>;
  upsertAttachment(attachment: Attachment): Promise<void>;
}

interface AttachmentRow {
  id: string;
  card_id: string;
  kind: Attachment['kind'];
  local_path: string;
  mime: string;
  bytes: number;
  page_order: number;
  created_at: string;
  display_name: string | null;
  recognized_text: string | null;
}

function decodeAttachmentRow(row: AttachmentRow): Attachment {
  return {
    id: row.id,
    cardId: row.card_id,
    kind: row.kind,
    localPath: row.local_path,
    mime: row.mime,
    bytes: row.bytes,
    pageOrder: row.page_order,
    createdAt: row.created_at,
    displayName: row.display_name ?? undefined,
    recognizedText: row.recognized_text ?? undefined,
  };
}

export function createAttachmentRepository(database: SqlDatabase): AttachmentRepository {
  return {
    async listAttachments() {
      const rows = await database.executeSql<AttachmentRow>(
        'SELECT * FROM attachments ORDER BY card_id, page_order',
      );
      return rows.map(decodeAttachmentRow);
    },

    async listCardAttachments(cardId) {
      const rows = await database.executeSql<AttachmentRow>(
        'SELECT * FROM attachments WHERE card_id = ? ORDER BY page_order',
        [cardId],
      );
      return rows.map(decodeAttachmentRow);
    },

    async upsertAttachment(attachment) {
      await database.executeSql(
        `INSERT OR REPLACE INTO attachments (id, card_id, kind, local_path, mime, bytes,
          page_order, created_at, display_name, recognized_text)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          attachment.id,
          attachment.cardId,
          attachment.kind,
          attachment.localPath,
          attachment.mime,
          attachment.bytes,
          attachment.pageOrder,
          attachment.createdAt,
          attachment.displayName ?? null,
          attachment.recognizedText ?? null,
        ],
      );
    },
  };
}
