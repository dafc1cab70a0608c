import {
  applyAnchorDate,
  findDateField,
  isActiveReminder,
  type Card,
  type Reminder,
} from '@holdall/domain';
import type { Repositories } from '@holdall/storage';

interface CardChange {
  previousCard: Card | undefined;
  card: Card;
  now: Date;
}

/** Returns undefined when the reminder's date field was removed or emptied. */
function applyCardChange(
  reminder: Reminder,
  { previousCard, card, now }: CardChange,
): Reminder | undefined {
  if (reminder.fieldKey === undefined) {
    return reminder;
  }
  const date = findDateField(card, reminder.fieldKey)?.value;
  if (date === undefined) {
    return undefined;
  }
  const previousDate = previousCard && findDateField(previousCard, reminder.fieldKey)?.value;
  return date !== previousDate && isActiveReminder(reminder)
    ? applyAnchorDate(reminder, date, now)
    : reminder;
}

/** Runs in the transaction that saves the card. Returns all of its reminders after the change. */
export async function rescheduleCardReminders(
  { reminderRepository }: Repositories,
  change: CardChange,
): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  for (const previousReminder of await reminderRepository.listCardReminders(change.card.id)) {
    const reminder = applyCardChange(previousReminder, change);
    if (reminder === undefined) {
      await reminderRepository.deleteReminder(previousReminder.id);
      continue;
    }
    if (reminder !== previousReminder) {
      await reminderRepository.upsertReminder(reminder);
    }
    reminders.push(reminder);
  }
  return reminders;
}
