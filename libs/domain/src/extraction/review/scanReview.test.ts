import { buildLines, PASSPORT_ZONE, SCAN_CONTEXT } from '../../../../../test/documents';
import { listReminderOffers } from './reminderOffers';
import {
  changeScanType,
  confirmReviewField,
  createScanReview,
  listReviewedFields,
  toggleReviewItem,
  type ScanReview,
} from './scanReview';
import { getReviewTitle } from './suggestTitle';

const RECEIPT_ROWS = [
  'NORTHWAY SPORTS',
  '14/12/2026',
  'Total|€90.50',
  'Return within 30 days',
  '2 year warranty',
];

function reviewRows(rows: readonly string[]) {
  return createScanReview(buildLines(rows), SCAN_CONTEXT);
}

function getField(review: ScanReview, key: string) {
  return listReviewedFields(review).find((field) => field.key === key)!;
}

function confirmValue(review: ScanReview, key: string, value: string) {
  return confirmReviewField(review, { ...getField(review, key), value });
}

it('fills the fields of the passport template', () => {
  const fields = listReviewedFields(reviewRows(PASSPORT_ZONE));

  expect(fields.map(({ value }) => value)).toEqual([
    'X5530218C',
    'Leo Lindqvist',
    'Sweden',
    '2017-06-14',
    '2031-03-22',
  ]);
});

it('gives the total the printed currency', () => {
  expect(getField(reviewRows(RECEIPT_ROWS), 'total').currency).toBe('EUR');
});

it.each([
  ['O’BRIEN’S DIY-SHOP LTD', 'O’Brien’s Diy-Shop Ltd'],
  ['JB SPORTS', 'JB Sports'],
  ['iWorks', 'iWorks'],
])('writes the name %s as %s', (name, expected) => {
  expect(getField(reviewRows([name, 'Total|6.00']), 'merchant').value).toBe(expected);
});

it('empties an unticked field', () => {
  expect(getField(toggleReviewItem(reviewRows(RECEIPT_ROWS), 'total'), 'total').value).toBe('');
});

it('moves a derived date with a corrected purchase date', () => {
  const review = confirmValue(reviewRows(RECEIPT_ROWS), 'purchaseDate', '2026-12-16');

  expect(getField(review, 'returnDate').value).toBe('2027-01-15');
});

it('keeps a confirmed return date when the purchase date changes', () => {
  const confirmedReview = confirmValue(reviewRows(RECEIPT_ROWS), 'returnDate', '2027-01-31');

  const review = confirmValue(confirmedReview, 'purchaseDate', '2026-12-16');

  expect(getField(review, 'returnDate').value).toBe('2027-01-31');
});

it('keeps a correction when the type changes', () => {
  const correctedReview = confirmValue(reviewRows(PASSPORT_ZONE), 'fullName', 'Léo Lindqvist');

  const review = changeScanType(correctedReview, 'idCard', buildLines(PASSPORT_ZONE), SCAN_CONTEXT);

  expect(getField(review, 'fullName').value).toBe('Léo Lindqvist');
});

describe('title', () => {
  it.each([
    [PASSPORT_ZONE, 'Leo’s passport'],
    [RECEIPT_ROWS, 'Northway Sports receipt'],
    [['HALDEN', 'Model: WM-8400'], 'Halden WM-8400'],
  ])('of %j is %s', (rows, expected) => {
    expect(getReviewTitle(reviewRows(rows))).toBe(expected);
  });

  it('leaves out an unticked name', () => {
    expect(getReviewTitle(toggleReviewItem(reviewRows(PASSPORT_ZONE), 'fullName'))).toBe(
      'Passport',
    );
  });
});

describe('reminder offers', () => {
  it('accepts only the earliest key date by default', () => {
    const offers = listReminderOffers(reviewRows(RECEIPT_ROWS), undefined, {
      today: '2027-01-09',
      defaultLeadDays: 30,
    });

    expect(offers).toMatchObject([
      { fieldKey: 'returnDate', leadDays: 3, isAccepted: true },
      { fieldKey: 'warrantyEndDate', leadDays: 30, isAccepted: false },
    ]);
  });

  it('skips a key date that has passed', () => {
    const offers = listReminderOffers(reviewRows(RECEIPT_ROWS), undefined, {
      today: '2027-02-01',
      defaultLeadDays: 30,
    });

    expect(offers.map(({ fieldKey }) => fieldKey)).toEqual(['warrantyEndDate']);
  });
});
