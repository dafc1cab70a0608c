import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeLaunchAction = {
  id: string;
  /** Holds the action's files. */
  directoryPath: string;
  json: string;
};

export interface Spec extends TurboModule {
  listActions(): Promise<NativeLaunchAction[]>;
  removeAction(actionId: string): Promise<void>;
  /** Starts emitting onActionQueued. */
  observeQueue(): void;
  readonly onActionQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallLaunchActions');
