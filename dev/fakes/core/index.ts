import type {
  Clock,
  CoreServices,
  HapticEffect,
  Haptics,
  KeyValueStore,
  SystemSettings,
} from '@holdall/services';
import type { Database } from '@sqlite.org/sqlite-wasm';
import { createFakeOutcomes, type FakeOutcomes } from '../fakeOutcomes';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeFileSystem, type FakeFileSystem, type FileBackend } from './fakeFileSystem';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createWasmDatabase } from './wasmDatabase';

const LOCALE_CURRENCIES = { 'en-GB': 'GBP', 'en-US': 'USD', 'de-DE': 'EUR', 'ja-JP': 'JPY' };

/** What differs between the preview, the tests and the benchmarks. */
export interface FakeEnvironment {
  connection: Database;
  clock: Clock;
  outcomeValues?: Record<string, string>;
  keyValueStore?: KeyValueStore;
  externalStore?: KeyValueStore;
  fileBackend?: FileBackend;
}

/** The core fakes, from which every other fake is built. */
export interface FakeContext extends CoreServices {
  appLifecycle: FakeAppLifecycle;
  fileSystem: FakeFileSystem;
  haptics: Haptics & { playedEffects: HapticEffect[] };
  shareSheet: FakeShareSheet;
  systemSettings: SystemSettings & { openCount: number };
  outcomes: FakeOutcomes;
  /** State outside the app, such as a store receipt or the keychain. It survives a reload. */
  externalStore: KeyValueStore;
  /** A fake registers here to drop the app's listeners when `killProcess` is called. */
  addProcessExitListener: (listener: () => void) => void;
  /** Disconnects the running app from the fakes, before a relaunch. */
  killProcess: () => void;
}

export function createFakeContext(environment: FakeEnvironment): FakeContext {
  const outcomes = createFakeOutcomes(environment.outcomeValues);
  const getPlatform = outcomes.declareOutcome('platform', ['ios', 'android']);
  const getLocale = outcomes.declareOutcome('locale', ['en-GB', 'en-US', 'de-DE', 'ja-JP']);
  const fileSystem = createFakeFileSystem(outcomes, environment.fileBackend);
  const playedEffects: HapticEffect[] = [];

  const minuteListeners = new Set<() => void>();
  environment.clock.addMinuteListener(() => minuteListeners.forEach((listener) => listener()));
  const exitListeners = [() => minuteListeners.clear()];

  function addProcessExitListener(listener: () => void): void {
    exitListeners.push(listener);
  }

  return {
    platform: getPlatform(),
    appLifecycle: createFakeAppLifecycle(addProcessExitListener),
    clock: {
      getNow: () => environment.clock.getNow(),
      addMinuteListener: (listener) => minuteListeners.add(listener),
    },
    createId: () => crypto.randomUUID(),
    database: createWasmDatabase(environment.connection, outcomes),
    fileSystem,
    haptics: { playedEffects, playEffect: (effect) => playedEffects.push(effect) },
    keyValueStore: environment.keyValueStore ?? createFakeKeyValueStore(),
    region: { getLocale, getCurrency: () => LOCALE_CURRENCIES[getLocale()] },
    shareSheet: createFakeShareSheet(outcomes, fileSystem),
    systemSettings: {
      openCount: 0,
      async openAppSettings() {
        this.openCount += 1;
      },
    },
    outcomes,
    externalStore: environment.externalStore ?? createFakeKeyValueStore(),
    addProcessExitListener,
    killProcess: () => exitListeners.forEach((listener) => listener()),
  };
}
