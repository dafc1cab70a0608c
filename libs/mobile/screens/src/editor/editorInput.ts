import type { Attachment, IncomingFile } from '@holdall/domain';

export interface ScannedText {
  text: string;
  destination: 'focusedInput' | 'notes';
}

/** A request that another screen passes to the editor, which handles each object once. */
export type EditorInput =
  | { type: 'voice' }
  | { type: 'import' }
  | { type: 'incomingFiles'; files: IncomingFile[] }
  | { type: 'captured'; attachments: Attachment[]; scannedText?: ScannedText };
