import type { Card, Plan } from '@holdall/domain';
import { createAppStore, launchApp, type AppStore } from '@holdall/features';
import { createStorage, type Repositories } from '@holdall/storage';
import { createFakeServices, type FakeServices } from '../dev/fakes/fakeServices';
import { grantPlus, skipOnboarding } from '../dev/sample/installationState';
import { createFakeClock, type FakeClock } from './fakes/fakeClock';

export interface TestDeviceOptions {
  cards?: Card[];
  /** Writes further rows, in the transaction that writes `cards`. */
  seedRows?: (repositories: Repositories) => Promise<void>;
  plan?: Plan;
  /** Defaults to Saturday 2027-01-09, 10:00 local time. */
  now?: Date;
  outcomes?: Record<string, string>;
  isFreshInstall?: boolean;
}

/** A phone's storage and services, which outlive a launch of the app. */
export interface TestDevice {
  fakes: FakeServices;
  clock: FakeClock;
}

export interface TestStore extends TestDevice {
  store: AppStore;
}

export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const clock = createFakeClock(options.now ?? new Date(2027, 0, 9, 10));
  const fakes = createFakeServices({
    connection: new globalThis.sqlite.oo1.DB(':memory:'),
    clock,
    outcomeValues: options.outcomes,
  });
  const storage = createStorage(fakes.database);
  await storage.openStorage();
  await storage.runTransaction(async (repositories) => {
    await repositories.cardRepository.upsertCards(options.cards ?? []);
    await options.seedRows?.(repositories);
  });
  if (options.plan === 'plus') {
    grantPlus(fakes);
  }
  if (!options.isFreshInstall) {
    skipOnboarding(fakes);
  }
  return { fakes, clock };
}

/** Resolves once the promise chains of thunks, listeners and fakes have run to completion. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Kills the process that runs on `device`, if any, and launches a store without an interface. */
export async function relaunchStore({ fakes, clock }: TestDevice): Promise<TestStore> {
  fakes.killProcess();
  const store = createAppStore(fakes);
  await store.dispatch(launchApp());
  await flushPromises();
  return { fakes, clock, store };
}

export async function launchStore(options?: TestDeviceOptions): Promise<TestStore> {
  return relaunchStore(await createTestDevice(options));
}
