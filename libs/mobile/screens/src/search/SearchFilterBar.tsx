import type { SearchFilters } from '@holdall/domain';
import { ScrollingChipRow, FilterChip } from '@holdall/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { CategoryFilterSheet } from './CategoryFilterSheet';

interface SearchFilterBarProps {
  filters: SearchFilters;
  categoryName: string | undefined;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterBar({
  filters,
  categoryName,
  onChange,
}: SearchFilterBarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCategory(categoryId: string | undefined): void {
    setIsSheetOpen(false);
    onChange({ ...filters, categoryId });
  }

  return (
    <>
      <ScrollingChipRow>
        <FilterChip
          label={categoryName ?? 'Category'}
          accessibleLabel={`Category: ${categoryName ?? 'All'}`}
          trailingIcon={ChevronDown}
          isSelected={categoryName !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        <FilterChip
          role="checkbox"
          label="Has date"
          isSelected={filters.hasDate}
          onPress={() => onChange({ ...filters, hasDate: !filters.hasDate })}
        />
        <FilterChip
          role="checkbox"
          label="Expiring soon"
          isSelected={filters.isExpiringSoon}
          onPress={() => onChange({ ...filters, isExpiringSoon: !filters.isExpiringSoon })}
        />
      </ScrollingChipRow>
      {isSheetOpen && (
        <CategoryFilterSheet
          selectedCategoryId={filters.categoryId}
          onSelect={selectCategory}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
