import type { BackupServices } from './backup';
import type { CaptureServices, CaptureViews } from './capture';
import type { CoreServices, CoreViews } from './core';
import type { PlusServices } from './plus';
import type { PrivacyServices } from './privacy';
import type { ReminderServices } from './reminders';
import type { SystemServices } from './system';

export * from './backup';
export * from './capture';
export * from './core';
export * from './plus';
export * from './privacy';
export * from './reminders';
export * from './system';

/** What the store needs. None of it renders, so the store also runs without a React tree. */
export type StoreServices = CoreServices &
  BackupServices &
  CaptureServices &
  PlusServices &
  PrivacyServices &
  ReminderServices &
  SystemServices;

/** What an entry point hands to the app. */
export type Services = StoreServices & CoreViews & CaptureViews;
