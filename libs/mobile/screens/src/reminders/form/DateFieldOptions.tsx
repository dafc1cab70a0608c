import { formatFieldValue, isFilledKeyDate, type CardSummary, type Field } from '@holdall/domain';
import { selectLocale, useAppSelector } from '@holdall/features';
import { RadioItem } from '@holdall/ui';
import type { ReactElement } from 'react';

interface DateFieldOptionsProps {
  card: CardSummary;
  selectedKey: string;
  onSelect: (field: Field) => void;
}

/** Radio rows of the card's key dates. A selected date stays listed when it is no longer a key date. */
export function DateFieldOptions({
  card,
  selectedKey,
  onSelect,
}: DateFieldOptionsProps): ReactElement[] {
  const locale = useAppSelector(selectLocale);
  return card.fields
    .filter((field) => isFilledKeyDate(field) || field.key === selectedKey)
    .map((field) => (
      <RadioItem
        key={field.key}
        title={field.label}
        subtitle={formatFieldValue(field, locale, 'weekdayMedium')}
        isSelected={field.key === selectedKey}
        onPress={() => onSelect(field)}
      />
    ));
}
