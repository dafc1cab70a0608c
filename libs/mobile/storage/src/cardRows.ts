import type { Card, CardSummary, Field, FieldType } from '@holdall/domain';

// Launch reads every card, so rows are tuples: property names would be over half of the bytes.

type SqlBoolean = 0 | 1;

/** An element of `cards.fields_json`. A change of the order needs a migration. */
type FieldTuple = [
  key: string,
  label: string,
  type: FieldType,
  value: string,
  isSensitive: SqlBoolean,
  isKeyDate: SqlBoolean,
  required: SqlBoolean,
  optionalProperties: Partial<Field> | null,
];

export type SummaryTuple = [
  columns: [
    id: string,
    title: string,
    categoryId: string,
    templateId: string | null,
    packItemId: string | null,
    isIndexed: SqlBoolean,
    createdAt: string,
    updatedAt: string,
    deletedAt: string | null,
  ],
  fields: FieldTuple[],
];

export interface CardRow {
  summary_json: string;
  notes: string;
  scanned_text: string;
}

/** The SQL expression of a SummaryTuple. Concatenation spares SQLite from parsing fields_json. */
export const SUMMARY_JSON = `
  '[' || json_array(cards.id, title, category_id, template_id, pack_item_id, is_indexed,
    created_at, updated_at, deleted_at) || ',' || fields_json || ']'`;

export const CARD_COLUMNS = `${SUMMARY_JSON} AS summary_json, notes, scanned_text`;

function encodeField(field: Field): FieldTuple {
  const { key, label, type, value, isSensitive, isKeyDate, required, ...optionalProperties } =
    field;
  return [
    key,
    label,
    type,
    value,
    isSensitive ? 1 : 0,
    isKeyDate ? 1 : 0,
    required ? 1 : 0,
    Object.keys(optionalProperties).length > 0 ? optionalProperties : null,
  ];
}

function decodeField(tuple: FieldTuple): Field {
  const [key, label, type, value, isSensitive, isKeyDate, required, optionalProperties] = tuple;
  const field = {
    key,
    label,
    type,
    value,
    isSensitive: isSensitive === 1,
    isKeyDate: isKeyDate === 1,
    required: required === 1,
  };
  return optionalProperties ? Object.assign(field, optionalProperties) : field;
}

export function encodeFields(fields: Field[]): string {
  return JSON.stringify(fields.map(encodeField));
}

export function decodeSummary([columns, fields]: SummaryTuple): CardSummary {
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
  ] = columns;
  return {
    id,
    title,
    categoryId,
    templateId: templateId ?? undefined,
    packItemId: packItemId ?? undefined,
    fields: fields.map(decodeField),
    isIndexed: isIndexed === 1,
    createdAt,
    updatedAt,
    deletedAt: deletedAt ?? undefined,
  };
}

export function decodeCardRow(row: CardRow): Card {
  const summary = decodeSummary(JSON.parse(row.summary_json) as SummaryTuple);
  return { ...summary, notes: row.notes, scannedText: row.scanned_text };
}
