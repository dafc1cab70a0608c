import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { buildSystemSearchEntry, listRecentlyUpdatedCards } from './systemSearchEntry';

const FORMAT = { locale: 'en-GB', isTitleOnly: false };

it('describes the filled template fields', () => {
  const card = buildCard({
    templateId: 'product',
    fields: [
      buildField({ key: 'brand', label: 'Brand', value: 'Miele' }),
      buildField({ key: 'model', label: 'Model' }),
      buildKeyDateField('2029-01-09', { key: 'warrantyEndDate', label: 'Warranty ends' }),
    ],
  });

  const entry = buildSystemSearchEntry(card, FORMAT);

  expect(entry.description).toBe('Brand: Miele · Warranty ends: 9 Jan 2029');
});

it.each([
  ['a sensitive template field', buildSerialField('SN-4471')],
  ['a field that the user added', buildField({ label: 'Door code', value: '1984' })],
])('leaves out %s', (_name, field) => {
  const card = buildCard({ templateId: 'product', fields: [field] });

  expect(buildSystemSearchEntry(card, FORMAT).description).toBe('');
});

it.each([
  { years: ['2021', '2022', '2023', '2024'], maxCount: 2, expected: ['2023', '2024'] },
  { years: ['2024', '2023', '2022', '2021'], maxCount: 2, expected: ['2023', '2024'] },
  { years: ['2021', '2025', '2022', '2024', '2023'], maxCount: 2, expected: ['2024', '2025'] },
  { years: ['2021', '2022'], maxCount: 0, expected: [] },
])('lists the $maxCount newest of the cards updated in $years', ({ years, maxCount, expected }) => {
  const cards = years.map((year) =>
    buildCard({ title: year, updatedAt: `${year}-01-01T00:00:00.000Z` }),
  );

  const recentCards = listRecentlyUpdatedCards(cards, maxCount);

  expect(recentCards.map((card) => card.title).sort()).toEqual(expected);
});
