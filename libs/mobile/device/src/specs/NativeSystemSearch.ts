import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeSearchEntry = {
  cardId: string;
  title: string;
  description: string;
};

export interface Spec extends TurboModule {
  /** Resolves null when the platform has no limit. */
  getCapacity(): Promise<number | null>;
  readCheckpoint(): Promise<string>;
  applyBatch(
    entries: NativeSearchEntry[],
    deletedCardIds: string[],
    checkpoint: string,
  ): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallSystemSearch');
