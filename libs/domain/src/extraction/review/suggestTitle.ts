import { MAX_TITLE_LENGTH } from '../../cards/card';
import { truncateText } from '../../text/truncateText';
import { listReviewedFields, type ScanReview } from './scanReview';
import { SCAN_TYPES } from './scanTypes';

/** "a " or "an " */
const INDEFINITE_ARTICLE = /^an? /;

/** A title appears outside the app, so it never includes a sensitive or an unticked value. */
function suggestTitle(review: ScanReview): string | undefined {
  const values = Object.fromEntries(
    listReviewedFields(review)
      .filter((field) => !field.isSensitive)
      .map(({ key, value }) => [key, value]),
  );
  const { kind, indefiniteName } = SCAN_TYPES[review.typeId];
  switch (kind) {
    case 'identity':
      return (
        values.fullName &&
        `${values.fullName.split(' ')[0]}’s ${indefiniteName.replace(INDEFINITE_ARTICLE, '')}`
      );
    case 'receipt':
      return values.merchant && `${values.merchant} receipt`;
    case 'productLabel':
      return [values.brand, values.model].join(' ').trim();
    case 'policy':
      return values.provider;
    case 'unknown':
      return 'Scanned document';
  }
}

export function getReviewTitle(review: ScanReview): string {
  const title = review.customTitle || suggestTitle(review) || SCAN_TYPES[review.typeId].name;
  return truncateText(title.replaceAll('\n', ' '), MAX_TITLE_LENGTH);
}
