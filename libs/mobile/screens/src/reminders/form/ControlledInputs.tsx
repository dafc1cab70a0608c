import { FormControl, TextBox, type FormControlProps, type TextBoxProps } from '@holdall/ui';
import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateTextBox } from '../../common/DateTextBox';

// Both inputs bind to the text value `name` of the enclosing FormProvider.

interface ControlledInputProps extends Pick<
  FormControlProps,
  'label' | 'labelAccessory' | 'hint' | 'footer'
> {
  name: string;
}

interface InputBinding {
  error: string | undefined;
  boxProps: ComponentProps<typeof DateTextBox>;
}

function useInputBinding(name: string, label: string): InputBinding {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return {
    error: fieldState.error?.message,
    boxProps: {
      ref: field.ref,
      'aria-label': label,
      value: field.value,
      hasError: fieldState.invalid,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
  };
}

export function ControlledTextInput({
  name,
  inputProps,
  ...controlProps
}: ControlledInputProps & { inputProps: TextBoxProps }): ReactElement {
  const { error, boxProps } = useInputBinding(name, controlProps.label);
  return (
    <FormControl {...controlProps} error={error}>
      <TextBox {...inputProps} {...boxProps} />
    </FormControl>
  );
}

export function ControlledDateInput({ name, ...controlProps }: ControlledInputProps): ReactElement {
  const { error, boxProps } = useInputBinding(name, controlProps.label);
  return (
    <FormControl {...controlProps} error={error}>
      <DateTextBox {...boxProps} />
    </FormControl>
  );
}
