import { formatCount, type Attachment, type CardDraft } from '@holdall/domain';
import {
  copyAttachment,
  prepareBlankDraft,
  prepareEditDraft,
  selectActiveCards,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { ActionButton, ActionTile, ActionTileRow } from '@holdall/ui';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useReturnToEditor } from '../useReturnToEditor';
import { CardPickerSheet } from './CardPickerSheet';

interface BatchDestinationsProps {
  photos: Attachment[];
  editorCardId: string | undefined;
  /** Called just before the batch screen is closed. */
  onExit: () => void;
}

/** Each destination gets its own copies, because the batch deletes its files when it closes. */
export function BatchDestinations({
  photos,
  editorCardId,
  onExit,
}: BatchDestinationsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const returnToEditor = useReturnToEditor();
  const { createId } = useServices();
  const hasCards = useAppSelector((state) => selectActiveCards(state).length > 0);
  const [isCardPickerOpen, setIsCardPickerOpen] = useState(false);
  const [runTransfer, isTransferring] = useAsyncAction(
    {
      operation: 'importFile',
      failureMessage: 'Couldn’t attach the photos, but they’re still here.',
    },
    (transferPhotos: () => Promise<void>) => transferPhotos(),
  );

  function copyPhotos(getCardId: () => string): Promise<Attachment[]> {
    return Promise.all(photos.map((photo) => dispatch(copyAttachment(photo, getCardId()))));
  }

  async function attachToOpenCard(cardId: string): Promise<void> {
    const attachments = await copyPhotos(() => cardId);
    onExit();
    returnToEditor(attachments);
  }

  async function openEditor(draft: CardDraft): Promise<void> {
    const attachments = await copyPhotos(() => draft.id);
    onExit();
    navigation.replace('CardEditor', { draft, input: { type: 'captured', attachments } });
  }

  async function attachToSavedCard(cardId: string): Promise<void> {
    setIsCardPickerOpen(false);
    await openEditor(await dispatch(prepareEditDraft(cardId)));
  }

  async function createCardPerPhoto(): Promise<void> {
    navigation.navigate('BatchScanReview', { attachments: await copyPhotos(createId) });
  }

  if (editorCardId !== undefined) {
    return (
      <ActionButton
        label={`Attach ${formatCount(photos.length, 'photo')}`}
        isBusy={isTransferring}
        onPress={() => runTransfer(() => attachToOpenCard(editorCardId))}
      />
    );
  }
  return (
    <>
      <ActionTileRow>
        {hasCards && (
          <ActionTile
            icon={Paperclip}
            label="Add to a saved card"
            onPress={() => setIsCardPickerOpen(true)}
          />
        )}
        <ActionTile
          icon={GalleryVerticalEnd}
          label="One card per photo"
          onPress={() => runTransfer(createCardPerPhoto)}
        />
      </ActionTileRow>
      <ActionButton
        label="Make one card"
        isBusy={isTransferring}
        onPress={() => runTransfer(() => openEditor(dispatch(prepareBlankDraft())))}
      />
      {isCardPickerOpen && (
        <CardPickerSheet
          onSelect={(cardId) => runTransfer(() => attachToSavedCard(cardId))}
          onDismiss={() => setIsCardPickerOpen(false)}
        />
      )}
    </>
  );
}
