import type { SystemSearchEntry, WidgetSnapshot } from '@holdall/domain';

export interface SystemSearchBatch {
  /** Added, or replaced by `cardId`, after the deletions. */
  entries: SystemSearchEntry[];
  deletedCardIds: string[];
  /** At most 250 bytes. The system stores it with the index, so it is lost when the index is. */
  checkpoint: string;
}

/** Spotlight on iOS, and dynamic launcher shortcuts on Android. */
export interface SystemSearch {
  /** Returns the maximum number of entries, which can be Infinity. */
  getCapacity(): Promise<number>;
  /** Returns the checkpoint of the last applied batch, or an empty string. */
  readCheckpoint(): Promise<string>;
  applyBatch(batch: SystemSearchBatch): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

export interface HomeWidget {
  /** Stores `snapshot` where the widget reads it, and redraws the widget. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface QueuedLaunchAction {
  /** A UUID. */
  id: string;
  /** Holds the action's files. */
  directoryPath: string;
  /** Validate it with launchActionSchema. */
  record: unknown;
}

/** Requests from outside the app. Native code stores them, also while JavaScript is not running. */
export interface LaunchActionQueue {
  /** Returns the actions in no particular order. */
  listActions(): Promise<QueuedLaunchAction[]>;
  /** Also deletes the action's directory. */
  removeAction(actionId: string): Promise<void>;
  addActionListener(listener: () => void): void;
}

export interface SystemServices {
  homeWidget: HomeWidget;
  launchActionQueue: LaunchActionQueue;
  systemSearch: SystemSearch;
}
