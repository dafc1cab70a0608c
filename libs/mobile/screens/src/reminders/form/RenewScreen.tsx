import {
  buildRenewalFormSchema,
  findDateField,
  findRenewableNumberField,
  formatLocalizedDate,
  parseLocalizedDate,
  suggestRenewalDate,
  type CardSummary,
  type Field,
  type RenewalFormValues,
} from '@holdall/domain';
import {
  selectCardReminders,
  selectDateContext,
  selectLocale,
  useAppSelector,
} from '@holdall/features';
import { FormControl, ListGroup, StatusBadge } from '@holdall/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { ActiveCardGate } from '../../cardDetail/ActiveCardGate';
import { ControlledDateInput, ControlledTextInput } from './ControlledInputs';
import { DateFieldOptions } from './DateFieldOptions';
import { FormScreen } from './FormScreen';
import { FormSummary } from './FormSummary';
import { useSaveRenewal } from './useSaveRenewal';
import { validateForm } from './validateForm';

/** Returns a function that gives the suggested new date of `fieldKey`, as input text. */
function useDateSuggestion(card: CardSummary): (fieldKey: string) => string {
  const { today, locale } = useAppSelector(selectDateContext);
  const reminders = useAppSelector((state) => selectCardReminders(state, card.id));
  return (fieldKey) => {
    const field = findDateField(card, fieldKey);
    return field
      ? formatLocalizedDate(suggestRenewalDate(card, field, reminders, today), locale)
      : '';
  };
}

function RenewalPreview({ cardTitle }: { cardTitle: string }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const date = parseLocalizedDate(
    useWatch<RenewalFormValues, 'dateText'>({ name: 'dateText' }),
    locale,
  );
  return (
    <FormSummary
      icon={RefreshCw}
      cardTitle={cardTitle}
      headline={
        date.ok ? formatLocalizedDate(date.value, locale, 'weekdayMedium') : 'Choose the new date'
      }
      detail="Reminders move with the date"
    />
  );
}

function NumberInput({ field }: { field: Field }): ReactElement {
  return (
    <ControlledTextInput
      name="numberText"
      label={`${field.label}, if it changed`}
      labelAccessory={
        field.isSensitive && <StatusBadge label="Sensitive" tone="sensitive" icon={Lock} />
      }
      hint={field.value === '' ? undefined : `Leave this empty to keep ${field.value}.`}
      inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
    />
  );
}

function RenewalForm({ card, fieldKey }: { card: CardSummary; fieldKey: string }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const suggestDateText = useDateSuggestion(card);
  const saveRenewal = useSaveRenewal(card.id);
  const resolver = useMemo(() => zodResolver(buildRenewalFormSchema(card, locale)), [card, locale]);
  const form = useForm({
    defaultValues: {
      fieldKey,
      dateText: suggestDateText(fieldKey),
      numberText: '',
    },
    resolver,
    mode: 'onTouched',
  });
  const selectedKey = useWatch({ control: form.control, name: 'fieldKey' });
  const numberField = findRenewableNumberField(card);

  function selectField({ key }: Field): void {
    form.setValue('fieldKey', key);
    form.setValue('dateText', suggestDateText(key), { shouldValidate: true });
  }

  async function submitForm(): Promise<boolean> {
    const renewal = await validateForm(form);
    if (renewal) {
      await saveRenewal(renewal);
    }
    return renewal !== undefined;
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Renew"
        submitLabel="Save renewal"
        operation="saveCard"
        isDirty={form.formState.isDirty}
        onSubmit={submitForm}
      >
        <RenewalPreview cardTitle={card.title} />
        <FormControl label="Date to renew">
          <ListGroup>
            <DateFieldOptions card={card} selectedKey={selectedKey} onSelect={selectField} />
          </ListGroup>
        </FormControl>
        <ControlledDateInput
          name="dateText"
          label="New date"
          hint="The old date stays in the card’s history."
        />
        {numberField && <NumberInput field={numberField} />}
      </FormScreen>
    </FormProvider>
  );
}

export function RenewScreen({
  route,
}: StaticScreenProps<{ cardId: string; fieldKey: string }>): ReactElement {
  const { cardId, fieldKey } = route.params;
  return (
    <ActiveCardGate cardId={cardId}>
      {(card) => <RenewalForm card={card} fieldKey={fieldKey} />}
    </ActiveCardGate>
  );
}
