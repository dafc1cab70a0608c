import { extractFromRows, extractValues, PASSPORT_ZONE } from '../../../../../test/documents';

const [NAME_LINE, DATA_LINE] = PASSPORT_ZONE;

describe('machine-readable zone', () => {
  it('is found among the other text of a passport', () => {
    expect(extractValues(['PASSPORT', 'Surname', 'LINDQVIST', ...PASSPORT_ZONE, 'Page 2'])).toEqual(
      {
        kind: 'identity',
        documentType: 'passport',
        documentNumber: 'X5530218C',
        expiryDate: '2031-03-22',
        birthDate: '2017-06-14',
        familyName: 'LINDQVIST',
        givenNames: 'LEO',
        issuingCountry: 'SWE',
      },
    );
  });

  it.each([
    [
      'idCard',
      [
        'I<SWEX5530218C7<<<<<<<<<<<<<<<',
        '1706147M3103223SWE<<<<<<<<<<<0',
        'LINDQVIST<<LEO<<<<<<<<<<<<<<<<',
      ],
    ],
    ['idCard', ['I<SWELINDQVIST<<LEO<<<<<<<<<<<<<<<<<', 'X5530218C7SWE1706147M3103223<<<<<<<0']],
    [
      'residencePermit',
      [
        'IRSWEX5530218C7<<<<<<<<<<<<<<<',
        '1706147M3103223SWE<<<<<<<<<<<0',
        'LINDQVIST<<LEO<<<<<<<<<<<<<<<<',
      ],
    ],
    ['visa', ['VCSWELINDQVIST<<LEO<<<<<<<<<<<<<<<<<', 'X5530218C7SWE1706147M3103223<M900101']],
  ])('is read from a document of type %s', (documentType, rows) => {
    expect(extractValues(rows)).toMatchObject({
      documentType,
      documentNumber: 'X5530218C',
      expiryDate: '2031-03-22',
      givenNames: 'LEO',
    });
  });

  it('is read from a French ID card of the layout before 2021', () => {
    const values = extractValues([
      'IDFRALINDQVIST<<<<<<<<<<<<<<<<751001',
      '1906751004214LEO<<<<<<<<<<<1706147M6',
    ]);

    expect(values).toMatchObject({ documentNumber: '190675100421', givenNames: 'LEO' });
  });

  it('excludes other text on the same row', () => {
    expect(extractValues([`Page 2|${NAME_LINE.slice(0, 30)}`, DATA_LINE])).toMatchObject({
      familyName: 'LINDQVIST',
    });
  });

  it('is read despite spaces, guillemets and missing fillers', () => {
    const values = extractValues([
      'p<SWE LINDQVIST«LEO««<',
      'X5530218C7 SWE 1706147 M 3103223««00',
    ]);

    expect(values).toMatchObject({
      documentNumber: 'X5530218C',
      familyName: 'LINDQVIST',
      givenNames: 'LEO',
    });
  });

  it('has confusable characters in names and dates repaired', () => {
    const values = extractValues([
      NAME_LINE.replace('LINDQVIST', 'L1NDQVI5T'),
      DATA_LINE.replace('310322', '3IO3Z2'),
    ]);

    expect(values).toMatchObject({ familyName: 'LINDQVIST', expiryDate: '2031-03-22' });
  });

  it('has its number repaired by the check digit, with low confidence', () => {
    const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace('X5530218C', 'X553021BC')]);

    expect(details.documentNumber).toMatchObject({ value: 'X5530218C', confidence: 'low' });
  });

  it.each([
    ['documentNumber', 'X5530218C', 'X5540218C'],
    ['birthDate', '170614', '170615'],
    ['expiryDate', '310322', '310323'],
  ] as const)(
    'gives %s low confidence when its check digit fails',
    (key, printedText, misreadText) => {
      const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace(printedText, misreadText)]);

      expect(details[key]?.confidence).toBe('low');
    },
  );

  it('gives a number low confidence when its check digit cannot detect the misreading', () => {
    const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace('X5530218C', 'X55302L8C')]);

    expect(details.documentNumber?.confidence).toBe('low');
  });

  it('gains no letter among its digits when the check digit itself is misread', () => {
    const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace('X5530218C7', '9553021840')]);

    expect(details.documentNumber).toMatchObject({ value: '955302184', confidence: 'low' });
  });

  it.each([
    ['documentNumber', '0218C', 'O0218C', 'X5530218C'],
    ['expiryDate', '310322', '31O0322', '2031-03-22'],
  ] as const)(
    'has a duplicated character removed from %s, with low confidence',
    (key, printedText, misreadText, value) => {
      const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace(printedText, misreadText)]);

      expect(details[key]).toMatchObject({ value, confidence: 'low' });
    },
  );

  it('gives a number low confidence when two misread digits cancel out', () => {
    const { details } = extractFromRows([NAME_LINE, DATA_LINE.replace('X5530218C7', '1940B45I<4')]);

    expect(details.documentNumber?.confidence).toBe('low');
  });

  it('gives given names low confidence when their final K can be a filler', () => {
    const { details } = extractFromRows([NAME_LINE.replace('LEO<', 'LEOK'), DATA_LINE]);

    expect(details.givenNames?.confidence).toBe('low');
  });

  it('is not taken for an ID card when a visa number needs a repair', () => {
    const { details } = extractFromRows([
      'VNSWELINDQVIST<<HARRY'.padEnd(44, '<'),
      'X553021BC7SWE1706147M3103223B3XLC000FD142955',
    ]);

    expect(details.documentNumber?.value).toBe('X5530218C');
  });

  it('is read when a guillemet stands for one filler', () => {
    const { details } = extractFromRows([NAME_LINE.replace('P<', 'P«'), DATA_LINE]);

    expect(details.familyName?.value).toBe('LINDQVIST');
  });

  it('is read from an ID card without its trailing fillers', () => {
    const { details } = extractFromRows([
      'I<SWEX5530218C7',
      '1706147M3103223SWE<<<<<<<<<<<0',
      'LINDQVIST<<LEO',
    ]);

    expect(details.documentNumber?.value).toBe('X5530218C');
  });

  it('is completed by the printed date when its own is illegible', () => {
    const { details } = extractFromRows([
      'Date of expiry',
      '22 MAR 2031',
      NAME_LINE,
      DATA_LINE.replace('310322', '318322'),
    ]);

    expect(details.expiryDate?.value).toBe('2031-03-22');
  });

  it('gives every value of a clean zone high confidence', () => {
    const { details } = extractFromRows(PASSPORT_ZONE);

    expect(Object.values(details).filter(({ confidence }) => confidence === 'low')).toEqual([]);
  });
});

