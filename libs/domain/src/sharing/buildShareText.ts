import type { Card, Field } from '../cards/card';
import { formatFieldValue } from '../cards/fields';
import { redactCard } from './redactCard';

export interface ShareText {
  text: string;
  omittedLabels: string[];
}

function formatFieldLine(field: Field, locale: string): string {
  const value = formatFieldValue(field, locale, 'long');
  return field.label === '' ? value : `${field.label}: ${value}`;
}

/** The text is the title, a line for each filled field, and the notes after a blank line. */
export function buildShareText(
  card: Card,
  { includeNotes, locale }: { includeNotes: boolean; locale: string },
): ShareText {
  const { title, fields, notes, omittedLabels } = redactCard({
    ...card,
    notes: includeNotes ? card.notes.trim() : '',
  });
  const fieldLines = fields
    .filter((field) => field.value !== '')
    .map((field) => formatFieldLine(field, locale));
  const noteLines = notes === '' ? [] : ['', notes];
  return { text: [title, ...fieldLines, ...noteLines].join('\n'), omittedLabels };
}
