import fc from 'fast-check';
import { appendToNotes, decodeTextFile } from './textFiles';

describe('decodeTextFile', () => {
  it.each([
    ['UTF-8', Buffer.from('Café 🔑\n保証')],
    ['UTF-8 with a byte order mark and CRLF', Buffer.from('\ufeffCafé 🔑\r\n保証')],
    ['UTF-16LE with CRLF', Buffer.from('\ufeffCafé 🔑\r\n保証', 'utf16le')],
    ['UTF-16BE', Buffer.from('\ufeffCafé 🔑\n保証', 'utf16le').swap16()],
    ['CR line ends', Buffer.from('Café 🔑\r保証')],
    ['trailing NUL padding', Buffer.from('Café 🔑\n保証\0\0')],
  ])('reads %s', (_format, bytes) => {
    expect(decodeTextFile(new Uint8Array(bytes))).toBe('Café 🔑\n保証');
  });
});

describe('appendToNotes', () => {
  it('starts empty notes with the text', () => {
    expect(appendToNotes('', 'Socks\n')).toEqual({ notes: 'Socks' });
  });

  it('adds the text as a new paragraph', () => {
    expect(appendToNotes('Hat\n', 'Socks')).toEqual({ notes: 'Hat\n\nSocks' });
  });

  it('keeps the beginning of text that does not fit', () => {
    const notes = 'x'.repeat(19_995);

    expect(appendToNotes(notes, 'Socks')).toEqual({
      notes: `${notes}\n\nSoc`,
      problem: 'notesTruncated',
    });
  });

  it('leaves full notes unchanged', () => {
    const notes = 'x'.repeat(20_000);

    expect(appendToNotes(notes, 'Socks')).toEqual({ notes, problem: 'notesFull' });
  });

  it('never splits a surrogate pair', () => {
    const property = fc.property(
      fc.integer({ min: 19_980, max: 20_000 }),
      fc.string({ unit: 'binary' }),
      (length, text) => appendToNotes('x'.repeat(length), text).notes.isWellFormed(),
    );

    expect(fc.check(property, { seed: 6 }).failed).toBe(false);
  });
});
