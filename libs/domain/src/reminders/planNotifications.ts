import type { CardSummary } from '../cards/card';
import { addCalendarMonths, getLocalDate } from '../dates/calendarDate';
import { compareStrings } from '../text/compareStrings';
import { compareFireTimes } from './groupReminders';
import {
  buildNotificationPayload,
  OVERFLOW_PAYLOAD,
  type NotificationPayload,
} from './notificationContent';
import {
  buildNotificationId,
  findNextOccurrence,
  getCurrentOccurrence,
  type Occurrence,
  type ScheduleContext,
} from './occurrences';
import type { Reminder } from './reminder';

/** The lower of the platform limits: 50 on Android and 64 on iOS. */
export const MAX_PENDING_NOTIFICATIONS = 50;

const REPEAT_HORIZON_MONTHS = 120;
const OVERFLOW_ID_PREFIX = 'overflow';

export interface PlannedNotification {
  id: string;
  fireAt: string;
  payload: NotificationPayload;
}

interface PlanContext extends ScheduleContext {
  cards: readonly CardSummary[];
  locale: string;
}

interface Candidate {
  reminder: Reminder;
  occurrence: Occurrence;
}

/** The id breaks ties, so the plan does not depend on the order of the reminders. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    compareFireTimes(left.occurrence, right.occurrence) ||
    compareStrings(left.reminder.id, right.reminder.id)
  );
}

/** Keeps at least one more than can fit. Sorting the strings alone avoids most comparator calls. */
function takeEarliestCandidates(candidates: Candidate[]): Candidate[] {
  const fireTimes = candidates.map(({ occurrence }) => occurrence.fireAt).sort();
  const cutoffFireAt = fireTimes[MAX_PENDING_NOTIFICATIONS];
  return candidates
    .filter(({ occurrence }) => cutoffFireAt === undefined || occurrence.fireAt <= cutoffFireAt)
    .sort(compareCandidates);
}

function listNextCandidates(reminders: readonly Reminder[], context: ScheduleContext): Candidate[] {
  const candidates: Candidate[] = [];
  for (const reminder of reminders) {
    const current = getCurrentOccurrence(reminder);
    const occurrence =
      current.fireAt > context.now ? current : findNextOccurrence(reminder, current, context);
    if (occurrence) {
      candidates.push({ reminder, occurrence });
    }
  }
  return takeEarliestCandidates(candidates);
}

/** Lists one more repeat of each reminder than can fit, so that an overflow is detected. */
function listRepeatCandidates(nextCandidates: Candidate[], context: ScheduleContext): Candidate[] {
  const horizonDate = addCalendarMonths(getLocalDate(new Date(context.now)), REPEAT_HORIZON_MONTHS);
  const freeSlotCount = Math.max(0, MAX_PENDING_NOTIFICATIONS - nextCandidates.length);
  const candidates = nextCandidates
    .slice(0, MAX_PENDING_NOTIFICATIONS)
    .flatMap(({ reminder, occurrence }) => {
      const repeats: Candidate[] = [];
      let next = findNextOccurrence(reminder, occurrence, context);
      while (next && next.fireDate <= horizonDate && repeats.length <= freeSlotCount) {
        repeats.push({ reminder, occurrence: next });
        next = findNextOccurrence(reminder, next, context);
      }
      return repeats;
    });
  return candidates.sort(compareCandidates);
}

function toReminderNotifications(
  candidates: Candidate[],
  { cards, locale }: PlanContext,
): PlannedNotification[] {
  // This runs after every save, so it indexes only the few cards that have a slot.
  const cardIds = new Set(candidates.map(({ reminder }) => reminder.cardId));
  const cardsById = new Map(
    cards.filter(({ id }) => cardIds.has(id)).map((card) => [card.id, card]),
  );
  return candidates.map(({ reminder, occurrence }) => {
    const card = cardsById.get(reminder.cardId);
    if (!card) {
      throw new Error(`cards lacks cardId ${reminder.cardId} of reminder ${reminder.id}`);
    }
    return {
      id: buildNotificationId(reminder.id, occurrence.fireDate),
      fireAt: occurrence.fireAt,
      payload: buildNotificationPayload(card, reminder, occurrence, locale),
    };
  });
}

function toOverflowNotification({ occurrence }: Candidate): PlannedNotification {
  return {
    id: buildNotificationId(OVERFLOW_ID_PREFIX, occurrence.fireDate),
    fireAt: occurrence.fireAt,
    payload: OVERFLOW_PAYLOAD,
  };
}

/**
 * Returns the notifications that should be pending for refreshed, active `reminders`. Slots go to
 * each reminder's next occurrence, then to later repeats. When some do not fit, the last slot asks
 * the user to open the app, at the time of the earliest omitted one.
 */
export function planNotifications(
  reminders: readonly Reminder[],
  context: PlanContext,
): PlannedNotification[] {
  const nextCandidates = listNextCandidates(reminders, context);
  const candidates = [...nextCandidates, ...listRepeatCandidates(nextCandidates, context)];
  const slotCount =
    candidates.length > MAX_PENDING_NOTIFICATIONS
      ? MAX_PENDING_NOTIFICATIONS - 1
      : candidates.length;
  const notifications = toReminderNotifications(candidates.slice(0, slotCount), context);
  const [earliestOmitted] = candidates.slice(slotCount).sort(compareCandidates);
  return earliestOmitted
    ? [...notifications, toOverflowNotification(earliestOmitted)]
    : notifications;
}

/**
 * Returns the ids that announce the fired `reminders`, including the overflow notification that
 * replaced any without a slot. Each is displayed, or about to be: Android's alarms are inexact.
 */
export function listFiredNotificationIds(reminders: readonly Reminder[]): string[] {
  return reminders
    .filter(({ state }) => state === 'fired')
    .flatMap((reminder) => {
      const { fireDate } = getCurrentOccurrence(reminder);
      return [
        buildNotificationId(reminder.id, fireDate),
        buildNotificationId(OVERFLOW_ID_PREFIX, fireDate),
      ];
    });
}
