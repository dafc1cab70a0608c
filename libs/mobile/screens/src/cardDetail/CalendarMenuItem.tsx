import { countCalendarEvents, listKeyDates, type CardSummary } from '@holdall/domain';
import { shareCalendarFile, useAppDispatch } from '@holdall/features';
import { MenuItem } from '@holdall/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';

/** Renders nothing for a card without a key date. */
export function CalendarMenuItem({
  card,
  onClose,
}: {
  card: CardSummary;
  onClose: () => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const [shareFile] = useAsyncAction(
    { operation: 'shareContent', failureMessage: 'Couldn’t share the calendar file.' },
    async () => {
      onClose();
      await dispatch(shareCalendarFile(card));
    },
  );
  const keyDateCount = listKeyDates(card).length;
  if (keyDateCount === 0) {
    return null;
  }
  const eventCount = countCalendarEvents(card);
  return (
    <MenuItem
      icon={CalendarPlus}
      title="Add to calendar"
      subtitle={eventCount < keyDateCount && 'Sensitive dates are left out'}
      isDisabled={eventCount === 0}
      onPress={shareFile}
    />
  );
}
