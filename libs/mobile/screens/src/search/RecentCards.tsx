import { selectRecentCards, useAppSelector } from '@holdall/features';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { CardSection } from './CardSection';
import { SearchNotice } from './SearchNotice';

export function RecentCards(): ReactElement {
  const cards = useAppSelector(selectRecentCards);
  if (cards.length === 0) {
    return (
      <SearchNotice
        icon={Search}
        title="Nothing to search yet"
        message="Tap Add to save a card, then find it here by any word or number."
      />
    );
  }
  return <CardSection title="Recently updated" cards={cards} />;
}
