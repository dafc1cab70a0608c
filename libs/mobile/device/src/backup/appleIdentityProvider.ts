import type { IdentityProvider } from '@holdall/services';
import { appleAuth } from '@invertase/react-native-apple-authentication';

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',
  async requestIdToken(nonce) {
    try {
      // The library hashes `nonce` itself. With no scopes, Apple shares no name or email address.
      const { identityToken } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
        nonce,
      });
      if (identityToken === null) {
        throw new Error('Sign in with Apple returned no identityToken');
      }
      return identityToken;
    } catch (error) {
      if (isCancellation(error)) {
        return undefined;
      }
      throw error;
    }
  },
};
