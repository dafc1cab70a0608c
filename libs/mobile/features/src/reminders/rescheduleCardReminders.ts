import type { Card, Reminder } from '@holdall/domain';
import type { Repositories } from '@holdall/storage';

/** Runs in saveCard's transaction. Returns all of the card's reminders after the change. */
export async function rescheduleCardReminders(
  repositories: Repositories,
  change: { previousCard: Card | undefined; card: Card; now: Date },
): Promise<Reminder[]> {
  void repositories;
  void change;
  return [];
}
