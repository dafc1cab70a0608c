import type { Card, CardSummary } from '@holdall/domain';
import { loadCardDetails, useAppDispatch } from '@holdall/features';
import { ActionTile } from '@holdall/ui';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { SharePreviewSheet } from './SharePreviewSheet';

export function ShareTile({ card }: { card: CardSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const [previewedCard, setPreviewedCard] = useState<Card>();
  const [openPreview] = useAsyncAction(
    { operation: 'loadCard', failureMessage: 'Couldn’t get this card ready to share.' },
    async () => {
      const details = await dispatch(loadCardDetails(card.id));
      setPreviewedCard(details.card);
    },
  );
  return (
    <>
      <ActionTile icon={Share} label="Share" onPress={openPreview} />
      {previewedCard && (
        <SharePreviewSheet card={previewedCard} onClose={() => setPreviewedCard(undefined)} />
      )}
    </>
  );
}
