import { buildSearchDocument, listKeyDates, type Card } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

const CARD_ROW_ID = '(SELECT row_id FROM cards WHERE cards.id = ?)';

/** Replaces the index entries of a stored card. The schema removes them with the card's row. */
export async function indexCard(database: SqlDatabase, card: Card): Promise<void> {
  const { titleTerms, fieldTerms, bodyTerms } = buildSearchDocument(card);
  await database.executeSql(
    `INSERT OR REPLACE INTO card_search (rowid, title, fields, body)
    VALUES (${CARD_ROW_ID}, ?, ?, ?)`,
    [card.id, titleTerms.join(' '), fieldTerms.join(' '), bodyTerms.join(' ')],
  );
  await database.executeSql(`DELETE FROM card_key_dates WHERE card_row_id = ${CARD_ROW_ID}`, [
    card.id,
  ]);
  for (const keyDate of listKeyDates(card)) {
    await database.executeSql(
      `INSERT OR IGNORE INTO card_key_dates (card_row_id, key_date) VALUES (${CARD_ROW_ID}, ?)`,
      [card.id, keyDate.value],
    );
  }
}
