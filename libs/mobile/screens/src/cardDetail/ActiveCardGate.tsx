import type { CardSummary } from '@holdall/domain';
import { selectCardsById, useAppSelector } from '@holdall/features';
import { Fragment, type ReactElement } from 'react';
import { DeletedCardView } from './DeletedCardView';

interface ActiveCardGateProps {
  cardId: string;
  /** Mounts anew when `cardId` changes. */
  children: (card: CardSummary) => ReactElement;
}

/** Renders a card's screen, or explains that the card was deleted. */
export function ActiveCardGate({ cardId, children }: ActiveCardGateProps): ReactElement {
  const card = useAppSelector((state) => selectCardsById(state).get(cardId));
  if (!card || card.deletedAt !== undefined) {
    return <DeletedCardView isRestorable={card !== undefined} />;
  }
  return <Fragment key={cardId}>{children(card)}</Fragment>;
}
