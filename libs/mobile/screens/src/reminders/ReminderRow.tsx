import {
  describeKeyDate,
  describeReminder,
  findDateField,
  findSnoozeRange,
  getCurrentOccurrence,
  getKeyDateBadge,
  isOverdueReminder,
  type CardSummary,
  type Reminder,
} from '@holdall/domain';
import {
  selectCardsById,
  selectDateContext,
  selectNow,
  selectOverdueReminderCount,
  useAppSelector,
} from '@holdall/features';
import {
  ActionButton,
  DateBadge,
  IconAction,
  ListItem,
  SPACING,
  StatusBadge,
  useDoubleTapGuard,
  useIsLargeText,
} from '@holdall/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardIcon } from '../common/CardIcon';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { capitalizeText } from '../common/capitalizeText';
import type { ReminderSheetRequest } from './ReminderSheet';
import { useReminderActions } from './useReminderActions';

interface ReminderRowProps {
  reminder: Reminder;
  onOpenSheet: (request: ReminderSheetRequest) => void;
}

interface OverdueActionsProps extends ReminderRowProps {
  card: CardSummary;
  menuAction: ReactNode;
}

function OverdueActions({
  reminder,
  card,
  menuAction,
  onOpenSheet,
}: OverdueActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { markDone } = useReminderActions(reminder);
  const canSnooze = findSnoozeRange(reminder, new Date(useAppSelector(selectNow))) !== undefined;
  // After Done, the next overdue reminder's buttons move to the same position.
  const guardProps = useDoubleTapGuard(useAppSelector(selectOverdueReminderCount));
  const { id: reminderId, fieldKey } = reminder;
  const buttonProps = {
    isCompact: true,
    style: [styles.button, useIsLargeText() && styles.wideButton],
  };
  return (
    <View {...guardProps} style={styles.actions}>
      <View style={styles.buttons}>
        {fieldKey !== undefined && (
          <ActionButton
            {...buttonProps}
            label="Renew"
            accessibleLabel={`Renew ${card.title}`}
            onPress={() => navigation.navigate('Renew', { cardId: card.id, fieldKey })}
          />
        )}
        {canSnooze && (
          <ActionButton
            {...buttonProps}
            label="Snooze"
            accessibleLabel={`Snooze ${card.title}`}
            variant="secondary"
            onPress={() => onOpenSheet({ reminderId, initialView: 'snooze' })}
          />
        )}
        <ActionButton
          {...buttonProps}
          label="Done"
          accessibleLabel={`Done with ${card.title}`}
          variant="secondary"
          onPress={markDone}
        />
      </View>
      {menuAction}
    </View>
  );
}

/** An overdue reminder shows the date that it is about; any other shows when it fires. */
export const ReminderRow = memo(function ReminderRow({
  reminder,
  onOpenSheet,
}: ReminderRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const dateContext = useAppSelector(selectDateContext);
  const card = useAppSelector((state) => selectCardsById(state).get(reminder.cardId));
  const isOverdue = useAppSelector((state) => isOverdueReminder(reminder, selectNow(state)));
  if (!card) {
    return null;
  }

  const { dueDate } = getCurrentOccurrence(reminder);
  const overdueField = isOverdue ? findDateField(card, reminder.fieldKey) : undefined;
  const lateBadge = reminder.isLate && <StatusBadge label="Late" tone="warning" />;
  const menuAction = (
    <IconAction
      icon={Ellipsis}
      label={`Reminder options for ${card.title}`}
      onPress={() => onOpenSheet({ reminderId: reminder.id, initialView: 'menu' })}
    />
  );
  return (
    <>
      <ListItem
        leading={<CardIcon categoryId={card.categoryId} />}
        title={card.title}
        subtitle={
          overdueField
            ? describeKeyDate({ label: overdueField.label, value: dueDate }, dateContext)
            : capitalizeText(describeReminder(reminder, dateContext))
        }
        maxLineCount={2}
        badge={
          overdueField ? <DateBadge {...getKeyDateBadge(dueDate, dateContext.today)} /> : lateBadge
        }
        action={!isOverdue && menuAction}
        accessibilityHint="Opens the reminder’s card"
        onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      />
      {isOverdue && (
        <OverdueActions
          reminder={reminder}
          card={card}
          menuAction={menuAction}
          onOpenSheet={onOpenSheet}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: 14,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: 0, paddingHorizontal: SPACING.xs },
  wideButton: { flexBasis: '100%' },
});
