import { formatByteCount } from './formatByteCount';

it.each([
  [200, '1 KB'],
  [3_449_000, '3.4 MB'],
  [2_000_000_000, '2.0 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
