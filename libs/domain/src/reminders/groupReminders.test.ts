import { buildPassport, buildReminder, getTestNow } from '../../../../test/reminders';
import { groupReminders } from './groupReminders';

it.each([
  ['2027-01-09T10:00', 'overdue'],
  ['2027-01-09T10:01', 'thisWeek'],
  ['2027-01-16T23:59', 'thisWeek'],
  ['2027-01-17T00:00', 'later'],
])('at 10:00 on 2027-01-09 puts a reminder for %s in %s', (localTime, groupName) => {
  const reminder = { ...buildReminder(buildPassport()), fireAt: new Date(localTime).toISOString() };

  const groups = groupReminders([reminder], getTestNow().toISOString(), '2027-01-09');

  expect(groups).toEqual({ overdue: [], thisWeek: [], later: [], [groupName]: [reminder] });
});
