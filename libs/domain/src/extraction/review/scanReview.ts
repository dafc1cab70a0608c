import type { RecognizedLine } from '../../attachments/recognizedText';
import type { Field } from '../../cards/card';
import { createField } from '../../cards/fields';
import { addCalendarDays, calendarDateSchema, countDaysBetween } from '../../dates/calendarDate';
import type { DateContext } from '../../dates/formatDate';
import { getTemplate } from '../../templates';
import { formatCount } from '../../text/formatCount';
import { extractDetails, extractDetailsOfKind } from '../extractDetails';
import type { ExtractedDetails } from '../extraction';
import { getScanTypeId, SCAN_TYPES, type ScanTypeId } from './scanTypes';
import { toFieldDetails } from './toFieldDetails';

export interface ReviewItem {
  /** The value is in the stored format, and empty when the document did not yield one. */
  field: Field;
  isIncluded: boolean;
  isLowConfidence: boolean;
  /** True for a date that is the purchase date plus a stated duration. */
  isDerived: boolean;
  lineIndexes: number[];
}

/** The extracted values of one document, with the user's corrections. */
export interface ScanReview {
  typeId: ScanTypeId;
  isTypeSetByUser: boolean;
  /** One for each field of the template. */
  items: ReviewItem[];
  /** Replaces the suggested title. */
  customTitle?: string;
  /** The reminder switches that the user has changed, by field key. */
  reminderChoices: Record<string, boolean>;
  /** Whether a card with the same number is updated, instead of adding another. */
  shouldUpdateMatch: boolean;
}

export interface ScanContext extends DateContext {
  defaultCurrency: string;
}

function createItems(
  typeId: ScanTypeId,
  details: ExtractedDetails,
  defaultCurrency: string,
): ReviewItem[] {
  const fieldDetails = toFieldDetails(details);
  return getTemplate(typeId).fields.map((definition) => {
    const detail = fieldDetails[definition.key];
    const value = detail?.value ?? '';
    const isCurrencyUncertain =
      definition.type === 'money' &&
      details.currency?.confidence === 'low' &&
      details.currency.value !== defaultCurrency;
    return {
      field: { ...createField(definition, details.currency?.value ?? defaultCurrency), value },
      isIncluded: value !== '',
      isLowConfidence: value !== '' && (detail?.confidence === 'low' || isCurrencyUncertain),
      isDerived: detail?.isDerived ?? false,
      lineIndexes: detail?.lineIndexes ?? [],
    };
  });
}

export function createScanReview(
  lines: readonly RecognizedLine[],
  context: ScanContext,
): ScanReview {
  const extraction = extractDetails(lines, context);
  const typeId = getScanTypeId(extraction);
  return {
    typeId,
    isTypeSetByUser: false,
    items: createItems(typeId, extraction.details, context.defaultCurrency),
    reminderChoices: {},
    shouldUpdateMatch: true,
  };
}

/** Reads `lines` again as `typeId`. A field that both types have keeps its reviewed value. */
export function changeScanType(
  review: ScanReview,
  typeId: ScanTypeId,
  lines: readonly RecognizedLine[],
  context: ScanContext,
): ScanReview {
  const { kind } = SCAN_TYPES[typeId];
  const details = kind === 'unknown' ? {} : extractDetailsOfKind(lines, kind, context);
  const items = createItems(typeId, details, context.defaultCurrency).map((item) => {
    const { key, label, required } = item.field;
    const previousItem = findReviewItem(review, key);
    return previousItem?.field.value
      ? { ...previousItem, field: { ...previousItem.field, label, required } }
      : item;
  });
  return { ...review, typeId, isTypeSetByUser: true, items };
}

function findReviewItem(review: ScanReview, fieldKey: string): ReviewItem | undefined {
  return review.items.find(({ field }) => field.key === fieldKey);
}

export function toggleReviewItem(review: ScanReview, fieldKey: string): ScanReview {
  const items = review.items.map((item) =>
    item.field.key === fieldKey ? { ...item, isIncluded: !item.isIncluded } : item,
  );
  return { ...review, items };
}

export function excludeLowConfidenceItems(review: ScanReview): ScanReview {
  const items = review.items.map((item) =>
    item.isLowConfidence ? { ...item, isIncluded: false } : item,
  );
  return { ...review, items };
}

function shiftDerivedDate(item: ReviewItem, dayCount: number): ReviewItem {
  const value = addCalendarDays(item.field.value, dayCount);
  return calendarDateSchema.safeParse(value).success
    ? { ...item, field: { ...item.field, value } }
    : item;
}

/** Stores a value that the user has checked. Derived dates move with the purchase date. */
export function confirmReviewField(review: ScanReview, field: Field): ScanReview {
  const previousValue = findReviewItem(review, field.key)?.field.value;
  const dayCount =
    field.key === 'purchaseDate' && previousValue && field.value
      ? countDaysBetween(previousValue, field.value)
      : 0;
  const items = review.items.map((item) => {
    if (item.field.key === field.key) {
      return {
        ...item,
        field,
        isIncluded: field.value !== '',
        isLowConfidence: false,
        isDerived: false,
      };
    }
    return item.isDerived ? shiftDerivedDate(item, dayCount) : item;
  });
  return { ...review, items };
}

/** Returns every field of the template. An unticked one is empty. */
export function listReviewedFields(review: ScanReview): Field[] {
  return review.items.map(({ field, isIncluded }) =>
    isIncluded ? field : { ...field, value: '' },
  );
}

/** "Total", "Return by (30 days)" */
export function formatReviewLabel(review: ScanReview, { field, isDerived }: ReviewItem): string {
  const purchaseDate = findReviewItem(review, 'purchaseDate')?.field.value;
  return isDerived && purchaseDate && field.key === 'returnDate'
    ? `${field.label} (${formatCount(countDaysBetween(purchaseDate, field.value), 'day')})`
    : field.label;
}
