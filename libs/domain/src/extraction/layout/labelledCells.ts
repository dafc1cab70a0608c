import { measureHorizontalOverlap, type TextCell, type TextRow } from './groupRows';

/** The text between a label and its value: ".: " in "No.: 12", " is " in "number is 12". */
const LEADING_SEPARATOR = /^(?:\(s\)| (?:is|ist|lautet|est|es)(?=[ :]))?[\s.:#=)°/–-]*/;

export function sliceCell(cell: TextCell, start: number, end?: number): TextCell {
  return {
    ...cell,
    text: cell.text.slice(start, end),
    foldedText: cell.foldedText.slice(start, end),
  };
}

function trimSeparator(cell: TextCell): TextCell {
  return sliceCell(cell, LEADING_SEPARATOR.exec(cell.text)?.[0].length ?? 0);
}

function findCellBelow(
  { frame }: TextCell,
  columnIndex: number,
  nextRow: TextRow | undefined,
): TextCell | undefined {
  if (!frame) {
    return nextRow?.cells[columnIndex];
  }
  return nextRow?.cells.find(
    (cell) => cell.frame && measureHorizontalOverlap(frame, cell.frame) > 0,
  );
}

/**
 * Returns the text that can be the value of each match of `label`, most likely first: the rest of
 * the label's cell, the cell on its right, and the cell below it.
 */
export function listLabelledCells(rows: readonly TextRow[], label: RegExp): TextCell[] {
  return rows.flatMap((row, rowIndex) =>
    row.cells.flatMap((cell, columnIndex) => {
      const match = label.exec(cell.foldedText);
      if (!match) {
        return [];
      }
      const candidates = [
        sliceCell(cell, match.index + match[0].length),
        row.cells[columnIndex + 1],
        findCellBelow(cell, columnIndex, rows[rowIndex + 1]),
      ];
      return candidates
        .filter((candidate) => candidate !== undefined)
        .map(trimSeparator)
        .filter((candidate) => candidate.text !== '');
    }),
  );
}
