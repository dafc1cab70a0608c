import type { CardDraft } from '@holdall/domain';
import { selectFieldReminders, useAppSelector } from '@holdall/features';
import { useFormContext } from 'react-hook-form';

/** Returns the number of active reminders that saving without this field's date would remove. */
export function useFieldReminderCount(fieldKey: string | undefined): number {
  const cardId = useFormContext<CardDraft>().getValues('id');
  return useAppSelector((state) =>
    fieldKey === undefined ? 0 : selectFieldReminders(state, cardId, fieldKey).length,
  );
}
