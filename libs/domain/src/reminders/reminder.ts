import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

export const MAX_LEAD_DAYS = 365;
export const MAX_REPEAT_INTERVAL = 99;

export const leadDaysSchema = z.int().min(0).max(MAX_LEAD_DAYS);

export const reminderSchema = z.object({
  id: z.guid(),
  cardId: z.guid(),
  /** Absent when the reminder has a date of its own. */
  fieldKey: z.string().optional(),
  fireAt: z.iso.datetime(),
  leadDays: leadDaysSchema,
  repeat: z.enum(['none', 'yearly', 'monthly']),
  state: z.enum(['scheduled', 'fired', 'snoozed', 'done', 'cancelled']),
  notificationId: z.string().optional(),
  repeatInterval: z.int().min(1).max(MAX_REPEAT_INTERVAL).optional(),
  /** The field's date, or the reminder's own. Every repeat is computed from it. */
  anchorDate: calendarDateSchema.optional(),
  /** The date that the current occurrence is about: `anchorDate`, or one of its repeats. */
  dueDate: calendarDateSchema.optional(),
  /** The local date of `fireAt`, which a change of time zone preserves. */
  fireDate: calendarDateSchema.optional(),
  isLate: z.boolean().optional(),
});

export type Reminder = z.infer<typeof reminderSchema>;

export function isActiveReminder({ state }: Reminder): boolean {
  return state !== 'done' && state !== 'cancelled';
}

/** `now` is an ISO instant. */
export function isOverdueReminder(reminder: Reminder, now: string): boolean {
  return isActiveReminder(reminder) && reminder.fireAt <= now;
}
