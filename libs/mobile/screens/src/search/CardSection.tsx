import type { CardSummary } from '@holdall/domain';
import { GroupedList } from '@holdall/ui';
import { useMemo, type ReactElement } from 'react';
import { CardRow } from '../common/CardRow';

interface CardSectionProps {
  title: string;
  cards: CardSummary[];
  scrollResetKey?: string;
}

export function CardSection({ title, cards, scrollResetKey }: CardSectionProps): ReactElement {
  const sections = useMemo(() => [{ title, items: cards }], [title, cards]);
  return (
    <GroupedList
      sections={sections}
      scrollResetKey={scrollResetKey}
      getItemKey={(card) => card.id}
      renderItem={(card) => <CardRow card={card} />}
    />
  );
}
