import { findFileType } from './fileTypes';

it.each([
  ['scan', 'application/pdf', 'application/pdf'],
  ['Policy.PDF', 'application/octet-stream', 'application/pdf'],
  ['photo.jpg', 'image/jpg', 'image/jpeg'],
  ['list', 'Text/Plain; charset=utf-8', 'text/plain'],
  ['sizes.csv', 'text/comma-separated-values', 'text/csv'],
  ['letter.docx', '', undefined],
])('resolves %s of type "%s" to %s', (name, mimeType, expected) => {
  expect(findFileType(name, mimeType)?.mime).toBe(expected);
});
