import { buildField } from '../../../../test/builders';
import { createField, parseFieldInput, renameField, setFieldSensitivity } from './fields';

it.each([
  ['serial', '000731'],
  ['number', '00912345678901234567'],
  ['number', '-18,5'],
])('keeps the %s "%s" as typed', (type, value) => {
  expect(parseFieldInput(type, value, 'en-GB')).toEqual({ ok: true, value });
});

it('rejects a number without digits', () => {
  expect(parseFieldInput('number', 'many', 'en-GB')).toEqual({
    ok: false,
    reason: 'Enter a number in digits',
  });
});

it('does not let a definition remove default sensitivity', () => {
  const field = createField(
    { key: 'price', label: 'Price', type: 'money', isSensitive: false },
    'GBP',
  );

  expect(field.isSensitive).toBe(true);
});

it('makes a field sensitive when its new label is', () => {
  expect(renameField(buildField({ label: 'Code' }), 'PIN').isSensitive).toBe(true);
});

it('keeps the sensitivity that the user set when the field is renamed', () => {
  const field = setFieldSensitivity(buildField({ label: 'Code' }), false);

  expect(renameField(field, 'PIN').isSensitive).toBe(false);
});

it('keeps the sensitivity that a template added when the field is renamed', () => {
  const field = buildField({ label: 'Registration', isSensitive: true });

  expect(renameField(field, 'Plate').isSensitive).toBe(true);
});
