import { describeMissingFields, listMissingCardFields, type CardSummary } from '@holdall/domain';
import { prepareCompletionDraft, useAppDispatch } from '@holdall/features';
import { ListItem } from '@holdall/ui';
import type { ReactElement } from 'react';
import { CardIcon } from '../common/CardIcon';
import { useAsyncAction } from '../common/useAsyncAction';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function IncompleteCardRow({ card }: { card: CardSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [openEditor] = useAsyncAction(
    { operation: 'loadCard', failureMessage: 'Couldn’t open the editor.' },
    async () => navigation.navigate('CardEditor', await dispatch(prepareCompletionDraft(card))),
  );
  return (
    <ListItem
      leading={<CardIcon categoryId={card.categoryId} />}
      title={card.title}
      subtitle={describeMissingFields(listMissingCardFields(card))}
      maxLineCount={2}
      hasChevron
      accessibilityHint="Fills in what’s missing"
      onPress={openEditor}
    />
  );
}
