import type { Attachment } from './attachment';
import { getFileExtension } from './fileTypes';

/** In the data directory: the files of saved cards. */
export const ATTACHMENTS_DIRECTORY = 'attachments';
/** In the data directory: one subdirectory for each draft that has new files. */
const DRAFTS_DIRECTORY = 'drafts';
/** In the cache directory: thumbnails and page images. They are derived, and in no archive. */
const PREVIEWS_DIRECTORY = 'previews';

export function getAttachmentPath({ id, mime }: Pick<Attachment, 'id' | 'mime'>): string {
  return `${ATTACHMENTS_DIRECTORY}/${id}.${getFileExtension(mime)}`;
}

export function getDraftDirectory(cardId: string): string {
  return `${DRAFTS_DIRECTORY}/${cardId}`;
}

export function getDraftAttachmentPath({
  id,
  cardId,
  mime,
}: Pick<Attachment, 'id' | 'cardId' | 'mime'>): string {
  return `${getDraftDirectory(cardId)}/${id}.${getFileExtension(mime)}`;
}

/** Mirrors `localPath`, so the previews of a directory's files share one parent. */
export function getPreviewDirectory(localPath: string): string {
  return `${PREVIEWS_DIRECTORY}/${localPath}`;
}

export function isDraftFile({ localPath }: Pick<Attachment, 'localPath'>): boolean {
  return localPath.startsWith(`${DRAFTS_DIRECTORY}/`);
}
