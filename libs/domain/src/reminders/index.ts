export * from './calendarFile';
export * from './describeReminder';
export { computeFireTime } from './fireTime';
export * from './groupReminders';
export * from './keyDateMonths';
export * from './leadDays';
export type { NotificationPayload } from './notificationContent';
export {
  getCurrentNotificationId,
  getCurrentOccurrence,
  getReminderRule,
  type ReminderRule,
  type ScheduleContext,
} from './occurrences';
export * from './planNotifications';
export * from './reminder';
export * from './reminderForm';
export * from './renewal';
export * from './snooze';
export * from './transitions';
