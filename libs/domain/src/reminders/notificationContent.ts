import type { CardSummary } from '../cards/card';
import { describeKeyDate, getKeyDateBadge } from '../cards/keyDates';
import { redactCard } from '../sharing';
import { findDateField } from './describeReminder';
import type { Occurrence } from './occurrences';
import type { Reminder } from './reminder';

export interface NotificationPayload {
  title: string;
  body: string;
  /** Absent from the overflow notification, which has no actions and opens the Reminders tab. */
  target?: { reminderId: string; cardId: string };
}

export const OVERFLOW_PAYLOAD: NotificationPayload = {
  title: 'More reminders are due',
  body: 'Open Holdall to see them and keep your reminders coming.',
};

const BODY_WITHOUT_DATE = 'You asked to be reminded about this card.';

/** Reads correctly on the fire date: "Expires 29 Jan, in 14 days". */
function describeDueDate(label: string, { dueDate, fireDate }: Occurrence, locale: string): string {
  const description = describeKeyDate({ label, value: dueDate }, { today: fireDate, locale });
  if (dueDate < fireDate) {
    return description;
  }
  const remainingTime =
    dueDate === fireDate ? 'today' : `in ${getKeyDateBadge(dueDate, fireDate).label}`;
  return `${description}, ${remainingTime}`;
}

export function buildNotificationPayload(
  card: CardSummary,
  reminder: Reminder,
  occurrence: Occurrence,
  locale: string,
): NotificationPayload {
  const redactedCard = redactCard(card);
  const field = findDateField(redactedCard, reminder.fieldKey);
  return {
    title: redactedCard.title,
    body: field ? describeDueDate(field.label, occurrence, locale) : BODY_WITHOUT_DATE,
    target: { reminderId: reminder.id, cardId: card.id },
  };
}
