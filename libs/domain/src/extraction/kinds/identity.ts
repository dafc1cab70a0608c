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

/** Further down, a policy or a form can mention a licence or a passport. */
const TITLE_ROW_COUNT = 4;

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
    const titleRow = rows.slice(0, TITLE_ROW_COUNT).find((row) => title.test(row.foldedText));
    if (titleRow) {
      return createDetail(type, true, titleRow.cells);
    }
  }
  return undefined;
}

/** The date parser reads "46" as 2046, which is no year of birth. */
function findBirthDate(document: ParsedDocument, label: RegExp): ExtractedDetail | undefined {
  const date = findLabelledDate(document, label, 'earliest');
  return date && date.value > document.today
    ? { ...date, value: `19${date.value.slice(2)}` }
    : date;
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
    birthDate: findBirthDate(document, labels.birthDate),
    expiryDate: findLabelledDate(document, labels.expiryDate, 'latest'),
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

/** Reads the machine-readable zone, and the printed labels for the values that it does not yield. */
export function readIdentity(document: ParsedDocument): KindReading {
  const mrzDetails = readMrz(document);
  if (mrzDetails) {
    return {
      details: { ...readWordedFields(document), ...omitMissingDetails(mrzDetails) },
      isMatch: true,
    };
  }
  const documentType = findDocumentType(document.rows);
  const isLicence = documentType?.value === 'drivingLicence';
  const fields = {
    ...(isLicence && omitMissingDetails(readPrintedFields(document, LICENCE_FIELDS))),
    ...omitMissingDetails(readWordedFields(document)),
  };
  // A card payment slip also prints "Visa" and an expiry date, but no date of birth.
  const hasHolder =
    fields.birthDate !== undefined || (isLicence && fields.expiryDate !== undefined);
  return {
    details: { ...fields, documentType },
    isMatch: documentType !== undefined && hasHolder && Object.keys(fields).length >= 2,
  };
}
