import type { Plan } from '@holdall/domain';
import {
  addKeyDateReminder,
  completeReminder,
  deleteCard,
  selectDrafts,
  renewCard,
  restoreDeletedCard,
  saveReminder,
  selectActiveReminders,
  snoozeReminder,
  undoCardDeletion,
  undoReminderChange,
} from '..';
import { buildDraft } from '../../../../../test/builders';
import {
  buildPassport,
  buildReminder,
  buildReminders,
  buildRule,
  buildVaultOptions,
} from '../../../../../test/reminders';
import { launchStore } from '../../../../../test/testDevice';

const card = buildPassport();
const deletedCard = buildPassport(undefined, { deletedAt: '2027-01-08T12:00:00.000Z' });
const doneReminder = { ...buildReminder(card), state: 'done' } as const;

/** The vault also has a done reminder, and a tombstone with one reminder. Neither counts. */
async function launchWithActiveCount(activeCount: number, plan: Plan = 'free') {
  const reminders = buildReminders(card, activeCount);
  const { store } = await launchStore(
    buildVaultOptions(
      [card, deletedCard],
      [...reminders, doneReminder, buildReminder(deletedCard)],
      { plan },
    ),
  );
  return {
    dispatch: store.dispatch,
    reminders,
    countActiveReminders: () => selectActiveReminders(store.getState()).length,
  };
}

function buildAddition(leadDays: number) {
  return addKeyDateReminder({ cardId: card.id, fieldKey: 'expiryDate', leadDays });
}

describe.each([
  ['the one-tap offer', buildAddition(10)],
  [
    'the form',
    saveReminder({ cardId: card.id, rule: buildRule(card, { fieldKey: undefined, leadDays: 0 }) }),
  ],
  [
    'an edit of a done reminder',
    saveReminder({ cardId: card.id, rule: buildRule(card), reminderId: doneReminder.id }),
  ],
  ['Renew', renewCard(card.id, { fieldKey: 'expiryDate', date: '2037-01-29', number: '' })],
  ['Recently deleted', restoreDeletedCard(deletedCard.id)],
])('adding a reminder through %s', (_path, thunk) => {
  it.each([
    ['free', 2, 3],
    ['free', 3, 3],
    ['free', 4, 4],
    ['plus', 3, 4],
  ] as const)(
    'on the %s plan goes from %i to %i active reminders',
    async (plan, activeCount, expectedCount) => {
      const { dispatch, countActiveReminders } = await launchWithActiveCount(activeCount, plan);

      await dispatch(thunk);

      expect(countActiveReminders()).toBe(expectedCount);
    },
  );
});

it('counts every reminder that returns with a card', async () => {
  const { store } = await launchStore(
    buildVaultOptions(
      [card, deletedCard],
      [...buildReminders(card, 2), ...buildReminders(deletedCard, 2)],
    ),
  );

  expect(await store.dispatch(restoreDeletedCard(deletedCard.id))).toBe('reminderLimitReached');
});

it('leaves no draft that could restore the reminders of a deleted card', async () => {
  const { store } = await launchStore({
    cards: [card],
    seedRows: ({ draftRepository }) => draftRepository.upsertDraft(buildDraft({ id: card.id })),
  });

  await store.dispatch(deleteCard(card.id));

  expect(selectDrafts(store.getState())).toEqual([]);
});

it('gives the last slot to only one of two concurrent additions', async () => {
  const { dispatch } = await launchWithActiveCount(2);

  const results = await Promise.all([dispatch(buildAddition(10)), dispatch(buildAddition(11))]);

  expect(results).toEqual(['saved', 'reminderLimitReached']);
});

it('does not add an equal reminder twice', async () => {
  const { dispatch, countActiveReminders } = await launchWithActiveCount(0);

  await Promise.all([dispatch(buildAddition(10)), dispatch(buildAddition(10))]);

  expect(countActiveReminders()).toBe(1);
});

it('frees a slot when a reminder is done', async () => {
  const { dispatch, reminders } = await launchWithActiveCount(3);

  await dispatch(completeReminder(reminders[0].id));

  expect(await dispatch(buildAddition(10))).toBe('saved');
});

describe('above the limit', () => {
  it('allows an edit', async () => {
    const { dispatch, reminders } = await launchWithActiveCount(4);

    const result = await dispatch(
      saveReminder({ cardId: card.id, reminderId: reminders[0].id, rule: buildRule(card) }),
    );

    expect(result.status).toBe('saved');
  });

  it('allows a snooze', async () => {
    const { dispatch, reminders } = await launchWithActiveCount(4);

    expect(await dispatch(snoozeReminder(reminders[0].id, '2027-01-29'))).toMatchObject({
      state: 'snoozed',
    });
  });

  it.each([
    ['a card deletion', undoCardDeletion(deletedCard.id)],
    ['a completion', undoReminderChange({ ...doneReminder, state: 'scheduled' })],
  ])('allows Undo of %s', async (_change, thunk) => {
    const { dispatch, countActiveReminders } = await launchWithActiveCount(4);

    await dispatch(thunk);

    expect(countActiveReminders()).toBe(5);
  });
});
