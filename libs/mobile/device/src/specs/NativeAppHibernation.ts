import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with "unavailable", "enabled" or "exempt". */
  getStatus(): Promise<string>;
  openSettings(): Promise<void>;
}

/** Null on iOS, which does not hibernate apps. */
export default TurboModuleRegistry.get<Spec>('HoldallAppHibernation');
