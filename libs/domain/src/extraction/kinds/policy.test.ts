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
