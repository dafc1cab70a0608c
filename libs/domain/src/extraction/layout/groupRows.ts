import type { RecognizedLine } from '../../attachments/recognizedText';
import { foldText } from '../../text/foldText';
import { normalizeDigits } from '../../text/normalizeDigits';
import type { LineFrame } from '../extraction';
import { getCenterY, straightenFrames } from './straightenFrames';

/** An input line, or one column of a line that is laid out with spaces. */
export interface TextCell {
  lineIndex: number;
  text: string;
  /** `text` without case or accents, at the same offsets. */
  foldedText: string;
  frame: LineFrame | undefined;
}

/** The cells on one baseline, from left to right. */
export interface TextRow {
  cells: TextCell[];
  foldedText: string;
}

interface IndexedFrame {
  lineIndex: number;
  frame: LineFrame;
}

/** The largest distance between the centres of two boxes in a row, as a share of their height. */
const MAX_CENTER_DISTANCE_RATIO = 0.55;
/** "é" */
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
/** The gap in "Total     12.00". */
const COLUMN_GAP = /\s{3,}|[\t\n]/;
const WHITESPACE = /\s+/g;

/** Unlike foldText, maps every code unit to exactly one: "Straße" becomes "strase". */
export function foldPreservingOffsets(text: string): string {
  return text
    .replace(NON_ASCII_CHARACTER, (character) => foldText(character)[0] ?? ' ')
    .toLowerCase();
}

function splitCells(lineText: string, lineIndex: number, frame?: LineFrame): TextCell[] {
  return normalizeDigits(lineText)
    .split(COLUMN_GAP)
    .map((text) => text.replace(WHITESPACE, ' ').trim())
    .filter((text) => text !== '')
    .map((text) => ({ lineIndex, text, foldedText: foldPreservingOffsets(text), frame }));
}

export function measureHorizontalOverlap(first: LineFrame, second: LineFrame): number {
  const right = Math.min(first.left + first.width, second.left + second.width);
  return right - Math.max(first.left, second.left);
}

function isSameRow(first: LineFrame, second: LineFrame): boolean {
  const meanHeight = (first.height + second.height) / 2;
  const isLevel =
    Math.abs(getCenterY(first) - getCenterY(second)) <= meanHeight * MAX_CENTER_DISTANCE_RATIO;
  const isStacked =
    measureHorizontalOverlap(first, second) > Math.min(first.width, second.width) / 2;
  return isLevel && !isStacked;
}

function groupFrames(frames: readonly LineFrame[]): IndexedFrame[][] {
  const boxes = straightenFrames(frames)
    .map((frame, lineIndex) => ({ frame, lineIndex }))
    .sort((first, second) => getCenterY(first.frame) - getCenterY(second.frame));
  const groups: IndexedFrame[][] = [];
  for (const box of boxes) {
    const group = groups.at(-1);
    const outerBoxes = [group?.[0], group?.at(-1)];
    if (group && outerBoxes.every((outerBox) => outerBox && isSameRow(outerBox.frame, box.frame))) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups.map((group) => group.sort((first, second) => first.frame.left - second.frame.left));
}

function groupCells(lines: readonly RecognizedLine[]): TextCell[][] {
  const frames = lines.flatMap((line) => line.frame ?? []);
  if (frames.length < lines.length) {
    return lines.map((line, lineIndex) => splitCells(line.text, lineIndex));
  }
  return groupFrames(frames).map((group) =>
    group.flatMap(({ lineIndex, frame }) =>
      splitCells(lines[lineIndex]?.text ?? '', lineIndex, frame),
    ),
  );
}

export function createRow(cells: TextCell[]): TextRow {
  return { cells, foldedText: cells.map((cell) => cell.foldedText).join(' ') };
}

/** Joins boxes into rows, top to bottom. Recognisers return a label and its amount separately. */
export function groupRows(lines: readonly RecognizedLine[]): TextRow[] {
  return groupCells(lines)
    .filter((cells) => cells.length > 0)
    .map(createRow);
}

export function hasMatchingRow(rows: readonly TextRow[], pattern: RegExp): boolean {
  return rows.some((row) => pattern.test(row.foldedText));
}
