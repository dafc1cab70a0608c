import type { SystemSearch } from '@holdall/services';
import NativeSystemSearch from '../specs/NativeSystemSearch';

export const deviceSystemSearch: SystemSearch = {
  getCapacity: async () => (await NativeSystemSearch.getCapacity()) ?? Infinity,
  readCheckpoint: () => NativeSystemSearch.readCheckpoint(),
  applyBatch: ({ entries, deletedCardIds, checkpoint }) =>
    NativeSystemSearch.applyBatch(entries, deletedCardIds, checkpoint),
  deleteAllEntries: () => NativeSystemSearch.deleteAllEntries(),
};
