import { insertCapturedText } from './capturedText';

it.each([
  ['date', '3rd March 2030.', '3 Mar 2030'],
  ['date', 'Renewal date: 18 October 2027', '18 Oct 2027'],
  ['date', '14/12/2026 15:42', '14 Dec 2026'],
  ['money', '£1,299.5', '1299.50'],
  ['money', 'Annual premium: £214.80', '214.80'],
  ['serial', 'Serial No: HW26-558201', 'HW26-558201'],
  ['serial', 'S/N:000731', '000731'],
  ['serial', 'AC:DE:48:00:11:22', 'AC:DE:48:00:11:22'],
] as const)('replaces a %s value, given "%s", with "%s"', (type, text, expected) => {
  expect(insertCapturedText({ type, value: '1' }, text, 'en-GB')).toBe(expected);
});

it('keeps an unreadable date as text for the user to correct', () => {
  expect(insertCapturedText({ type: 'date', value: '' }, 'next spring', 'en-GB')).toBe(
    'next spring',
  );
});

it('appends to free text', () => {
  expect(insertCapturedText({ type: 'text', value: 'Blue' }, 'size: M', 'en-GB')).toBe(
    'Blue size: M',
  );
});

it('keeps the value when there is no text', () => {
  expect(insertCapturedText({ type: 'serial', value: 'SN-4471' }, ' ', 'en-GB')).toBe('SN-4471');
});
