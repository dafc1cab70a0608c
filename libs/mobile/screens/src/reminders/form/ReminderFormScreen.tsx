import {
  buildReminderFormSchema,
  findDateField,
  findPrimaryKeyDate,
  getReminderRule,
  getSuggestedLeadDays,
  OWN_DATE_KEY,
  toReminderFormValues,
  type CardSummary,
  type ReminderFormValues,
} from '@holdall/domain';
import {
  selectActiveReminderById,
  selectDateContext,
  selectSettings,
  useAppSelector,
} from '@holdall/features';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { ActiveCardGate } from '../../cardDetail/ActiveCardGate';
import { FireTimePreview } from './FireTimePreview';
import { FormScreen } from './FormScreen';
import { DateInputs, RepeatInputs } from './ReminderInputs';
import { useSaveReminder } from './useSaveReminder';
import { validateForm } from './validateForm';

interface ReminderFormParams {
  /** The reminder to edit. */
  reminderId?: string;
  /** The date that a new reminder starts with. The default is the card's next key date. */
  fieldKey?: string;
}

function useNewReminderValues(
  card: CardSummary,
  requestedKey: string | undefined,
): ReminderFormValues {
  const { today } = useAppSelector(selectDateContext);
  const { defaultLeadDays } = useAppSelector(selectSettings);
  const field = findDateField(card, requestedKey) ?? findPrimaryKeyDate(card, today);
  const fieldKey = field?.key ?? OWN_DATE_KEY;
  const leadDaysText = String(getSuggestedLeadDays(card, fieldKey, defaultLeadDays));
  return { fieldKey, leadDaysText, dateText: '', repeat: 'none', intervalText: '1' };
}

function ReminderForm({
  card,
  reminderId,
  fieldKey,
}: ReminderFormParams & { card: CardSummary }): ReactElement {
  const dateContext = useAppSelector(selectDateContext);
  const reminder = useAppSelector((state) => selectActiveReminderById(state, reminderId));
  const newReminderValues = useNewReminderValues(card, fieldKey);
  const saveRule = useSaveReminder(card.id, reminderId);
  const schema = useMemo(() => buildReminderFormSchema(card, dateContext), [card, dateContext]);
  const form = useForm({
    defaultValues: reminder
      ? toReminderFormValues(getReminderRule(reminder), dateContext.locale)
      : newReminderValues,
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const previewRule = schema.safeParse(useWatch({ control: form.control })).data;

  async function submitForm(): Promise<boolean> {
    const rule = await validateForm(form);
    return rule !== undefined && saveRule(rule);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Reminder"
        submitLabel="Save reminder"
        operation="saveReminder"
        isDirty={form.formState.isDirty}
        onSubmit={submitForm}
      >
        <FireTimePreview cardTitle={card.title} rule={previewRule} editedReminder={reminder} />
        <DateInputs card={card} />
        <RepeatInputs />
      </FormScreen>
    </FormProvider>
  );
}

export function ReminderFormScreen({
  route,
}: StaticScreenProps<Readonly<ReminderFormParams & { cardId: string }>>): ReactElement {
  const { cardId, ...params } = route.params;
  return (
    <ActiveCardGate cardId={cardId}>
      {(card) => <ReminderForm key={params.reminderId} card={card} {...params} />}
    </ActiveCardGate>
  );
}
