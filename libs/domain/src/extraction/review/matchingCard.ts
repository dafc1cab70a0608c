import type { CardSummary, Field } from '../../cards/card';
import { foldText } from '../../text/foldText';
import { toAlphanumeric } from '../../text/toAlphanumeric';
import { listReviewedFields, type ScanReview } from './scanReview';

/** Shorter numbers coincide by chance. */
const MIN_NUMBER_LENGTH = 4;

/** A field that the user added can hold a number as sensitive text. */
function hasNumber(field: Field, normalizedNumber: string): boolean {
  const isIdentifier =
    field.type === 'serial' ||
    (field.isSensitive && (field.type === 'text' || field.type === 'number'));
  return isIdentifier && toAlphanumeric(field.value) === normalizedNumber;
}

/** Finds the card with the scanned document, serial or policy number, whatever its punctuation. */
export function findMatchingCard(
  cards: readonly CardSummary[],
  review: ScanReview,
): CardSummary | undefined {
  const number = toAlphanumeric(
    listReviewedFields(review).find(({ type }) => type === 'serial')?.value ?? '',
  );
  if (number.length < MIN_NUMBER_LENGTH) {
    return undefined;
  }
  return cards.find((card) => card.fields.some((field) => hasNumber(field, number)));
}

/** Finds the field of an existing card that `scannedField` updates. */
export function findCorrespondingField(
  cardFields: readonly Field[],
  scannedField: Field,
): Field | undefined {
  const { key, label, type, value, isKeyDate } = scannedField;
  const sameNumberField =
    type === 'serial'
      ? cardFields.find((field) => hasNumber(field, toAlphanumeric(value)))
      : undefined;
  const sameNameField = cardFields.find(
    (field) =>
      field.type === type && (field.key === key || foldText(field.label) === foldText(label)),
  );
  // A policy's "Renewal date" is the "End date" of a card that has no other key date.
  const keyDates = cardFields.filter((field) => field.type === 'date' && field.isKeyDate);
  return (
    sameNumberField ??
    sameNameField ??
    (isKeyDate && keyDates.length === 1 ? keyDates[0] : undefined)
  );
}

/** Writes each filled scanned value to its corresponding field, or appends it. Nothing is removed. */
export function mergeScannedFields(
  cardFields: readonly Field[],
  scannedFields: readonly Field[],
): Field[] {
  const mergedFields = [...cardFields];
  for (const scannedField of scannedFields.filter(({ value }) => value !== '')) {
    const cardField = findCorrespondingField(cardFields, scannedField);
    if (cardField) {
      const isSensitive = scannedField.isSensitivitySetByUser
        ? scannedField.isSensitive
        : cardField.isSensitive;
      mergedFields[cardFields.indexOf(cardField)] = {
        ...cardField,
        value: scannedField.value,
        currency: scannedField.currency,
        isSensitive,
      };
    } else {
      mergedFields.push(scannedField);
    }
  }
  return mergedFields;
}
