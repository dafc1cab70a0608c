import type { CardSummary, Field } from '../cards/card';
import { createField, type FieldDefinition } from '../cards/fields';
import type { PackItem } from './pack';
import { findPackItem } from './packCatalog';

/** A capital that starts an ordinary word: the "S" of "Serial number", but not the "I" of "ID number". */
const SENTENCE_CAPITAL = /^[A-Z](?=[a-z])/;

/** Returns the required fields of `item` that are empty in `fields` or absent from them. */
export function listMissingItemFields(
  item: PackItem,
  fields: readonly Field[],
): readonly FieldDefinition[] {
  return item.templateFields
    .filter(({ key }) => item.requiredKeys.includes(key))
    .map((definition) => fields.find(({ key }) => key === definition.key) ?? definition)
    .filter(({ value = '' }) => value === '');
}

function computeMissingCardFields(card: CardSummary): readonly FieldDefinition[] {
  const item = findPackItem(card.packItemId);
  if (item) {
    return listMissingItemFields(item, card.fields);
  }
  return card.fields.filter((field) => field.required && field.value === '');
}

/** Cards are immutable, and completeness revisits every one of them after each save. */
const missingFieldsCache = new WeakMap<CardSummary, readonly FieldDefinition[]>();

/** A card in a pack is measured against its item, and any other card against its own fields. */
export function listMissingCardFields(card: CardSummary): readonly FieldDefinition[] {
  let missingFields = missingFieldsCache.get(card);
  if (!missingFields) {
    missingFields = computeMissingCardFields(card);
    missingFieldsCache.set(card, missingFields);
  }
  return missingFields;
}

/** Appends those of `definitions` whose key is not in `fields`. */
export function appendAbsentFields(
  fields: readonly Field[],
  definitions: readonly FieldDefinition[],
  defaultCurrency: string,
): Field[] {
  const absentFields = definitions
    .filter((definition) => !fields.some(({ key }) => key === definition.key))
    .map((definition) => createField(definition, defaultCurrency));
  return [...fields, ...absentFields];
}

function toMidSentenceCase(label: string): string {
  return label.replace(SENTENCE_CAPITAL, (capital) => capital.toLowerCase());
}

/** "Policy number, end date" */
export function describeFields(fields: readonly FieldDefinition[]): string {
  return fields
    .map(({ label }, index) => (index === 0 ? label : toMidSentenceCase(label)))
    .join(', ');
}

/** "Missing: serial number, next service" */
export function describeMissingFields(fields: readonly FieldDefinition[]): string {
  return `Missing: ${fields.map(({ label }) => toMidSentenceCase(label)).join(', ')}`;
}
