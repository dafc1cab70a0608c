import type { IdentityProvider } from '@holdall/services';
import type { FakeContext } from '../core';

/** Signs in as `subject` without a prompt. Only the development servers accept its tokens. */
export function createFixedIdentityProvider(
  subject: string,
  name: IdentityProvider['name'] = 'apple',
): IdentityProvider {
  return { name, requestIdToken: async () => `fake:${subject}` };
}

export function createFakeIdentityProvider({ outcomes, platform }: FakeContext): IdentityProvider {
  const getOutcome = outcomes.declareOutcome('signIn', [
    'owner',
    'otherOwner',
    'cancelled',
    'failed',
  ]);
  return {
    name: platform === 'android' ? 'google' : 'apple',
    async requestIdToken() {
      const outcome = getOutcome();
      if (outcome === 'failed') {
        throw new Error('The sign-in request failed');
      }
      return outcome === 'cancelled' ? undefined : `fake:${outcome}`;
    },
  };
}
