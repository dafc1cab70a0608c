import type { DateContext } from '../dates/formatDate';
import type { CardSummary } from './card';
import { formatFieldValue } from './fields';
import { describeKeyDate, findPrimaryKeyDate } from './keyDates';

const MAX_DESCRIBED_FIELD_COUNT = 2;
/** A value such as "M" or "32" means nothing without its label. */
const MAX_LABELLED_VALUE_LENGTH = 4;

/** Returns a list row's second line: the key date, or the first values that are not sensitive. */
export function describeCard(card: CardSummary, context: DateContext): string {
  const keyDate = findPrimaryKeyDate(card, context.today);
  if (keyDate) {
    return describeKeyDate(keyDate, context);
  }
  return card.fields
    .filter((field) => field.value !== '' && !field.isSensitive)
    .slice(0, MAX_DESCRIBED_FIELD_COUNT)
    .map((field) => {
      const value = formatFieldValue(field, context.locale).replaceAll('\n', ', ');
      return value.length <= MAX_LABELLED_VALUE_LENGTH ? `${field.label} ${value}` : value;
    })
    .join(' · ');
}
