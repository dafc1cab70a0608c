import { listTermPrefixes, type QueryClause } from '@holdall/domain';

function combineExpressions(operator: 'AND' | 'OR', expressions: string[]): string {
  const combination = expressions.join(` ${operator} `);
  return expressions.length > 1 ? `(${combination})` : combination;
}

/** A quoted term is never FTS5 syntax. Folding has removed any quotation mark from `term`. */
function quoteTerm(term: string): string {
  return `"${term}"`;
}

function buildWordExpression(word: string): string {
  const prefixQueries = listTermPrefixes(word).map((prefix) => `${quoteTerm(prefix)}*`);
  return combineExpressions('OR', prefixQueries);
}

function buildWholeWordExpression(clauses: QueryClause[]): string {
  return combineExpressions('AND', clauses.flat().map(quoteTerm));
}

/** With AND, a card must match every word; with OR, any word. */
function buildQueryExpression(operator: 'AND' | 'OR', clauses: QueryClause[]): string {
  const clauseExpressions = clauses.map((words) => {
    const separateWords = combineExpressions(operator, words.map(buildWordExpression));
    return words.length > 1
      ? combineExpressions('OR', [separateWords, buildWordExpression(words.join(''))])
      : separateWords;
  });
  return combineExpressions(operator, clauseExpressions);
}

/** Returns one FTS5 query per rank, best first. The last one matches every result. */
export function listRankedExpressions(alternatives: QueryClause[][]): string[] {
  if (alternatives.flat().length === 0) {
    return [];
  }

  function combineAlternatives(buildExpression: (clauses: QueryClause[]) => string): string {
    return combineExpressions('OR', alternatives.map(buildExpression));
  }

  const everyWholeWord = combineAlternatives(buildWholeWordExpression);
  const everyWord = combineAlternatives((clauses) => buildQueryExpression('AND', clauses));
  const anyWord = combineAlternatives((clauses) => buildQueryExpression('OR', clauses));
  return [
    `title: ${everyWholeWord}`,
    `title: ${everyWord}`,
    ...(anyWord === everyWord ? [] : [`(title: ${anyWord}) AND ${everyWord}`]),
    `fields: ${everyWord}`,
    everyWord,
  ];
}
