import { formatFieldValue, getKeyDateBadge, isFilledKeyDate, type Field } from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { AppIcon, AppText, DateBadge, ListRowLayout, SPACING, useIsLargeText } from '@holdall/ui';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyField } from '../privacy/useCopyField';

/** A value that a tap copies. A key date is larger and has its own status badge. */
export function FieldRow({ field }: { field: Field }): ReactElement {
  const copyField = useCopyField();
  const isLargeText = useIsLargeText();
  const { today, locale } = useAppSelector(selectDateContext);
  const isKeyDate = isFilledKeyDate(field);
  const value = formatFieldValue(field, locale, isKeyDate ? 'weekdayMedium' : 'medium');
  const badge = isKeyDate ? getKeyDateBadge(field.value, today) : undefined;
  const label = field.isSensitive ? `${field.label}, sensitive` : field.label;
  return (
    <ListRowLayout
      aria-label={`${label}: ${value}${badge ? `, ${badge.label}` : ''}`}
      accessibilityHint="Copies the value"
      trailing={
        badge ? (
          !isLargeText && <DateBadge {...badge} />
        ) : (
          <AppIcon icon={Copy} size={20} color="secondaryText" />
        )
      }
      onPress={() => copyField(field)}
    >
      <View style={[styles.labelLine, isKeyDate && styles.keyDateLine]}>
        <AppText
          variant={isKeyDate ? 'overline' : 'caption'}
          color="secondaryText"
          style={styles.label}
        >
          {field.label}
        </AppText>
        {field.isSensitive && <AppIcon icon={Lock} size={13} color="sensitiveText" />}
      </View>
      {isKeyDate ? (
        <AppText variant="title">{value}</AppText>
      ) : (
        <AppText font="medium">{value}</AppText>
      )}
      {badge && isLargeText && (
        <View style={[styles.labelLine, styles.keyDateLine]}>
          <DateBadge {...badge} />
        </View>
      )}
    </ListRowLayout>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  keyDateLine: { paddingTop: 6 },
  label: { flexShrink: 1 },
});
