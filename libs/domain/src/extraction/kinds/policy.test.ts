import { extractFromRows, extractValues } from '../../../../../test/documents';

it.each([
  [
    'en-GB',
    [
      'Policy number: FH-7731-406',
      'Start date: 18 October 2026',
      'Renewal date: 18 October 2027',
      'Total premium|£214.80',
    ],
  ],
  ['en-IE', ['Your policy number is FH-7731-406', 'Your policy renews on 18 October 2027.']],
  ['en-US', ['Policy #|FH-7731-406', 'Policy period: 10/18/2026 to 10/18/2027']],
  ['de-DE', ['Versicherungsschein-Nr. FH-7731-406', 'Ablauf: 18.10.2027']],
  ['fr-FR', ['Contrat n° FH-7731-406', 'Date d’échéance : 18 octobre 2027']],
  ['es-ES', ['Nº de póliza: FH-7731-406', 'Fecha de vencimiento: 18/10/2027']],
  ['it-IT', ['Polizza n. FH-7731-406', 'Scadenza 18/10/2027']],
  ['nl-NL', ['Polisnummer|Einddatum', 'FH-7731-406|18-10-2027']],
])('reads a policy in %s', (locale, rows) => {
  expect(extractValues(['Fernhill Mutual', ...rows], locale)).toEqual({
    kind: 'policy',
    provider: 'Fernhill Mutual',
    policyNumber: 'FH-7731-406',
    renewalDate: '2027-10-18',
  });
});

it('prefers the labelled insurer to the letterhead', () => {
  const { details } = extractFromRows([
    'Quinn Brokers Ltd',
    'Insurer: Fernhill Mutual',
    'Policy no. 7731406',
  ]);

  expect(details.provider?.value).toBe('Fernhill Mutual');
});

it('takes an invoice that quotes a contract number for a receipt', () => {
  expect(
    extractFromRows(['Linkwell', 'Invoice', 'Contract number 7731406', 'Total|32.00']).kind,
  ).toBe('receipt');
});

it('takes no return policy for a contract', () => {
  expect(
    extractFromRows(['Northway', 'Total|32.00', 'Return policy expires 13/01/2027']).kind,
  ).toBe('receipt');
});

it.each([
  [['Return policy', 'Policy ID 1104 expires 13/01/2027']],
  [['Subtotal|30.00', 'See cardholder agreement', 'Coupon expires 13/01/2027']],
])('takes a receipt that prints %j for a receipt', (rows) => {
  expect(extractFromRows(['Northway', 'Total|32.00', ...rows]).kind).toBe('receipt');
});

it('reads the end of an unlabelled period with low confidence', () => {
  const { details } = extractFromRows(['Polizza n. 7731406', 'Dal 18/10/2026 al 18/10/2027']);

  expect(details.renewalDate).toMatchObject({ value: '2027-10-18', confidence: 'low' });
});

it('reads a table whose columns were merged, with low confidence', () => {
  const { details } = extractFromRows([
    'Policy number Start date Expiry date',
    '773 1406 18/10/2026 18/10/2027',
  ]);

  expect(details).toMatchObject({
    policyNumber: { value: '773 1406', confidence: 'low' },
    renewalDate: { value: '2027-10-18', confidence: 'low' },
  });
});
