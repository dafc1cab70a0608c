import fc from 'fast-check';
import { extractFromRows, PASSPORT_ZONE, SCAN_CONTEXT } from '../../../../test/documents';
import { fieldSchema } from '../cards/card';
import { extractDetails } from './extractDetails';
import { changeScanType, createScanReview, listReviewedFields } from './review/scanReview';
import { SCAN_TYPE_IDS } from './review/scanTypes';

const FUZZ_OPTIONS = { seed: 9303, numRuns: 400 };
const FRAGMENTS = [
  'Total',
  'Cash',
  'Change',
  'VAT',
  'Model:',
  'S/N',
  'Policy number',
  'Renewal date',
  'DRIVING LICENCE',
  '3.',
  '4b.',
  'Return within',
  'warranty',
  '999 years',
  '30 days',
  '14/12/2026',
  '31.02.99',
  '29/02/00',
  '2099-12-31',
  '3 May 30',
  '£',
  'kr',
  '0.00',
  '1.299,50',
  '999999999.99',
  '<<<<',
  'constructor',
  '(',
  '\\',
];

const fragmentText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 4 })
  .map((parts) => parts.join(' '));
const coordinate = fc.oneof(fc.integer({ min: -10, max: 900 }), fc.double());
const frame = fc.record({
  left: coordinate,
  top: coordinate,
  width: coordinate,
  height: coordinate,
});
const text = fc.oneof(
  { arbitrary: fragmentText, weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

/** Replaces up to three characters of `line` with up to three others. */
function mutateLine(line: string) {
  return fc
    .tuple(fc.nat(line.length), fc.nat(3), fc.stringMatching(/^[A-Z0-9<]{0,3}$/))
    .map(([index, length, insertion]) => ({
      text: line.slice(0, index) + insertion + line.slice(index + length),
      frame: null,
    }));
}

const documentLines = fc.oneof(
  fc.array(fc.record({ text, frame })),
  fc.array(fc.record({ text, frame: fc.constant(null) })),
  fc.tuple(...PASSPORT_ZONE.map(mutateLine)),
  fc.tuple(
    ...['IDFRALINDQVIST<<<<<<<<<<<<<<<<751001', '1906751004214LEO<<<<<<<<<<<1706147M6'].map(
      mutateLine,
    ),
  ),
  fc.tuple(
    ...[
      'I<SWEX5530218C<123<<<<<<<<<<<<',
      '1706147M3103223SWE<<<<<<<<<<<0',
      'LINDQVIST<<LEO<<<<<<<<<<<<<<<<',
    ].map(mutateLine),
  ),
);

it.each([[[]], [['Spare key is with', 'Priya next door']], [['Dentist', '14/12/2026']]])(
  'finds no kind in %j',
  (rows) => {
    expect(extractFromRows(rows)).toEqual({ kind: 'unknown', details: {} });
  },
);

it('never throws, and points only at lines of its input', () => {
  fc.assert(
    fc.property(
      documentLines,
      fc.constantFrom('und', 'en-US', 'de-DE', 'ja-JP'),
      (lines, locale) => {
        const { details } = extractDetails(lines, { ...SCAN_CONTEXT, locale });

        const lineIndexes = Object.values(details).flatMap((detail) => detail.lineIndexes);
        expect(lineIndexes.filter((index) => lines[index] === undefined)).toEqual([]);
      },
    ),
    FUZZ_OPTIONS,
  );
});

it('yields storable fields for every text and card type', () => {
  fc.assert(
    fc.property(documentLines, fc.constantFrom(...SCAN_TYPE_IDS), (lines, typeId) => {
      const review = changeScanType(
        createScanReview(lines, SCAN_CONTEXT),
        typeId,
        lines,
        SCAN_CONTEXT,
      );

      expect(
        listReviewedFields(review).filter((field) => !fieldSchema.safeParse(field).success),
      ).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});
