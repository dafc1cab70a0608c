import type { CardDraft } from '@holdall/domain';
import {
  completeReminder,
  deleteCard,
  deleteReminder,
  prepareEditDraft,
  purgeCards,
  renewCard,
  saveCard,
  snoozeReminder,
  storeDraft,
  undoReminderChange,
} from '..';
import { buildDraft, buildKeyDateField } from '../../../../../test/builders';
import {
  buildPassport,
  buildReminder,
  buildVaultOptions,
  getMorningInstant,
  listPendingFireTimes,
} from '../../../../../test/reminders';
import { flushPromises, launchStore, relaunchStore } from '../../../../../test/testDevice';

const MOVED_DATE_CHANGES = { fields: [buildKeyDateField('2027-06-15')] };

async function launchWithReminder() {
  const card = buildPassport();
  const reminder = buildReminder(card);
  const device = await launchStore(buildVaultOptions([card], [reminder]));
  async function editCard(changes: Partial<CardDraft>) {
    await device.store.dispatch(
      saveCard(buildDraft({ id: card.id, title: card.title, fields: card.fields, ...changes })),
    );
    await flushPromises();
  }
  return { device, dispatch: device.store.dispatch, card, reminder, editCard };
}

it('reschedules when the date is edited', async () => {
  const { device, editCard } = await launchWithReminder();

  await editCard(MOVED_DATE_CHANGES);

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-06-01')]);
});

it('updates the notification when the title is edited', async () => {
  const { device, editCard } = await launchWithReminder();

  await editCard({ title: 'Maya’s passport' });

  expect(device.fakes.notifier.listPendingNotifications()).toMatchObject([
    { payload: { title: 'Maya’s passport' } },
  ]);
});

it('keeps a snooze when the date is unchanged', async () => {
  const { device, dispatch, reminder, editCard } = await launchWithReminder();
  await dispatch(snoozeReminder(reminder.id, '2027-01-20'));

  await editCard({ title: 'Maya’s passport' });

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-01-20')]);
});

it.each([
  ['removed', []],
  ['emptied', [buildKeyDateField('')]],
])('cancels the reminder when its date is %s', async (_description, fields) => {
  const { device, editCard } = await launchWithReminder();

  await editCard({ fields });

  expect(listPendingFireTimes(device)).toEqual([]);
});

it('leaves a done reminder done when the date is edited', async () => {
  const { device, dispatch, reminder, editCard } = await launchWithReminder();
  await dispatch(completeReminder(reminder.id));

  await editCard(MOVED_DATE_CHANGES);

  expect(listPendingFireTimes(device)).toEqual([]);
});

it('restarts a done reminder when the date is renewed', async () => {
  const { device, dispatch, card, reminder } = await launchWithReminder();
  await dispatch(completeReminder(reminder.id));

  await dispatch(renewCard(card.id, { fieldKey: 'expiryDate', date: '2037-01-29', number: '' }));
  await flushPromises();

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2037-01-15')]);
});

it('applies a renewal to the stored draft of the card', async () => {
  const { dispatch, card } = await launchWithReminder();
  await dispatch(storeDraft(await dispatch(prepareEditDraft(card.id))));

  await dispatch(
    renewCard(card.id, { fieldKey: 'expiryDate', date: '2037-01-29', number: 'Y5500123' }),
  );

  expect((await dispatch(prepareEditDraft(card.id))).fields).toMatchObject([
    { value: 'Y5500123', previousValues: ['X4821907K'] },
    { value: '29 Jan 2037', previousValues: ['2027-01-29'] },
  ]);
});

it('applies a date that was edited before Undo', async () => {
  const { device, dispatch, reminder, editCard } = await launchWithReminder();
  await dispatch(deleteReminder(reminder.id));
  await editCard(MOVED_DATE_CHANGES);

  await dispatch(undoReminderChange(reminder));
  await flushPromises();

  expect(listPendingFireTimes(device)).toEqual([getMorningInstant('2027-06-01')]);
});

it('deletes the reminders of a purged card', async () => {
  const { device, dispatch, card } = await launchWithReminder();
  await dispatch(deleteCard(card.id));

  await dispatch(purgeCards([card.id]));

  const { store } = await relaunchStore(device);
  expect(store.getState().reminders).toEqual([]);
});
