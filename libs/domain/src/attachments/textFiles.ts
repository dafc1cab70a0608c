import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_NOTES_LENGTH } from '../cards/card';
import { truncateText } from '../text/truncateText';
import type { ImportProblem } from './importRules';

/** The line end of Windows, "\r\n", or of classic Mac OS, "\r". */
const CARRIAGE_RETURN_LINE_END = /\r\n?/g;

/** Decodes UTF-8, or UTF-16 with a byte order mark. */
export function decodeTextFile(bytes: Uint8Array): string {
  // SQLite's text functions stop at U+0000.
  return legacyHookDecode(bytes).replaceAll('\0', '').replace(CARRIAGE_RETURN_LINE_END, '\n');
}

/** Appends `text` as a new paragraph, up to the capacity of notes. */
export function appendToNotes(
  notes: string,
  text: string,
): { notes: string; problem?: ImportProblem } {
  const addition = text.trim();
  if (addition === '') {
    return { notes };
  }
  const prefix = notes.trim() === '' ? '' : `${notes.trimEnd()}\n\n`;
  const fittedAddition = truncateText(addition, MAX_NOTES_LENGTH - prefix.length);
  if (fittedAddition === '') {
    return { notes, problem: 'notesFull' };
  }
  return {
    notes: prefix + fittedAddition,
    problem: fittedAddition === addition ? undefined : 'notesTruncated',
  };
}
