import { createDetail, type ExtractedDetail } from '../extraction';
import {
  BOILERPLATE,
  HEADING_LABEL,
  LEGAL_FORM,
  NAME_INTRODUCTION,
  SALUTATION,
  STREET_WORD,
  TRADE_WORD,
} from '../keywords/headingKeywords';
import type { TextCell, TextRow } from '../layout/groupRows';
import { sliceCell } from '../layout/labelledCells';
import { computeMedianHeight } from '../layout/straightenFrames';
import { listHeadingRows } from './listHeadingRows';

const MIN_LETTER_COUNT = 3;
const MAX_NAME_LENGTH = 70;
const SCORES = {
  legalForm: 3.5,
  webDomain: 2,
  // Less than the cost of one line, so that "Italian restaurant" loses to the name above it.
  tradeWord: 0.8,
  labelWord: -1.5,
  salutation: -2,
  relativeHeight: 1.5,
  precedingName: -0.5,
  precedingCell: -0.4,
};
const MAX_RELATIVE_HEIGHT = 2;
const MAX_NAME_LINE_COUNT = 3;
const MIN_STACKED_HEIGHT_RATIO = 0.65;

/** Anything but a letter of folded Latin or another script: "&", "4". */
const NON_LETTER = /[^a-z\u0370-\u1fff\u3040-\ud7ff]/g;
/** A price, time, date, postcode, phone number or web address: "4.50", "15:42", "ls1 4ab", "www.". */
const TRANSACTION_DATA =
  /\d[.,:/-]\d\d|\d{5}|[a-z]\d \d[a-z]{2}$|[$£€]\d|www\.|http|\.com\/|[a-z]@[a-z]/;
/** "120 mill road", "12, mill road", "dorpsstraat 1" */
const HOUSE_NUMBER =
  /^\d{3,}|^\d+[a-z]?,|(?:strass?e|str\.|gasse|platz|weg|straat|laan|plein|gracht) ?\d/;
const DIGIT = /\d/;
const LETTER_PAIR = /^[a-z]{2}$/;
/** "JB". Anywhere but on the first line, two letters are noise. */
const INITIALS = /^[A-Z]{2}$/;
/** "example" in "www.example.com" and "help@example.com". */
const WEB_DOMAIN =
  /(?:[.@/ ]|^)([a-z\d-]{4,40}) ?\.(?:com|co|net|org|de|fr|es|it|nl|be|ch|at|eu)(?![a-z])/;
