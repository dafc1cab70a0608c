import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  writeText(text: string): Promise<void>;
  writeSensitiveText(text: string, expirySeconds: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallFieldClipboard');
