import type { Card, Field } from '@holdall/domain';
import fc from 'fast-check';
import { buildCard, buildField, buildKeyDateField, buildSerialField } from './builders';

export interface SensitiveCardSample {
  /**
   * Has the key dates `expiryDate` (2027-06-01) and `reviewDate` (2027-08-23, sensitive). Its title,
   * notes, scanned text, labels, options and other values repeat the sensitive codes.
   */
  card: Card;
  /** The current code, a code that Renew kept, and the sensitive key date as stored and shown. */
  sensitiveValues: string[];
}

const SENSITIVE_DATE_FORMS = ['2027-08-23', '23 Aug 2027', '23 August 2027'];
const SEPARATORS = ['', '', '', ' ', '-', '.', '/', ' - ', '\u00a0', '\u200b'];

function generateString(alphabet: string, minLength: number, maxLength: number) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength });
}

// The letters are not hexadecimal digits, so a code cannot occur by chance in an id or a date.
const codeArbitrary = fc
  .tuple(generateString('KMPQRWXÜ', 2, 3), generateString('0123456789', 2, 7))
  .map((parts) => parts.join(''));

/** Generates `code` respaced and in another case, between other words: "ref qP 77-1 (old)". */
function generateMention(code: string) {
  const characters = [...code].map((character) =>
    fc
      .tuple(fc.constantFrom(character, character.toLowerCase()), fc.constantFrom(...SEPARATORS))
      .map((parts) => parts.join('')),
  );
  return fc
    .tuple(
      fc.constantFrom('', 'ref ', 'No.', 'Straße', '保証'),
      ...characters,
      fc.constantFrom('', ' (old)', 'x', '9'),
    )
    .map((parts) => parts.join(''));
}

function buildFields(code: string, previousCode: string, getMention: () => string): Field[] {
  return [
    buildSerialField(code, { label: getMention(), previousValues: [previousCode] }),
    buildKeyDateField('2027-06-01', { label: getMention() }),
    buildKeyDateField('2027-08-23', { key: 'reviewDate', label: getMention(), isSensitive: true }),
    buildField({ key: 'brand', label: 'Brand', value: getMention() }),
    buildField({
      key: 'model',
      label: getMention(),
      value: getMention(),
      previousValues: [getMention()],
    }),
    buildField({ key: 'room', type: 'choice', value: getMention(), options: [getMention()] }),
  ];
}

export const sensitiveCardArbitrary: fc.Arbitrary<SensitiveCardSample> = fc
  .tuple(
    fc.uuid({ version: 4 }),
    codeArbitrary,
    codeArbitrary,
    fc.constantFrom(...SENSITIVE_DATE_FORMS),
  )
  .chain(([id, code, previousCode, dateText]) =>
    fc
      .infiniteStream(fc.oneof(generateMention(code), generateMention(previousCode)))
      .map((mentions) => {
        function getMention(): string {
          return mentions.next().value;
        }
        const card = buildCard({
          id,
          templateId: 'appliance',
          title: `${getMention()} due ${dateText}`,
          fields: buildFields(code, previousCode, getMention),
          notes: `Call first.\n${getMention()}\n${getMention()} on ${dateText}`,
          scannedText: getMention(),
        });
        return { card, sensitiveValues: [code, previousCode, '2027-08-23', '23 Aug'] };
      }),
  );

/** Deliberately independent of the normalisation in libs/domain. */
function keepLettersAndDigits(text: string) {
  return text.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the sensitive values that occur in `output`: a string, or anything that JSON can hold. */
export function findLeakedValues(output: unknown, { sensitiveValues }: SensitiveCardSample) {
  const text = keepLettersAndDigits(typeof output === 'string' ? output : JSON.stringify(output));
  return sensitiveValues.filter((value) => text.includes(keepLettersAndDigits(value)));
}
