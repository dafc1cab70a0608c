import type { ExtractedDetails } from '../extraction';
import { RECEIPT_TITLE } from '../keywords/receiptKeywords';
import { hasMatchingRow } from '../layout/groupRows';
import type { ParsedDocument } from '../parseDocument';
import { findCurrency } from '../receipt/findCurrency';
import { findPurchaseDate } from '../receipt/findPurchaseDate';
import { findTermDates } from '../receipt/findTermDates';
import { findTotal } from '../receipt/findTotal';
import { listAmountRows, type AmountRole } from '../receipt/listAmountRows';
import { findIssuerName } from '../values/findIssuerName';
import type { KindReading } from './kindReading';

const PAYMENT_ROLES: readonly AmountRole[] = ['amountDue', 'total', 'subtotal', 'tax', 'change'];
const MIN_UNLABELLED_AMOUNT_COUNT = 3;

export function readReceipt(document: ParsedDocument): KindReading {
  const amountRows = listAmountRows(document.rows);
  const purchaseDate = findPurchaseDate(document);
  const details: ExtractedDetails = {
    merchant: findIssuerName(document.rows),
    purchaseDate,
    total: findTotal(amountRows),
    currency: findCurrency(document),
    ...(purchaseDate && findTermDates(document, purchaseDate.value)),
  };
  const hasPayment = amountRows.some(({ role }) => PAYMENT_ROLES.includes(role));
  const weakSignals = [
    purchaseDate !== undefined,
    amountRows.length >= MIN_UNLABELLED_AMOUNT_COUNT ||
      (amountRows.length > 0 && details.currency !== undefined),
    hasMatchingRow(document.rows, RECEIPT_TITLE),
  ];
  return { details, isMatch: hasPayment || weakSignals.filter(Boolean).length >= 2 };
}
