import type { SystemSearchEntry } from '@holdall/domain';
import type { SystemSearch, SystemSearchBatch } from '@holdall/services';
import type { FakeContext } from '../core';

export interface FakeSystemSearch extends SystemSearch {
  listEntries(): SystemSearchEntry[];
  /** Returns the batches applied since the previous call. */
  takeBatches(): SystemSearchBatch[];
  /** Drops the entries and the checkpoint, as moving to a new phone does. */
  resetIndex(): void;
}

/** Android's usual limit of 15 shortcuts, less the two static ones. */
const ANDROID_CAPACITY = 13;

export function createFakeSystemSearch({ outcomes, platform }: FakeContext): FakeSystemSearch {
  const getOutcome = outcomes.declareOutcome('systemSearch', ['working', 'failed']);
  const capacity = platform === 'android' ? ANDROID_CAPACITY : Infinity;
  const entries = new Map<string, SystemSearchEntry>();
  const batches: SystemSearchBatch[] = [];
  let checkpoint = '';

  return {
    getCapacity: async () => capacity,
    readCheckpoint: async () => checkpoint,
    async applyBatch(batch) {
      if (getOutcome() === 'failed') {
        throw new Error('The system search index is unavailable');
      }
      batch.deletedCardIds.forEach((cardId) => entries.delete(cardId));
      batch.entries.forEach((entry) => entries.set(entry.cardId, entry));
      if (entries.size > capacity) {
        throw new Error(`Entry count ${entries.size} exceeds capacity ${capacity}`);
      }
      checkpoint = batch.checkpoint;
      batches.push(batch);
    },
    deleteAllEntries: async () => entries.clear(),
    listEntries: () => [...entries.values()],
    takeBatches: () => batches.splice(0),
    resetIndex() {
      entries.clear();
      checkpoint = '';
    },
  };
}
