import fc from 'fast-check';
import { formatAmountInput } from './formatAmount';
import { parseLocalizedAmount } from './parseLocalizedAmount';

it.each([
  ['7,45', 'fr-FR', '7.45'],
  ['7.45', 'fr-FR', '7.45'],
  ['2499', 'de-DE', '2499.00'],
  ['3 299,90', 'pl-PL', '3299.90'],
  ['3\u00a0299,90', 'pl-PL', '3299.90'],
  ['3\u202f299,90 zł', 'pl-PL', '3299.90'],
  ['£1,299.5', 'en-GB', '1299.50'],
  ['1.299', 'de-DE', '1299.00'],
  ['1,299', 'en-US', '1299.00'],
  ['1.299,50 €', 'en-US', '1299.50'],
  ['CHF 1’299.50', 'de-CH', '1299.50'],
  ['₹1,29,999', 'en-IN', '129999.00'],
  ['US$ 12', 'en-GB', '12.00'],
  ['12,- €', 'de-DE', '12.00'],
  ['Rs. 1,18,000/-', 'en-IN', '118000.00'],
  ['1.299', 'en-BR', '1299.00'],
  ['1,299', 'de-US', '1299.00'],
  ['45 euros', 'fr-FR', '45.00'],
  ['.5', 'en-US', '0.50'],
  ['0', 'en-US', '0.00'],
  ['１２８０円', 'ja-JP', '1280.00'],
])('reads "%s" in %s as %s', (text, locale, value) => {
  expect(parseLocalizedAmount(text, locale)).toEqual({ ok: true, value });
});

it.each([
  ['-5', 'en-US', 'negative'],
  ['-£5', 'en-GB', 'negative'],
  ['1.299', 'en-US', 'two decimal places'],
  ['0.299', 'de-DE', 'two decimal places'],
  ['12,34,5', 'en-US', 'separators'],
  ['12 50', 'en-US', 'separators'],
  ['5k', 'en-US', 'in digits'],
  ['1e3', 'en-US', 'in digits'],
  ['12345678901234', 'en-US', '13 digits'],
])('rejects "%s" in %s with a reason that contains "%s"', (text, locale, reason) => {
  expect(parseLocalizedAmount(text, locale)).toEqual({
    ok: false,
    reason: expect.stringContaining(reason),
  });
});

it('reads an edited amount back, also after the locale changes', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
  fc.assert(
    fc.property(fc.nat(), locales, locales, (centCount, displayLocale, inputLocale) => {
      const amount = (centCount / 100).toFixed(2);

      const result = parseLocalizedAmount(formatAmountInput(amount, displayLocale), inputLocale);

      expect(result).toEqual({ ok: true, value: amount });
    }),
    { seed: 1 },
  );
});

it.each([
  ['12€50', '12.50'],
  ['12 euros 50', '12.50'],
  ['1.299€50', '1299.50'],
])('reads the currency in %s as the decimal separator', (text, expected) => {
  expect(parseLocalizedAmount(text, 'fr-FR')).toEqual({ ok: true, value: expected });
});

it.each(['12€500', '12 euros 5', '1 € 299,50'])(
  'rejects %s, which has a currency between other digits',
  (text) => {
    expect(parseLocalizedAmount(text, 'fr-FR')).toEqual({
      ok: false,
      reason: 'Enter an amount in digits',
    });
  },
);
