import { describeMatch, findMatchRanges, parseSearchQuery } from '@holdall/domain';
import fc from 'fast-check';
import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../../test/builders';
import { searchTitles } from '../../../../../test/searchTitles';
import { launchStore } from '../../../../../test/testDevice';
import { searchCards } from './searchCards';

const MANUAL_URL = 'https://www.example.com/support/manuals/kitchen';

async function searchFieldValue(value: string, query: string) {
  const { store } = await launchStore({
    cards: [
      buildCard({ title: 'Target', fields: [buildField({ value })] }),
      buildCard({ title: 'Carpet' }),
    ],
  });
  return searchTitles(store, query);
}

describe('a query', () => {
  it.each([
    ...['sn-44', 'sn44', 'SN 44', '4471'].flatMap((query) =>
      ['SN-4471', 'SN4471', 'SN 4471'].map((value) => [query, value]),
    ),
    ['4409b', 'SN-4409-B'],
    ['8219', 'X4821907K'],
    ['01134960172', '(0113) 496 0172'],
    ['0113 496 0172', '01134960172'],
    ['yd21klm', 'YD21 KLM'],
    ['GB29NWBK60161331926819', 'GB29 NWBK 6016 1331 9268 19'],
    ['wifi', 'Wi-Fi'],
    ['wi-fi', 'WiFi'],
    ['anne-marie', 'Anne Marie'],
    [`${MANUAL_URL}/oven`, `${MANUAL_URL}/oven.pdf`],
    ['REF', 'Réfrigérateur'],
    ['réf', 'Re\u0301frige\u0301rateur'],
    ['re\u0301f', 'Réfrigérateur'],
    ['lukasz', 'Łukasz'],
    ['soren', 'Søren'],
    ['strasse', 'Straße'],
    ['straße', 'STRASSE'],
    ['isik', 'ışık'],
    ['nguyen', 'Nguyễn'],
    ['οδος', 'ΟΔΌΣ'],
    ['пасп', 'Паспорт Ольги'],
    ['4471', '٤٤٧١'],
    ['جواز', 'جَوَاز سفر'],
    ['पास', 'पासपोर्ट'],
    ['保証', '冷蔵庫の保証書'],
    ['パスポ', 'ﾊﾟｽﾎﾟｰﾄ'],
    ['보증', '냉장고보증서'],
    ['ประกัน', 'ใบรับประกันตู้เย็น'],
    ['27"', 'Monitor 27"'],
    ["o'brien", 'O’Brien'],
    ['obrien', 'Oʼbrien'],
    ['AND', 'Salt and pepper'],
    ['NOT NEAR', 'Not near the sink'],
    ['title:deeds', 'Title: deeds'],
    ['c++ (', 'C++ (second edition)'],
  ])('%s finds %s', async (query, value) => {
    expect(await searchFieldValue(value, query)).toEqual(['Target']);
  });

  it.each([
    ['port', 'Passport'],
    ['sn-44', 'Snow boots, size 44'],
    ['sn-45', 'SN-4471'],
    ['証保', '冷蔵庫の保証書'],
    ['salt vinegar', 'Salt and pepper'],
    ['salt OR carpet', 'Salt and pepper'],
    [`${MANUAL_URL}/oven`, `${MANUAL_URL}/fridge`],
    ['*', 'Passport'],
    ['%_', 'Passport'],
    ['""', 'Passport'],
  ])('%s does not find %s', async (query, value) => {
    expect(await searchFieldValue(value, query)).toEqual([]);
  });

  it('of 2,000 words is not an error', async () => {
    expect(await searchFieldValue('Salt', 'salt '.repeat(2_000))).toEqual(['Target']);
  });
});

