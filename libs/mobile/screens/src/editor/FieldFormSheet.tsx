import { FIELD_TYPES, fieldFormSchema, type Field, type FieldType } from '@holdall/domain';
import {
  ActionButton,
  ChipGroup,
  FilterChip,
  FormControl,
  FormInput,
  ModalSheet,
} from '@holdall/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

const FIELD_TYPE_NAMES = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  money: 'Money',
  choice: 'Choice',
  serial: 'Serial or code',
} satisfies Record<FieldType, string>;

export type FieldFormValues = Pick<Field, 'label' | 'type' | 'options'>;

interface FieldFormProps {
  /** The field to rename. Without one, the form defines a new field. */
  field?: Field;
  onSubmit: (values: FieldFormValues) => void;
}

function FieldForm({ field, onSubmit }: FieldFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: {
      label: field?.label ?? '',
      type: field?.type ?? 'text',
      optionsText: field?.options?.join('\n') ?? '',
    },
  });
  const label = useController({ control, name: 'label' }).field;
  const type = useController({ control, name: 'type' }).field;
  const optionsText = useController({ control, name: 'optionsText' }).field;
  return (
    <>
      <FormInput
        ref={label.ref}
        label="Field name"
        autoFocus
        value={label.value}
        error={formState.errors.label?.message}
        onChangeText={label.onChange}
      />
      {!field && (
        <FormControl label="Kind">
          <ChipGroup>
            {FIELD_TYPES.map((fieldType) => (
              <FilterChip
                key={fieldType}
                role="radio"
                label={FIELD_TYPE_NAMES[fieldType]}
                isSelected={fieldType === type.value}
                onPress={() => type.onChange(fieldType)}
              />
            ))}
          </ChipGroup>
        </FormControl>
      )}
      {type.value === 'choice' && (
        <FormInput
          ref={optionsText.ref}
          label="Choices"
          hint="One on each line"
          multiline
          minLineCount={3}
          value={optionsText.value}
          error={formState.errors.optionsText?.message}
          onChangeText={optionsText.onChange}
        />
      )}
      <ActionButton
        label={field ? 'Done' : 'Add field'}
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(onSubmit)}
      />
    </>
  );
}

export function FieldFormSheet({
  onDismiss,
  ...formProps
}: FieldFormProps & { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet title={formProps.field ? 'Edit field' : 'Add a field'} onDismiss={onDismiss}>
      <FieldForm {...formProps} />
    </ModalSheet>
  );
}
