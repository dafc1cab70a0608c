import { hasActiveFilter, isSearchableQuery, type SearchFilters } from '@holdall/domain';
import { selectCategories, useAppSelector } from '@holdall/features';
import { GUTTER, ScreenHeader, ScreenLayout, SPACING } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilteredCards } from './FilteredCards';
import { RecentCards } from './RecentCards';
import { SearchBox } from './SearchBox';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const categories = useAppSelector(selectCategories);

  const category = categories.find(({ id }) => id === filters.categoryId);
  const isCategoryRemoved = filters.categoryId !== undefined && category === undefined;
  if (isCategoryRemoved) {
    setFilters({ ...filters, categoryId: undefined });
  }

  function clearFilters(): void {
    setFilters({});
  }

  function renderBody(): ReactElement {
    if (isSearchableQuery(query)) {
      return (
        <SearchResultList query={query.trim()} filters={filters} onClearFilters={clearFilters} />
      );
    }
    if (hasActiveFilter(filters)) {
      return <FilteredCards filters={filters} onClearFilters={clearFilters} />;
    }
    return <RecentCards />;
  }

  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader variant="large" title="Search" />
      <View style={styles.controls}>
        <SearchBox query={query} onChange={setQuery} />
        <SearchFilterBar filters={filters} categoryName={category?.name} onChange={setFilters} />
      </View>
      {renderBody()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
