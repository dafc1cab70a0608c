import type { CardDraft } from '@holdall/domain';
import { FormControl } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AttachmentGrid } from '../capture/AttachmentGrid';

export function AttachmentsInput(): ReactElement | null {
  const { field } = useController<CardDraft, 'attachments'>({ name: 'attachments' });
  if (field.value.length === 0) {
    return null;
  }
  return (
    <FormControl
      label="Attachments"
      hint={field.value.length > 1 ? 'Hold and drag to reorder' : undefined}
    >
      <AttachmentGrid attachments={field.value} onChange={field.onChange} />
    </FormControl>
  );
}
