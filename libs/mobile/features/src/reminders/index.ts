export {
  dismissHibernationOffer,
  selectHibernationStatus,
  selectIsHibernationOfferDue,
} from './hibernation';
export * from './notificationPermission';
export {
  selectHasSchedulingFailed,
  selectNotificationPermission,
  selectPendingNotificationTap,
  setPendingNotificationTap,
} from './notificationsSlice';
export { requestReconciliation } from './reconciler';
export * from './reminderSelectors';
export * from './renewCard';
export * from './saveReminder';
export * from './shareCalendarFile';
export * from './undoReminderChange';
export { completeReminder, deleteReminder, snoozeReminder } from './updateReminders';
