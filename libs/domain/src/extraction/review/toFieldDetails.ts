import { states } from 'mrz';
import type { ExtractedDetail, ExtractedDetails } from '../extraction';

const COUNTRY_NAMES: Readonly<Record<string, string>> = states;
/** The end of the ISO 3166 names "Netherlands (the)" and "United Kingdom of Great Britain…". */
const FORMAL_SUFFIX = / of Great Britain.*| \(the\)$/;
/** A run between spaces and punctuation: "ANNE" and "MARIE" in "ANNE-MARIE". */
const NAME_WORD = /[^\s./&(-]+/g;
/** A short word without a vowel, or one with a digit: "LG", "4U". */
const INITIALISM = /^[B-DF-HJ-NP-TV-XZ]{1,3}$|\d/;
/** "LTD" has no vowel but is a word. */
const ABBREVIATION = /^(?:LTD|ST|MR|MRS|MS|DR)$/;
/** The first letter, or the first three of "o'brien". */
const WORD_START = /^.(?:['’].(?=..))?/;

/** Converts a name that is printed in capitals: "NORTHWAY SPORTS" becomes "Northway Sports". */
function capitalizeName(name: string): string {
  if (name !== name.toUpperCase()) {
    return name;
  }
  return name.replace(NAME_WORD, (word) =>
    INITIALISM.test(word) && !ABBREVIATION.test(word)
      ? word
      : word.toLowerCase().replace(WORD_START, (start) => start.toUpperCase()),
  );
}

function joinNames(...details: (ExtractedDetail | undefined)[]): ExtractedDetail {
  const parts = details.filter((detail) => detail !== undefined);
  return {
    value: parts
      .map(({ value }) => capitalizeName(value))
      .join(' ')
      .trim(),
    confidence: parts.every(({ confidence }) => confidence === 'high') ? 'high' : 'low',
    lineIndexes: [...new Set(parts.flatMap(({ lineIndexes }) => lineIndexes))],
  };
}

/** Returns the details by the templates' field keys, with names as people write them. */
export function toFieldDetails(
  details: ExtractedDetails,
): Record<string, ExtractedDetail | undefined> {
  const { issuingCountry } = details;
  return {
    ...details,
    fullName: joinNames(details.givenNames, details.familyName),
    merchant: joinNames(details.merchant),
    brand: joinNames(details.brand),
    provider: joinNames(details.provider),
    issuingCountry: issuingCountry && {
      ...issuingCountry,
      value:
        COUNTRY_NAMES[issuingCountry.value]?.replace(FORMAL_SUFFIX, '') ?? issuingCountry.value,
    },
  };
}
