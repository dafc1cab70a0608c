import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setTimeoutDisabled(isDisabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallScreenTimeout');
