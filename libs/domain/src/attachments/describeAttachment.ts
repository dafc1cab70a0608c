import type { Attachment, AttachmentKind } from './attachment';

const KIND_NAMES = { image: 'Photo', pdf: 'PDF', text: 'Text file' } satisfies Record<
  AttachmentKind,
  string
>;

/** Returns the original file name, or "Photo 2" for the unnamed attachment at `index` 1. */
export function getAttachmentName({ kind, displayName }: Attachment, index: number): string {
  return displayName ?? `${KIND_NAMES[kind]} ${index + 1}`;
}
