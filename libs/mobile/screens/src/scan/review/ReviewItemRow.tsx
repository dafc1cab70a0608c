import { formatFieldValue, type Field, type ReviewItem } from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import {
  AppIcon,
  AppText,
  CheckIndicator,
  IconAction,
  ListRowLayout,
  RADII,
  SPACING,
  StatusBadge,
  TOUCH_TARGET_SIZE,
  TouchTarget,
  useIsLargeText,
} from '@holdall/ui';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ReviewItemRowProps {
  item: ReviewItem;
  label: string;
  /** The field of an existing card that the value replaces. */
  savedField: Field | undefined;
  onToggle: () => void;
  onEdit: () => void;
}

export function ReviewItemRow({
  item,
  label,
  savedField,
  onToggle,
  onEdit,
}: ReviewItemRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const locale = useAppSelector(selectLocale);
  const { field, isIncluded, isLowConfidence } = item;
  const isReplacement =
    isIncluded &&
    savedField !== undefined &&
    savedField.value !== '' &&
    savedField.value !== field.value;
  const actionLabel = `${isLowConfidence ? 'Check' : 'Edit'} ${field.label}`;
  const checkBadge = isLowConfidence && <StatusBadge label="Check" tone="warning" icon={Eye} />;
  const action =
    checkBadge && !isLargeText ? (
      <TouchTarget aria-label={actionLabel} style={styles.checkButton} onPress={onEdit}>
        {checkBadge}
      </TouchTarget>
    ) : (
      <IconAction icon={Pencil} label={actionLabel} iconSize={18} onPress={onEdit} />
    );
  return (
    <ListRowLayout
      role="checkbox"
      aria-checked={isIncluded}
      leading={<CheckIndicator isChecked={isIncluded} />}
      action={action}
      onPress={onToggle}
    >
      <View style={styles.labelLine}>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {field.isSensitive && <AppIcon icon={Lock} size={12} color="sensitiveText" />}
      </View>
      <AppText
        font="medium"
        color={isIncluded ? 'text' : 'secondaryText'}
        style={!isIncluded && styles.excludedValue}
      >
        {formatFieldValue(field, locale)}
      </AppText>
      {isReplacement && (
        <AppText variant="caption" color="warningText">
          Replaces {formatFieldValue(savedField, locale)}
        </AppText>
      )}
      {isLargeText && <View style={styles.stackedBadge}>{checkBadge}</View>}
    </ListRowLayout>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  excludedValue: { textDecorationLine: 'line-through' },
  stackedBadge: { alignItems: 'flex-start' },
  checkButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
});
