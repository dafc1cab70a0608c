import {
  findReturnDateWarning,
  formatFieldInput,
  parseFieldInput,
  type CardDraft,
  type Field,
} from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import { FormControl, StatusBadge } from '@holdall/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DateSuggestionChips } from './DateSuggestionChips';
import { FieldMenu, type FieldListActions } from './FieldMenu';
import { FieldValueControl } from './FieldValueControl';
import { useFocusReport } from './inputTarget';
import { useFieldReminderCount } from './useFieldReminderCount';

interface FieldInputProps extends FieldListActions {
  index: number;
  /** The index of the purchase or start date, or -1. */
  termStartIndex: number;
  autoFocus: boolean;
}

/** Subscribes to one field. useWatch's own result lags a render behind a change of `index`. */
function useDraftField(index: number): Field | undefined {
  useWatch<CardDraft>({ name: `fields.${index}` });
  return useFormContext<CardDraft>().getValues('fields')[index];
}

export function FieldInput({
  index,
  termStartIndex,
  autoFocus,
  ...listActions
}: FieldInputProps): ReactElement | null {
  const locale = useAppSelector(selectLocale);
  const reportFocus = useFocusReport();
  const { setValue } = useFormContext<CardDraft>();
  const { field: controller, fieldState } = useController<CardDraft>({
    name: `fields.${index}.value`,
  });
  const field = useDraftField(index);
  const termStartField = useDraftField(field?.type === 'date' ? termStartIndex : -1);
  const reminderCount = useFieldReminderCount(field?.key);
  if (!field) {
    return null;
  }

  function replaceField(nextField: Field): void {
    setValue(`fields.${index}`, nextField, { shouldDirty: true });
  }

  /** Shows how the text was understood: "04/09/2029" becomes "4 Sep 2029". */
  function normalizeInput({ type, value }: Field): void {
    const result = parseFieldInput(type, value, locale);
    if (result.ok) {
      controller.onChange(formatFieldInput({ type, value: result.value }, locale));
    }
    controller.onBlur();
  }

  const warning =
    reminderCount > 0 && field.value.trim() === ''
      ? 'Saving without a date removes its reminders'
      : findReturnDateWarning(field, termStartField, locale);

  return (
    <FormControl
      label={field.label}
      error={fieldState.error?.message}
      warning={warning}
      labelAccessory={
        <>
          {field.isKeyDate && <StatusBadge label="Key date" icon={CalendarClock} />}
          {field.isSensitive && !field.isKeyDate && (
            <StatusBadge label="Sensitive" tone="sensitive" icon={Lock} />
          )}
          <FieldMenu field={field} onChange={replaceField} {...listActions} />
        </>
      }
      footer={
        field.type === 'date' && (
          <DateSuggestionChips
            field={field}
            termStartField={termStartField}
            onChangeText={controller.onChange}
          />
        )
      }
    >
      <FieldValueControl
        ref={controller.ref}
        field={field}
        autoFocus={autoFocus}
        hasError={fieldState.invalid}
        onChangeField={replaceField}
        onChangeText={controller.onChange}
        onFocus={() => reportFocus({ fieldKey: field.key })}
        onBlur={() => normalizeInput(field)}
      />
    </FormControl>
  );
}
