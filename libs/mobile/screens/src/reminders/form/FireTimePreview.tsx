import {
  computeFirstOccurrence,
  describeLateOccurrence,
  describeReminderRule,
  formatLocalizedDate,
  formatTime,
  getCurrentOccurrence,
  hasReminderRule,
  type Reminder,
  type ReminderRule,
} from '@holdall/domain';
import { selectDateContext, selectNow, useAppSelector } from '@holdall/features';
import { AlertBanner } from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { FormSummary } from './FormSummary';

interface FireTimePreviewProps {
  cardTitle: string;
  /** Undefined while the form is invalid. */
  rule: ReminderRule | undefined;
  editedReminder: Reminder | undefined;
}

export function FireTimePreview({
  cardTitle,
  rule,
  editedReminder,
}: FireTimePreviewProps): ReactElement {
  const dateContext = useAppSelector(selectDateContext);
  const now = useAppSelector(selectNow);
  if (!rule) {
    return (
      <FormSummary
        icon={Bell}
        cardTitle={cardTitle}
        headline="Not set yet"
        detail="Choose when to be reminded"
      />
    );
  }
  // Saving an unchanged rule keeps a snooze or a completed repeat.
  const occurrence =
    editedReminder && hasReminderRule(editedReminder, rule)
      ? { ...getCurrentOccurrence(editedReminder), isLate: editedReminder.isLate }
      : computeFirstOccurrence(rule, new Date(now));
  const isAhead = occurrence.fireAt > now;
  const timeText = formatTime(new Date(occurrence.fireAt), dateContext.locale);
  return (
    <>
      <FormSummary
        icon={Bell}
        cardTitle={cardTitle}
        headline={formatLocalizedDate(occurrence.fireDate, dateContext.locale, 'weekdayMedium')}
        detail={`${isAhead ? 'At' : 'Was due at'} ${timeText} · ${describeReminderRule(rule)}`}
      />
      {occurrence.isLate && isAhead && (
        <AlertBanner tone="warning" message={describeLateOccurrence(occurrence, dateContext)} />
      )}
    </>
  );
}
