import { hashText } from '@holdall/domain';
import type { IdentityProvider } from '@holdall/services';
import NativeGoogleSignIn from '../specs/NativeGoogleSignIn';
import { deviceCryptography } from './deviceCryptography';

export function createGoogleIdentityProvider(webClientId: string): IdentityProvider {
  return {
    name: 'google',
    async requestIdToken(nonce) {
      if (!NativeGoogleSignIn) {
        throw new Error('The native module HoldallGoogleSignIn is not registered');
      }
      const hashedNonce = hashText(deviceCryptography, nonce);
      return (await NativeGoogleSignIn.requestIdToken(webClientId, hashedNonce)) ?? undefined;
    },
  };
}
