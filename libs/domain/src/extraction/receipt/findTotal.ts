import { createDetail, type ExtractedDetail } from '../extraction';
import type { AmountRole, AmountRow } from './listAmountRows';

interface TotalCandidate {
  row: AmountRow;
  score: number;
}

/** How strongly a label alone suggests the total. Other roles are never the total. */
const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  amountDue: 5,
  total: 4,
  paymentCard: 2,
  genericAmount: 2,
  subtotal: 1.5,
  cash: 1,
  rounding: 0,
  item: 0,
};
const EVIDENCE_SCORES = {
  cashMinusChange: 4,
  payment: 2,
  sum: 2,
  largest: 0.5,
  superseded: -3,
  belowTax: -3,
};
const MIN_HIGH_CONFIDENCE_SCORE = 6;
const MIN_HIGH_CONFIDENCE_MARGIN = 1.5;
/** The most rows of tax, tip, discount and rounding between a subtotal and its total. */
const MAX_ADJUSTMENT_COUNT = 5;
const SUM_ROLES: readonly AmountRole[] = ['subtotal', 'total', 'amountDue', 'genericAmount'];

const ADDEND_ROLES: readonly AmountRole[] = ['tax', 'surcharge', 'item'];

function isPayment({ role }: AmountRow): boolean {
  return role === 'cash' || role === 'paymentCard';
}

/** Returns each amount tendered minus the change that follows it. */
function listNetPayments(rows: readonly AmountRow[]): number[] {
  return rows.flatMap((row, index) => {
    if (row.role !== 'change' || row.cents === 0) {
      return [];
    }
    const precedingRows = rows.slice(Math.max(0, index - 3), index);
    const tenderedRow = precedingRows.filter(isPayment).at(-1) ?? precedingRows.at(-1);
    return tenderedRow ? tenderedRow.cents - row.cents : [];
  });
}

/** Recognisers drop minus signs, and a tax may be included already, so each reading is tried. */
function applyAdjustment(sum: number, { role, cents }: AmountRow): number[] {
  if (role === 'rounding') {
    return [sum + cents, sum - cents];
  }
  if (role === 'total') {
    // An invoice adds up the totals of its sections, of which one can be a credit.
    return [sum, sum + cents, sum - cents];
  }
  if (role === 'discount') {
    return [sum, sum - cents];
  }
  return ADDEND_ROLES.includes(role) ? [sum, sum + cents] : [sum];
}

/** Returns the earlier sum that the adjustments after it turn into the amount at `index`. */
function findBaseRow(rows: readonly AmountRow[], index: number): AmountRow | undefined {
  const cents = rows[index]?.cents ?? 0;
  const precedingRows = rows.slice(Math.max(0, index - MAX_ADJUSTMENT_COUNT - 1), index);
  return precedingRows.find((baseRow, baseIndex) => {
    if (!SUM_ROLES.includes(baseRow.role) || baseRow.cents === cents || baseRow.cents === 0) {
      return false;
    }
    let sums = [baseRow.cents];
    for (const adjustment of precedingRows.slice(baseIndex + 1)) {
      sums = sums.flatMap((sum) => applyAdjustment(sum, adjustment));
    }
    return sums.includes(cents);
  });
}

function sumItems(rows: readonly AmountRow[]): number {
  const firstSumIndex = rows.findIndex((row) => SUM_ROLES.includes(row.role));
  return rows
    .slice(0, Math.max(0, firstSumIndex))
    .reduce((sum, row) => sum + (row.role === 'discount' ? -row.cents : row.cents), 0);
}

function scoreCandidates(rows: readonly AmountRow[]): TotalCandidate[] {
  const netPayments = new Set(listNetPayments(rows));
  const payments = new Set(rows.filter(isPayment).map((row) => row.cents));
  const sums = new Set([sumItems(rows)]);
  const supersededSums = new Set<number>();
  rows.forEach((row, index) => {
    const baseRow = findBaseRow(rows, index);
    if (baseRow && row.role in LABEL_SCORES && row.cents > 0) {
      sums.add(row.cents);
      supersededSums.add(baseRow.cents);
    }
  });
  const taxes = new Set(rows.filter((row) => row.role === 'tax').map((row) => row.cents));
  const largestSum = rows.reduce(
    (max, row) => (SUM_ROLES.includes(row.role) ? Math.max(max, row.cents) : max),
    0,
  );

  return rows.flatMap((row) => {
    const labelScore = LABEL_SCORES[row.role];
    if (labelScore === undefined || row.cents === 0) {
      return [];
    }
    const score =
      labelScore +
      (netPayments.has(row.cents) ? EVIDENCE_SCORES.cashMinusChange : 0) +
      (payments.has(row.cents) && !isPayment(row) ? EVIDENCE_SCORES.payment : 0) +
      (sums.has(row.cents) ? EVIDENCE_SCORES.sum : 0) +
      (row.cents === largestSum ? EVIDENCE_SCORES.largest : 0) +
      (supersededSums.has(row.cents) ? EVIDENCE_SCORES.superseded : 0) +
      (taxes.has(row.cents) && row.cents < largestSum / 2 ? EVIDENCE_SCORES.belowTax : 0);
    return { row, score };
  });
}

/** Picks the total by its label and by arithmetic. High confidence needs both. */
export function findTotal(rows: readonly AmountRow[]): ExtractedDetail | undefined {
  const candidates = scoreCandidates(rows).sort(
    (first, second) => second.score - first.score || second.row.cents - first.row.cents,
  );
  const [best] = candidates;
  if (!best) {
    const zeroTotal = rows.find((row) => row.role === 'total');
    return zeroTotal && createDetail('0.00', false, [zeroTotal]);
  }
  const runnerUpScore = candidates.find(({ row }) => row.cents !== best.row.cents)?.score ?? 0;
  const isHighConfidence =
    best.score >= MIN_HIGH_CONFIDENCE_SCORE &&
    best.score - runnerUpScore >= MIN_HIGH_CONFIDENCE_MARGIN;
  return createDetail((best.row.cents / 100).toFixed(2), isHighConfidence, [best.row]);
}
