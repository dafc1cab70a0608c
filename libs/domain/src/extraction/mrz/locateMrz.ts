import type { TextRow } from '../layout/groupRows';
import { convertToDigits, convertToLetters, DIGIT_BY_LETTER } from './confusables';

/** A machine-readable zone in the layout of ICAO Doc 9303. */
export interface MrzZone {
  /** Lines of the exact length, with letters and digits in the positions that require them. */
  lines: string[];
  /** The source of each line. */
  rows: TextRow[];
  /** True when a character of the second line was removed as a duplicate. */
  isShortened: boolean;
}

const TD1_LINE_LENGTH = 30;
const TD2_LINE_LENGTH = 36;
const TD3_LINE_LENGTH = 44;
const LINE_LENGTHS = [TD1_LINE_LENGTH, TD2_LINE_LENGTH, TD3_LINE_LENGTH];
const DIGIT = `[0-9${Object.keys(DIGIT_BY_LETTER).join('')}<]`;
/** Birth date, sex and expiry date, with check digits: "7408122F1204159". */
const DATES = `((?!<<)${DIGIT}{7})([MFX<])((?!<)${DIGIT}{7})`;
/** The second line of a passport or visa: "L898902C36UTO7408122F1204159ZE184226B<<<<<10". */
const TWO_LINE_DATA = new RegExp(`([A-Z0-9][A-Z0-9<]{8})(${DIGIT})([A-Z0-9<]{3})${DATES}(.*)`);
/** The second line of an ID card: "7408122F1204159UTO<<<<<<<<<<<6". */
const THREE_LINE_DATA = new RegExp(`${DATES}([A-Z0-9][A-Z0-9<]{2})(.*)`);
/** The first line of an ID card, told from a line of names by a digit: "I<UTOD231458907<<<<<<<<<<<<<<<". */
const THREE_LINE_HEADER =
  /([IAC1][A-Z0<][A-Z012568][A-Z012568<]{2})(?=.{0,9}\d)([A-Z0-9<]{9})(.)(.{0,18})$/;
