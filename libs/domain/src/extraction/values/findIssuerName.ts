import { createDetail, type ExtractedDetail } from '../extraction';
import {
  BOILERPLATE,
  HEADING_LABEL,
  LEGAL_FORM,
  NAME_INTRODUCTION,
  RECIPIENT_LABEL,
  STREET_WORD,
} from '../keywords/headingKeywords';
import type { TextCell, TextRow } from '../layout/groupRows';
import { sliceCell } from '../layout/labelledCells';
import { computeMedianHeight } from '../layout/straightenFrames';
import { DECIMAL_AMOUNT, findAmounts } from './findAmounts';

const HEADING_ROW_COUNT = 12;
const ADDRESS_ROW_COUNT = 5;
const MIN_LETTER_COUNT = 3;
const MAX_NAME_LENGTH = 70;
const SCORES = {
  legalForm: 3.5,
  webDomain: 2,
  labelWord: -1.5,
  relativeHeight: 1.5,
  precedingName: -0.5,
  precedingCell: -0.4,
};
const MAX_RELATIVE_HEIGHT = 2;
const MAX_NAME_LINE_COUNT = 3;
const MIN_STACKED_HEIGHT_RATIO = 0.65;

/** Anything but a letter of folded Latin or another script: "&", "4". */
const NON_LETTER = /[^a-z\u0370-\u1fff\u3040-\ud7ff]/g;
/** A price, time, date, postcode, phone number or web address: "4.50", "15:42", "62701", "www.". */
const TRANSACTION_DATA = /\d[.,:/-]\d\d|\d{5}|[$£€]\d|www\.|http|\.com\/|[a-z]@[a-z]/;
/** "12 mill road" */
const HOUSE_NUMBER = /^\d{3,}|^\d+[a-z]?,/;
const DIGIT = /\d/;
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
/** The start of a line that continues a name: "& sons", "(uk) ltd". */
const LEADING_CONJUNCTION = /^(?:&|and |co[. ]|\()/;

function keepLetters(foldedText: string): string {
  return foldedText.replace(NON_LETTER, '');
}

function trimToName(cell: TextCell): TextCell {
  const introduction = NAME_INTRODUCTION.exec(cell.foldedText);
  const start = introduction ? introduction.index + introduction[0].length : 0;
  return sliceCell(cell, start, NAME_SUFFIX.exec(cell.text)?.index);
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

/** Scores the evidence that does not depend on the position or size of `cell`. */
function scoreWording({ foldedText }: TextCell, webDomains: readonly string[]): number {
  const letters = keepLetters(foldedText);
  const isWebDomain = webDomains.some(
    (domain) => letters.startsWith(domain) || domain.startsWith(letters),
  );
  return (
    (LEGAL_FORM.test(foldedText) ? SCORES.legalForm : 0) +
    (isWebDomain ? SCORES.webDomain : 0) +
    (HEADING_LABEL.test(foldedText) ? SCORES.labelWord : 0)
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

/** Returns the rows above the first price, without the customer's address. */
function listHeadingRows(rows: readonly TextRow[]): TextRow[] {
  const headingRows = rows.slice(0, HEADING_ROW_COUNT);
  const recipientIndex = headingRows.findIndex((row) => RECIPIENT_LABEL.test(row.foldedText));
  if (recipientIndex >= 0) {
    headingRows.splice(recipientIndex, ADDRESS_ROW_COUNT);
  }
  const firstPriceIndex = headingRows.findIndex(
    (row) => findAmounts(row.cells, DECIMAL_AMOUNT).length > 0,
  );
  return firstPriceIndex > 0 ? headingRows.slice(0, firstPriceIndex) : headingRows;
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
  return createDetail(name, isFirstLine || scoreWording(best.cell, webDomains) > 0, nameCells);
}
