import { countDaysBetween } from '../../dates/calendarDate';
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
import { RECEIPT_TITLE, RETURN_KEYWORD } from '../keywords/receiptKeywords';
import { hasMatchingRow } from '../layout/groupRows';
import type { ParsedDocument } from '../parseDocument';
import { listAmountRows } from '../receipt/listAmountRows';
import { findLabelledDate, listLabelledDates } from '../values/findDates';
import { findIssuerName } from '../values/findIssuerName';
import { findLabelledCode, findLabelledText } from '../values/findLabelledText';
import type { KindReading } from './kindReading';

const TITLE_ROW_COUNT = 10;

/** Reads the second date of "Period of cover: 1 Mar 2027 to 29 Feb 2028". */
function findPeriodEnd(document: ParsedDocument): ExtractedDetail | undefined {
  const [start, end] = listLabelledDates(document, COVER_PERIOD_LABEL);
  if (!start || !end || countDaysBetween(start.value, end.value) <= 0) {
    return undefined;
  }
  return createDetail(end.value, end.isOrderSettled, [end]);
}

/** An invoice can quote a contract number. */
function isInvoice({ rows }: ParsedDocument): boolean {
  return (
    hasMatchingRow(rows.slice(0, TITLE_ROW_COUNT), RECEIPT_TITLE) &&
    listAmountRows(rows).some(({ role }) => role === 'total' || role === 'amountDue')
  );
}

export function readPolicy(document: ParsedDocument): KindReading {
  const { rows } = document;
  const anyLabel = ANY_POLICY_LABEL;
  const policyNumber = findLabelledCode(rows, { label: POLICY_NUMBER_LABEL, anyLabel });
  const details = {
    provider:
      findLabelledText(rows, { label: PROVIDER_LABEL, anyLabel }) ?? findIssuerName(rows, anyLabel),
    policyNumber: policyNumber ?? findLabelledCode(rows, { label: ACCOUNT_NUMBER_LABEL, anyLabel }),
    renewalDate: findLabelledDate(document, RENEWAL_DATE_LABEL) ?? findPeriodEnd(document),
  };
  // A receipt prints a "return policy".
  const hasPolicyKeyword = rows.some(
    ({ foldedText }) => POLICY_KEYWORD.test(foldedText) && !RETURN_KEYWORD.test(foldedText),
  );

  const hasTerm = hasPolicyKeyword && details.renewalDate !== undefined;
  return { details, isMatch: (policyNumber !== undefined || hasTerm) && !isInvoice(document) };
}
