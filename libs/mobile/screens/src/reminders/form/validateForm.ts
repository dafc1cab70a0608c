import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns the form's parsed output, or undefined after showing its errors. */
export async function validateForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Promise<Output | undefined> {
  let output: Output | undefined;
  await form.handleSubmit((parsedOutput) => {
    output = parsedOutput;
  })();
  return output;
}
