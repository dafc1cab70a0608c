import { packChoicesSchema, type PackChoices } from '@holdall/domain';
import type { SqlDatabase } from '@holdall/services';

/** Stores the user's choices in one row. The packs themselves are constants. */
export interface PackRepository {
  getPackChoices(): Promise<PackChoices>;
  setPackChoices(choices: PackChoices): Promise<void>;
}

export function createPackRepository(database: SqlDatabase): PackRepository {
  return {
    async getPackChoices() {
      const [row] = await database.executeSql<{ choicesJson: string }>(
        'SELECT choices_json AS choicesJson FROM pack_choices',
      );
      return row
        ? packChoicesSchema.parse(JSON.parse(row.choicesJson))
        : { selectedPackIds: [], dismissedPackItemIds: [] };
    },

    async setPackChoices({ selectedPackIds, dismissedPackItemIds }) {
      await database.executeSql(
        'INSERT OR REPLACE INTO pack_choices (id, choices_json) VALUES (1, ?)',
        [JSON.stringify({ selectedPackIds, dismissedPackItemIds })],
      );
    },
  };
}
