import { findMatchRanges } from './findMatchRanges';

function listHighlights(text: string, query: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['sn-44', 'SN-4471', ['SN-44']],
  ['sn-44', 'SN4471', ['SN44']],
  ['sn-44', 'unit SN 4471, fitted', ['SN 44']],
  ['sn44', 'SN-4471', ['SN-44']],
  ['SN 44', 'SN-4471', ['SN', '44']],
  ['SN 44', 'SN4471', ['SN44']],
  ['4471', 'SN4471', ['4471']],
  ['1907k', 'X4821907K', ['1907K']],
  ['0113 496', '01134960172', ['0113496']],
  ['REF', 'Réfrigérateur', ['Réf']],
  ['re', 'Re\u0301frige\u0301rateur', ['Re\u0301']],
  ['re\u0301f', 'Réfrigérateur', ['Réf']],
  ['luk', 'Łukasz', ['Łuk']],
  ['stras', 'Straße', ['Straß']],
  ['strasse 12', 'Große Straße 12', ['Straße', '12']],
  ['ist', 'İstanbul', ['İst']],
  ['fil', 'ﬁlter', ['ﬁl']],
  ['sn44', 'ＳＮ－４４７１', ['ＳＮ－４４']],
  ['пасп', 'Паспорт Ольги', ['Пасп']],
  ['保証', '冷蔵庫の保証書', ['保証']],
  ['野家', '🎁 𠮷野家', ['野家']],
  ['27"', 'Monitor 27" wide', ['27']],
  ["o'brien", 'Oliver O’Brien', ['O’Brien']],
  ['AND', 'Salt and pepper', ['and']],
  ['c++ (', 'Course in C++ (evening)', ['C++']],
])('highlights %s in %s', (query, text, expected) => {
  expect(listHighlights(text, query)).toEqual(expected);
});

it.each([
  ['port', 'Passport'],
  ['471', 'SN-4471'],
  ['sn-44', 'Snow boots, size 44'],
  ['sn44', 'SN\n4471'],
  ['tot', 'Go to the shop'],
  ['*', 'Passport'],
  ['', 'Passport'],
])('highlights nothing for %j in %j', (query, text) => {
  expect(findMatchRanges(text, query)).toEqual([]);
});

it('returns every occurrence in text order', () => {
  const ranges = findMatchRanges('Blue sock, red sock', 'sock blue');

  expect(ranges).toEqual([
    { start: 0, end: 4 },
    { start: 5, end: 9 },
    { start: 15, end: 19 },
  ]);
});

it('merges the ranges of words that overlap', () => {
  expect(findMatchRanges('Passport', 'pa passp')).toEqual([{ start: 0, end: 5 }]);
});

it('highlights one query word when the text lacks the other', () => {
  expect(listHighlights('Maya’s passport', 'maya sweden')).toEqual(['Maya']);
});
