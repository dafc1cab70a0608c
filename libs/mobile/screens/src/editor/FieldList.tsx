import {
  createField,
  findTermStartIndex,
  isKeyDateByDefault,
  type CardDraft,
} from '@holdall/domain';
import { selectDefaultCurrency, useAppSelector } from '@holdall/features';
import { ActionButton } from '@holdall/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useServices } from '../common/services';
import { FieldFormSheet, type FieldFormValues } from './FieldFormSheet';
import { FieldInput } from './FieldInput';

export function FieldList({
  initialFocusKey,
}: {
  initialFocusKey: string | undefined;
}): ReactElement {
  const { createId } = useServices();
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const { fields, append, move, remove } = useFieldArray<CardDraft, 'fields'>({ name: 'fields' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [focusKey, setFocusKey] = useState(initialFocusKey);
  const termStartIndex = useWatch<CardDraft, 'fields', CardDraft, number>({
    name: 'fields',
    compute: findTermStartIndex,
  });

  function addField(values: FieldFormValues): void {
    const field = createField(
      { key: createId(), isKeyDate: isKeyDateByDefault(values), ...values },
      defaultCurrency,
    );
    append(field, { shouldFocus: false });
    setFocusKey(field.key);
    setIsSheetOpen(false);
  }

  return (
    <>
      {fields.map((field, index) => (
        <FieldInput
          key={field.id}
          index={index}
          termStartIndex={termStartIndex}
          autoFocus={field.key === focusKey}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      <ActionButton
        label="Add a field"
        icon={Plus}
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FieldFormSheet onSubmit={addField} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
