import { createDetail, type ExtractedDetail } from '../extraction';
import {
  ACCOUNT_NUMBER_LABEL,
  ANY_POLICY_LABEL,
  COVER_PERIOD_LABEL,
  POLICY_KEYWORD,
  POLICY_NUMBER_LABEL,
  PROVIDER_LABEL,
  RENEWAL_DATE_LABEL,
} from '../keywords/policyKeywords';
import { RECEIPT_TITLE } from '../keywords/receiptKeywords';
import { hasMatchingRow } from '../layout/groupRows';
import type { ParsedDocument } from '../parseDocument';
import { listAmountRows, type AmountRole } from '../receipt/listAmountRows';
import { findDates, findLabelledDate, listLabelledDates } from '../values/findDates';
import { findIssuerName } from '../values/findIssuerName';
import { findLabelledCode, findLabelledText } from '../values/findLabelledText';
import type { KindReading } from './kindReading';

const TITLE_ROW_COUNT = 10;
const TILL_ROLES: readonly AmountRole[] = ['subtotal', 'change'];
/** Only English has one word for a shop's terms and for insurance: "returns policy". */
const RETURN_POLICY = /(?:return|refund|exchange)s? ?policy/;

/** Reads the second date of "Period of cover: 1 Mar 2027 to 29 Feb 2028". */
function findPeriodEnd(document: ParsedDocument): ExtractedDetail | undefined {
  const [start, end] = listLabelledDates(document, COVER_PERIOD_LABEL);
  if (!start || !end || end.value <= start.value) {
    return undefined;
  }
  return createDetail(end.value, end.isOrderSettled, [end]);
}

/** Reads the end of a period whose wording is not in the keywords, with low confidence. */
function findUnlabelledPeriodEnd({ rows, dateOrder }: ParsedDocument): ExtractedDetail | undefined {
  for (const row of rows) {
    const [start, end] = row.cells.flatMap((cell) => findDates(cell, dateOrder));
    if (start && end && end.value > start.value) {
      return createDetail(end.value, false, [end]);
    }
  }
  return undefined;
}

/** An invoice can quote a contract number, and a till prints a "cardholder agreement". */
function isReceipt({ rows }: ParsedDocument, hasPolicyNumber: boolean): boolean {
  const roles = new Set(listAmountRows(rows).map(({ role }) => role));
  const hasReceiptWording =
    hasMatchingRow(rows.slice(0, TITLE_ROW_COUNT), RECEIPT_TITLE) ||
    hasMatchingRow(rows, RETURN_POLICY);
  const hasTillRow = TILL_ROLES.some((role) => roles.has(role));
  const hasTotal = roles.has('total') || roles.has('amountDue');
  return hasTotal && (hasReceiptWording || (hasTillRow && !hasPolicyNumber));
}

export function readPolicy(document: ParsedDocument): KindReading {
  const { rows } = document;
  const anyLabel = ANY_POLICY_LABEL;
  const policyNumber = findLabelledCode(rows, { label: POLICY_NUMBER_LABEL, anyLabel });
  const details = {
    provider:
      findLabelledText(rows, { label: PROVIDER_LABEL, anyLabel }) ?? findIssuerName(rows, anyLabel),
    policyNumber: policyNumber ?? findLabelledCode(rows, { label: ACCOUNT_NUMBER_LABEL, anyLabel }),
    renewalDate:
      findLabelledDate(document, RENEWAL_DATE_LABEL, 'latest') ??
      findPeriodEnd(document) ??
      (policyNumber && findUnlabelledPeriodEnd(document)),
  };
  const hasPolicyKeyword = rows.some(
    ({ foldedText }) => POLICY_KEYWORD.test(foldedText) && !RETURN_POLICY.test(foldedText),
  );

  const hasTerm = hasPolicyKeyword && details.renewalDate !== undefined;
  return {
    details,
    isMatch:
      (policyNumber !== undefined || hasTerm) && !isReceipt(document, policyNumber !== undefined),
  };
}
