import type { ReminderServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakeReminderServices = ReminderServices;

export function createFakeReminderServices(context: FakeContext): FakeReminderServices {
  void context;
  return {};
}
