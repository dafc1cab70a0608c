import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../../test/builders';
import { buildLines, SCAN_CONTEXT } from '../../../../../test/documents';
import { findMatchingCard, mergeScannedFields } from './matchingCard';
import { createScanReview } from './scanReview';

const review = createScanReview(buildLines(['Policy number: FH-7731-406']), SCAN_CONTEXT);

it('matches a number whatever its case and punctuation', () => {
  const card = buildCard({ fields: [buildSerialField('fh 7731406')] });

  expect(findMatchingCard([card], review)).toBe(card);
});

it('does not match a longer number', () => {
  expect(
    findMatchingCard([buildCard({ fields: [buildSerialField('FH-7731-4061')] })], review),
  ).toBeUndefined();
});

it('keeps a saved value that the scan lacks', () => {
  const savedField = buildField({ key: 'model', value: 'WM-8400' });

  expect(mergeScannedFields([savedField], [buildField({ key: 'model', value: '' })])).toEqual([
    savedField,
  ]);
});

it('writes a renewal date to the end date of the card', () => {
  const endDate = buildKeyDateField('2026-10-18', { key: 'endDate', label: 'End date' });
  const renewalDate = buildKeyDateField('2027-10-18', {
    key: 'renewalDate',
    label: 'Renewal date',
  });

  expect(mergeScannedFields([endDate], [renewalDate])).toEqual([
    { ...endDate, value: '2027-10-18' },
  ]);
});

it('appends a value that the card has no field for', () => {
  const fields = mergeScannedFields(
    [buildSerialField('558201')],
    [buildField({ value: 'WM-8400' })],
  );

  expect(fields.map(({ value }) => value)).toEqual(['558201', 'WM-8400']);
});

it('replaces the currency together with its amount', () => {
  const savedPrice = buildField({ key: 'price', type: 'money', value: '90.00', currency: 'GBP' });

  const fields = mergeScannedFields(
    [savedPrice],
    [{ ...savedPrice, value: '105.00', currency: 'EUR' }],
  );

  expect(fields).toMatchObject([{ value: '105.00', currency: 'EUR' }]);
});
