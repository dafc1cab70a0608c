import { GENERIC_TEMPLATE_ID, hasActiveFilter, type SearchFilters } from '@holdall/domain';
import { prepareTemplateDraft, useAppDispatch } from '@holdall/features';
import { ActionButton } from '@holdall/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SearchNotice } from './SearchNotice';

const MAX_QUOTED_LENGTH = 22;

interface NoResultsProps {
  query: string;
  filters: SearchFilters;
  onClearFilters: () => void;
}

function abbreviateQuery(query: string): string {
  const prefix = [...query].slice(0, MAX_QUOTED_LENGTH).join('');
  return prefix === query ? query : `${prefix.trimEnd()}…`;
}

export function NoResults({ query, filters, onClearFilters }: NoResultsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFiltered = hasActiveFilter(filters);

  function openEditor(): void {
    const draft = dispatch(prepareTemplateDraft(GENERIC_TEMPLATE_ID));
    navigation.navigate('CardEditor', {
      draft: { ...draft, title: query, categoryId: filters.categoryId ?? draft.categoryId },
    });
  }

  return (
    <SearchNotice
      icon={SearchX}
      title="No results"
      message={
        isFiltered
          ? 'Nothing matches with these filters on.'
          : 'Try fewer words, or save it for next time.'
      }
    >
      <ActionButton label={`Create card titled “${abbreviateQuery(query)}”`} onPress={openEditor} />
      {isFiltered && (
        <ActionButton label="Clear filters" variant="secondary" onPress={onClearFilters} />
      )}
    </SearchNotice>
  );
}
