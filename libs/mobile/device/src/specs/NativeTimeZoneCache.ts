import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Synchronous: the next `Date` uses the phone's current time zone. */
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallTimeZoneCache');
