import {
  buildPassport,
  buildReminder,
  getMorningInstant,
  getTestNow,
} from '../../../../test/reminders';
import { reminderSchema, type Reminder } from './reminder';
import { applyCompletion, applySnooze, refreshReminder } from './transitions';

function buildContext(now = getTestNow()) {
  return { now: now.toISOString(), scheduledFireTimes: {} };
}

function listDatesAfterCompletions(firstReminder: Reminder, completionCount: number) {
  let reminder = firstReminder;
  return Array.from({ length: completionCount }, () => {
    reminder = applyCompletion(reminder, buildContext());
    return reminder.fireDate;
  });
}

describe('applyCompletion', () => {
  it.each([
    ['monthly', 1, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', 3, '2027-01-31', ['2027-04-30', '2027-07-31']],
    ['yearly', 1, '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['yearly', 2, '2028-02-29', ['2030-02-28', '2032-02-29']],
  ] as const)(
    'repeats %s with interval %i from %s',
    (repeat, repeatInterval, date, expectedDates) => {
      const reminder = buildReminder(buildPassport(date), { leadDays: 0, repeat, repeatInterval });

      expect(listDatesAfterCompletions(reminder, expectedDates.length)).toEqual(expectedDates);
    },
  );

  it('keeps every repeat when the lead time exceeds the period', () => {
    const reminder = buildReminder(buildPassport('2027-03-31'), {
      leadDays: 45,
      repeat: 'monthly',
    });

    expect(listDatesAfterCompletions(reminder, 2)).toEqual(['2027-03-16', '2027-04-16']);
  });

  it('does not shift the series after a snooze', () => {
    const reminder = applySnooze(
      buildReminder(buildPassport(), { repeat: 'yearly' }),
      '2027-01-20',
    );

    expect(listDatesAfterCompletions(reminder, 1)).toEqual(['2028-01-15']);
  });

  it('finishes a reminder that does not repeat', () => {
    expect(applyCompletion(buildReminder(buildPassport()), buildContext()).state).toBe('done');
  });

  it('finishes a series at the last valid year', () => {
    const reminder = buildReminder(buildPassport('2200-06-01'), { repeat: 'yearly' });

    expect(reminderSchema.parse(applyCompletion(reminder, buildContext())).state).toBe('done');
  });

  it('rolls an imported reminder without the optional dates forward', () => {
    const { anchorDate, dueDate, fireDate, repeatInterval, ...reminder } = buildReminder(
      buildPassport(),
      { repeat: 'yearly' },
    );

    expect(listDatesAfterCompletions(reminder, 1)).toEqual(['2028-01-15']);
  });
});

describe('createReminder', () => {
  it('starts a series with a past anchor date at its next due date', () => {
    const reminder = buildReminder(buildPassport('1984-06-20'), { repeat: 'yearly' });

    expect(reminder).toMatchObject({
      dueDate: '2027-06-20',
      fireDate: '2027-06-06',
      isLate: false,
    });
  });
});

describe('refreshReminder', () => {
  it('returns the same object while nothing has changed', () => {
    const reminder = buildReminder(buildPassport());

    expect(refreshReminder(reminder, buildContext())).toBe(reminder);
  });

  it('derives the fired state from the clock', () => {
    const reminder = buildReminder(buildPassport());

    expect(refreshReminder(reminder, buildContext(new Date(2027, 0, 15, 9))).state).toBe('fired');
  });

  it('moves an ignored series to the latest occurrence that has fired', () => {
    const reminder = buildReminder(buildPassport(), { repeat: 'monthly' });

    const refreshedReminder = refreshReminder(reminder, buildContext(new Date(2027, 4, 1)));

    expect(refreshedReminder).toMatchObject({
      state: 'fired',
      fireAt: getMorningInstant('2027-04-15'),
    });
  });
});
