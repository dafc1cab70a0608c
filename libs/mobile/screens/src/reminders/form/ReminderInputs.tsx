import {
  describeLeadDays,
  getSuggestedLeadDays,
  LEAD_DAY_PRESETS,
  listKeyDates,
  OWN_DATE_KEY,
  type CardSummary,
  type Reminder,
  type ReminderFormValues,
} from '@holdall/domain';
import { selectSettings, useAppSelector } from '@holdall/features';
import { ChipGroup, FilterChip, FormControl, ListGroup, RadioItem } from '@holdall/ui';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { ControlledDateInput, ControlledTextInput } from './ControlledInputs';
import { DateFieldOptions } from './DateFieldOptions';

const INTEGER_INPUT_PROPS = { inputMode: 'numeric', selectTextOnFocus: true } as const;

const KEY_DATE_REPEAT_HINT =
  'The date itself repeats, like a bill or a birthday. For more warnings about one date, add another reminder.';

const REPEAT_OPTIONS: { repeat: Reminder['repeat']; label: string }[] = [
  { repeat: 'none', label: 'Never' },
  { repeat: 'monthly', label: 'Monthly' },
  { repeat: 'yearly', label: 'Yearly' },
];

function LeadTimeInput({ suggestedLeadDays }: { suggestedLeadDays: number }): ReactElement {
  const { control, setValue } = useFormContext<ReminderFormValues>();
  const leadDaysText = useWatch({ control, name: 'leadDaysText' });
  const presets = [...new Set([...LEAD_DAY_PRESETS, suggestedLeadDays])].sort(
    (left, right) => left - right,
  );
  return (
    <ControlledTextInput
      name="leadDaysText"
      label="Days before"
      inputProps={INTEGER_INPUT_PROPS}
      footer={
        <ChipGroup>
          {presets.map((leadDays) => (
            <FilterChip
              key={leadDays}
              role="radio"
              label={leadDays === 0 ? 'On the day' : String(leadDays)}
              accessibleLabel={describeLeadDays(leadDays)}
              isSelected={leadDaysText === String(leadDays)}
              onPress={() =>
                setValue('leadDaysText', String(leadDays), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipGroup>
      }
    />
  );
}

/** A key date with a lead time, or a date of the reminder's own. */
export function DateInputs({ card }: { card: CardSummary }): ReactElement {
  const { getValues, setValue } = useFormContext<ReminderFormValues>();
  const { field } = useController<ReminderFormValues, 'fieldKey'>({ name: 'fieldKey' });
  const { defaultLeadDays } = useAppSelector(selectSettings);
  const suggestedLeadDays = getSuggestedLeadDays(card, field.value, defaultLeadDays);

  /** The lead time follows the date's suggestion until the user changes it. */
  function selectKeyDate(fieldKey: string): void {
    if (getValues('leadDaysText') === String(suggestedLeadDays)) {
      setValue('leadDaysText', String(getSuggestedLeadDays(card, fieldKey, defaultLeadDays)));
    }
    field.onChange(fieldKey);
  }

  return (
    <>
      {listKeyDates(card).length > 0 && (
        <FormControl label="Remind me about">
          <ListGroup>
            <DateFieldOptions
              card={card}
              selectedKey={field.value}
              onSelect={({ key }) => selectKeyDate(key)}
            />
            <RadioItem
              title="Another date"
              isSelected={field.value === OWN_DATE_KEY}
              onPress={() => field.onChange(OWN_DATE_KEY)}
            />
          </ListGroup>
        </FormControl>
      )}
      {field.value === OWN_DATE_KEY ? (
        <ControlledDateInput name="dateText" label="Remind me on" />
      ) : (
        <LeadTimeInput suggestedLeadDays={suggestedLeadDays} />
      )}
    </>
  );
}

export function RepeatInputs(): ReactElement {
  const { field } = useController<ReminderFormValues, 'repeat'>({ name: 'repeat' });
  const fieldKey = useWatch<ReminderFormValues, 'fieldKey'>({ name: 'fieldKey' });
  const isKeyDateRepeated = fieldKey !== OWN_DATE_KEY && field.value !== 'none';
  return (
    <>
      <FormControl label="Repeat" hint={isKeyDateRepeated ? KEY_DATE_REPEAT_HINT : undefined}>
        <ChipGroup>
          {REPEAT_OPTIONS.map(({ repeat, label }) => (
            <FilterChip
              key={repeat}
              role="radio"
              label={label}
              isSelected={repeat === field.value}
              onPress={() => field.onChange(repeat)}
            />
          ))}
        </ChipGroup>
      </FormControl>
      {field.value !== 'none' && (
        <ControlledTextInput
          name="intervalText"
          label={`${field.value === 'yearly' ? 'Years' : 'Months'} between reminders`}
          inputProps={INTEGER_INPUT_PROPS}
        />
      )}
    </>
  );
}
