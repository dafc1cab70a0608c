import type { RecognizedLine } from '../attachments/recognizedText';

export type LineFrame = NonNullable<RecognizedLine['frame']>;

export type DocumentKind = 'identity' | 'receipt' | 'productLabel' | 'policy' | 'unknown';

/** The values of the `documentType` detail. Each is the id of a card template. */
export type IdentityDocumentType =
  'passport' | 'idCard' | 'visa' | 'residencePermit' | 'drivingLicence';

type DetailKey =
  | 'merchant'
  | 'purchaseDate'
  | 'total'
  | 'currency'
  | 'returnDate'
  | 'warrantyEndDate'
  | 'documentType'
  | 'documentNumber'
  | 'expiryDate'
  | 'birthDate'
  | 'familyName'
  | 'givenNames'
  | 'issuingCountry'
  | 'brand'
  | 'model'
  | 'serialNumber'
  | 'provider'
  | 'policyNumber'
  | 'renewalDate';

export interface ExtractedDetail {
  /** A date is `YYYY-MM-DD`, an amount has two decimal places, and text is as printed. */
  value: string;
  confidence: 'high' | 'low';
  /** Indexes of the input lines that the value was read from. */
  lineIndexes: number[];
  /** Set on a date that is the purchase date plus a stated duration. */
  isDerived?: true;
}

export type ExtractedDetails = Partial<Record<DetailKey, ExtractedDetail>>;

export interface Extraction {
  kind: DocumentKind;
  details: ExtractedDetails;
}

export function createDetail(
  value: string,
  isHighConfidence: boolean,
  sources: readonly { lineIndex: number }[],
): ExtractedDetail {
  return {
    value,
    confidence: isHighConfidence ? 'high' : 'low',
    lineIndexes: [...new Set(sources.map((source) => source.lineIndex))],
  };
}

export function omitMissingDetails(details: ExtractedDetails): ExtractedDetails {
  return Object.fromEntries(Object.entries(details).filter(([, detail]) => detail !== undefined));
}
