import { foldPreservingOffsets } from '../layout/groupRows';

type Language = 'en' | 'de' | 'fr' | 'es' | 'it' | 'nl';

/** Comma-separated keywords by language. `any` holds symbols and words of other languages. */
export type KeywordTable = Record<Language, string> & { any?: string };

/** Longer keywords also match inside a word: compounds, and spaces that the recogniser dropped. */
const MAX_WHOLE_WORD_LENGTH = 4;
/** Matches the gap in "sub total", "sub-total" and "subtotal". */
const WORD_GAP_SOURCE = "[ .'’°()-]{0,3}";
/** "." */
const REGEX_SYNTAX_CHARACTER = /[.*+?^${}()|[\]\\]/g;

function listKeywords(tables: readonly KeywordTable[]): string[] {
  return tables
    .flatMap((table) => Object.values(table))
    .flatMap((keywords) => foldPreservingOffsets(keywords).split(','))
    .map((keyword) => keyword.trim())
    .sort((first, second) => second.length - first.length);
}

function joinAlternatives(keywords: readonly string[]): string {
  const sources = keywords.map((keyword) =>
    keyword.replace(REGEX_SYNTAX_CHARACTER, '\\$&').replaceAll(' ', WORD_GAP_SOURCE),
  );
  return sources.length === 0 ? '(?!)' : `(?:${sources.join('|')})`;
}

function joinWholeWords(keywords: readonly string[]): string {
  return `(?<![a-z])${joinAlternatives(keywords)}(?![a-z])`;
}

/** Returns a pattern that finds a keyword of `tables` in folded text, also inside a longer word. */
export function compileKeywords(...tables: KeywordTable[]): RegExp {
  const keywords = listKeywords(tables);
  const longKeywords = keywords.filter((keyword) => keyword.length > MAX_WHOLE_WORD_LENGTH);
  const shortKeywords = keywords.filter((keyword) => keyword.length <= MAX_WHOLE_WORD_LENGTH);
  return new RegExp(`${joinAlternatives(longKeywords)}|${joinWholeWords(shortKeywords)}`);
}

/** Returns a pattern that finds a keyword of `tables` in folded text, as whole words only. */
export function compileWholeWords(...tables: KeywordTable[]): RegExp {
  return new RegExp(joinWholeWords(listKeywords(tables)));
}
