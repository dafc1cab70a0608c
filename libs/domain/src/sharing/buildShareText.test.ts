import fc from 'fast-check';
import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { findLeakedValues, sensitiveCardArbitrary } from '../../../../test/sensitiveCards';
import { buildShareText } from './buildShareText';

const WITHOUT_NOTES = { includeNotes: false, locale: 'en-GB' };
const WITH_NOTES = { includeNotes: true, locale: 'en-GB' };

it('writes the title and each filled field that is not sensitive', () => {
  const card = buildCard({
    fields: [
      buildField({ value: 'SMS6' }),
      buildField({ label: 'Room' }),
      buildSerialField('SN-4471'),
      buildKeyDateField('2027-01-29'),
    ],
  });

  expect(buildShareText(card, WITHOUT_NOTES)).toEqual({
    text: 'Dishwasher\nModel: SMS6\nExpiry date: 29 January 2027',
    omittedLabels: ['Serial number'],
  });
});

it('formats an amount that the user made shareable', () => {
  const card = buildCard({
    fields: [buildField({ label: 'Price', type: 'money', value: '1299.50', currency: 'GBP' })],
  });

  expect(buildShareText(card, WITHOUT_NOTES).text).toBe('Dishwasher\nPrice: £1,299.50');
});

it('leaves notes out unless they are requested', () => {
  expect(buildShareText(buildCard({ notes: 'Use salt' }), WITHOUT_NOTES).text).toBe('Dishwasher');
});

it('appends requested notes after a blank line', () => {
  expect(buildShareText(buildCard({ notes: 'Use salt\n' }), WITH_NOTES).text).toBe(
    'Dishwasher\n\nUse salt',
  );
});

it('never includes scanned text', () => {
  expect(buildShareText(buildCard({ scannedText: 'Made in Poland' }), WITH_NOTES).text).toBe(
    'Dishwasher',
  );
});

it('leaks no injected value of a generated card', () => {
  fc.assert(
    fc.property(sensitiveCardArbitrary, (sample) => {
      expect(findLeakedValues(buildShareText(sample.card, WITH_NOTES), sample)).toEqual([]);
    }),
    { seed: 4, numRuns: 300 },
  );
});
