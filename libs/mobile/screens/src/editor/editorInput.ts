import type { Attachment, IncomingFile } from '@holdall/domain';

/** A request that another screen passes to the editor, which handles each object once. */
export type EditorInput =
  | { type: 'voice' | 'import' }
  | { type: 'incomingFiles'; files: IncomingFile[] }
  /** `text` goes into the input that was focused last. */
  | { type: 'captured'; attachments: Attachment[]; text?: string };
