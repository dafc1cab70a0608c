import fc from 'fast-check';
import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { findLeakedValues, sensitiveCardArbitrary } from '../../../../test/sensitiveCards';
import type { Field } from '../cards/card';
import { redactCard } from './redactCard';

function redactNotes(notes: string, ...fields: Field[]) {
  return redactCard(buildCard({ notes, fields })).notes;
}

function buildPriceField(value: string) {
  return buildField({ label: 'Price', type: 'money', value, currency: 'GBP', isSensitive: true });
}

const BIRTH_DATE_FIELD = buildField({
  label: 'Date of birth',
  type: 'date',
  value: '1985-03-07',
  isSensitive: true,
});

describe('sensitive fields', () => {
  it('leaves a sensitive field out', () => {
    const card = buildCard({
      fields: [buildSerialField('SN-4471'), buildField({ value: 'SMS6' })],
    });

    expect(redactCard(card).fields.map((field) => field.value)).toEqual(['SMS6']);
  });

  it('lists the labels of filled sensitive fields only', () => {
    const card = buildCard({ fields: [buildSerialField('SN-4471'), buildPriceField('')] });

    expect(redactCard(card).omittedLabels).toEqual(['Serial number']);
  });

  it('redacts an omitted label that repeats its value', () => {
    const card = buildCard({ fields: [buildSerialField('SN-4471', { label: 'Unit sn4471' })] });

    expect(redactCard(card).omittedLabels).toEqual(['Unit [omitted]']);
  });

  it('leaves no injected value in any part of a generated card', () => {
    fc.assert(
      fc.property(sensitiveCardArbitrary, (sample) => {
        expect(findLeakedValues(redactCard(sample.card), sample)).toEqual([]);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('a repeated value', () => {
  it.each([
    ['QP7710452', 'Use qp 771-0452 to check in', 'Use [omitted] to check in'],
    ['QP 771-0452', 'refQP7710452x', 'ref[omitted]x'],
    ['QP7710452', 'ＱＰ７７１０４５２', '[omitted]'],
    ['QP7710452', 'QP771\n0452', '[omitted]'],
    ['4471', '🔑 ٤٤٧١ and 44.71', '🔑 [omitted] and [omitted]'],
    ['Straße 9', 'Größe, STRASSE 9.', 'Größe, [omitted].'],
    ['café', 'CAFE\u0301!', '[omitted]!'],
    ['Ольга', 'для ОЛЬГА', 'для [omitted]'],
    ['1212', '121212', '[omitted]'],
    ['a+b(c)*d', 'A B C D', '[omitted]'],
  ])('replaces %s in %j', (value, notes, expectedNotes) => {
    expect(redactNotes(notes, buildSerialField(value))).toBe(expectedNotes);
  });

  it.each(['QP7710452 (main driver)', 'AB1234567, QP7710452', 'S/N:QP7710452'])(
    'replaces the code inside %j',
    (value) => {
      expect(redactNotes('Quote qp 771-0452', buildSerialField(value))).toBe('Quote [omitted]');
    },
  );

  it('keeps the words and short numbers of a value', () => {
    const field = buildSerialField('QP7710452 (main driver, 2027)');

    expect(redactNotes('Add a driver in 2027', field)).toBe('Add a driver in 2027');
  });

  it('keeps a key date that has the digits of a PIN', () => {
    const card = buildCard({ fields: [buildSerialField('0129'), buildKeyDateField('2027-01-29')] });

    expect(redactCard(card).fields).toMatchObject([{ value: '2027-01-29', isKeyDate: true }]);
  });

  it('keeps a value of three letters and digits', () => {
    expect(redactNotes('Flat A-12', buildSerialField('A-12'))).toBe('Flat A-12');
  });

  it('replaces a value that Renew kept', () => {
    const field = buildSerialField('', { previousValues: ['QP7710452'] });

    expect(redactNotes('Was QP7710452', field)).toBe('Was [omitted]');
  });

  it('replaces all of two overlapping values', () => {
    const fields = [buildSerialField('AB1234'), buildSerialField('1234-99')];

    expect(redactNotes('AB123499', ...fields)).toBe('[omitted]');
  });
});

describe('a repeated date', () => {
  it.each([
    '1985-03-07',
    '07/03/1985',
    '3/7/85',
    '7.3.1985',
    '7 March 1985',
    'Mar 7th, 1985',
    '7th of March ’85',
    'seventh of March 1985',
    '7. März 1985',
    '7 de marzo de 1985',
    '07 MAR/MARS 85',
    '07MAR85',
    '850307',
    '07031985',
    '1985年3月7',
  ])('replaces %s', (dateText) => {
    expect(redactNotes(`Born ${dateText} in Leeds`, BIRTH_DATE_FIELD)).toBe(
      'Born [omitted] in Leeds',
    );
  });

  it.each(['17 March 1985', '7 March 2085', '7 May 1985', '7385'])('keeps %s', (notes) => {
    expect(redactNotes(notes, BIRTH_DATE_FIELD)).toBe(notes);
  });

  it('replaces another form of a date in a sensitive text field', () => {
    const field = buildField({ label: 'Date of birth', value: '07/03/1985', isSensitive: true });

    expect(redactNotes('7 March 1985', field)).toBe('[omitted]');
  });

  it('turns a key date that equals a sensitive date into omitted text', () => {
    const card = buildCard({ fields: [BIRTH_DATE_FIELD, buildKeyDateField('1985-03-07')] });

    expect(redactCard(card).fields).toMatchObject([
      { type: 'text', value: '[omitted]', isKeyDate: false },
    ]);
  });
});

describe('a repeated amount', () => {
  it.each([
    ['1299.50', 'Paid £1,299.5', 'Paid £[omitted]'],
    ['1299.50', '1.299,50 €', '[omitted] €'],
    ['1299.00', 'Cost 1\u202f299.', 'Cost [omitted].'],
    ['129999.00', '₹1,29,999', '₹[omitted]'],
    ['499.00', 'Paid 499 in cash', 'Paid [omitted] in cash'],
    ['9.99', '9,99 a month', '[omitted] a month'],
    ['12.50', '12€50', '[omitted]'],
    ['12000', '１２，０００円', '[omitted]円'],
    ['12000', 'Paid ¥12,000.', 'Paid ¥[omitted].'],
    ['1299.50', '١٬٢٩٩٫٥٠', '[omitted]'],
    ['499.00', 'Oven,2,499.00,4', 'Oven,2,[omitted],4'],
    ['12.00', '£12 or 12 EUR for 12 months', '£[omitted] or [omitted] EUR for 12 months'],
  ])('replaces %s in %j', (amount, notes, expectedNotes) => {
    expect(redactNotes(notes, buildPriceField(amount))).toBe(expectedNotes);
  });

  it.each(['1,499', '499.99', '4991', '4.99'])('keeps %s beside a price of 499.00', (notes) => {
    expect(redactNotes(notes, buildPriceField('499.00'))).toBe(notes);
  });

  it.each(['1400 spin', 'Opens at 14:00', '0800 140 0200', '14,000 miles'])(
    'keeps %j beside a price of 14.00',
    (notes) => {
      expect(redactNotes(notes, buildPriceField('14.00'))).toBe(notes);
    },
  );

  it('keeps a key date whose year has the digits of the price', () => {
    const card = buildCard({
      fields: [buildPriceField('2027.00'), buildKeyDateField('2027-01-29')],
    });

    expect(redactCard(card).fields).toMatchObject([{ value: '2027-01-29', isKeyDate: true }]);
  });
});

describe('a machine-readable zone', () => {
  it.each([
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
    'L898902C36UTO7408122F1204159ZE184226B1234510',
    'I<UTOD231458907<<<<<<<<<<<<<<<',
    'MRZ: p<uto eriksson««anna<maria «««««««',
  ])('replaces the line %s', (line) => {
    expect(redactNotes(`Before\r\n${line}\r\nAfter`)).toBe('Before\r\n[omitted]\r\nAfter');
  });

  it.each([
    'KEEP THE FREEZER AT < 18 DEGREES AT ALL TIMES',
    'Press << twice to return to the first track',
  ])('keeps the line %s', (line) => {
    expect(redactNotes(line)).toBe(line);
  });
});
