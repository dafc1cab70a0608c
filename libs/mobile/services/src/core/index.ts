import type { CalendarDate } from '@holdall/domain';
import type { ComponentType } from 'react';
import type { FileSystem } from './fileSystem';
import type { ShareSheet } from './shareSheet';
import type { SqlDatabase } from './sqlDatabase';

export * from './fileSystem';
export * from './shareSheet';
export * from './sqlDatabase';

export type PlatformName = 'ios' | 'android';

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of every minute while the app runs. */
  addMinuteListener(listener: () => void): void;
}

export interface Region {
  /** Returns a BCP 47 tag with the phone's language and region: "en-GB". */
  getLocale(): string;
  /** Returns an ISO 4217 code. */
  getCurrency(): string;
}

export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** Only iOS reports `inactive`: in the app switcher, and under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  addStateListener(listener: (state: LifecycleState) => void): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface DatePickerProps {
  date: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called by a dialog that closes without a date. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** A dialog opens on mount and reports once; an inline view reports every change. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

export interface CoreServices {
  platform: PlatformName;
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  database: SqlDatabase;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  region: Region;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
}

export interface CoreViews {
  datePicker: DatePicker;
}
