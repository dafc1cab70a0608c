import type { FileSystem, ShareOutcome, ShareSheet } from '@holdall/services';
import type { FakeOutcomes } from '../fakeOutcomes';

interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(
  outcomes: FakeOutcomes,
  fileSystem: FileSystem,
): FakeShareSheet {
  const getOutcome = outcomes.declareOutcome('shareSheet', ['shared', 'cancelled', 'failed']);
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];

  function recordItem<Item>(items: Item[], item: Item): ShareOutcome {
    const outcome = getOutcome();
    if (outcome === 'failed') {
      throw new Error('The share sheet failed to open');
    }
    if (outcome === 'shared') {
      items.push(item);
    }
    return outcome;
  }

  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text) => recordItem(sharedTexts, text),
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${fileSystem.getCacheDirectory()}/`)) {
        throw new Error(`path "${path}" is outside the cache directory`);
      }
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      return recordItem(sharedFiles, {
        fileName,
        mimeType,
        bytes: await fileSystem.readBytes(path),
      });
    },
  };
}
