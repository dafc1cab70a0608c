import { z } from 'zod';
import { leadDaysSchema } from '../reminders/reminder';

/** The settings that travel in exports and backups. */
export const settingsSchema = z.object({
  spotlightEnabled: z.boolean().default(true),
  defaultLeadDays: leadDaysSchema.default(30),
  lastExportAt: z.iso.datetime().optional(),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
