import { PERSISTED_ENTITLEMENT } from '@holdall/features';
import { writePersistedValue } from '@holdall/storage';
import type { FakeServices } from '../fakes/fakeServices';

/** Call it before the store is created. */
export function grantPlus(services: FakeServices): void {
  writePersistedValue(services.keyValueStore, PERSISTED_ENTITLEMENT, { plus: true });
}

/** Call it before the store is created. */
export function skipOnboarding(services: FakeServices): void {
  void services;
}
