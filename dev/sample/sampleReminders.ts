import {
  addCalendarDays,
  createReminder,
  listKeyDates,
  PLAN_LIMITS,
  toLocalInstant,
  type Reminder,
} from '@holdall/domain';
import { selectActiveCards, selectPlan, selectToday, type AppStore } from '@holdall/features';
import type { StoreServices } from '@holdall/services';

interface SampleReminder extends Pick<Reminder, 'leadDays' | 'repeat'> {
  titlePrefix: string;
  repeatInterval?: number;
  /** Gives the reminder a date of its own, this many days from today. */
  ownDateOffset?: number;
}

/** The reminders were set this long ago, so that the first one is overdue and not late. */
const SAMPLE_AGE_DAYS = 60;

/** The free plan gets the first rows only, and keeps one slot free. */
const SAMPLE_REMINDERS: SampleReminder[] = [
  { titlePrefix: 'Buildings', leadDays: 30, repeat: 'none' },
  { titlePrefix: '冷蔵庫', leadDays: 0, repeat: 'monthly', repeatInterval: 18, ownDateOffset: 400 },
  { titlePrefix: 'Breakdown cover', leadDays: 14, repeat: 'none' },
  { titlePrefix: 'Maya’s passport', leadDays: 14, repeat: 'none' },
  { titlePrefix: 'Running shoes', leadDays: 3, repeat: 'none' },
  { titlePrefix: 'Home insurance', leadDays: 30, repeat: 'yearly' },
  { titlePrefix: 'Boiler', leadDays: 30, repeat: 'yearly' },
  {
    titlePrefix: 'Water meter',
    leadDays: 0,
    repeat: 'monthly',
    repeatInterval: 3,
    ownDateOffset: 75,
  },
  { titlePrefix: 'Family car', leadDays: 30, repeat: 'none' },
  { titlePrefix: 'Jonas’s passport', leadDays: 270, repeat: 'none' },
  { titlePrefix: 'Jonas’s passport', leadDays: 90, repeat: 'none' },
];

export async function addSampleReminders(
  { dispatch, getState }: AppStore,
  { createId }: StoreServices,
): Promise<void> {
  const cards = selectActiveCards(getState());
  const today = selectToday(getState());
  const creationInstant = toLocalInstant(addCalendarDays(today, -SAMPLE_AGE_DAYS));
  const maxCount = PLAN_LIMITS.reminders[selectPlan(getState())] - 1;

  const reminders = SAMPLE_REMINDERS.flatMap(({ titlePrefix, ownDateOffset, ...timing }) => {
    const card = cards.find(({ title }) => title.startsWith(titlePrefix));
    if (!card) {
      return [];
    }
    const field = ownDateOffset === undefined ? listKeyDates(card)[0] : undefined;
    const anchorDate = field?.value ?? addCalendarDays(today, ownDateOffset ?? 0);
    const rule = { repeatInterval: 1, ...timing, fieldKey: field?.key, anchorDate };
    return createReminder({ id: createId(), cardId: card.id }, rule, creationInstant);
  });

  await dispatch(async (_dispatch, _getState, { reminderRepository }) => {
    for (const reminder of reminders.slice(0, maxCount)) {
      await reminderRepository.upsertReminder(reminder);
    }
  });
}
