import type { CardDraft } from '@holdall/domain';
import { FormInput } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

export function NotesInput(): ReactElement {
  const { field, fieldState } = useController<CardDraft, 'notes'>({ name: 'notes' });
  return (
    <FormInput
      ref={field.ref}
      label="Notes"
      placeholder="Anything else worth remembering"
      multiline
      minLineCount={3}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
