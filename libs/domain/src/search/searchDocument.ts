import type { Card, Field } from '../cards/card';
import { formatLocalizedDate } from '../dates/formatDate';
import { listIndexTerms } from './searchTerms';

/** The index outlives a change of region, so it spells dates in one fixed locale. */
const INDEX_LOCALE = 'en-GB';

/** A card's index terms, in the groups that ranking distinguishes. */
interface SearchDocument {
  titleTerms: string[];
  fieldTerms: string[];
  /** From notes and scanned text. */
  bodyTerms: string[];
}

/** Returns the texts by which a field's value is found: "29 January 2027" and "2027-01-29". */
export function listValueSpellings({ type, value, currency }: Field): string[] {
  if (value === '') {
    return [];
  }
  if (type === 'date') {
    return [formatLocalizedDate(value, INDEX_LOCALE, 'long'), value];
  }
  return type === 'money' && currency !== undefined ? [`${value} ${currency}`] : [value];
}

/** Returns a field's label and spellings. No match continues across their line breaks. */
export function getFieldSearchText(field: Field): string {
  return [field.label, ...listValueSpellings(field)].join('\n');
}

export function buildSearchDocument(card: Card): SearchDocument {
  return {
    titleTerms: listIndexTerms(card.title),
    fieldTerms: listIndexTerms(card.fields.map(getFieldSearchText).join('\n')),
    bodyTerms: listIndexTerms(`${card.notes}\n${card.scannedText}`),
  };
}
