import type { AppHibernation, ReminderServices } from '@holdall/services';
import { createFakeNotifier, type FakeNotifier } from '../../../test/fakes/fakeNotifier';
import type { FakeContext } from '../core';

export interface FakeReminderServices extends ReminderServices {
  appHibernation: AppHibernation & { openCount: number };
  notifier: FakeNotifier;
}

export function createFakeReminderServices(context: FakeContext): FakeReminderServices {
  const getHibernationOutcome = context.outcomes.declareOutcome('hibernation', [
    'enabled',
    'exempt',
  ]);
  return {
    appHibernation: {
      openCount: 0,
      getStatus: async () =>
        context.platform === 'android' ? getHibernationOutcome() : 'unavailable',
      async openSettings() {
        this.openCount += 1;
      },
    },
    notifier: createFakeNotifier(context),
  };
}
