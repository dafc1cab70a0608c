import type { Database } from './database';
import type { SessionRepository } from './interfaces';

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async insertSession(tokenHash, ownerId) {
      await database
        .insertInto('sessions')
        .values({ token_hash: tokenHash, owner_id: ownerId })
        .execute();
    },

    async findOwnerId(tokenHash) {
      const row = await database
        .selectFrom('sessions')
        .select('owner_id')
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst();
      return row?.owner_id;
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    },

    async deleteOwnerSessions(ownerId) {
      await database.deleteFrom('sessions').where('owner_id', '=', ownerId).execute();
    },
  };
}
