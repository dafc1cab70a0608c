import type { ExtractedDetails } from '../extraction';

/** The result of applying the rules of one document kind. */
export interface KindReading {
  details: ExtractedDetails;
  /** Whether the document has enough of the kind's features to be classified as one. */
  isMatch: boolean;
}
