import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `nonce` becomes the token's claim unchanged. Resolves null when the user cancels. */
  requestIdToken(webClientId: string, nonce: string): Promise<string | null>;
}

/** Android only; null on iOS. */
export default TurboModuleRegistry.get<Spec>('HoldallGoogleSignIn');
