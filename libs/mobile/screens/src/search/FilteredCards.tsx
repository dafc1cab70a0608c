import { formatCount, type SearchFilters } from '@holdall/domain';
import { selectFilteredCards, useAppSelector } from '@holdall/features';
import { ActionButton } from '@holdall/ui';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { CardSection } from './CardSection';
import { SearchNotice } from './SearchNotice';

interface FilteredCardsProps {
  filters: SearchFilters;
  onClearFilters: () => void;
}

/** Lists the cards that pass `filters` while there is no query. */
export function FilteredCards({ filters, onClearFilters }: FilteredCardsProps): ReactElement {
  const cards = useAppSelector((state) => selectFilteredCards(state, filters));
  if (cards.length === 0) {
    return (
      <SearchNotice
        icon={ListFilter}
        title="No cards match"
        message="None of your cards fits these filters."
      >
        <ActionButton label="Clear filters" variant="secondary" onPress={onClearFilters} />
      </SearchNotice>
    );
  }
  return (
    <CardSection
      scrollResetKey={JSON.stringify(filters)}
      title={formatCount(cards.length, 'card')}
      cards={cards}
    />
  );
}
