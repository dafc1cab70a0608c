import { parse } from 'mrz';
import { DIGIT_BY_LETTER, LETTER_BY_DIGIT } from './confusables';

interface Reading {
  text: string;
  cost: number;
}

/** One in ten wrong readings passes a check digit, so only the likeliest are tried. */
const MAX_READING_COUNT = 12;

/** Issuers avoid the letter O, so a zero is likelier than the O that was read. */
const COSTS = { letterOToZero: -0.5, letterToDigit: 1, digitToLetter: 1.5, classChange: 0.3 };
const LETTER = /[A-Z]/;
/** A number that overflows into the optional data, with its check digit: "123456789<0152". */
const LONG_NUMBER = /^[A-Z0-9]{9}<[A-Z0-9]+/;

function listSubstitutions(text: string, index: number): Reading[] {
  const character = text.charAt(index);
  const digit = DIGIT_BY_LETTER[character];
  const letter = LETTER_BY_DIGIT[character];
  const readings = [{ text: character, cost: 0 }];
  if (digit) {
    readings.push({
      text: digit,
      cost: character === 'O' ? COSTS.letterOToZero : COSTS.letterToDigit,
    });
  }
  // Among digits, a letter would only hide an error elsewhere in the number.
  const canBeLetter = index === 0 || LETTER.test(text.slice(index - 1, index + 2));
  if (letter && letter !== 'O' && canBeLetter) {
    readings.push({ text: letter, cost: COSTS.digitToLetter });
  }
  return readings;
}

/** Letters and digits come in runs, so each change between them adds to the cost. */
function appendCharacter(prefix: Reading, character: Reading): Reading {
  const isClassChange =
    prefix.text !== '' && LETTER.test(prefix.text.slice(-1)) !== LETTER.test(character.text);
  return {
    text: prefix.text + character.text,
    cost: prefix.cost + character.cost + (isClassChange ? COSTS.classChange : 0),
  };
}

/** A beam search over the confusable characters of `text`, likeliest reading first. */
function listReadings(text: string): string[] {
  let readings: Reading[] = [{ text: '', cost: 0 }];
  for (let index = 0; index < text.length; index += 1) {
    readings = readings
      .flatMap((prefix) =>
        listSubstitutions(text, index).map((substitution) => appendCharacter(prefix, substitution)),
      )
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_READING_COUNT);
  }
  return readings.map((reading) => reading.text);
}

/** Returns `lines` with the likeliest document number that passes its check digit, if any does. */
export function repairDocumentNumber(lines: string[]): string[] {
  const field = parse(lines).details.find((detail) => detail.field === 'documentNumber');
  const line = field && lines[field.line];
  if (!field || !line) {
    return lines;
  }
  const remainder = line.slice(field.start);
  const number = LONG_NUMBER.exec(remainder)?.[0] ?? line.slice(field.start, field.ranges[0]?.end);
  const candidates = [...listReadings(number), number].map((reading) => {
    const repairedLine = line.slice(0, field.start) + reading + remainder.slice(number.length);
    return lines.map((text, index) => (index === field.line ? repairedLine : text));
  });
  return candidates.find((candidate) => parse(candidate).fields.documentNumberCheckDigit) ?? lines;
}
