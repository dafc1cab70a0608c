import { findPackItemId, PACKS } from './packCatalog';

const ITEMS = PACKS.flatMap((pack) => pack.items);

it('has six packs, of which Travel and Home are free', () => {
  expect(PACKS.map(({ name, free }) => [name, free])).toEqual([
    ['Travel documents', true],
    ['Home & appliances', true],
    ['Sizes', false],
    ['Contracts & policies', false],
    ['Gifts', false],
    ['IDs', false],
  ]);
});

it('gives Travel 4 items with 2 required keys each', () => {
  expect(PACKS[0].items.map((item) => item.requiredKeys.length)).toEqual([2, 2, 2, 2]);
});

it('gives every item a required key', () => {
  expect(ITEMS.filter((item) => item.requiredKeys.length === 0)).toEqual([]);
});

it('uses each template in one item only', () => {
  expect(ITEMS.filter((item) => findPackItemId(item.templateId) !== item.id)).toEqual([]);
});

it.each(['receipt', undefined])('links templateId %s to no item', (templateId) => {
  expect(findPackItemId(templateId)).toBeUndefined();
});
