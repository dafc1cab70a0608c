import {
  describeCard,
  describeMatch,
  getDateBadge,
  type Card,
  type MatchSnippet,
} from '@holdall/domain';
import { selectCategoryById, selectDateContext, useAppSelector } from '@holdall/features';
import { DateBadge, IconAction, ListItem } from '@holdall/ui';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CardIcon } from '../common/CardIcon';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCopyField } from '../privacy/useCopyField';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  card: Card;
  query: string;
}

function SnippetText({ snippet }: { snippet: MatchSnippet }): ReactElement {
  return (
    <>
      <HighlightedText segments={snippet.label} />
      {': '}
      {snippet.value.length > 0 ? <HighlightedText segments={snippet.value} /> : 'not filled in'}
    </>
  );
}

export const SearchResultRow = memo(function SearchResultRow({
  card,
  query,
}: SearchResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const copyField = useCopyField();
  const dateContext = useAppSelector(selectDateContext);
  const category = useAppSelector((state) => selectCategoryById(state, card.categoryId));
  const { title, snippet } = describeMatch(card, query, dateContext.locale);
  const badge = snippet ? undefined : getDateBadge(card, dateContext.today);
  const field = snippet?.field;

  const copyAction = field && field.value !== '' && (
    <IconAction
      icon={Copy}
      label={`Copy ${field.label} of ${card.title}`}
      onPress={() => {
        // The keyboard would cover the confirmation.
        Keyboard.dismiss();
        copyField(field);
      }}
    />
  );

  return (
    <ListItem
      leading={<CardIcon categoryId={card.categoryId} />}
      title={<HighlightedText segments={title} />}
      subtitle={
        snippet ? (
          <SnippetText snippet={snippet} />
        ) : (
          describeCard(card, dateContext) || category.name
        )
      }
      maxLineCount={2}
      badge={badge && <DateBadge {...badge} />}
      action={copyAction}
      hasChevron={!badge && !copyAction}
      accessibilityHint="Opens the card"
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('CardDetail', { cardId: card.id });
      }}
    />
  );
});
