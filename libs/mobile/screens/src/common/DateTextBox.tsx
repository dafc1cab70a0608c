import { formatLocalizedDate, parseLocalizedDate } from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { IconAction, TextBox, type TextBoxProps } from '@holdall/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { DatePickerSheet } from './DatePickerSheet';

interface DateTextBoxProps extends TextBoxProps {
  'aria-label': string;
  /** Input text, not a calendar date. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A date that is typed or picked. Place it in a FormControl. */
export function DateTextBox(props: DateTextBoxProps): ReactElement {
  const { today, locale } = useAppSelector(selectDateContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parsedDate = parseLocalizedDate(props.value, locale);
  return (
    <>
      <TextBox
        autoCorrect={false}
        placeholder="Type or pick a date"
        leading={
          <IconAction
            icon={Calendar}
            label={`Pick ${props['aria-label']}`}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={props['aria-label']}
          initialDate={parsedDate.ok ? parsedDate.value : today}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            props.onChangeText(formatLocalizedDate(date, locale));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
