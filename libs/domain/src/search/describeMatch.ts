import { MAX_TITLE_LENGTH, type Card, type Field } from '../cards/card';
import { formatFieldValue } from '../cards/fields';
import { buildExcerpt, type ExcerptOptions, type TextSegment } from './buildExcerpt';
import { findRangesByWord, mergeRanges, type RangesByWord } from './findMatchRanges';
import { getFieldSearchText, listValueSpellings } from './searchDocument';
import { parseQueryAlternatives, type QueryClause } from './searchQuery';

export interface MatchSnippet {
  label: TextSegment[];
  /** Empty for a field without a value. */
  value: TextSegment[];
  /** Absent for notes and scanned text. */
  field?: Field;
}

interface MatchDescription {
  title: TextSegment[];
  /** Absent when the title alone explains the match. */
  snippet?: MatchSnippet;
}

interface TextMatch {
  text: string;
  rangesByWord: RangesByWord;
}

interface SnippetSource extends TextMatch {
  label: string;
  field?: Field;
}

// Sized so that the match stays within two lines of a row on a 320-point screen.
const TITLE_EXCERPT = { maxAnchorOffset: 26, maxTrailingLength: MAX_TITLE_LENGTH };
const FIELD_EXCERPT = { maxAnchorOffset: 26, maxTrailingLength: 60 };
const BODY_EXCERPT = { maxAnchorOffset: 16, maxTrailingLength: 28 };

function matchText(text: string, clauses: QueryClause[]): TextMatch {
  return { text, rangesByWord: findRangesByWord(text, clauses) };
}

function countMatchedWords({ rangesByWord }: TextMatch, words: string[]): number {
  return words.filter((word) => rangesByWord.has(word)).length;
}

/** Returns the first of the matches that have the most `words`, unless none has any. */
function findBestMatch<Match extends TextMatch>(
  matches: Match[],
  words: string[],
): Match | undefined {
  const wordCounts = matches.map((match) => countMatchedWords(match, words));
  const maxWordCount = Math.max(...wordCounts);
  return maxWordCount > 0 ? matches[wordCounts.indexOf(maxWordCount)] : undefined;
}

function highlightMatch({ text, rangesByWord }: TextMatch, options: ExcerptOptions): TextSegment[] {
  return buildExcerpt(text, mergeRanges(rangesByWord), options);
}

/** Prefers the text with the most `missingWords`, and among equals a value that can be copied. */
function findSnippetSource(
  card: Card,
  clauses: QueryClause[],
  missingWords: string[],
): SnippetSource | undefined {
  const fieldSources = card.fields.map((field) => ({
    label: field.label,
    field,
    ...matchText(getFieldSearchText(field), clauses),
  }));
  const filledSources = fieldSources.filter(({ field }) => field.value !== '');
  if (missingWords.length === 0) {
    return findBestMatch(filledSources, clauses.flat());
  }
  // Notes and scanned text are long, so they are read only when they could be the better source.
  const completeSource = filledSources.find(
    (source) => countMatchedWords(source, missingWords) === missingWords.length,
  );
  if (completeSource) {
    return completeSource;
  }
  const sources: SnippetSource[] = [
    ...filledSources,
    { label: 'Notes', ...matchText(card.notes, clauses) },
    { label: 'Scanned text', ...matchText(card.scannedText, clauses) },
    ...fieldSources.filter(({ field }) => field.value === ''),
  ];
  return findBestMatch(sources, missingWords);
}

/** Shows the value in the user's format, unless another spelling matches more of the query. */
function buildFieldSnippet(field: Field, clauses: QueryClause[], locale: string): MatchSnippet {
  const localizedMatch = matchText(formatFieldValue(field, locale, 'long'), clauses);
  const otherMatches = listValueSpellings(field)
    .filter((spelling) => spelling !== localizedMatch.text)
    .map((spelling) => matchText(spelling, clauses));
  const valueMatch = findBestMatch([localizedMatch, ...otherMatches], clauses.flat());
  return {
    label: highlightMatch(matchText(field.label, clauses), FIELD_EXCERPT),
    value: highlightMatch(valueMatch ?? localizedMatch, FIELD_EXCERPT),
    field,
  };
}

function buildBodySnippet(source: SnippetSource, missingWords: string[]): MatchSnippet {
  // The rarest word is the likeliest to be in the passage that the user means.
  const [anchor] = missingWords
    .map((word) => source.rangesByWord.get(word) ?? [])
    .sort((left, right) => left.length - right.length)
    .flat();
  return {
    label: [{ text: source.label, isMatch: false }],
    value: highlightMatch(source, { ...BODY_EXCERPT, anchor }),
  };
}

/** Returns a search result's highlighted title, and the text that shows why else it matched. */
export function describeMatch(card: Card, query: string, locale: string): MatchDescription {
  const clauses = parseQueryAlternatives(query, locale).flat();
  const titleMatch = matchText(card.title, clauses);
  const title = highlightMatch(titleMatch, TITLE_EXCERPT);
  const missingWords = clauses.flat().filter((word) => !titleMatch.rangesByWord.has(word));
  const source = findSnippetSource(card, clauses, missingWords);
  if (!source) {
    return { title };
  }
  const snippet = source.field
    ? buildFieldSnippet(source.field, clauses, locale)
    : buildBodySnippet(source, missingWords);
  return { title, snippet };
}
