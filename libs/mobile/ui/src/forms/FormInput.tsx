import type { ReactElement } from 'react';
import { FormControl, type FormControlProps } from './FormControl';
import { TextBox, type TextBoxProps } from './TextBox';

type FormInputProps = Omit<FormControlProps, 'children' | 'footer'> &
  Omit<TextBoxProps, 'hasError'>;

export function FormInput({
  label,
  labelAccessory,
  error,
  warning,
  hint,
  ...textBoxProps
}: FormInputProps): ReactElement {
  return (
    <FormControl
      label={label}
      labelAccessory={labelAccessory}
      error={error}
      warning={warning}
      hint={hint}
    >
      <TextBox aria-label={label} hasError={error !== undefined} {...textBoxProps} />
    </FormControl>
  );
}
