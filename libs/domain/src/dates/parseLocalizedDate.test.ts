import fc from 'fast-check';
import { addCalendarDays } from './calendarDate';
import { formatLocalizedDate } from './formatDate';
import { parseLocalizedDate } from './parseLocalizedDate';

it.each([
  ['04/09/2029', 'en-US', '2029-04-09'],
  ['04/09/2029', 'en-GB', '2029-09-04'],
  ['25/12/2029', 'en-US', '2029-12-25'],
  ['12/25/2029', 'en-GB', '2029-12-25'],
  ['2028-03-07', 'de-DE', '2028-03-07'],
  ['24.05.29', 'de-DE', '2029-05-24'],
  ['04/09/2029', 'en-GR', '2029-09-04'],
  ['04/09/2029', 'en-ZA', '2029-09-04'],
  ['04/09/29', 'zh-GB', '2029-09-04'],
  ['04/09/2029', 'de-US', '2029-04-09'],
  ['29/05/24', 'ja-JP', '2029-05-24'],
  ['04/09/2029', 'sv-SE', '2029-09-04'],
  ['29-05-24', 'sv-SE', '2029-05-24'],
  ['04/09/2029', 'ja-JP', '2029-04-09'],
  ['2030년 3월 4일', 'ko-KR', '2030-03-04'],
  ['31.12.2030 г.', 'ru-RU', '2030-12-31'],
  ['31.12.2030 r.', 'pl-PL', '2030-12-31'],
  ['1/2/49', 'en-GB', '2049-02-01'],
  ['1/2/50', 'en-GB', '1950-02-01'],
  ['3rd March 2030', 'en-US', '2030-03-03'],
  ['Mar 3, 2030', 'en-GB', '2030-03-03'],
  [' 03 MAR 2030 ', 'en-GB', '2030-03-03'],
  ['03 MAY/MAI 30', 'en-GB', '2030-05-03'],
  ['the twenty-first of June 2030', 'en-GB', '2030-06-21'],
  ['Friday, 29 January 2027', 'en-GB', '2027-01-29'],
  ['3. März 2030', 'en-GB', '2030-03-03'],
  ['1er août 2030', 'fr-FR', '2030-08-01'],
  ['mar. 2 avril 2030', 'fr-FR', '2030-04-02'],
  ['3 de diciembre de 2030', 'es-ES', '2030-12-03'],
  ['3 giugno 2030', 'it-IT', '2030-06-03'],
  ['3 mrt 2030', 'nl-NL', '2030-03-03'],
  ['２０３０年３月４日', 'ja-JP', '2030-03-04'],
  ['٠٤/٠٩/٢٠٢٩', 'ar-EG', '2029-09-04'],
  ['20280307', 'en-US', '2028-03-07'],
  ['07032028', 'en-GB', '2028-03-07'],
  ['2028-03-07T23:30:00-08:00', 'en-GB', '2028-03-07'],
  ['02/2028', 'en-GB', '2028-02-29'],
  ['2028-02', 'en-GB', '2028-02-29'],
  ['June 2031', 'en-GB', '2031-06-30'],
  ['1948-05-17', 'en-GB', '1948-05-17'],
])('reads "%s" in %s as %s', (text, locale, value) => {
  expect(parseLocalizedDate(text, locale)).toEqual({ ok: true, value });
});

it.each([
  ['02/28', 'full year'],
  ['3 March', 'full year'],
  ['1899-12-31', 'between 1900 and 2200'],
  ['2201-01-01', 'between 1900 and 2200'],
  ['30/02/2027', 'not a calendar date'],
  ['29/02/2100', 'not a calendar date'],
  ['13/13/2027', 'not a calendar date'],
  ['soon', 'Enter a date'],
  ['', 'Enter a date'],
])('rejects "%s" with a reason that contains "%s"', (text, reason) => {
  expect(parseLocalizedDate(text, 'en-GB')).toEqual({
    ok: false,
    reason: expect.stringContaining(reason),
  });
});

it('reads a displayed date back, also after the locale changes', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ja-JP');
  fc.assert(
    fc.property(fc.nat(109_000), locales, locales, (dayCount, displayLocale, inputLocale) => {
      const date = addCalendarDays('1900-01-01', dayCount);

      const result = parseLocalizedDate(formatLocalizedDate(date, displayLocale), inputLocale);

      expect(result).toEqual({ ok: true, value: date });
    }),
    { seed: 1 },
  );
});
