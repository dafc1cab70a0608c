import type { CoreServices, CoreViews } from '@holdall/services';
import { Linking, Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHaptics } from './deviceHaptics';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceRegion } from './deviceRegion';
import { deviceShareSheet } from './deviceShareSheet';
import { createMmkvStore } from './mmkvStore';
import { createSqliteDatabase } from './sqliteDatabase';
import { systemClock } from './systemClock';

export function createCoreServices(): CoreServices & CoreViews {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    appLifecycle: deviceLifecycle,
    clock: systemClock,
    createId: () => randomUUID(),
    database: createSqliteDatabase(),
    datePicker: deviceDatePicker,
    fileSystem: deviceFileSystem,
    haptics: deviceHaptics,
    keyValueStore: createMmkvStore(),
    region: deviceRegion,
    shareSheet: deviceShareSheet,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}
