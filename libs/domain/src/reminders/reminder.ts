import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

export const MAX_LEAD_DAYS = 365;

export const leadDaysSchema = z.int().min(0).max(MAX_LEAD_DAYS);

export const reminderSchema = z.object({
  id: z.guid(),
  cardId: z.guid(),
  fieldKey: z.string().optional(),
  fireAt: z.iso.datetime(),
  leadDays: leadDaysSchema,
  repeat: z.enum(['none', 'yearly', 'monthly']),
  state: z.enum(['scheduled', 'fired', 'snoozed', 'done', 'cancelled']),
  notificationId: z.string().optional(),
  repeatInterval: z.int().positive().optional(),
  anchorDate: calendarDateSchema.optional(),
  isLate: z.boolean().optional(),
});

export type Reminder = z.infer<typeof reminderSchema>;
