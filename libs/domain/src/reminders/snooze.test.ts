import { buildPassport, buildReminder, getTestNow } from '../../../../test/reminders';
import { listSnoozeOptions } from './snooze';

it.each([
  ['2027-01-15', { Tomorrow: '2027-01-16', 'In 3 days': '2027-01-18', 'In a week': '2027-01-22' }],
  ['2027-01-27', { Tomorrow: '2027-01-28', 'On the day': '2027-01-29' }],
  ['2027-01-28', { Tomorrow: '2027-01-29' }],
  ['2027-01-29', { Tomorrow: '2027-01-30', 'In 3 days': '2027-02-01', 'In a week': '2027-02-05' }],
])(
  'on %s offers no date after a key date of 2027-01-29 that is still ahead',
  (today, expectedDates) => {
    const options = listSnoozeOptions(buildReminder(buildPassport()), new Date(`${today}T10:00`));

    expect(Object.fromEntries(options.map(({ label, date }) => [label, date]))).toEqual(
      expectedDates,
    );
  },
);

it('counts from the fire date of a reminder that has not fired', () => {
  const [option] = listSnoozeOptions(buildReminder(buildPassport()), getTestNow());

  expect(option).toEqual({ label: 'A day later', date: '2027-01-16' });
});

it('offers nothing when the reminder already fires on its key date', () => {
  expect(listSnoozeOptions(buildReminder(buildPassport(), { leadDays: 0 }), getTestNow())).toEqual(
    [],
  );
});

it('lets a reminder pass a date of its own', () => {
  const reminder = buildReminder(buildPassport(), { fieldKey: undefined, leadDays: 0 });

  expect(listSnoozeOptions(reminder, getTestNow())[0].date).toBe('2027-01-30');
});

it('offers no date from the fire date of the next repeat on', () => {
  const reminder = buildReminder(buildPassport(), { repeat: 'monthly' });

  const options = listSnoozeOptions(reminder, new Date('2027-02-11T10:00'));

  expect(options).toEqual([{ label: 'Tomorrow', date: '2027-02-12' }]);
});
