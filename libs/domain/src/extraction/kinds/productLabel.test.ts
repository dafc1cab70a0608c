import { extractFromRows, extractValues } from '../../../../../test/documents';

it.each([
  [['Model: WM-8400', 'Serial No: HW26-558201']],
  [['Model No. WM-8400 S/N HW26-558201']],
  [['Model|Serial number', 'WM-8400|HW26-558201']],
  [['Model / Modèle: WM-8400', 'Serial No. / N° de série: HW26-558201']],
  [['Modell|WM-8400 220-240V 50Hz', 'Seriennummer|HW26-558201']],
  [['Modelo WM-8400', 'Número de serie HW26-558201']],
  [['Mod. WM-8400', 'Matricola HW26-558201']],
  [['Type: WM-8400', 'Serienummer: HW26-558201']],
])('reads the label %j', (rows) => {
  expect(extractValues(['HALDEN', 'Washing machine', ...rows])).toEqual({
    kind: 'productLabel',
    brand: 'HALDEN',
    model: 'WM-8400',
    serialNumber: 'HW26-558201',
  });
});

it.each([
  ['Serial 000731', '000731'],
  ['Serial number: SN-4471', 'SN-4471'],
])('keeps the serial number in "%s" as printed', (text, expected) => {
  expect(extractFromRows([text]).details.serialNumber?.value).toBe(expected);
});

it('gives a serial number with a letter O among digits low confidence', () => {
  expect(extractFromRows(['S/N 55O201']).details.serialNumber?.confidence).toBe('low');
});

it('takes a receipt that lists a serial number for a receipt', () => {
  expect(extractFromRows(['Kettle|30.00', 'S/N 558201', 'Total|30.00']).kind).toBe('receipt');
});

it('takes no rated total for a payment', () => {
  expect(extractFromRows(['Model: WM-8400', 'S/N 558201', 'Total power|2100 W']).kind).toBe(
    'productLabel',
  );
});

it('gives a model that runs into an unknown label low confidence', () => {
  expect(extractFromRows(['Model: WM-8400 Colour: white']).details.model?.confidence).toBe('low');
});
