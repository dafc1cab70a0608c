import { isSearchableQuery } from './searchQuery';

it.each(['sn', '保証', ' 27 '])('starts a search for %j', (query) => {
  expect(isSearchableQuery(query)).toBe(true);
});

it.each(['', ' s ', 'e\u0301', '𠮷'])('waits for a second character after %j', (query) => {
  expect(isSearchableQuery(query)).toBe(false);
});
