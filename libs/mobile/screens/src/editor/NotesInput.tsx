import type { CardDraft } from '@holdall/domain';
import { FormInput } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useFocusReport } from './inputTarget';

export function NotesInput(): ReactElement {
  const { field, fieldState } = useController<CardDraft, 'notes'>({ name: 'notes' });
  const reportFocus = useFocusReport();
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
      onFocus={() => reportFocus('notes')}
      onBlur={field.onBlur}
    />
  );
}
