import { extractFromRows, extractValues } from '../../../../../test/documents';

it.each([
  [
    'en-GB',
    'GBP',
    [
      'Northway Sports',
      '14/12/2026',
      'Subtotal|75.42',
      'VAT|15.08',
      'Total|£90.50',
      'Cash|100.00',
      'Change|9.50',
    ],
  ],
  [
    'de-DE',
    'EUR',
    [
      'Elektro Falkner',
      '14.12.26',
      'Netto|76,05',
      'MwSt 19%|14,45',
      'Summe EUR|90,50',
      'Gegeben|100,00',
      'Rückgeld|9,50',
    ],
  ],
  [
    'fr-FR',
    'EUR',
    [
      'Maison Verlaine',
      'le 14 décembre 2026',
      'Total HT|75,42',
      'TVA|15,08',
      'Total TTC|90€50',
      'Espèces|100,00',
      'Rendu|9,50',
    ],
  ],
  [
    'es-ES',
    'EUR',
    [
      'Ferretería Olmo',
      '14 de diciembre de 2026',
      'Base imponible|74,79',
      'IVA|15,71',
      'Total|90,50 €',
      'Efectivo|100,00',
      'Cambio|9,50',
    ],
  ],
  [
    'it-IT',
    'EUR',
    [
      'Ottica Belfiore',
      '14-12-2026',
      'Totale euro|90,50',
      'di cui IVA|16,32',
      'Contanti|100,00',
      'Resto|9,50',
    ],
  ],
  [
    'nl-NL',
    'EUR',
    [
      'Fietsen Terpstra',
      '14 dec. 2026',
      'Subtotaal|74,79',
      'BTW|15,71',
      'Te betalen|€ 90,50',
      'Contant|100,00',
      'Wisselgeld|9,50',
    ],
  ],
])('reads a receipt in %s', (locale, currency, rows) => {
  expect(extractValues(rows, locale)).toEqual({
    kind: 'receipt',
    merchant: rows[0],
    purchaseDate: '2026-12-14',
    total: '90.50',
    currency,
  });
});

describe('total', () => {
  it.each([
    [
      'a rounding adjustment',
      ['Total|10.02', 'Rounding|-0.02', '10.00', 'Cash|20.00', 'Change|10.00'],
      '10.00',
    ],
    ['a tip', ['Total|40.00', 'Tip|6.00', 'Total|46.00'], '46.00'],
    ['a savings line', ['Total|18.00', 'Total savings|22.00'], '18.00'],
    ['a tax summary', ['Total incl. VAT|12.00', 'Total includes VAT of|2.00'], '12.00'],
    ['a label above its amount', ['Lamp|30.00', 'Bulb|4.00', 'Amount due', '34.00'], '34.00'],
    ['thousands separators', ['Gesamtbetrag|1.299,00 €'], '1299.00'],
    ['a space between thousands and a decimal point', ['Total due|R1 499.90'], '1499.90'],
    ['Indian grouping', ['TV|1,00,000.00', 'GST|18,000.00', 'Total|Rs. 1,18,000/-'], '118000.00'],
    ['a whole amount below its label', ['Total', '$45.990'], '45990.00'],
    ['a currency without minor units', ['Total|¥12,800'], '12800.00'],
  ])('is found with %s', (_name, rows, expected) => {
    expect(extractFromRows(rows).details.total?.value).toBe(expected);
  });

  it('is high confidence when the items add up to it', () => {
    const { details } = extractFromRows(['Shoes|84.00', 'Socks|6.50', 'Total|90.50']);

    expect(details.total).toEqual({ value: '90.50', confidence: 'high', lineIndexes: [5] });
  });

  it('is low confidence when no arithmetic confirms it', () => {
    const { details } = extractFromRows(['Shoes|84.00', 'Socks|6.50', 'Total|96.50']);

    expect(details.total?.confidence).toBe('low');
  });
});

describe('purchase date', () => {
  it.each([
    ['en-GB', [], '2026-09-04', 'high'],
    ['en-US', [], '2026-04-09', 'high'],
    ['und', [], '2026-09-04', 'low'],
    ['en-GB', ['Offer valid until 04/30/2026'], '2026-04-09', 'high'],
    ['en-GB', ['Springfield, IL 62701'], '2026-04-09', 'low'],
    ['en-US', ['VAT £1.00'], '2026-09-04', 'low'],
  ])(
    'reads 04/09/2026 in %s beside %j as %s with %s confidence',
    (locale, otherRows, value, confidence) => {
      const { details } = extractFromRows(['04/09/2026', 'Total|6.00', ...otherRows], locale);

      expect(details.purchaseDate).toMatchObject({ value, confidence });
    },
  );

  it('is the invoice date, not the due date', () => {
    const { details } = extractFromRows([
      'Due date|Invoice date',
      '28 Nov 2026|14 Nov 2026',
      'Total|6.00',
    ]);

    expect(details.purchaseDate?.value).toBe('2026-11-14');
  });
});

