import { z } from 'zod';

export const attachmentSchema = z.object({
  id: z.guid(),
  cardId: z.guid(),
  kind: z.enum(['image', 'pdf', 'text']),
  /** Relative to the data directory, whose absolute path changes when iOS updates the app. */
  localPath: z.string().min(1),
  mime: z.string(),
  bytes: z.int().nonnegative(),
  pageOrder: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
  displayName: z.string().optional(),
  recognizedText: z.string().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
