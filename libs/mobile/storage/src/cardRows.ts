import type { Card, CardSummary, Field } from '@holdall/domain';

type SummaryValues = [
  id: string,
  title: string,
  categoryId: string,
  templateId: string | null,
  packItemId: string | null,
  isIndexed: number,
  createdAt: string,
  updatedAt: string,
  deletedAt: string | null,
];

export interface SummaryRow {
  /** `[SummaryValues, Field[]]` */
  summary_json: string;
}

export interface CardRow extends SummaryRow {
  notes: string;
  scanned_text: string;
}

// Each column of each row is a separate call between SQLite and JavaScript, and launch reads every
// card, so a summary is one column. Concatenation spares SQLite from parsing fields_json.
export const SUMMARY_COLUMNS = `
  '[' || json_array(cards.id, title, category_id, template_id, pack_item_id, is_indexed,
    created_at, updated_at, deleted_at) || ',' || fields_json || ']' AS summary_json`;

export const CARD_COLUMNS = `${SUMMARY_COLUMNS}, notes, scanned_text`;

export function decodeSummaryRow(row: SummaryRow): CardSummary {
  const [values, fields] = JSON.parse(row.summary_json) as [SummaryValues, Field[]];
  const [
    id,
    title,
    categoryId,
    templateId,
    packItemId,
    isIndexed,
    createdAt,
    updatedAt,
    deletedAt,
  ] = values;
  return {
    id,
    title,
    categoryId,
    templateId: templateId ?? undefined,
    packItemId: packItemId ?? undefined,
    fields,
    isIndexed: isIndexed === 1,
    createdAt,
    updatedAt,
    deletedAt: deletedAt ?? undefined,
  };
}

export function decodeCardRow(row: CardRow): Card {
  return { ...decodeSummaryRow(row), notes: row.notes, scannedText: row.scanned_text };
}
