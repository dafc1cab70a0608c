import { z } from 'zod';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_BATCH_PHOTO_COUNT = 20;
/** The long side, in pixels, of a camera photo and of a rendered page. */
export const MAX_PAGE_DIMENSION = 2_560;
export const MAX_THUMBNAIL_DIMENSION = 480;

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
  /** Undefined until recognition has run, and empty when it found nothing. */
  recognizedText: z.string().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = Attachment['kind'];

/** A temporary copy of a file from outside the app. `name` and `mimeType` may be empty. */
export interface IncomingFile {
  path: string;
  name: string;
  mimeType: string;
}
