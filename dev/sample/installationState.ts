import { PERSISTED_ENTITLEMENT, PERSISTED_ONBOARDING } from '@holdall/features';
import { writePersistedValue } from '@holdall/storage';
import type { FakeServices } from '../fakes/fakeServices';

/** Call it before the store is created. */
export function grantPlus(services: FakeServices): void {
  services.billing.setPurchaseState('acknowledged');
  writePersistedValue(services.keyValueStore, PERSISTED_ENTITLEMENT, { plus: true });
}

/** Call it before the store is created. */
export function skipOnboarding(services: FakeServices): void {
  writePersistedValue(services.keyValueStore, PERSISTED_ONBOARDING, { isComplete: true });
}
