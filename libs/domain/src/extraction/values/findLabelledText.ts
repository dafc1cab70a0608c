import { createDetail, type ExtractedDetail } from '../extraction';
import type { TextCell, TextRow } from '../layout/groupRows';
import { listLabelledCells, sliceCell } from '../layout/labelledCells';

interface LabelPatterns {
  label: RegExp;
  /** Every label of the document kind. A value ends where the next label starts. */
  anyLabel: RegExp;
}

const MIN_CODE_LENGTH = 4;
const MAX_VALUE_LENGTH = 60;
/** Groups of capitals and digits at the start of the text: "HX-4471/09", "AB 123 456", "c02x1". */
const LEADING_CODE =
  /^(?:[A-Z]{1,5} )?[A-Za-z./-]{0,20}\d[A-Za-z\d./-]*(?: [A-Z./-]{0,4}\d[A-Z\d./-]*(?= |$))*/;
/** Letters that a recogniser confuses with 0 and 1: "O", "I", "l". */
const CONFUSABLE_LETTER = /[OoIl]\d|\d[OoIl]/;
/** A date and the text after it: " 12/03/2027 12:00". */
const DATE_SUFFIX = /(?:^| )\d{1,2}([/.-])\d{1,2}\1\d{4}(?: .*)?$/;
/** A code that is printed in groups has short ones, so "MORGA753116" in "MORGA753116 35" is whole. */
const UNGROUPED_CODE = /^[A-Za-z\d]{8,}(?= )/;
/** ", " */
const TRAILING_PUNCTUATION = /[ ,;:/(|-]{1,5}$/;
const TRAILING_POINT = /\.$/;
/** A label that is really the start of a code: "sn" in "sn-4471". */
const CODE_CONTINUATION = /^-?\d/;

function truncateAtLabel(cell: TextCell, anyLabel: RegExp): TextCell {
  const match = anyLabel.exec(cell.foldedText);
  if (!match) {
    return cell;
  }
  const isWordStart = match.index === 0 || cell.text[match.index - 1] === ' ';
  const isInsideCode =
    !isWordStart || CODE_CONTINUATION.test(cell.text.slice(match.index + match[0].length));
  return isInsideCode ? cell : sliceCell(cell, 0, match.index);
}

/** Skips the translations of a label: "Modèle: X1" after "Model / ". */
function skipRepeatedLabel(cell: TextCell, label: RegExp): TextCell {
  const colonIndex = cell.text.indexOf(':');
  return colonIndex >= 0 && cell.foldedText.search(label) === 0
    ? sliceCell(cell, colonIndex + 1)
    : cell;
}

function listValues(
  rows: readonly TextRow[],
  { label, anyLabel }: LabelPatterns,
): { text: string; lineIndex: number }[] {
  return listLabelledCells(rows, label)
    .map((cell) => truncateAtLabel(skipRepeatedLabel(cell, label), anyLabel))
    .map(({ text, lineIndex }) => ({
      text: text.replace(TRAILING_PUNCTUATION, '').trim(),
      lineIndex,
    }))
    .filter(({ text }) => text !== '');
}

/** Finds a name or other short text after its label. */
export function findLabelledText(
  rows: readonly TextRow[],
  patterns: LabelPatterns,
): ExtractedDetail | undefined {
  const value = listValues(rows, patterns).find(({ text }) => text.length <= MAX_VALUE_LENGTH);
  // A colon shows that the text runs into a label that is not in `anyLabel`.
  return value && createDetail(value.text, !value.text.includes(':'), [value]);
}

function readLeadingCode(text: string): string {
  const groups = LEADING_CODE.exec(text)?.[0].replace(TRAILING_POINT, '') ?? '';
  return UNGROUPED_CODE.exec(groups)?.[0] ?? groups.replace(DATE_SUFFIX, '');
}

/** Finds an identifier with at least one digit after its label. */
export function findLabelledCode(
  rows: readonly TextRow[],
  patterns: LabelPatterns,
): ExtractedDetail | undefined {
  for (const value of listValues(rows, patterns)) {
    const code = readLeadingCode(value.text);
    if (code.length >= MIN_CODE_LENGTH && code.length <= MAX_VALUE_LENGTH) {
      const isWholeValue = code === value.text.replace(TRAILING_POINT, '');
      return createDetail(code, isWholeValue && !CONFUSABLE_LETTER.test(code), [value]);
    }
  }
  return undefined;
}