describe('merchant', () => {
  it.each([
    [['TAX INVOICE', 'Northway Sports'], 'Northway Sports'],
    [['Welcome to Northway Sports!'], 'Northway Sports'],
    [['*** COPY ***', 'Copy Corner'], 'Copy Corner'],
    [['Linkwell', 'Bill to', 'Quinn Plumbing Ltd'], 'Linkwell'],
    [['Hi Sam,', 'Thank you for shopping with Linkwell!'], 'Linkwell'],
    [['Dhr. P. de Groot', 'Dorpsstraat 1', 'Fietsen Terpstra'], 'Fietsen Terpstra'],
    [['Mr John Quinn', '14 Elm Road', 'Leeds LS1 4AB', 'Lakeside Hotel'], 'Lakeside Hotel'],
    [['Belfiore', 'Italian restaurant and bar'], 'Belfiore'],
    [['Linkwell|Bill to', '12 Mill Road|Quinn Plumbing Ltd'], 'Linkwell'],
    [['Bienvenue aux clients', 'Maison Verlaine'], 'Maison Verlaine'],
    [['OTTICA SOLE', 'di Belfiore s.n.c.'], 'OTTICA SOLE di Belfiore s.n.c.'],
    [['JB', 'Mill Lane services'], 'JB'],
    [['NORTHWAY', 'SPORTS', '12 Mill Road'], 'NORTHWAY SPORTS'],
    [['Falkner GmbH - Uferweg 4 - 12345 Altstadt'], 'Falkner GmbH'],
    [['Run further, feel better', 'Northway Sports', 'www.northwaysports.com'], 'Northway Sports'],
  ])('is found in %j', (heading, expected) => {
    expect(extractFromRows([...heading, 'Total|6.00']).details.merchant?.value).toBe(expected);
  });
});

describe('terms', () => {
  it.each([
    [['Return within 30 days'], { returnDate: '2027-01-13' }],
    [
      ['Exchange or refund with this receipt', 'within fourteen days'],
      { returnDate: '2026-12-28' },
    ],
    [['Umtausch innerhalb von 2 Wochen'], { returnDate: '2026-12-28' }],
    [['Return within 30 days', 'Gift returns until 31/01/2027'], { returnDate: '2027-01-31' }],
    [['30-day money-back guarantee'], { returnDate: '2027-01-13' }],
    [['Refunds take 5 days', 'Return within 30 days'], { returnDate: '2027-01-13' }],
    [
      ['Devolución: 30 días. Garantía: 3 años'],
      { returnDate: '2027-01-13', warrantyEndDate: '2029-12-14' },
    ],
    [['Ten year guarantee'], { warrantyEndDate: '2036-12-14' }],
    [['Garantie 2 ans'], { warrantyEndDate: '2028-12-14' }],
    [['Garanzia 18 mesi'], { warrantyEndDate: '2028-06-14' }],
  ])('turns %j into a key date', (terms, expected) => {
    expect(extractValues(['14/12/2026', 'Total|6.00', ...terms])).toMatchObject(expected);
  });

  it('takes no payment term for a return window', () => {
    const { details } = extractFromRows([
      '14/12/2026',
      'Total|6.00',
      'No returns',
      'Payment within 14 days',
    ]);

    expect(details.returnDate).toBeUndefined();
  });
});

it.each([
  ['en-CA', 'CAD', 'high'],
  ['en-GB', 'USD', 'low'],
])('reads a dollar sign in %s as %s with %s confidence', (locale, value, confidence) => {
  expect(extractFromRows(['Total|$6.00'], locale).details.currency).toMatchObject({
    value,
    confidence,
  });
});

it.each([
  [['HST|$1.30', 'Total|$11.30'], 'CAD'],
  [['Total|A$11.30'], 'AUD'],
  [['Totaal|11,30', 'BTW|1,96'], 'EUR'],
])('reads the currency of the foreign receipt %j as %s', (rows, expected) => {
  expect(extractFromRows(rows, 'en-US').details.currency?.value).toBe(expected);
});
