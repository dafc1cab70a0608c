import type { RecognizedLine } from '../attachments/recognizedText';
import type { DateContext } from '../dates/formatDate';
import {
  omitMissingDetails,
  type DocumentKind,
  type ExtractedDetails,
  type Extraction,
} from './extraction';
import { readIdentity } from './kinds/identity';
import { readPolicy } from './kinds/policy';
import { readProductLabel } from './kinds/productLabel';
import { readReceipt } from './kinds/receipt';
import { parseDocument } from './parseDocument';

type KnownDocumentKind = Exclude<DocumentKind, 'unknown'>;

const READERS = {
  identity: readIdentity,
  policy: readPolicy,
  receipt: readReceipt,
  productLabel: readProductLabel,
};

/** A policy can state a total, and a receipt can list a serial number. */
const KIND_PRECEDENCE: readonly KnownDocumentKind[] = [
  'identity',
  'policy',
  'receipt',
  'productLabel',
];

/** Classifies recognised text and reads the details of its kind. */
export function extractDetails(lines: readonly RecognizedLine[], options: DateContext): Extraction {
  const document = parseDocument(lines, options);
  for (const kind of KIND_PRECEDENCE) {
    const { details, isMatch } = READERS[kind](document);
    if (isMatch) {
      return { kind, details: omitMissingDetails(details) };
    }
  }
  return { kind: 'unknown', details: {} };
}

/** Reads `lines` as `kind`, for a document whose kind the user has chosen. */
export function extractDetailsOfKind(
  lines: readonly RecognizedLine[],
  kind: KnownDocumentKind,
  options: DateContext,
): ExtractedDetails {
  return omitMissingDetails(READERS[kind](parseDocument(lines, options)).details);
}
