import { isSensitiveByDefault } from './sensitivity';

it.each([
  'Phone NUMBER',
  'Policyholder',
  'Passport',
  'Licence',
  'License plate',
  'Serial',
  'Account',
  'Password',
  'Passcode',
  'Date of birth',
  'dateOfBirth',
  'ID',
  'CustomerID',
  'customer_id',
  'Order no.',
  'OrderNo.',
  'Ref #',
  'iBAN',
  'vin',
  'IMEI2',
  'PINCode',
])('treats the label "%s" as sensitive', (label) => {
  expect(isSensitiveByDefault({ label, type: 'text' })).toBe(true);
});

it.each([
  'Width',
  'Provider',
  'Valid until',
  'Gift idea',
  'Shipping',
  'Living room',
  'Piano.',
  'No smoking',
  'Expiry date',
])('does not treat the label "%s" as sensitive', (label) => {
  expect(isSensitiveByDefault({ label, type: 'text' })).toBe(false);
});

it.each(['serial', 'money'])('treats the type %s as sensitive', (type) => {
  expect(isSensitiveByDefault({ label: 'Other', type })).toBe(true);
});
