import {
  formatLocalizedDate,
  formatCompactDate,
  listSnoozeOptions,
  type CalendarDate,
  type DateContext,
  type Reminder,
  type SnoozeRange,
} from '@holdall/domain';
import { selectDateContext, selectNow, useAppSelector } from '@holdall/features';
import { AppText, ListGroup, ListItem, ModalSheet } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { DatePickerSheet } from '../common/DatePickerSheet';
import { useReminderActions } from './useReminderActions';

const TITLE = 'Snooze until';

interface SnoozeSheetProps {
  reminder: Reminder;
  range: SnoozeRange;
  onClose: () => void;
}

function describeLimit(
  { limitReason, maximumDate }: SnoozeRange,
  dateContext: DateContext,
): string | undefined {
  if (limitReason === undefined) {
    return undefined;
  }
  const dateText = formatCompactDate(maximumDate, dateContext);
  return limitReason === 'keyDate'
    ? `No later than the date itself, ${dateText}.`
    : `No later than ${dateText}, the day before it repeats.`;
}

export function SnoozeSheet({ reminder, range, onClose }: SnoozeSheetProps): ReactElement {
  const dateContext = useAppSelector(selectDateContext);
  const now = new Date(useAppSelector(selectNow));
  const { snoozeUntil } = useReminderActions(reminder);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: CalendarDate): void {
    onClose();
    snoozeUntil(date);
  }

  if (isPickerOpen) {
    return (
      <DatePickerSheet
        title={TITLE}
        initialDate={range.minimumDate}
        minimumDate={range.minimumDate}
        maximumDate={range.maximumDate}
        onConfirm={confirmDate}
        onDismiss={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <ModalSheet title={TITLE} message={describeLimit(range, dateContext)} onDismiss={onClose}>
      <ListGroup>
        {listSnoozeOptions(reminder, now).map(({ label, date }) => (
          <ListItem
            key={date}
            isCompact
            title={label}
            badge={
              <AppText variant="small" color="secondaryText">
                {formatLocalizedDate(date, dateContext.locale, 'weekdayShort')}
              </AppText>
            }
            onPress={() => confirmDate(date)}
          />
        ))}
        <ListItem
          isCompact
          title="Choose a date"
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
    </ModalSheet>
  );
}