describe('printed labels', () => {
  it('reads the numbered fields of a European driving licence', () => {
    const rows = [
      'FÜHRERSCHEIN',
      '1. Falkner',
      '2. Jana',
      '3. 12.08.84 Altstadt',
      '4a. 19.01.21 4c. Landkreis',
      '4b. 18.01.36',
      '5. B072RRE2X55',
      '9. AM/B/L',
    ];

    expect(extractValues(rows, 'de-DE')).toEqual({
      kind: 'identity',
      documentType: 'drivingLicence',
      familyName: 'Falkner',
      givenNames: 'Jana',
      birthDate: '1984-08-12',
      expiryDate: '2036-01-18',
      documentNumber: 'B072RRE2X55',
    });
  });

  it('reads the abbreviations of a North American driving licence', () => {
    const rows = [
      'DRIVER LICENSE',
      'DL Y8812047',
      'EXP 08/31/2030',
      'LN OKAFOR',
      'FN DANA',
      'DOB 08/31/1977',
    ];

    expect(extractValues(rows, 'en-US')).toEqual({
      kind: 'identity',
      documentType: 'drivingLicence',
      familyName: 'OKAFOR',
      givenNames: 'DANA',
      birthDate: '1977-08-31',
      expiryDate: '2030-08-31',
      documentNumber: 'Y8812047',
    });
  });

  it('leaves the issue number out of a licence number', () => {
    const { details } = extractFromRows([
      'DRIVING LICENCE',
      '4b. 18.01.2031',
      '5. QUINN753116SM9AB 35',
    ]);

    expect(details.documentNumber?.value).toBe('QUINN753116SM9AB');
  });

  it('puts a two-digit year of birth in the past', () => {
    const { details } = extractFromRows(
      ['PATENTE DI GUIDA', '1. Belfiore', '3. 21/05/46', '4b. 21/05/2029'],
      'it-IT',
    );

    expect(details.birthDate?.value).toBe('1946-05-21');
  });

  it('reads a passport whose zone is outside the photo', () => {
    const rows = [
      'PASSPORT|Passport No.',
      'P|X5530218C',
      'Date of birth',
      '14 JUN/JUIN 17',
      'Date of expiry',
      '22 MAR/MARS 31',
    ];

    expect(extractValues(rows)).toMatchObject({
      documentType: 'passport',
      documentNumber: 'X5530218C',
      expiryDate: '2031-03-22',
    });
  });

  it('takes no card payment slip for a visa', () => {
    expect(extractFromRows(['VISA', 'Exp 30/11/2029', 'Total|12.00']).kind).toBe('receipt');
  });

  it('takes no numbered list that mentions a licence for one', () => {
    expect(
      extractFromRows(['Bring your driving licence', '1. Collect the keys', '2. Check the tyres'])
        .kind,
    ).toBe('unknown');
  });
});
