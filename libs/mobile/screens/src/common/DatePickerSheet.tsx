import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE, type CalendarDate } from '@holdall/domain';
import { ActionButton, ModalSheet, useAppTheme } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { useServices } from './services';

interface DatePickerSheetProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** The platform's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DatePickerSheet({
  title,
  initialDate,
  minimumDate = MIN_CALENDAR_DATE,
  maximumDate = MAX_CALENDAR_DATE,
  onConfirm,
  onDismiss,
}: DatePickerSheetProps): ReactElement {
  const { datePicker } = useServices();
  const { colorScheme, colors } = useAppTheme();
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    date,
    minimumDate,
    maximumDate,
    colorScheme,
    accentColor: colors.accentText,
    onDismiss,
  };

  if (datePicker.presentation === 'dialog') {
    return <datePicker.View {...pickerProps} onChange={onConfirm} />;
  }
  return (
    <ModalSheet
      title={title}
      footer={<ActionButton label="Set date" onPress={() => onConfirm(date)} />}
      onDismiss={onDismiss}
    >
      <datePicker.View {...pickerProps} onChange={setDate} />
    </ModalSheet>
  );
}
