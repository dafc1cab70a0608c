import { formatLocalizedDate, listDateSuggestions, type Field } from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { ChipGroup, FilterChip } from '@holdall/ui';
import type { ReactElement } from 'react';

interface DateSuggestionChipsProps {
  field: Field;
  termStartField: Field | undefined;
  onChangeText: (text: string) => void;
}

export function DateSuggestionChips({
  field,
  termStartField,
  onChangeText,
}: DateSuggestionChipsProps): ReactElement | null {
  const dateContext = useAppSelector(selectDateContext);
  const suggestions = listDateSuggestions(field, termStartField, dateContext);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {suggestions.map(({ label, date }) => (
        <FilterChip
          key={label}
          label={label}
          accessibleLabel={`${field.label}: ${label}`}
          onPress={() => onChangeText(formatLocalizedDate(date, dateContext.locale))}
        />
      ))}
    </ChipGroup>
  );
}
