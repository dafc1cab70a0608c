import { createFakeBackupServices, type FakeBackupServices } from './backup';
import { createFakeCaptureServices, type FakeCaptureServices } from './capture';
import { createFakeContext, type FakeContext, type FakeEnvironment } from './core';
import { createFakePlusServices, type FakePlusServices } from './plus';
import { createFakePrivacyServices, type FakePrivacyServices } from './privacy';
import { createFakeReminderServices, type FakeReminderServices } from './reminders';
import { createFakeSystemServices, type FakeSystemServices } from './system';

export type FakeServices = FakeContext &
  FakeBackupServices &
  FakeCaptureServices &
  FakePlusServices &
  FakePrivacyServices &
  FakeReminderServices &
  FakeSystemServices;

/** Builds the services of the store. Nothing here imports React Native, so it loads in Node. */
export function createFakeServices(environment: FakeEnvironment): FakeServices {
  const context = createFakeContext(environment);
  return {
    ...context,
    ...createFakeBackupServices(context),
    ...createFakeCaptureServices(context),
    ...createFakePlusServices(context),
    ...createFakePrivacyServices(context),
    ...createFakeReminderServices(context),
    ...createFakeSystemServices(context),
  };
}
