import {
  AMOUNT_DUE_LABEL,
  CASH_LABEL,
  CHANGE_LABEL,
  DISCOUNT_LABEL,
  GENERIC_AMOUNT_LABEL,
  PAYMENT_CARD_LABEL,
  ROUNDING_LABEL,
  SUBTOTAL_LABEL,
  SURCHARGE_LABEL,
  TAX_INCLUSIVE_QUALIFIER,
  TAX_LABEL,
  TAX_SHARE_QUALIFIER,
  TOTAL_LABEL,
  UNRELATED_AMOUNT_LABEL,
} from '../keywords/amountKeywords';
import type { TextRow } from '../layout/groupRows';
import { DECIMAL_AMOUNT, findAmounts, WHOLE_AMOUNT, type AmountMatch } from '../values/findAmounts';
import { hasCurrencyMarker } from './findCurrency';

export type AmountRole = (typeof ROLE_LABELS)[number][0] | 'item';

/** The last non-zero amount of a row, and the meaning of its label. */
export interface AmountRow extends AmountMatch {
  role: AmountRole;
}

/** The first match wins: "Total savings" is a discount, and "Change due" is change. */
const ROLE_LABELS = [
  ['unrelated', UNRELATED_AMOUNT_LABEL],
  ['change', CHANGE_LABEL],
  ['discount', DISCOUNT_LABEL],
  ['subtotal', SUBTOTAL_LABEL],
  ['tax', TAX_LABEL],
  ['amountDue', AMOUNT_DUE_LABEL],
  ['rounding', ROUNDING_LABEL],
  ['paymentCard', PAYMENT_CARD_LABEL],
  ['cash', CASH_LABEL],
  ['total', TOTAL_LABEL],
  ['surcharge', SURCHARGE_LABEL],
  ['genericAmount', GENERIC_AMOUNT_LABEL],
] as const;

/** A word that is longer than a currency code: "socks". */
const WORD = /[a-z]{4}/;
/** The unit in "2100 w". */
const UNIT_SUFFIX = /[a-z]$/;
/** Tells a whole price from a count: "¥980", "45.990", "25,-". */
const PRICE_NOTATION = /[$€£¥₹]|\d[.,'’](?:\d{3}|[-–])$/;
const MIN_DECIMAL_ROW_COUNT = 2;

function isTaxInclusiveTotal(label: string): boolean {
  const isTotal = [TOTAL_LABEL, AMOUNT_DUE_LABEL, GENERIC_AMOUNT_LABEL].some((pattern) =>
    pattern.test(label),
  );
  return isTotal && TAX_INCLUSIVE_QUALIFIER.test(label) && !TAX_SHARE_QUALIFIER.test(label);
}

function classifyLabel(label: string): AmountRole {
  const role = ROLE_LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'item';
  return role === 'tax' && isTaxInclusiveTotal(label) ? 'total' : role;
}

/** An amount that stands alone takes its role from `precedingLabelRow`. */
function classifyRow(row: TextRow, precedingLabelRow: TextRow | undefined): AmountRole {
  const role = classifyLabel(row.foldedText);
  const isUnlabelled = role === 'item' && !WORD.test(row.foldedText);
  return isUnlabelled && precedingLabelRow ? classifyLabel(precedingLabelRow.foldedText) : role;
}

export function listAmountRows(rows: readonly TextRow[]): AmountRow[] {
  const decimalAmounts = rows.map((row) => findAmounts(row.cells, DECIMAL_AMOUNT));
  const hasMinorUnits =
    decimalAmounts.filter((amounts) => amounts.length > 0).length >= MIN_DECIMAL_ROW_COUNT;
  return rows.flatMap((row, rowIndex) => {
    const amounts = decimalAmounts[rowIndex] ?? [];
    const lastAmount = amounts.filter(({ cents }) => cents > 0).at(-1) ?? amounts[0];
    const isBelowLabel = amounts.length <= 1 && decimalAmounts[rowIndex - 1]?.length === 0;
    const precedingLabelRow = isBelowLabel ? rows[rowIndex - 1] : undefined;
    if (lastAmount) {
      return { ...lastAmount, role: classifyRow(row, precedingLabelRow) };
    }
    if ((hasMinorUnits || UNIT_SUFFIX.test(row.foldedText)) && !hasCurrencyMarker(row.foldedText)) {
      return [];
    }
    const wholeAmount = findAmounts(row.cells, WHOLE_AMOUNT).at(-1);
    const role = classifyRow(
      row,
      PRICE_NOTATION.test(row.foldedText) ? precedingLabelRow : undefined,
    );
    // Without a label, a whole number is as likely to be a postcode, a quantity or a card number.
    return wholeAmount && role !== 'item' && role !== 'paymentCard' ? { ...wholeAmount, role } : [];
  });
}
