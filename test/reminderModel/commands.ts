import type { ReminderRule } from '@holdall/domain';
import * as features from '@holdall/features';
import { isDeepStrictEqual } from 'node:util';
import { buildDraft, buildKeyDateField } from '../builders';
import { returnToForeground } from '../reminders';
import { relaunchStore, type TestStore } from '../testDevice';
import { setTimeZone } from '../timeZone';
import {
  addDays,
  applyDone,
  applyRule,
  applySnooze,
  applyTimeZone,
  getLocalDate,
  isActive,
  type ModelCard,
  type ModelReminder,
} from './reminderModel';

/** With at most 120 days between foregrounds, this many monthly reminders fit the platform limit. */
const MAX_ACTIVE_COUNT = 7;
const TOMBSTONE_RETENTION_MS = 30 * 86_400_000;

/** The app under test, beside its model. */
export interface Simulation {
  device: TestStore;
  cards: ModelCard[];
  reminders: ModelReminder[];
}

/** Random values; each command reads those that it needs. */
interface CommandInput extends Pick<ReminderRule, 'leadDays' | 'repeat' | 'repeatInterval'> {
  targetIndex: number;
  dayCount: number;
  hasOwnDate: boolean;
  isUndone: boolean;
  timeZone: string;
}

type Command = (simulation: Simulation, input: CommandInput) => Promise<unknown>;

function pickItem<Item>(items: Item[], { targetIndex }: CommandInput): Item | undefined {
  return items[targetIndex % items.length];
}

function getFutureDate({ device }: Simulation, { dayCount }: CommandInput) {
  return addDays(getLocalDate(device.clock.getNow()), dayCount);
}

function listRestorableCards({ cards, device }: Simulation) {
  return cards.filter(
    ({ deletionTime }) => device.clock.getNow().getTime() - deletionTime < TOMBSTONE_RETENTION_MS,
  );
}

function defineCardCommand(
  run: (simulation: Simulation, input: CommandInput, card: ModelCard) => Promise<unknown>,
): Command {
  return async (simulation, input) => {
    const card = pickItem(
      simulation.cards.filter(({ deletionTime }) => deletionTime === undefined),
      input,
    );
    return card && run(simulation, input, card);
  };
}

/** With `input.isUndone`, Undo follows the command. */
function defineReminderCommand(
  run: (simulation: Simulation, input: CommandInput, reminder: ModelReminder) => Promise<unknown>,
): Command {
  return async (simulation, input) => {
    const { store } = simulation.device;
    const reminder = pickItem(simulation.reminders.filter(isActive), input);
    if (!reminder) {
      return;
    }
    const previousRecord = features.selectActiveReminderById(store.getState(), reminder.id);
    const previousModel = { ...reminder, upcoming: [...reminder.upcoming] };
    await run(simulation, input, reminder);
    if (input.isUndone) {
      await store.dispatch(features.undoReminderChange(previousRecord));
      Object.assign(reminder, previousModel);
    }
  };
}

async function saveRule(
  simulation: Simulation,
  input: CommandInput,
  card: ModelCard,
  editedReminder?: ModelReminder,
) {
  const { store, clock } = simulation.device;
  const { leadDays, repeat, repeatInterval } = input;
  const rule = input.hasOwnDate
    ? { anchorDate: getFutureDate(simulation, input), leadDays: 0, repeat, repeatInterval }
    : { fieldKey: 'expiryDate', anchorDate: card.keyDate, leadDays, repeat, repeatInterval };
  const result = await store.dispatch(
    features.saveReminder({ cardId: card.id, rule, reminderId: editedReminder?.id }),
  );
  const hasEqualRule = simulation.reminders.some(
    (other) => other.card === card && isActive(other) && isDeepStrictEqual(other.rule, rule),
  );
  expect(result.status === 'saved').toBe(!hasEqualRule);
  if (result.status !== 'saved') {
    return;
  }
  if (!editedReminder) {
    simulation.reminders.push({
      id: result.reminder.id,
      card,
      rule,
      isDeleted: false,
      upcoming: [],
    });
  }
  applyRule(editedReminder ?? simulation.reminders.at(-1), rule, clock.getNow());
}

function saveCard({ device }: Simulation, { id, keyDate }: ModelCard) {
  return device.store.dispatch(
    features.saveCard(buildDraft({ id, fields: [buildKeyDateField(keyDate)] })),
  );
}

function listKeyDateReminders({ reminders }: Simulation, card: ModelCard) {
  return reminders.filter(
    (reminder) => reminder.card === card && reminder.rule.fieldKey !== undefined,
  );
}

function getDistinctTimings(reminders: ModelReminder[]) {
  return new Set(
    reminders.map(({ rule }) => `${rule.leadDays} ${rule.repeat} ${rule.repeatInterval}`),
  );
}

