import type { Attachment } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

/** `localPath` names a file or a directory. */
type FileDeletion = Pick<Attachment, 'cardId' | 'localPath'>;

export interface AttachmentRepository {
  /** Ordered by card, then by `pageOrder`. Includes the attachments of tombstones. */
  listAttachments(): Promise<Attachment[]>;
  /** Ordered by `pageOrder`. */
  listCardAttachments(cardId: string): Promise<Attachment[]>;
  upsertAttachment(attachment: Attachment): Promise<void>;
  deleteAttachment(attachmentId: string): Promise<void>;

  scheduleFileDeletions(deletions: readonly FileDeletion[]): Promise<void>;
  /** Schedules the file of every attachment of the cards. */
  scheduleCardFileDeletions(cardIds: string[]): Promise<void>;
  /** A deletion is due when its card has no stored draft and no attachment has its path. */
  listDueFileDeletions(cardIds?: string[]): Promise<FileDeletion[]>;
  clearFileDeletions(deletions: readonly FileDeletion[]): Promise<void>;

  scheduleRecognition(attachmentId: string): Promise<void>;
  /** Ordered as they were scheduled. */
  listPendingRecognitions(maxAttemptCount: number): Promise<Attachment[]>;
  /** Returns false when the recognition is no longer pending. */
  recordRecognitionAttempt(attachmentId: string): Promise<boolean>;
  /** Ends the pending recognition. Runs several statements; call it in a transaction. */
  setRecognizedText(attachmentId: string, text: string): Promise<void>;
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

const SELECT_DELETIONS = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';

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
  /** Binds `deletions` to the parameter of SELECT_DELETIONS. */
  async function executeWithDeletions(
    sql: string,
    deletions: readonly FileDeletion[],
  ): Promise<void> {
    if (deletions.length > 0) {
      const pairs = deletions.map(({ cardId, localPath }) => [cardId, localPath]);
      await database.executeSql(sql, [JSON.stringify(pairs)]);
    }
  }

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

    async deleteAttachment(attachmentId) {
      await database.executeSql('DELETE FROM attachments WHERE id = ?', [attachmentId]);
    },

    scheduleFileDeletions: (deletions) =>
      executeWithDeletions(
        `INSERT OR IGNORE INTO file_deletions (card_id, local_path) ${SELECT_DELETIONS}`,
        deletions,
      ),

    async scheduleCardFileDeletions(cardIds) {
      await database.executeSql(
        `INSERT OR IGNORE INTO file_deletions (card_id, local_path)
        SELECT card_id, local_path FROM attachments
        WHERE card_id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(cardIds)],
      );
    },

    listDueFileDeletions: (cardIds) =>
      database.executeSql<FileDeletion>(
        `SELECT card_id AS cardId, local_path AS localPath FROM file_deletions AS deletion
        WHERE (?1 IS NULL OR card_id IN (SELECT value FROM json_each(?1)))
          AND NOT EXISTS (SELECT 1 FROM drafts WHERE card_id = deletion.card_id)
          AND NOT EXISTS (SELECT 1 FROM attachments WHERE local_path = deletion.local_path)`,
        [cardIds ? JSON.stringify(cardIds) : null],
      ),

    clearFileDeletions: (deletions) =>
      executeWithDeletions(
        `DELETE FROM file_deletions WHERE (card_id, local_path) IN (${SELECT_DELETIONS})`,
        deletions,
      ),

    async scheduleRecognition(attachmentId) {
      await database.executeSql(
        'INSERT OR REPLACE INTO pending_recognitions (attachment_id, attempt_count) VALUES (?, 0)',
        [attachmentId],
      );
    },

    async listPendingRecognitions(maxAttemptCount) {
      const rows = await database.executeSql<AttachmentRow>(
        `SELECT attachments.* FROM pending_recognitions JOIN attachments ON id = attachment_id
        WHERE attempt_count < ? ORDER BY pending_recognitions.rowid`,
        [maxAttemptCount],
      );
      return rows.map(decodeAttachmentRow);
    },

    async recordRecognitionAttempt(attachmentId) {
      const rows = await database.executeSql(
        `UPDATE pending_recognitions SET attempt_count = attempt_count + 1
        WHERE attachment_id = ? RETURNING attachment_id`,
        [attachmentId],
      );
      return rows.length > 0;
    },

    async setRecognizedText(attachmentId, text) {
      await database.executeSql('UPDATE attachments SET recognized_text = ? WHERE id = ?', [
        text,
        attachmentId,
      ]);
      await database.executeSql('DELETE FROM pending_recognitions WHERE attachment_id = ?', [
        attachmentId,
      ]);
    },
  };
}
