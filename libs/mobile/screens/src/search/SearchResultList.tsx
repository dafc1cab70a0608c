import { formatCount, type SearchFilters } from '@holdall/domain';
import type { SearchResults } from '@holdall/features';
import { ActionButton, GroupedList, useAnnouncement } from '@holdall/ui';
import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { NoResults } from './NoResults';
import { SearchNotice } from './SearchNotice';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearchResults';

interface SearchResultListProps {
  query: string;
  filters: SearchFilters;
  onClearFilters: () => void;
}

function formatResultCount({ cards, hasMore }: SearchResults): string {
  return hasMore ? `${cards.length}+ results` : formatCount(cards.length, 'result');
}

export function SearchResultList({
  query,
  filters,
  onClearFilters,
}: SearchResultListProps): ReactElement | null {
  const { state, loadNextPage, retrySearch } = useSearchResults(query, filters);
  const sections = useMemo(
    () =>
      state.status === 'ready' ? [{ title: formatResultCount(state), items: state.cards }] : [],
    [state],
  );
  useAnnouncement(useIsFocused() ? sections[0]?.title : undefined);

  if (state.status === 'loading') {
    // The first results take about one frame, so a placeholder would only flash.
    return null;
  }
  if (state.status === 'failed') {
    return (
      <SearchNotice
        icon={TriangleAlert}
        title="Search didn’t work"
        message="If this keeps happening, close and reopen Holdall."
      >
        <ActionButton label="Try again" onPress={retrySearch} />
      </SearchNotice>
    );
  }
  if (state.cards.length === 0) {
    return <NoResults query={query} filters={filters} onClearFilters={onClearFilters} />;
  }
  return (
    <GroupedList
      sections={sections}
      getItemKey={(card) => card.id}
      renderItem={(card) => <SearchResultRow card={card} query={state.request.query} />}
      scrollResetKey={JSON.stringify([query, filters])}
      onEndReached={loadNextPage}
    />
  );
}
