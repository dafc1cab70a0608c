import { buildSearchDocument, listKeyDates, type Card } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

// Each statement receives a JSON array of entries whose first element is a card's id.
const ENTRIES_WITH_CARDS = 'json_each(?) CROSS JOIN cards ON cards.id = value ->> 0';

const DELETE_KEY_DATES = `
  DELETE FROM card_key_dates WHERE card_row_id IN (SELECT row_id FROM ${ENTRIES_WITH_CARDS})`;

const INSERT_KEY_DATES = `
  INSERT OR IGNORE INTO card_key_dates (card_row_id, key_date)
  SELECT row_id, value ->> 1 FROM ${ENTRIES_WITH_CARDS}`;

const REPLACE_TERMS = `
  INSERT OR REPLACE INTO card_search (rowid, title, fields, body)
  SELECT row_id, value ->> 1, value ->> 2, value ->> 3 FROM ${ENTRIES_WITH_CARDS}`;

function listKeyDateEntries(card: Card): string[][] {
  return listKeyDates(card).map((keyDate) => [card.id, keyDate.value]);
}

function toTermEntry(card: Card): string[] {
  const { titleTerms, fieldTerms, bodyTerms } = buildSearchDocument(card);
  return [card.id, titleTerms.join(' '), fieldTerms.join(' '), bodyTerms.join(' ')];
}

/** Replaces the index entries of stored cards. The schema removes them with a card's row. */
export async function indexCards(database: SqlDatabase, cards: readonly Card[]): Promise<void> {
  await database.executeSql(DELETE_KEY_DATES, [JSON.stringify(cards.map((card) => [card.id]))]);
  await database.executeSql(INSERT_KEY_DATES, [JSON.stringify(cards.flatMap(listKeyDateEntries))]);
  await database.executeSql(REPLACE_TERMS, [JSON.stringify(cards.map(toTermEntry))]);
}
