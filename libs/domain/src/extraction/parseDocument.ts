import type { DateContext } from '../dates/formatDate';
import type { DocumentLine } from './extraction';
import { groupRows, type TextRow } from './layout/groupRows';
import { inferDateOrder, type DateOrderInference } from './values/inferDateOrder';

/** The input of every document kind's rules. */
export interface ParsedDocument extends DateContext {
  rows: readonly TextRow[];
  dateOrder: DateOrderInference;
}

export function parseDocument(
  lines: readonly DocumentLine[],
  { locale, today }: DateContext,
): ParsedDocument {
  const rows = groupRows(lines);
  return { rows, locale, today, dateOrder: inferDateOrder(rows, locale) };
}
