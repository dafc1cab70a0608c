import { parseLocalizedDate } from '../dates/parseLocalizedDate';
import { MAX_JOINED_LENGTH } from './searchTerms';
import { tokenizeText, type Token } from './tokenizeText';

const MIN_QUERY_LENGTH = 2;
/** "Anne-Marie" is two words. The parts of "Wi-Fi" would match too much on their own. */
const MIN_COMPOUND_PART_LENGTH = 3;
/** A word of three numbers: "29/01/2027", "29.1.27". */
const NUMERIC_DATE = /(?<!\S)\d{1,4}([/.-])\d{1,2}\1\d{1,4}(?!\S)/g;
/** A word of a month and a year: "01/2027". */
const NUMERIC_MONTH = /(?<!\S)(\d{1,2})[/.-](\d{4})(?!\S)/g;

/**
 * Folded words that may be one code or compound, such as ["0113", "496"]. A card satisfies the
 * clause when it matches every word, or their concatenation.
 */
export type QueryClause = string[];

export function isSearchableQuery(query: string): boolean {
  return [...query.trim().normalize('NFC')].length >= MIN_QUERY_LENGTH;
}

function isCompoundPart(token: Token | undefined): boolean {
  return token?.isNumber === false && token.source.length >= MIN_COMPOUND_PART_LENGTH;
}

/** A card must satisfy every clause: "Oven door SN-44" gives [["oven"], ["door"], ["sn44"]]. */
export function parseSearchQuery(query: string): QueryClause[] {
  const tokens = tokenizeText(query);
  const clauses: QueryClause[] = [];
  tokens.forEach((token, tokenIndex) => {
    const clause = token.isJoined ? clauses.at(-1) : undefined;
    if (!clause || clause.join('').length + token.folded.length > MAX_JOINED_LENGTH) {
      clauses.push([token.folded]);
      return;
    }
    const isCompound = isCompoundPart(tokens[tokenIndex - 1]) && isCompoundPart(token);
    if (token.hasSpaceBefore || isCompound) {
      clause.push(token.folded);
    } else {
      clause[clause.length - 1] += token.folded;
    }
  });
  return clauses;
}

function replaceNumericDates(query: string, locale: string): string {
  return query
    .replace(NUMERIC_DATE, (text) => {
      const result = parseLocalizedDate(text, locale);
      return result.ok ? result.value : text;
    })
    .replace(
      NUMERIC_MONTH,
      (_text, month: string, year: string) => `${year}-${month.padStart(2, '0')}`,
    );
}

/**
 * Parses `query` as typed and, when it has numeric dates, again with those in the stored format.
 * A card must satisfy one of the alternatives.
 */
export function parseQueryAlternatives(query: string, locale: string): QueryClause[][] {
  return [...new Set([query, replaceNumericDates(query, locale)])].map(parseSearchQuery);
}
