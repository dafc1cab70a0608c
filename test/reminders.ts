import { createReminder, type Card, type Reminder, type ReminderRule } from '@holdall/domain';
import { buildCard, buildKeyDateField, buildSerialField } from './builders';
import { flushPromises, type TestDevice, type TestDeviceOptions } from './testDevice';

/** The default time of a test device. A function, because a test can change the time zone. */
export function getTestNow() {
  return new Date(2027, 0, 9, 10);
}

/** Returns 09:00 local time on `date`, as an ISO instant. */
export function getMorningInstant(date: string) {
  return new Date(`${date}T09:00`).toISOString();
}

export function buildPassport(expiryDate = '2027-01-29', overrides: Partial<Card> = {}) {
  return buildCard({
    title: 'Passport',
    categoryId: 'ids',
    templateId: 'passport',
    fields: [
      buildSerialField('X4821907K', { key: 'documentNumber', label: 'Passport number' }),
      buildKeyDateField(expiryDate),
    ],
    ...overrides,
  });
}

/** The default is 14 days before the first key date of `card`. */
export function buildRule(card: Card, overrides: Partial<ReminderRule> = {}): ReminderRule {
  const field = card.fields.find(({ isKeyDate }) => isKeyDate);
  if (!field) {
    throw new Error(`Card "${card.title}" has no key date`);
  }
  return {
    fieldKey: field.key,
    anchorDate: field.value,
    leadDays: 14,
    repeat: 'none',
    repeatInterval: 1,
    ...overrides,
  };
}

export function buildReminder(card: Card, overrides: Partial<ReminderRule> = {}) {
  return createReminder(
    { id: crypto.randomUUID(), cardId: card.id },
    buildRule(card, overrides),
    getTestNow(),
  );
}

/** The lead times are 1 to `reminderCount` days. */
export function buildReminders(card: Card, reminderCount: number) {
  return Array.from({ length: reminderCount }, (_, index) =>
    buildReminder(card, { leadDays: index + 1 }),
  );
}

export function buildVaultOptions(
  cards: Card[],
  reminders: Reminder[],
  options: TestDeviceOptions = {},
): TestDeviceOptions {
  return {
    ...options,
    cards,
    async seedRows({ reminderRepository }) {
      for (const reminder of reminders) {
        await reminderRepository.upsertReminder(reminder);
      }
    },
  };
}

export function listPendingFireTimes({ fakes }: TestDevice) {
  return fakes.notifier.listPendingNotifications().map(({ fireAt }) => fireAt);
}

export async function returnToForeground({ fakes }: TestDevice) {
  fakes.appLifecycle.setState('background');
  fakes.appLifecycle.setState('active');
  await flushPromises();
}
