import { getLocalDate, toLocalInstant } from '@holdall/domain';
import type { DatePicker, DatePickerProps } from '@holdall/services';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalInstant(props.date)}
      minimumDate={toLocalInstant(props.minimumDate)}
      maximumDate={toLocalInstant(props.maximumDate)}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={styles.calendar}
      onValueChange={(_event, instant) => props.onChange(getLocalDate(instant))}
    />
  );
}

function DialogDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalInstant(props.date),
      minimumDate: toLocalInstant(props.minimumDate),
      maximumDate: toLocalInstant(props.maximumDate),
      onValueChange: (_event, instant) => props.onChange(getLocalDate(instant)),
      onDismiss: props.onDismiss,
      // The dialog cannot open without an Activity. Its owner must unmount it to open it again.
      onError: props.onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', View: DialogDatePicker }
    : { presentation: 'inline', View: InlineDatePicker };

// The native calendar sets its own width.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