describe('a card', () => {
  it.each([
    ['title', 'dish', {}],
    ['field label', 'inse', { fields: [buildField({ label: 'Inseam' })] }],
    ['sensitive value', 'qp77', { fields: [buildSerialField('QP7710452')] }],
    ['displayed date', '29 jan 2027', { fields: [buildKeyDateField('2027-01-29')] }],
    ['ISO date', '2027-01', { fields: [buildKeyDateField('2027-01-29')] }],
    ['amount', '£1,299.5', { fields: [buildField({ type: 'money', value: '1299.50' })] }],
    ['notes', 'filter', { notes: 'Clean the filter' }],
    ['scanned text', 'northway', { scannedText: 'NORTHWAY SPORTS' }],
    ['title and notes together', 'filter dish', { notes: 'Clean the filter' }],
  ])('is found by its %s', async (_source, query, content) => {
    const { store } = await launchStore({ cards: [buildCard(content)] });

    expect(await searchTitles(store, query)).toEqual(['Dishwasher']);
  });
});

describe('a numeric date', () => {
  const cards = [
    buildCard({ title: 'Passport', fields: [buildKeyDateField('2029-09-04')] }),
    buildCard({ title: 'Licence', fields: [buildKeyDateField('2029-04-09')] }),
  ];

  it.each([
    ['04/09/2029', 'en-GB', 'Passport'],
    ['04/09/2029', 'en-US', 'Licence'],
    ['4/9/29', 'en-US', 'Licence'],
    ['4.9.2029', 'de-DE', 'Passport'],
    ['2029/9/4', 'ja-JP', 'Passport'],
    ['9/2029', 'en-GB', 'Passport'],
    ['pass 04/09/2029', 'en-GB', 'Passport'],
  ])('%s in %s finds the date field of %s', async (query, locale, expectedTitle) => {
    const { store } = await launchStore({ cards, outcomes: { locale } });

    expect(await searchTitles(store, query)).toEqual([expectedTitle]);
  });

  it.each(['04/09/2029', '30/02/2029'])('%s also finds the same text', async (query) => {
    expect(await searchFieldValue(`Paid ${query}`, query)).toEqual(['Target']);
  });
});

describe('for generated text', () => {
  const characterArbitrary = fc.constantFrom(...'abSßé\u0301İ1112٢½保ｶﾞ𠮷+-"* \n');
  const notesArbitrary = fc.string({ unit: characterArbitrary, maxLength: 60, size: 'max' });
  const cards = fc
    .sample(notesArbitrary, { seed: 1, numRuns: 40 })
    .map((notes) => buildCard({ title: '?', notes }));
  const substringArbitrary = fc
    .tuple(fc.constantFrom(...cards), fc.nat(40), fc.integer({ min: 2, max: 8 }))
    .map(([card, start, length]) => card.notes.slice(start, start + length));

  it('the index finds exactly the cards in which the highlighter finds a word', async () => {
    const { store } = await launchStore({ cards });
    const wordArbitrary = substringArbitrary.filter(
      (query) => parseSearchQuery(query).flat().length === 1,
    );

    const property = fc.asyncProperty(wordArbitrary, async (query) => {
      const results = await store.dispatch(searchCards({ query }));

      const highlightedCards = cards.filter(
        ({ notes }) => findMatchRanges(notes, query).length > 0,
      );
      expect(results.cards.map(({ id }) => id).sort()).toEqual(
        highlightedCards.map(({ id }) => id).sort(),
      );
    });

    await fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('no query throws, and every result shows a highlight', async () => {
    const { store } = await launchStore({ cards });
    const queryArbitrary = fc.oneof(substringArbitrary, fc.string(), fc.string({ unit: 'binary' }));

    const property = fc.asyncProperty(queryArbitrary, async (query) => {
      const results = await store.dispatch(searchCards({ query }));

      const unexplainedCards = results.cards.filter(
        (card) =>
          !describeMatch(card, query, 'en-GB').snippet?.value.some(({ isMatch }) => isMatch),
      );
      expect(unexplainedCards).toEqual([]);
    });

    await fc.assert(property, { seed: 3, numRuns: 400 });
  });
});