/** The first line of a passport or visa: "P<UTOERIKSSON<<ANNA<MARIA<<<<". */
const TWO_LINE_HEADER = /[PVIAC1][A-Z0<][A-Z0-9][A-Z0-9<]{2}(?=.{0,39}<).{3,45}$/;
/** The given names end at the first double filler, whatever noise follows: "ERIKSSON<<ANNA". */
const NAMES = /^.*?<<(?:[^<].*?(?=<<|$))?/;
/** The French ID card issued until 2021 has a layout of its own. */
const FRENCH_ID_HEADER = /^IDFRA[A-Z<]{25}[A-Z0-9<]{6}$/;
/** Characters that recognisers return for the filler: "‹". */
const FILLER_LOOKALIKE = /[‹〈([{£¢]/g;
/** Other text on the same row, up to its last word with a small letter: "Signed by ". */
const LEADING_PROSE = /^[^<«]{0,60}[a-z][^ <«]{0,10} /;
const NON_MRZ_CHARACTER = /[^A-Z0-9<«]/g;
/** The first line of an ID card whose trailing fillers were not recognised: "I<UTOD231458907". */
const UNPADDED_HEADER = /^[IAC][A-Z<]{4}[A-Z0-9<]{9}\d<?$/;
/** The second line of every layout ends its dates within this many characters, plus a duplicate. */
const CHECKED_PREFIX_LENGTH = 29;

export function normalizeMrzText(row: TextRow): string {
  const text = row.cells.map((cell) => cell.text).join(' ');
  const line = row.foldedText
    .slice(LEADING_PROSE.exec(text)?.[0].length)
    .toUpperCase()
    .replace(FILLER_LOOKALIKE, '<')
    .replace(NON_MRZ_CHARACTER, '');
  // A guillemet stands for two fillers, unless only one gives the line a valid length.
  const expandedLine = line.replaceAll('«', '<<');
  const isSingleFiller =
    LINE_LENGTHS.includes(line.length) && !LINE_LENGTHS.includes(expandedLine.length);
  return isSingleFiller ? line.replaceAll('«', '<') : expandedLine;
}

function fitLines(lines: string[], lineLength: number): string[] {
  return lines.map((line) => line.slice(0, lineLength).padEnd(lineLength, '<'));
}

function normalizeNames(text: string): string {
  return convertToLetters(NAMES.exec(text)?.[0] ?? text);
}

function buildTwoLineZone([headerText = '', dataText = '']: string[]): string[] | undefined {
  if (FRENCH_ID_HEADER.test(headerText) && dataText.length === TD2_LINE_LENGTH) {
    return [headerText, dataText];
  }
  const data = TWO_LINE_DATA.exec(dataText);
  const header = data && TWO_LINE_HEADER.exec(headerText)?.[0];
  if (!data || !header) {
    return undefined;
  }
  const [
    ,
    number,
    checkDigit = '',
    nationality = '',
    birthDate = '',
    sex,
    expiryDate = '',
    optionalData,
  ] = data;
  const prefix = convertToLetters(header.slice(0, 5));
  const dataFields = [
    number,
    convertToDigits(checkDigit),
    convertToLetters(nationality),
    convertToDigits(birthDate),
    sex,
    convertToDigits(expiryDate),
    optionalData,
  ];
  // Both visa formats share the passport's layout up to the expiry date.
  const hasPassportLayout = prefix.startsWith('P') || prefix.startsWith('V');
  return fitLines(
    [prefix + normalizeNames(header.slice(5)), dataFields.join('')],
    hasPassportLayout ? TD3_LINE_LENGTH : TD2_LINE_LENGTH,
  );
}

function buildThreeLineZone([headerText = '', dataText = '', nameText = '']: string[]):
  string[] | undefined {
  const data = THREE_LINE_DATA.exec(dataText);
  const header = data && THREE_LINE_HEADER.exec(headerText);
  if (!data || !header) {
    return undefined;
  }
  const [, prefix = '', number, checkDigit = '', numberOverflow] = header;
  const [, birthDate = '', sex, expiryDate = '', nationality = '', optionalData] = data;
  const headerFields = [
    convertToLetters(prefix),
    number,
    convertToDigits(checkDigit),
    numberOverflow,
  ];
  const dataFields = [
    convertToDigits(birthDate),
    sex,
    convertToDigits(expiryDate),
    convertToLetters(nationality),
    optionalData,
  ];
  const names = nameText.includes('<') ? normalizeNames(nameText) : '';
  return fitLines([headerFields.join(''), dataFields.join(''), names], TD1_LINE_LENGTH);
}

/** A recogniser can read one glyph twice: "0O" for "0". Returns `text` without each such duplicate. */
function listShortenedLines(text: string): string[] {
  const characters = [...convertToDigits(text.slice(0, CHECKED_PREFIX_LENGTH))];
  const lines = characters.flatMap((character, index) =>
    character === characters[index - 1] || character === characters[index + 1]
      ? text.slice(0, index) + text.slice(index + 1)
      : [],
  );
  return [...new Set(lines)];
}

function buildZones(texts: string[], rows: TextRow[], isShortened: boolean): MrzZone[] {
  return [buildTwoLineZone(texts), buildThreeLineZone(texts)]
    .filter((lines) => lines !== undefined)
    .map((lines) => ({ lines, rows, isShortened }));
}

function isPossibleLine(text: string): boolean {
  return text.includes('<<') || text.length >= TD1_LINE_LENGTH - 2 || UNPADDED_HEADER.test(text);
}

/** Returns every reading of each run of rows that has the shape of a zone. Check digits decide. */
export function locateMrzZones(rows: readonly TextRow[]): MrzZone[] {
  const candidates = rows
    .map((row) => ({ row, text: normalizeMrzText(row) }))
    .filter(({ text }) => isPossibleLine(text));
  return candidates.flatMap((_, index) => {
    const group = candidates.slice(index, index + 3);
    const groupRows = group.map(({ row }) => row);
    const [headerText = '', dataText = '', nameText = ''] = group.map(({ text }) => text);
    const shortenedLines = headerText.includes('<') ? listShortenedLines(dataText) : [];
    return [dataText, ...shortenedLines].flatMap((text) =>
      buildZones([headerText, text, nameText], groupRows, text !== dataText),
    );
  });
}
