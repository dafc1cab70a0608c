import {
  computeFireTime,
  describeLeadDays,
  describeReminder,
  formatFireTime,
  getSuggestedLeadDays,
  isOverdueReminder,
  type CardSummary,
  type Field,
  type Reminder,
} from '@holdall/domain';
import { selectDateContext, selectNow, selectSettings, useAppSelector } from '@holdall/features';
import {
  AppIcon,
  AppText,
  createThemedStyles,
  SPACING,
  StatusBadge,
  TOUCH_TARGET_SIZE,
  TouchTarget,
  useIsLargeText,
} from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { useAddKeyDateReminder } from '../reminders/useAddKeyDateReminder';

export function ReminderLine({
  reminder,
  onPress,
}: {
  reminder: Reminder;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const dateContext = useAppSelector(selectDateContext);
  const isLargeText = useIsLargeText();
  const isOverdue = isOverdueReminder(reminder, useAppSelector(selectNow));
  return (
    <TouchTarget
      accessibilityHint="Opens the reminder’s options"
      style={[styles.line, isLargeText && styles.wrappingLine]}
      onPress={onPress}
    >
      <AppIcon icon={Bell} size={16} color="secondaryText" />
      <AppText
        variant="caption"
        color="secondaryText"
        style={[styles.text, isLargeText && styles.wideText]}
      >
        {`Reminder ${describeReminder(reminder, dateContext)}`}
      </AppText>
      {(isOverdue || reminder.isLate) && (
        <StatusBadge label={isOverdue ? 'Overdue' : 'Late'} tone="warning" />
      )}
    </TouchTarget>
  );
}

/** Sets the suggested reminder in one tap. It renders nothing once the date has passed. */
export function ReminderOfferLine({
  card,
  field,
}: {
  card: CardSummary;
  field: Field;
}): ReactElement | null {
  const styles = useStyles();
  const addReminder = useAddKeyDateReminder();
  const dateContext = useAppSelector(selectDateContext);
  const now = new Date(useAppSelector(selectNow));
  const { defaultLeadDays } = useAppSelector(selectSettings);
  if (field.value < dateContext.today) {
    return null;
  }
  const leadDays = getSuggestedLeadDays(card, field.key, defaultLeadDays);
  const { fireAt, isLate } = computeFireTime({ keyDate: field.value, leadDays, now });
  return (
    <TouchTarget
      style={styles.line}
      onPress={() => addReminder({ cardId: card.id, fieldKey: field.key, leadDays })}
    >
      <AppIcon icon={BellPlus} size={16} color="accentText" />
      <AppText variant="small" font="semibold" color="accentText" style={styles.text}>
        {`Remind me ${isLate ? formatFireTime(fireAt, dateContext) : describeLeadDays(leadDays)}`}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  wrappingLine: { flexWrap: 'wrap', paddingBottom: SPACING.md },
  text: { flex: 1 },
  // It fills the line, so the badge wraps below it.
  wideText: { minWidth: '80%' },
}));
