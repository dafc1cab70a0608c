import { parse, type Details, type FieldName } from 'mrz';
import { calendarDateSchema } from '../../dates/calendarDate';
import {
  createDetail,
  type ExtractedDetail,
  type ExtractedDetails,
  type IdentityDocumentType,
} from '../extraction';
import type { ParsedDocument } from '../parseDocument';
import { locateMrzZones, normalizeMrzText, type MrzZone } from './locateMrz';
import { repairDocumentNumber } from './repairDocumentNumber';

interface ParsedZone extends MrzZone {
  fields: Details[];
  /** A French ID card spreads its number over three fields. */
  documentNumber: string | null;
}

const CHECK_DIGIT_FIELDS: FieldName[] = [
  'documentNumberCheckDigit',
  'birthDateCheckDigit',
  'expirationDateCheckDigit',
];
/** A page holds one or two zones; the limit bounds the work on text that only resembles them. */
const MAX_ZONE_COUNT = 6;
const MAX_VALIDITY_YEARS = 50;
/** A check digit is the same for G and 6, for L and 1, and for a final K and the filler. */
const UNVERIFIABLE_CHARACTER = /[GL]|K$/;
/** The document codes of residence permits: "IR", "AR". */
const RESIDENCE_PERMIT_CODE = /^[IAC][RT]/;

function parseZone(zone: MrzZone): ParsedZone {
  const { details, documentNumber } = parse(repairDocumentNumber(zone.lines));
  return { ...zone, fields: details, documentNumber };
}

function isFieldValid(zone: ParsedZone, name: FieldName): boolean {
  return zone.fields.some(({ field, valid }) => field === name && valid);
}

function countValidCheckDigits(zone: ParsedZone): number {
  return CHECK_DIGIT_FIELDS.filter((name) => isFieldValid(zone, name)).length;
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
  const isVerbatim = sourceText.replaceAll('<', '').includes(detail.value.replaceAll(' ', ''));
  return createDetail(detail.value, detail.valid && isVerbatim, row.cells);
}

function readDocumentNumber(zone: ParsedZone): ExtractedDetail | undefined {
  const number = readField(zone, 'documentNumber');

  const isVerified =
    isFieldValid(zone, 'documentNumberCheckDigit') &&
    !UNVERIFIABLE_CHARACTER.test(number?.value ?? '');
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
  return detail && (isClean ? detail : { ...detail, confidence: 'low' });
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
  const confidence = isFieldValid(zone, `${name}CheckDigit`) ? 'high' : 'low';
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

/** Returns undefined when the document has no zone with a valid date or document number. */
export function readMrz({ rows, today }: ParsedDocument): ExtractedDetails | undefined {
  const [zone] = locateMrzZones(rows)
    .slice(0, MAX_ZONE_COUNT)
    .map(parseZone)
    .filter(
      (candidate) =>
        isFieldValid(candidate, 'birthDate') || isFieldValid(candidate, 'expirationDate'),
    )
    .sort((first, second) => countValidCheckDigits(second) - countValidCheckDigits(first));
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
