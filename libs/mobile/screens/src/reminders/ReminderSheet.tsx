import {
  describeKeyDate,
  describeReminder,
  findDateField,
  findSnoozeRange,
  type CardSummary,
  type Reminder,
} from '@holdall/domain';
import {
  selectActiveReminderById,
  selectCardById,
  selectDateContext,
  selectNow,
  useAppSelector,
} from '@holdall/features';
import { ListGroup, MenuItem, ModalSheet } from '@holdall/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { capitalizeText } from '../common/capitalizeText';
import { SnoozeSheet } from './SnoozeSheet';
import { useReminderActions } from './useReminderActions';

export interface ReminderSheetRequest {
  reminderId: string;
  initialView: 'menu' | 'snooze';
}

interface ReminderMenuProps {
  reminder: Reminder;
  card: CardSummary;
  /** Undefined when the reminder cannot be snoozed. */
  onSnooze: (() => void) | undefined;
  onClose: () => void;
}

function ReminderMenu({ reminder, card, onSnooze, onClose }: ReminderMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const dateContext = useAppSelector(selectDateContext);
  const { markDone, removeReminder } = useReminderActions(reminder);
  const field = findDateField(card, reminder.fieldKey);

  function buildPressHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <ModalSheet
      title={card.title}
      message={capitalizeText(describeReminder(reminder, dateContext))}
      onDismiss={onClose}
    >
      <ListGroup>
        <MenuItem
          icon={Check}
          title="Mark as done"
          subtitle={reminder.repeat !== 'none' && 'Moves on to the next time'}
          onPress={buildPressHandler(markDone)}
        />
        {onSnooze && <MenuItem icon={AlarmClock} title="Snooze" onPress={onSnooze} />}
        {field && (
          <MenuItem
            icon={RefreshCw}
            title="Renew"
            subtitle={describeKeyDate(field, dateContext)}
            onPress={buildPressHandler(() =>
              navigation.navigate('Renew', { cardId: card.id, fieldKey: field.key }),
            )}
          />
        )}
        <MenuItem
          icon={Pencil}
          title="Edit reminder"
          onPress={buildPressHandler(() =>
            navigation.navigate('ReminderForm', { cardId: card.id, reminderId: reminder.id }),
          )}
        />
        <MenuItem
          icon={Trash}
          title="Delete reminder"
          isDestructive
          onPress={buildPressHandler(removeReminder)}
        />
      </ListGroup>
    </ModalSheet>
  );
}

export function ReminderSheet({
  reminderId,
  initialView,
  onClose,
}: ReminderSheetRequest & { onClose: () => void }): ReactElement | null {
  const [view, setView] = useState(initialView);
  const now = new Date(useAppSelector(selectNow));
  const reminder = useAppSelector((state) => selectActiveReminderById(state, reminderId));
  const card = useAppSelector((state) => reminder && selectCardById(state, reminder.cardId));
  if (!reminder || !card) {
    return null;
  }
  const snoozeRange = findSnoozeRange(reminder, now);
  if (view === 'snooze' && snoozeRange) {
    return <SnoozeSheet reminder={reminder} range={snoozeRange} onClose={onClose} />;
  }
  return (
    <ReminderMenu
      reminder={reminder}
      card={card}
      onSnooze={snoozeRange && (() => setView('snooze'))}
      onClose={onClose}
    />
  );
}
