import { insertCapturedText } from './capturedText';

it.each([
  ['date', '3rd March 2030.', '3 Mar 2030'],
  ['date', 'Renewal date: 18 October 2027', '18 Oct 2027'],
  ['date', '14/12/2026 15:42', '14 Dec 2026'],
  ['date', 'Valid until 18 October 2027', '18 Oct 2027'],
  ['date', 'EXP 04/09/2029', '4 Sep 2029'],
  ['date', 'October 18, 2027', '18 Oct 2027'],
  ['date', 'March 3 of 2030', '3 Mar 2030'],
  ['money', 'TOTAL DUE £1,245.99', '1245.99'],
  ['serial', 'Policy number PX-20417', 'PX-20417'],
  ['serial', 'Serial No. HW26-558201', 'HW26-558201'],
  ['serial', 'S/N 000731', '000731'],
  ['serial', 'NO 93 8601 1117 947', 'NO 93 8601 1117 947'],
  ['money', '£1,299.5', '1299.50'],
  ['money', 'Annual premium: £214.80', '214.80'],
  ['serial', 'Serial No: HW26-558201', 'HW26-558201'],
  ['serial', 'S/N:000731', '000731'],
  ['serial', 'AC:DE:48:00:11:22', 'AC:DE:48:00:11:22'],
] as const)('replaces a %s value, given "%s", with "%s"', (type, text, expected) => {
  expect(insertCapturedText({ type, value: '1' }, text, 'en-GB')).toBe(expected);
});

it.each([
  ['date', 'next spring'],
  ['date', 'Ociober 8, 2027'],
  ['date', 'From 1 Jan 2027 to 31 Dec 2027'],
  ['money', 'two thousand 50'],
  ['money', 'Discount -5.00'],
] as const)('keeps the unreadable %s "%s" for the user to correct', (type, text) => {
  expect(insertCapturedText({ type, value: '' }, text, 'en-GB')).toBe(text);
});

it('appends to free text', () => {
  expect(insertCapturedText({ type: 'text', value: 'Blue' }, 'size: M', 'en-GB')).toBe(
    'Blue size: M',
  );
});

it('keeps the value when there is no text', () => {
  expect(insertCapturedText({ type: 'serial', value: 'SN-4471' }, ' ', 'en-GB')).toBe('SN-4471');
});