/** A company registration or a letterhead's address after the name: " (123456-A)", " - Uferweg 4". */
const NAME_SUFFIX =
  / ?(?:\([^()]{0,12}\d{4}[^()]{0,12}\)?|\d{6,12}-?[A-Za-z]?)$| [-–·•|] [^\d#]{4,40}\d/;
/** Decoration around the name: "*** ". */
const DECORATION = /^[\s*=~_|#@:.,<>«»-]{1,30}|[\s*=~_|#:,!<>«»-]{1,30}$/g;
/** The end of a line whose name continues: "smith &", "northway (east". */
const INCOMPLETE_ENDING = /(?:&| and| of| de|^the|\([^)]*)$/;
/** A few words without digits or punctuation: "northway". */
const LOGO_LINE = /^[a-z&' ]{3,18}$/;
/** The start of a line that continues a name: "& sons", "(uk) ltd", "di rossi snc". */
const LEADING_CONJUNCTION = /^(?:&|and |co[. ]|di |\()/;

function keepLetters(foldedText: string): string {
  return foldedText.replace(NON_LETTER, '');
}

function trimToName(cell: TextCell): TextCell {
  const introduction = NAME_INTRODUCTION.exec(cell.foldedText);
  const start = introduction ? introduction.index + introduction[0].length : 0;
  // "bienvenue au" also matches "bienvenue auberge", unless the recogniser dropped the spaces.
  const isInsideWord =
    cell.text.includes(' ') && LETTER_PAIR.test(cell.foldedText.slice(start - 1, start + 1));
  return sliceCell(cell, isInsideWord ? 0 : start, NAME_SUFFIX.exec(cell.text)?.index);
}

function isPossibleName({ text, foldedText, lineIndex }: TextCell): boolean {
  if (lineIndex === 0 && INITIALS.test(text)) {
    return true;
  }
  const letterCount =
    keepLetters(foldedText.replace(HEADING_LABEL, '')).length + Number(foldedText.includes('&'));
  const characterCount = foldedText.replace(DECORATION, '').length;
  const isAddress =
    HOUSE_NUMBER.test(foldedText) || (STREET_WORD.test(foldedText) && DIGIT.test(foldedText));
  const isBoilerplate =
    (BOILERPLATE.test(foldedText) || foldedText.includes(':')) && !LEGAL_FORM.test(foldedText);
  return (
    letterCount >= Math.max(MIN_LETTER_COUNT, characterCount / 2) &&
    characterCount <= MAX_NAME_LENGTH &&
    !TRANSACTION_DATA.test(foldedText) &&
    !isAddress &&
    !isBoilerplate
  );
}

function isUpperCase({ text }: TextCell): boolean {
  return text === text.toUpperCase();
}

/** A logo stacks the words of a name on short lines of a similar size. */
function isStackedName(upperCell: TextCell, lowerCell: TextCell): boolean {
  if (!upperCell.frame || !lowerCell.frame || LEGAL_FORM.test(upperCell.foldedText)) {
    return false;
  }
  const isShort = [upperCell, lowerCell].every((cell) => LOGO_LINE.test(cell.foldedText));
  const isSameCase = isUpperCase(upperCell) === isUpperCase(lowerCell);
  return (
    isShort &&
    isSameCase &&
    lowerCell.frame.height >= upperCell.frame.height * MIN_STACKED_HEIGHT_RATIO
  );
}

function isContinuation(upperCell: TextCell | undefined, lowerCell: TextCell | undefined): boolean {
  if (!upperCell || !lowerCell || !isPossibleName(upperCell) || !isPossibleName(lowerCell)) {
    return false;
  }
  return (
    lowerCell.foldedText.search(LEGAL_FORM) === 0 ||
    INCOMPLETE_ENDING.test(upperCell.foldedText) ||
    LEADING_CONJUNCTION.test(lowerCell.foldedText) ||
    isStackedName(upperCell, lowerCell)
  );
}

/** Extends `nameCell` by the neighbouring lines of a wrapped name. */
function listNameCells(nameCell: TextCell, cells: readonly TextCell[]): TextCell[] {
  const index = cells.indexOf(nameCell);
  const start = isContinuation(cells[index - 1], nameCell) ? index - 1 : index;
  let end = index + 1;
  while (end - start < MAX_NAME_LINE_COUNT && isContinuation(cells[end - 1], cells[end])) {
    end += 1;
  }
  return cells.slice(start, end);
}

/** Scores the wording that confirms a name (positive) or makes it doubtful (negative). */
function scoreWording({ foldedText }: TextCell, webDomains: readonly string[]): number {
  const letters = keepLetters(foldedText);
  const isWebDomain = webDomains.some(
    (domain) => letters.startsWith(domain) || domain.startsWith(letters),
  );
  return (
    (LEGAL_FORM.test(foldedText) ? SCORES.legalForm : 0) +
    (isWebDomain ? SCORES.webDomain : 0) +
    (HEADING_LABEL.test(foldedText) ? SCORES.labelWord : 0) +
    (foldedText.search(SALUTATION) === 0 ? SCORES.salutation : 0)
  );
}

function scoreHeight({ frame }: TextCell, medianHeight: number): number {
  const relativeHeight = frame && medianHeight > 0 ? frame.height / medianHeight : 1;
  return Math.min(relativeHeight, MAX_RELATIVE_HEIGHT) * SCORES.relativeHeight;
}

function listWebDomains(rows: readonly TextRow[]): string[] {
  return rows
    .map((row) => keepLetters(WEB_DOMAIN.exec(row.foldedText)?.[1] ?? ''))
    .filter((domain) => domain.length >= MIN_LETTER_COUNT);
}

/** Finds the shop, maker or company that heads a document, ignoring rows that match `anyLabel`. */
export function findIssuerName(
  rows: readonly TextRow[],
  anyLabel?: RegExp,
): ExtractedDetail | undefined {
  const headingCells = listHeadingRows(rows)
    .filter((row) => !anyLabel?.test(row.cells[0]?.foldedText ?? ''))
    .flatMap((row) => row.cells.filter((cell) => !anyLabel?.test(cell.foldedText)))
    .map(trimToName);
  const webDomains = listWebDomains(rows);
  const medianHeight = computeMedianHeight(rows.flatMap((row) => row.cells[0]?.frame ?? []));
  const [best] = headingCells
    .filter(isPossibleName)
    .map((cell, index) => ({
      cell,
      score:
        scoreWording(cell, webDomains) +
        (TRADE_WORD.test(cell.foldedText) ? SCORES.tradeWord : 0) +
        scoreHeight(cell, medianHeight) +
        index * SCORES.precedingName +
        headingCells.indexOf(cell) * SCORES.precedingCell,
    }))
    .sort((first, second) => second.score - first.score);
  if (!best) {
    return undefined;
  }
  const nameCells = listNameCells(best.cell, headingCells);
  const name = nameCells.map((cell) => cell.text.replace(DECORATION, '')).join(' ');
  const isFirstLine = nameCells.at(-1)?.lineIndex === rows[0]?.cells[0]?.lineIndex;
  const wordingScore = scoreWording(best.cell, webDomains);
  const isPlainFirstLine = isFirstLine && wordingScore === 0 && !INITIALS.test(name);
  return createDetail(name, isPlainFirstLine || wordingScore > 0, nameCells);
}
