import {
  countDaysUntilPurge,
  formatCount,
  TOMBSTONE_RETENTION_DAYS,
  type CardSummary,
} from '@holdall/domain';
import { selectDeletedCards, selectNow, useAppSelector } from '@holdall/features';
import {
  CardFan,
  EmptyView,
  GroupedList,
  LargeTitle,
  ListItem,
  ScreenHeader,
  ScreenLayout,
  ScreenScrollView,
} from '@holdall/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { BackAction } from '../navigation/BackAction';
import { DeletedCardSheet } from './DeletedCardSheet';

const TITLE = 'Recently deleted';
const RETENTION_TEXT = `Deleted cards wait here for ${TOMBSTONE_RETENTION_DAYS} days, in case you change your mind.`;

export function RecentlyDeletedScreen(): ReactElement {
  const cards = useAppSelector(selectDeletedCards);
  const now = new Date(useAppSelector(selectNow));
  const [selectedCard, setSelectedCard] = useState<CardSummary>();
  const sections = useMemo(() => [{ title: 'Cards', items: cards, count: cards.length }], [cards]);

  return (
    <ScreenLayout>
      <ScreenHeader variant="collapsing" title={TITLE} leading={<BackAction />} />
      {cards.length === 0 ? (
        <ScreenScrollView>
          <LargeTitle title={TITLE} />
          <EmptyView
            illustration={<CardFan center={{ icon: Trash }} />}
            title="Nothing deleted"
            message={RETENTION_TEXT}
          />
        </ScreenScrollView>
      ) : (
        <GroupedList
          header={<LargeTitle title={TITLE} subtitle={RETENTION_TEXT} />}
          sections={sections}
          getItemKey={(card) => card.id}
          renderItem={(card) => (
            <ListItem
              leading={<CardIcon categoryId={card.categoryId} />}
              title={card.title}
              subtitle={`${formatCount(countDaysUntilPurge(card.deletedAt, now), 'day')} left`}
              maxLineCount={2}
              hasChevron
              onPress={() => setSelectedCard(card)}
            />
          )}
        />
      )}
      {selectedCard && (
        <DeletedCardSheet card={selectedCard} onClose={() => setSelectedCard(undefined)} />
      )}
    </ScreenLayout>
  );
}
