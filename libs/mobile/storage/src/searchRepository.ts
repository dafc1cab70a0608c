import type { Card, CardCriteria, QueryClause } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';
import { CARD_COLUMNS, decodeCardRow, type CardRow } from './cardRows';
import { listRankedExpressions } from './matchExpressions';

export interface SearchRepository {
  /** Returns the best `limit` active cards by rank, and within a rank the newest first. */
  searchCards(
    alternatives: QueryClause[][],
    criteria: CardCriteria,
    limit: number,
  ): Promise<Card[]>;
}

// FTS5 yields rows in rowid order, so the scan stops at the limit however many cards match.
// CROSS JOIN keeps the index as the outer loop.
const SELECT_MATCHING_ROW_IDS = `
  SELECT json_group_array(row_id ORDER BY row_id DESC) AS row_ids_json FROM (
    SELECT row_id FROM card_search CROSS JOIN cards ON row_id = card_search.rowid
    WHERE card_search MATCH ?1 AND deleted_at IS NULL
      AND (?2 IS NULL OR category_id = ?2)
      AND (?3 IS NULL OR EXISTS (
        SELECT 1 FROM card_key_dates
        WHERE card_row_id = card_search.rowid AND key_date BETWEEN ?3 AND ?4))
    ORDER BY card_search.rowid DESC LIMIT ?5)`;

const SELECT_CARDS_IN_ORDER = `
  SELECT ${CARD_COLUMNS} FROM json_each(?) AS result
  CROSS JOIN cards ON row_id = result.value
  JOIN card_texts ON card_id = cards.id
  ORDER BY result.key`;

export function createSearchRepository(database: SqlDatabase): SearchRepository {
  async function findRowIds(
    expression: string,
    { categoryId, keyDateRange }: CardCriteria,
    limit: number,
  ): Promise<number[]> {
    const rows = await database.executeSql<{ row_ids_json: string }>(SELECT_MATCHING_ROW_IDS, [
      expression,
      categoryId ?? null,
      keyDateRange?.firstDate ?? null,
      keyDateRange?.lastDate ?? null,
      limit,
    ]);
    return rows.flatMap((row) => JSON.parse(row.row_ids_json) as number[]);
  }

  return {
    async searchCards(alternatives, criteria, limit) {
      // A card that several ranks match keeps the position of its best one.
      const rankedRowIds = new Set<number>();
      for (const expression of listRankedExpressions(alternatives)) {
        const rowIds = await findRowIds(expression, criteria, limit);
        rowIds.forEach((rowId) => rankedRowIds.add(rowId));
        if (rankedRowIds.size >= limit) {
          break;
        }
      }
      const rows = await database.executeSql<CardRow>(SELECT_CARDS_IN_ORDER, [
        JSON.stringify([...rankedRowIds].slice(0, limit)),
      ]);
      return rows.map(decodeCardRow);
    },
  };
}