function moveToKeyDate({ device }: Simulation, reminders: ModelReminder[]) {
  for (const reminder of reminders.filter(({ rule, card }) => rule.anchorDate !== card.keyDate)) {
    applyRule(
      reminder,
      { ...reminder.rule, anchorDate: reminder.card.keyDate },
      device.clock.getNow(),
    );
  }
}

/** Presses Snooze or Done on a delivered notification while the app is closed, then launches it. */
function defineNotificationCommand(type: 'snooze' | 'done'): Command {
  return async (simulation, input) => {
    const { fakes, clock } = simulation.device;
    const reminder = pickItem(
      simulation.reminders.filter(isActive).filter(({ overdue }) => overdue),
      input,
    );
    const notification = fakes.notifier
      .listDeliveredNotifications()
      .find(({ id }) => id === `${reminder?.id}@${reminder?.overdue.fireDate}`);
    if (notification) {
      fakes.killProcess();
      features.createAppStore(fakes);
      await fakes.notifier.emitEvent(type, notification);
      if (type === 'done') {
        applyDone(reminder);
      } else {
        applySnooze(reminder, 1, clock.getNow());
      }
    }
    simulation.device = await relaunchStore(simulation.device);
  };
}

/** The ways in which the app comes to the foreground after time has passed. */
export const START_COMMANDS: Record<string, Command> = {
  resumeApp: ({ device }) => returnToForeground(device),
  snoozeNotification: defineNotificationCommand('snooze'),
  completeNotification: defineNotificationCommand('done'),

  async relaunchApp(simulation) {
    simulation.device = await relaunchStore(simulation.device);
  },

  async rebootDevice(simulation) {
    simulation.device.fakes.notifier.dropPendingNotifications();
    simulation.device = await relaunchStore(simulation.device);
  },

  async changeTimeZone(simulation, { timeZone }) {
    // Which zone applies to an occurrence that passes while its card is deleted is unspecified.
    if (listRestorableCards(simulation).length === 0) {
      setTimeZone(timeZone);
      simulation.reminders.forEach((reminder) =>
        applyTimeZone(reminder, simulation.device.clock.getNow()),
      );
    }
    await returnToForeground(simulation.device);
  },
};

export const USER_COMMANDS: Record<string, Command> = {
  async createCard(simulation, input) {
    const card = { id: crypto.randomUUID(), keyDate: getFutureDate(simulation, input) };
    simulation.cards.push(card);
    await saveCard(simulation, card);
    await USER_COMMANDS.createReminder(simulation, input);
  },

  createReminder: defineCardCommand(async (simulation, input, card) => {
    if (simulation.reminders.filter(isActive).length < MAX_ACTIVE_COUNT) {
      await saveRule(simulation, input, card);
    }
  }),

  editKeyDate: defineCardCommand((simulation, input, card) => {
    card.keyDate = getFutureDate(simulation, input);
    moveToKeyDate(simulation, listKeyDateReminders(simulation, card).filter(isActive));
    return saveCard(simulation, card);
  }),

  renewCard: defineCardCommand(async (simulation, { dayCount }, card) => {
    const { store } = simulation.device;
    card.keyDate = addDays(card.keyDate, dayCount);
    await store.dispatch(
      features.renewCard(card.id, { fieldKey: 'expiryDate', date: card.keyDate, number: '' }),
    );
    // Of several equal done reminders the app restarts any one, so the model follows its choice.
    const reminders = listKeyDateReminders(simulation, card).filter(({ isDeleted }) => !isDeleted);
    const activeReminders = reminders.filter(({ id }) =>
      features.selectActiveReminderById(store.getState(), id),
    );
    expect(getDistinctTimings(activeReminders)).toEqual(getDistinctTimings(reminders));
    moveToKeyDate(simulation, activeReminders);
  }),

  deleteCard: defineCardCommand(({ device }, _input, card) => {
    card.deletionTime = device.clock.getNow().getTime();
    return device.store.dispatch(features.deleteCard(card.id));
  }),

  async undoCardDeletion(simulation, input) {
    const card = pickItem(listRestorableCards(simulation), input);
    if (card) {
      card.deletionTime = undefined;
      await simulation.device.store.dispatch(features.undoCardDeletion(card.id));
    }
  },

  editReminder: defineReminderCommand((simulation, input, reminder) =>
    saveRule(simulation, input, reminder.card, reminder),
  ),

  snoozeReminder: defineReminderCommand(({ device }, { dayCount }, reminder) => {
    const date = applySnooze(reminder, dayCount, device.clock.getNow());
    return device.store.dispatch(features.snoozeReminder(reminder.id, date));
  }),

  completeReminder: defineReminderCommand(({ device }, _input, reminder) => {
    applyDone(reminder);
    return device.store.dispatch(features.completeReminder(reminder.id));
  }),

  deleteReminder: defineReminderCommand(({ device }, _input, reminder) => {
    Object.assign(reminder, { isDeleted: true, overdue: undefined, upcoming: [] });
    return device.store.dispatch(features.deleteReminder(reminder.id));
  }),
};
