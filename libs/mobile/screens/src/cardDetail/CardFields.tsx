import { formatFieldValue, isFilledKeyDate, type CardSummary, type Field } from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import { AppIcon, AppText, ListGroup, ListRowLayout, SPACING, TitledSection } from '@holdall/ui';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyField } from '../privacy/useCopyField';

function FieldRow({ field }: { field: Field }): ReactElement {
  const copyField = useCopyField();
  const value = formatFieldValue(field, useAppSelector(selectLocale));
  return (
    <ListRowLayout
      aria-label={`${field.label}${field.isSensitive ? ', sensitive' : ''}: ${value}`}
      accessibilityHint="Copies the value"
      trailing={<AppIcon icon={Copy} size={20} color="secondaryText" />}
      onPress={() => copyField(field)}
    >
      <View style={styles.labelLine}>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {field.label}
        </AppText>
        {field.isSensitive && <AppIcon icon={Lock} size={13} color="sensitiveText" />}
      </View>
      <AppText font="medium">{value}</AppText>
    </ListRowLayout>
  );
}

export function CardFields({ card }: { card: CardSummary }): ReactElement | null {
  const fields = card.fields.filter((field) => field.value !== '' && !isFilledKeyDate(field));
  if (fields.length === 0) {
    return null;
  }
  return (
    <TitledSection title="Details · Tap to copy">
      <ListGroup>
        {fields.map((field) => (
          <FieldRow key={field.key} field={field} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
