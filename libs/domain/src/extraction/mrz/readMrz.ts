import { parse, type Details, type FieldName } from 'mrz';
import { calendarDateSchema } from '../../dates/calendarDate';
import {
  createDetail,
  type ExtractedDetail,
  type ExtractedDetails,
  type IdentityDocumentType,
} from '../extraction';
import type { TextRow } from '../layout/groupRows';
import type { ParsedDocument } from '../parseDocument';
import { locateMrzZones, normalizeMrzText, type MrzZone } from './locateMrz';
import { repairDocumentNumber } from './repairDocumentNumber';

interface ParsedZone extends MrzZone {
  fields: Details[];
  /** A French ID card spreads its number over three fields. */
  documentNumber: string | null;
  /** Reading the letter O as a zero does not count. */
  isNumberRepaired: boolean;
}

const CHECK_DIGIT_FIELDS: FieldName[] = [
  'documentNumberCheckDigit',
  'birthDateCheckDigit',
  'expirationDateCheckDigit',
];
/** Bounds the work on text that only resembles a zone. */
const MAX_READING_COUNT = 16;
const MAX_VALIDITY_YEARS = 50;
/** A check digit is the same for G and 6, for L and 1, and for a final K and the filler. */
const UNVERIFIABLE_CHARACTER = /[GL]|K$/;
/** Two misread digits can cancel out in a check digit: "1940B45I" for "19408451". */
const CONFUSABLE_LETTER_PAIR = /\d[BDIQSZ].*[BDIQSZ]/;
/** Given names that are missing or end in K, the usual misreading of a filler: "", "ANNAK". */
const DOUBTFUL_GIVEN_NAMES = /^$|K$/;
/** The document codes of residence permits: "IR", "AR". */
const RESIDENCE_PERMIT_CODE = /^[IAC][RT]/;

function parseZone(zone: MrzZone): ParsedZone {
  const repairedLines = repairDocumentNumber(zone.lines);
  const { details, documentNumber } = parse(repairedLines);
  const isNumberRepaired =
    repairedLines.join().replaceAll('O', '0') !== zone.lines.join().replaceAll('O', '0');
  return { ...zone, fields: details, documentNumber, isNumberRepaired };
}

function isFieldValid(zone: ParsedZone, name: FieldName): boolean {
  return zone.fields.some(({ field, valid }) => field === name && valid);
}

/** Counts the valid check digits. One that needed a repair counts half, as it can pass by chance. */
function scoreZone(zone: ParsedZone): number {
  const validCount = CHECK_DIGIT_FIELDS.filter((name) => isFieldValid(zone, name)).length;
  return zone.isNumberRepaired ? validCount - 0.5 : validCount;
}

/** The result is high confidence when the field is valid and was read without any repair. */
function readField(zone: ParsedZone, name: FieldName): ExtractedDetail | undefined {
  const detail = zone.fields.find(({ field }) => field === name);
  const row = detail && zone.rows[detail.line];
  if (!detail || !row || detail.value === null) {
    return undefined;
  }
  // Reading the letter O as a zero does not count as a repair of a number.
  const sourceText =
    name === 'documentNumber' ? normalizeMrzText(row).replaceAll('O', '0') : normalizeMrzText(row);
  const isVerbatim = sourceText
    .slice(detail.start)
    .replaceAll('<', '')
    .startsWith(detail.value.replaceAll(' ', ''));
  return createDetail(detail.value, detail.valid && isVerbatim, row.cells);
}

function readDocumentNumber(zone: ParsedZone): ExtractedDetail | undefined {
  const number = readField(zone, 'documentNumber');
  const isVerified =
    isFieldValid(zone, 'documentNumberCheckDigit') &&
    ![UNVERIFIABLE_CHARACTER, CONFUSABLE_LETTER_PAIR].some((pattern) =>
      pattern.test(number?.value ?? ''),
    );
  return (
    number && {
      ...number,
      value: zone.documentNumber ?? number.value,
      confidence: isVerified ? number.confidence : 'low',
    }
  );
}

/** Names have no check digit, so any noise on their line makes them low confidence. */
function readName(zone: ParsedZone, name: 'lastName' | 'firstName'): ExtractedDetail | undefined {
  const detail = readField(zone, name);
  const lineIndex = zone.fields.find(({ field }) => field === name)?.line ?? 0;
  const row = zone.rows[lineIndex];
  const isClean = row !== undefined && normalizeMrzText(row) === zone.lines[lineIndex];
  const isDoubtful = DOUBTFUL_GIVEN_NAMES.test(readField(zone, 'firstName')?.value ?? '');
  return detail && (isClean && !isDoubtful ? detail : { ...detail, confidence: 'low' });
}

/** Expands `YYMMDD` to the latest year that is at most `maxYear`. */
function readDate(
  zone: ParsedZone,
  name: 'birthDate' | 'expirationDate',
  maxYear: number,
): ExtractedDetail | undefined {
  const detail = readField(zone, name);
  if (!detail) {
    return undefined;
  }
  const year = maxYear - ((maxYear - Number(detail.value.slice(0, 2))) % 100);
  const value = `${year}-${detail.value.slice(2, 4)}-${detail.value.slice(4)}`;
  const confidence = isFieldValid(zone, `${name}CheckDigit`) && !zone.isShortened ? 'high' : 'low';
  return calendarDateSchema.safeParse(value).success ? { ...detail, value, confidence } : undefined;
}

function classifyDocumentCode(firstLine: string): IdentityDocumentType {
  if (firstLine.startsWith('P')) {
    return 'passport';
  }
  if (firstLine.startsWith('V')) {
    return 'visa';
  }
  return RESIDENCE_PERMIT_CODE.test(firstLine) ? 'residencePermit' : 'idCard';
}

/** Returns the first reading with a valid date and the highest score. */
function findBestZone(rows: readonly TextRow[]): ParsedZone | undefined {
  let bestZone: ParsedZone | undefined;
  for (const reading of locateMrzZones(rows).slice(0, MAX_READING_COUNT)) {
    const zone = parseZone(reading);
    const hasDate = isFieldValid(zone, 'birthDate') || isFieldValid(zone, 'expirationDate');
    if (hasDate && (!bestZone || scoreZone(zone) > scoreZone(bestZone))) {
      bestZone = zone;
    }
    if (bestZone && scoreZone(bestZone) === CHECK_DIGIT_FIELDS.length) {
      break;
    }
  }
  return bestZone;
}

/** Returns undefined when the document has no zone with a valid date. */
export function readMrz({ rows, today }: ParsedDocument): ExtractedDetails | undefined {
  const zone = findBestZone(rows);
  if (!zone) {
    return undefined;
  }
  const currentYear = Number(today.slice(0, 4));
  return {
    documentType: createDetail(
      classifyDocumentCode(zone.lines[0] ?? ''),
      true,
      zone.rows[0]?.cells ?? [],
    ),
    documentNumber: readDocumentNumber(zone),
    expiryDate: readDate(zone, 'expirationDate', currentYear + MAX_VALIDITY_YEARS),
    birthDate: readDate(zone, 'birthDate', currentYear),
    familyName: readName(zone, 'lastName'),
    givenNames: readName(zone, 'firstName'),
    issuingCountry: readField(zone, 'issuingState'),
  };
}
