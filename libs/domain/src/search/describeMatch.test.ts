import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import type { Card } from '../cards/card';
import type { TextSegment } from './buildExcerpt';
import { describeMatch } from './describeMatch';

function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

function formatSnippet(content: Partial<Card>, query: string, locale = 'en-GB') {
  const { snippet } = describeMatch(buildCard(content), query, locale);
  return snippet && `${formatSegments(snippet.label)}: ${formatSegments(snippet.value)}`;
}

it('shows the field whose value matches', () => {
  const fields = [buildField({ value: 'DW-600' }), buildSerialField('SN-4471')];

  expect(formatSnippet({ fields }, 'sn-44')).toBe('Serial number: [SN-44]71');
});

it('shows the value of a field whose label matches', () => {
  const fields = [buildField({ label: 'Inseam', value: '84 cm' })];

  expect(formatSnippet({ fields }, 'inse')).toBe('[Inse]am: 84 cm');
});

it('prefers the text with the word that the title lacks', () => {
  const fields = [buildField({ value: 'Dishwasher 600' })];

  const snippet = formatSnippet({ title: 'Dishwasher', fields, notes: 'Add salt' }, 'dish salt');

  expect(snippet).toBe('Notes: Add [salt]');
});

it('prefers notes to a field without a value', () => {
  const content = { fields: [buildSerialField('')], notes: 'Serial is on the door' };

  expect(formatSnippet(content, 'serial')).toBe('Notes: [Serial] is on the door');
});

it('has no snippet when notes only repeat the title', () => {
  expect(formatSnippet({ title: 'Boiler', notes: 'The boiler is old' }, 'boiler')).toBeUndefined();
});

it('cuts scanned text to whole words on one line around the match', () => {
  const scannedText =
    'KITCHEN WORLD LEEDS\r\nIntegrated unit\r\nSN 4471, fitted on Tuesday morning by our engineer';

  expect(formatSnippet({ scannedText }, 'sn-44')).toBe(
    'Scanned text: …unit [SN 44]71, fitted on Tuesday…',
  );
});

it('cuts scanned text around the rarest query word', () => {
  const scannedText = 'RED APPLES 2.10\nRED ONIONS 0.95\nWHOLEMEAL BREAD 1.40\nRED KETTLE 24.00';

  expect(formatSnippet({ scannedText }, 'red kettle')).toBe(
    'Scanned text: …1.40 [RED] [KETTLE] 24.00',
  );
});

it('cuts between surrogate pairs', () => {
  const notes = `${'𠮷'.repeat(20)}の保証書${'𠮷'.repeat(20)}`;

  expect(formatSnippet({ notes }, '保証')).toBe(
    `Notes: …${'𠮷'.repeat(5)}の[保証]書${'𠮷'.repeat(13)}…`,
  );
});

it('keeps a match at the end of a long title visible', () => {
  const card = buildCard({ title: 'Buildings and contents insurance for the holiday cottage' });

  const { title } = describeMatch(card, 'cott', 'en-GB');

  expect(formatSegments(title)).toBe('…holiday [cott]age');
});

it('shows a date in the order of the region', () => {
  const fields = [buildKeyDateField('2027-01-29')];

  expect(formatSnippet({ fields }, 'jan', 'en-US')).toBe('Expiry date: [Jan]uary 29, 2027');
});

it('shows a date in the spelling that matched', () => {
  const fields = [buildKeyDateField('2027-01-29')];

  expect(formatSnippet({ fields }, '2027-01')).toBe('Expiry date: [2027-01]-29');
});

it('highlights an amount across its group separator', () => {
  const fields = [buildField({ label: 'Price', type: 'money', value: '1299.50', currency: 'GBP' })];

  expect(formatSnippet({ fields }, '1299')).toBe('Price: £[1,299].50');
});

it('shows the date field that a numeric date matches', () => {
  const fields = [buildField({ value: '29' }), buildKeyDateField('2027-01-29')];

  expect(formatSnippet({ fields }, '29/01/2027')).toBe('Expiry date: [2027-01-29]');
});
