import {
  formatFieldInput,
  parseFieldInput,
  type Field,
  type ReviewItem,
  type ScannedPage,
} from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import { ActionButton, FormControl, ModalSheet } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { FieldValueControl } from '../../editor/FieldValueControl';
import { SourceImage } from './SourceImage';

const EXCERPT_HEIGHT = 96;

interface ValueFormProps {
  item: ReviewItem;
  pages: ScannedPage[];
  /** Receives the field with its value in the stored format. */
  onConfirm: (field: Field) => void;
}

function describeSource({ isDerived, isLowConfidence }: ReviewItem): string | undefined {
  if (isDerived) {
    return 'Counted from the purchase date.';
  }
  return isLowConfidence ? 'This may have been misread. Compare it with the document.' : undefined;
}

function ValueForm({ item, pages, onConfirm }: ValueFormProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const [field, setField] = useState({
    ...item.field,
    value: formatFieldInput(item.field, locale),
  });
  const [error, setError] = useState<string>();

  function submitForm(): void {
    const result = parseFieldInput(field.type, field.value, locale);
    if (result.ok) {
      onConfirm({ ...field, value: result.value });
    } else {
      setError(result.reason);
    }
  }

  function changeText(value: string): void {
    setError(undefined);
    setField({ ...field, value });
  }

  return (
    <>
      {item.lineIndexes.length > 0 && (
        <SourceImage
          pages={pages}
          items={[{ ...item, isIncluded: true }]}
          height={EXCERPT_HEIGHT}
          label="The part of the document that this was read from"
        />
      )}
      <FormControl label={field.label} error={error} hint={describeSource(item)}>
        <FieldValueControl
          field={field}
          hasError={error !== undefined}
          onChangeField={setField}
          onChangeText={changeText}
        />
      </FormControl>
      <ActionButton label="Confirm" onPress={submitForm} />
    </>
  );
}

export function ValueFormSheet({
  onDismiss,
  ...formProps
}: ValueFormProps & { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet
      title={formProps.item.field.value === '' ? 'Add a detail' : 'Check this detail'}
      onDismiss={onDismiss}
    >
      <ValueForm {...formProps} />
    </ModalSheet>
  );
}
