import type { CardSummary } from '@holdall/domain';
import { GroupedList } from '@holdall/ui';
import { useMemo, type ReactElement } from 'react';
import { CardRow } from '../common/CardRow';

interface CardSectionProps {
  title: string;
  cards: CardSummary[];
}

export function CardSection({ title, cards }: CardSectionProps): ReactElement {
  const sections = useMemo(() => [{ title, items: cards }], [title, cards]);
  return (
    <GroupedList
      sections={sections}
      getItemKey={(card) => card.id}
      renderItem={(card) => <CardRow card={card} />}
    />
  );
}
