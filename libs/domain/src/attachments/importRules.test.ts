import { describeImportProblem, findSizeProblem, suggestTitleFromFileName } from './importRules';

it.each([
  [0, 'empty'],
  [1, undefined],
  [26_214_400, undefined],
  [26_214_401, 'tooLarge'],
])('classifies a size of %i bytes as %s', (byteCount, expected) => {
  expect(findSizeProblem(byteCount)).toBe(expected);
});

it.each([
  ['Boiler_warranty.pdf', 'Boiler warranty'],
  ['Manual v1.2', 'Manual v1.2'],
  ['保証書.pdf', '保証書'],
  ['IMG_0042.JPG', ''],
  ['IMG-20270109-WA0003.jpg', ''],
  ['Screenshot 2027-01-09 at 09.41.07.png', ''],
  ['3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpeg', ''],
])('suggests for %s the title "%s"', (fileName, expected) => {
  expect(suggestTitleFromFileName(fileName)).toBe(expected);
});

it('shortens a suggested title to the maximum length', () => {
  expect(suggestTitleFromFileName(`${'n'.repeat(200)}.pdf`)).toHaveLength(120);
});

it('describes a problem with an unnamed file', () => {
  expect(describeImportProblem('empty', '')).toBe('This file is empty, so it wasn’t attached.');
});
