import { describeCard, getDateBadge, type CardSummary } from '@holdall/domain';
import { selectCategoryById, selectDateContext, useAppSelector } from '@holdall/features';
import { DateBadge, ListItem } from '@holdall/ui';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CardIcon } from './CardIcon';

export const CardRow = memo(function CardRow({ card }: { card: CardSummary }): ReactElement {
  const navigation = useAppNavigation();
  const dateContext = useAppSelector(selectDateContext);
  const category = useAppSelector((state) => selectCategoryById(state, card.categoryId));
  const badge = getDateBadge(card, dateContext.today);
  return (
    <ListItem
      leading={<CardIcon categoryId={card.categoryId} />}
      title={card.title}
      subtitle={describeCard(card, dateContext) || category.name}
      maxLineCount={2}
      badge={badge && <DateBadge {...badge} />}
      hasChevron={!badge}
      accessibilityHint="Opens the card"
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
});
