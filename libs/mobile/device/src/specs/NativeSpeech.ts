import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isAvailable(locale: string): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  recognizeSpeech(locale: string): Promise<string>;
  stopListening(): void;
  readonly onPartialText: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallSpeech');
