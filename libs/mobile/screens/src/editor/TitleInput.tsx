import { findTemplate, type CardDraft } from '@holdall/domain';
import { FormInput } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useFocusReport } from './inputTarget';

interface TitleInputProps {
  templateId: string | undefined;
  autoFocus: boolean;
}

export function TitleInput({ templateId, autoFocus }: TitleInputProps): ReactElement {
  const { field, fieldState } = useController<CardDraft, 'title'>({ name: 'title' });
  const reportFocus = useFocusReport();
  const titleExample = findTemplate(templateId)?.titleExample;
  return (
    <FormInput
      ref={field.ref}
      label="Title"
      placeholder={titleExample ? `Like “${titleExample}”` : 'What is this card about?'}
      autoFocus={autoFocus}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onFocus={() => reportFocus('title')}
    />
  );
}
