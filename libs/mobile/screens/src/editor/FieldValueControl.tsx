import { setFieldSensitivity, type Field, type FieldType } from '@holdall/domain';
import {
  ChipGroup,
  FilterChip,
  IconAction,
  SPACING,
  TextBox,
  useIsLargeText,
  type TextBoxProps,
} from '@holdall/ui';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DateTextBox } from '../common/DateTextBox';
import { CurrencySelect } from './CurrencySelect';

const KEYBOARD_PROPS: Partial<Record<FieldType, TextBoxProps>> = {
  text: { multiline: true },
  // The numeric keypad of iOS has no minus sign.
  number: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  money: { inputMode: 'decimal' },
  serial: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
};

interface FieldValueControlProps extends TextBoxProps {
  field: Field;
  onChangeField: (field: Field) => void;
  onChangeText: (text: string) => void;
}

/** The input that fits a field's type. */
export function FieldValueControl({
  field,
  onChangeField,
  ...inputProps
}: FieldValueControlProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (field.type === 'choice') {
    // A value stays selectable after its option has been removed.
    const options = new Set(
      [...(field.options ?? []), field.value].filter((option) => option !== ''),
    );
    return (
      <ChipGroup>
        {[...options].map((option) => (
          <FilterChip
            key={option}
            role="radio"
            label={option}
            isSelected={option === field.value}
            onPress={() => inputProps.onChangeText(option === field.value ? '' : option)}
          />
        ))}
      </ChipGroup>
    );
  }

  const textBoxProps = {
    'aria-label': field.label,
    value: field.value,
    // A keyboard learns the words that it corrects.
    autoCorrect: field.type === 'text' && !field.isSensitive,
    trailing: (
      <IconAction
        role="switch"
        aria-checked={field.isSensitive}
        label={`${field.label} is sensitive`}
        icon={field.isSensitive ? Lock : LockOpen}
        color={field.isSensitive ? 'sensitiveText' : 'secondaryText'}
        onPress={() => onChangeField(setFieldSensitivity(field, !field.isSensitive))}
      />
    ),
    ...KEYBOARD_PROPS[field.type],
    ...inputProps,
  };
  if (field.type === 'money') {
    return (
      <View style={[styles.money, !isLargeText && styles.moneyRow]}>
        <CurrencySelect
          label={`${field.label} currency`}
          currency={field.currency}
          onChange={(currency) => onChangeField({ ...field, currency })}
        />
        <TextBox {...textBoxProps} style={!isLargeText && styles.amount} />
      </View>
    );
  }
  return field.type === 'date' ? <DateTextBox {...textBoxProps} /> : <TextBox {...textBoxProps} />;
}

const styles = StyleSheet.create({
  money: { gap: SPACING.sm },
  moneyRow: { flexDirection: 'row' },
  amount: { flex: 1 },
});
