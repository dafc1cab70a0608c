import { RECIPIENT_LABEL } from '../keywords/headingKeywords';
import { createRow, type TextCell, type TextRow } from '../layout/groupRows';
import { DECIMAL_AMOUNT, findAmounts } from './findAmounts';

const HEADING_ROW_COUNT = 12;
const ADDRESS_ROW_COUNT = 5;

function isRecipientLabel({ foldedText }: TextCell): boolean {
  return RECIPIENT_LABEL.test(foldedText);
}

function isLeftOf({ frame }: TextCell, { frame: otherFrame }: TextCell): boolean {
  return (
    frame !== undefined && otherFrame !== undefined && frame.left + frame.width <= otherFrame.left
  );
}

/** Keeps the column on the left of the customer's address, where invoices name the seller. */
function removeRecipientAddress(rows: TextRow[]): TextRow[] {
  const labelRowIndex = rows.findIndex((row) => row.cells.some(isRecipientLabel));
  const labelCell = rows[labelRowIndex]?.cells.find(isRecipientLabel);
  if (!labelCell) {
    return rows;
  }
  return rows.map((row, rowIndex) => {
    const isAddressRow = rowIndex >= labelRowIndex && rowIndex < labelRowIndex + ADDRESS_ROW_COUNT;
    return isAddressRow ? createRow(row.cells.filter((cell) => isLeftOf(cell, labelCell))) : row;
  });
}

/** Returns the rows above the first price, without the customer's address. */
export function listHeadingRows(rows: readonly TextRow[]): TextRow[] {
  const headingRows = removeRecipientAddress(rows.slice(0, HEADING_ROW_COUNT));
  const firstPriceIndex = headingRows.findIndex(
    (row) => findAmounts(row.cells, DECIMAL_AMOUNT).length > 0,
  );
  return firstPriceIndex > 0 ? headingRows.slice(0, firstPriceIndex) : headingRows;
}
