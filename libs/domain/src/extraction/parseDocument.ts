import type { RecognizedLine } from '../attachments/recognizedText';
import type { DateContext } from '../dates/formatDate';
import { groupRows, type TextRow } from './layout/groupRows';
import { inferDateOrder, type DateOrderInference } from './values/inferDateOrder';

/** The input of every document kind's rules. */
export interface ParsedDocument extends DateContext {
  rows: readonly TextRow[];
  dateOrder: DateOrderInference;
}

export function parseDocument(
  lines: readonly RecognizedLine[],
  { locale, today }: DateContext,
): ParsedDocument {
  const rows = groupRows(lines);
  return { rows, locale, today, dateOrder: inferDateOrder(rows, locale) };
}
