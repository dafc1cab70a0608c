import { compareStrings, foldText } from '@holdall/domain';
import { selectActiveCards, useAppSelector } from '@holdall/features';
import { AppText, ListGroup, ListItem, ModalSheet, TextBox } from '@holdall/ui';
import { useMemo, useState, type ReactElement } from 'react';
import { CardIcon } from '../../common/CardIcon';

const MAX_LISTED_CARD_COUNT = 30;

interface CardOptionsProps {
  onSelect: (cardId: string) => void;
}

function CardOptions({ onSelect }: CardOptionsProps): ReactElement {
  const cards = useAppSelector(selectActiveCards);
  const [query, setQuery] = useState('');
  const options = useMemo(
    () =>
      cards
        .map((card) => ({ card, foldedTitle: foldText(card.title) }))
        .sort((left, right) => compareStrings(right.card.updatedAt, left.card.updatedAt)),
    [cards],
  );
  const words = foldText(query).split(' ');
  const matches = options.filter(({ foldedTitle }) =>
    words.every((word) => foldedTitle.includes(word)),
  );
  return (
    <>
      <TextBox
        aria-label="Find a card"
        placeholder="Find a card by its title"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 ? (
        <ListGroup>
          {matches.slice(0, MAX_LISTED_CARD_COUNT).map(({ card }) => (
            <ListItem
              key={card.id}
              isCompact
              leading={<CardIcon categoryId={card.categoryId} size={32} />}
              title={card.title}
              maxLineCount={2}
              onPress={() => onSelect(card.id)}
            />
          ))}
        </ListGroup>
      ) : (
        <AppText variant="small" color="secondaryText">
          No card has that title.
        </AppText>
      )}
      {matches.length > MAX_LISTED_CARD_COUNT && (
        <AppText variant="caption" color="secondaryText">
          These are the latest {MAX_LISTED_CARD_COUNT}. Type a title to find another.
        </AppText>
      )}
    </>
  );
}

export function CardPickerSheet({
  onSelect,
  onDismiss,
}: CardOptionsProps & { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet title="Add to which card?" onDismiss={onDismiss}>
      <CardOptions onSelect={onSelect} />
    </ModalSheet>
  );
}
