import type { LaunchActionQueue, QueuedLaunchAction } from '@holdall/services';
import type { FakeContext } from '../core';

interface SentFile {
  name: string;
  mimeType: string;
  /** Undefined for a file that native code cannot read. */
  bytes?: Uint8Array;
}

export interface FakeLaunchActionQueue extends LaunchActionQueue {
  sendLink(url: string): void;
  sendShortcut(templateId: 'detail' | 'warranty', parameters: Record<string, string>): void;
  sendFiles(files: SentFile[]): Promise<void>;
}

const STORE_KEY = 'launchActions';
const MAX_FILE_COUNT = 20;

export function createFakeLaunchActionQueue(context: FakeContext): FakeLaunchActionQueue {
  const { clock, createId, externalStore, fileSystem, outcomes } = context;
  const getOutcome = outcomes.declareOutcome('launchActionRemoval', ['working', 'failed']);
  const listeners = new Set<() => void>();
  context.addProcessExitListener(() => listeners.clear());

  function readActions(): QueuedLaunchAction[] {
    return JSON.parse(externalStore.getString(STORE_KEY) ?? '[]') as QueuedLaunchAction[];
  }

  function getDirectoryPath(actionId: string): string {
    return `${fileSystem.getCacheDirectory()}/launch-actions/${actionId}`;
  }

  function addAction(id: string, content: object): void {
    const record = { ...content, queuedAt: clock.getNow().getTime() };
    // The native queues have no order, so this one lists the latest action first.
    const actions = [{ id, directoryPath: getDirectoryPath(id), record }, ...readActions()];
    externalStore.setString(STORE_KEY, JSON.stringify(actions));
    listeners.forEach((listener) => listener());
  }

  return {
    listActions: async () => readActions(),
    async removeAction(actionId) {
      if (getOutcome() === 'failed') {
        throw new Error(`Cannot delete action ${actionId}`);
      }
      const actions = readActions().filter((action) => action.id !== actionId);
      externalStore.setString(STORE_KEY, JSON.stringify(actions));
      await fileSystem.deletePath(getDirectoryPath(actionId));
    },
    addActionListener: (listener) => listeners.add(listener),
    sendLink: (url) => addAction(createId(), { type: 'link', url }),
    sendShortcut(templateId, parameters) {
      const url = `holdall://new/${templateId}?${new URLSearchParams(parameters)}`;
      addAction(createId(), { type: 'shortcut', url });
    },
    async sendFiles(sentFiles) {
      const id = createId();
      if (sentFiles.length > MAX_FILE_COUNT) {
        return addAction(id, { type: 'tooManyFiles', maxFileCount: MAX_FILE_COUNT });
      }
      await fileSystem.createDirectory(getDirectoryPath(id));
      for (const [index, { bytes }] of sentFiles.entries()) {
        if (bytes) {
          await fileSystem.writeBytes(`${getDirectoryPath(id)}/${index}`, bytes);
        }
      }
      const files = sentFiles.map(({ name, mimeType }) => ({ name, mimeType }));
      addAction(id, { type: 'files', files });
    },
  };
}
