import type { Keychain, SecretName } from '@holdall/services';
import type { FakeContext } from '../core';

export function createFakeKeychain({ externalStore, outcomes }: FakeContext): Keychain {
  const getOutcome = outcomes.declareOutcome('keychain', ['unlocked', 'locked']);

  function getStorageKey(name: SecretName): string {
    if (getOutcome() === 'locked') {
      throw new Error('The keychain is locked');
    }
    return `keychain.${name}`;
  }

  return {
    getSecret: async (name) => externalStore.getString(getStorageKey(name)),
    setSecret: async (name, value) => externalStore.setString(getStorageKey(name), value),
    deleteSecret: async (name) => externalStore.removeKey(getStorageKey(name)),
  };
}
