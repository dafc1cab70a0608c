import {
  createDetail,
  omitMissingDetails,
  type ExtractedDetail,
  type ExtractedDetails,
} from '../extraction';
import {
  ANY_IDENTITY_LABEL,
  BIRTH_DATE_LABEL,
  DOCUMENT_NUMBER_LABEL,
  EXPIRY_DATE_LABEL,
  FAMILY_NAME_LABEL,
  GIVEN_NAMES_LABEL,
  IDENTITY_TITLES,
} from '../keywords/identityKeywords';
import type { TextRow } from '../layout/groupRows';
import { readMrz } from '../mrz/readMrz';
import type { ParsedDocument } from '../parseDocument';
import { findLabelledDate } from '../values/findDates';
import { findLabelledCode, findLabelledText } from '../values/findLabelledText';
import type { KindReading } from './kindReading';

/** The field numbers of ISO 18013 driving licences: "1. MORGAN", "4b. 30.11.2031". */
const LICENCE_FIELDS = {
  familyName: /^1(?:[.,](?!\d)| (?=[a-z])|$)/,
  givenNames: /^2(?:[.,](?!\d)| (?=[a-z])|$)/,
  birthDate: /^3(?:[., ]|$)/,
  expiryDate: /(?:^| )4 ?b(?![a-z])/,
  documentNumber: /(?:^| )5(?:[., ]|$)/,
};

function findDocumentType(rows: readonly TextRow[]): ExtractedDetail | undefined {
  for (const { type, title } of IDENTITY_TITLES) {
    const titleRow = rows.find((row) => title.test(row.foldedText));
    if (titleRow) {
      return createDetail(type, true, titleRow.cells);
    }
  }
  return undefined;
}

function readPrintedFields(
  document: ParsedDocument,
  labels: typeof LICENCE_FIELDS,
): ExtractedDetails {
  const { rows } = document;
  const anyLabel = ANY_IDENTITY_LABEL;
  return {
    familyName: findLabelledText(rows, { label: labels.familyName, anyLabel }),
    givenNames: findLabelledText(rows, { label: labels.givenNames, anyLabel }),
    birthDate: findLabelledDate(document, labels.birthDate),
    expiryDate: findLabelledDate(document, labels.expiryDate),
    documentNumber: findLabelledCode(rows, { label: labels.documentNumber, anyLabel }),
  };
}

function readWordedFields(document: ParsedDocument): ExtractedDetails {
  return readPrintedFields(document, {
    familyName: FAMILY_NAME_LABEL,
    givenNames: GIVEN_NAMES_LABEL,
    birthDate: BIRTH_DATE_LABEL,
    expiryDate: EXPIRY_DATE_LABEL,
    documentNumber: DOCUMENT_NUMBER_LABEL,
  });
}

/** Reads the machine-readable zone, or the printed labels of a document without a legible one. */
export function readIdentity(document: ParsedDocument): KindReading {
  const mrzDetails = readMrz(document);
  if (mrzDetails) {
    return { details: mrzDetails, isMatch: true };
  }
  const documentType = findDocumentType(document.rows);
  const isLicence = documentType?.value === 'drivingLicence';
  const fields = {
    ...(isLicence && omitMissingDetails(readPrintedFields(document, LICENCE_FIELDS))),
    ...omitMissingDetails(readWordedFields(document)),
  };
  // A card payment slip also prints "Visa" and an expiry date, but no date of birth.
  const hasHolder = isLicence || fields.birthDate !== undefined;
  return {
    details: { ...fields, documentType },
    isMatch: documentType !== undefined && hasHolder && Object.keys(fields).length >= 2,
  };
}
