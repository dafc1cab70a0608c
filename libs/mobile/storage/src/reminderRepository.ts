import type { Reminder } from '@holdall/domain';
import type { SqlDatabase, SqlValue } from '@holdall/services';

export interface ReminderRepository {
  /** Includes finished reminders and those of tombstones. */
  listReminders(): Promise<Reminder[]>;
  listCardReminders(cardId: string): Promise<Reminder[]>;
  /** Skips an id that has no row. */
  listRemindersByIds(reminderIds: string[]): Promise<Reminder[]>;
  upsertReminder(reminder: Reminder): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;
}

interface ReminderRow {
  id: string;
  card_id: string;
  field_key: string | null;
  fire_at: string;
  lead_days: number;
  repeat: Reminder['repeat'];
  state: Reminder['state'];
  notification_id: string | null;
  repeat_interval: number | null;
  anchor_date: string | null;
  due_date: string | null;
  fire_date: string | null;
  is_late: number | null;
}

const UPSERT_REMINDER = `
  INSERT OR REPLACE INTO reminders (id, card_id, field_key, fire_at, lead_days, repeat, state,
    notification_id, repeat_interval, anchor_date, due_date, fire_date, is_late)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

function decodeReminderRow(row: ReminderRow): Reminder {
  return {
    id: row.id,
    cardId: row.card_id,
    fieldKey: row.field_key ?? undefined,
    fireAt: row.fire_at,
    leadDays: row.lead_days,
    repeat: row.repeat,
    state: row.state,
    notificationId: row.notification_id ?? undefined,
    repeatInterval: row.repeat_interval ?? undefined,
    anchorDate: row.anchor_date ?? undefined,
    dueDate: row.due_date ?? undefined,
    fireDate: row.fire_date ?? undefined,
    isLate: row.is_late === null ? undefined : row.is_late === 1,
  };
}

export function createReminderRepository(database: SqlDatabase): ReminderRepository {
  async function queryReminders(sql: string, parameters?: SqlValue[]): Promise<Reminder[]> {
    const rows = await database.executeSql<ReminderRow>(sql, parameters);
    return rows.map(decodeReminderRow);
  }

  return {
    listReminders: () => queryReminders('SELECT * FROM reminders'),

    listCardReminders: (cardId) =>
      queryReminders('SELECT * FROM reminders WHERE card_id = ?', [cardId]),

    listRemindersByIds: (reminderIds) =>
      queryReminders('SELECT * FROM reminders WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(reminderIds),
      ]),

    async upsertReminder(reminder) {
      await database.executeSql(UPSERT_REMINDER, [
        reminder.id,
        reminder.cardId,
        reminder.fieldKey ?? null,
        reminder.fireAt,
        reminder.leadDays,
        reminder.repeat,
        reminder.state,
        reminder.notificationId ?? null,
        reminder.repeatInterval ?? null,
        reminder.anchorDate ?? null,
        reminder.dueDate ?? null,
        reminder.fireDate ?? null,
        reminder.isLate === undefined ? null : Number(reminder.isLate),
      ]);
    },

    async deleteReminder(reminderId) {
      await database.executeSql('DELETE FROM reminders WHERE id = ?', [reminderId]);
    },
  };
}
