import { FormControl, TextBox, type FormControlProps, type TextBoxProps } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateTextBox } from '../../common/DateTextBox';

// Both inputs bind to the text value `name` of the enclosing FormProvider.

interface ControlledInputProps extends Pick<
  FormControlProps,
  'label' | 'labelAccessory' | 'hint' | 'footer'
> {
  name: string;
}

export function ControlledTextInput({
  name,
  inputProps,
  ...controlProps
}: ControlledInputProps & { inputProps: TextBoxProps }): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <FormControl {...controlProps} error={fieldState.error?.message}>
      <TextBox
        {...inputProps}
        ref={field.ref}
        aria-label={controlProps.label}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </FormControl>
  );
}

export function ControlledDateInput({ name, ...controlProps }: ControlledInputProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <FormControl {...controlProps} error={fieldState.error?.message}>
      <DateTextBox
        ref={field.ref}
        aria-label={controlProps.label}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </FormControl>
  );
}
