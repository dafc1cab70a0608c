import { formatCount, MAX_BATCH_PHOTO_COUNT, type Attachment } from '@holdall/domain';
import { createPhotoAttachment, pickAttachments, useAppDispatch } from '@holdall/features';
import { ConfirmationSheet } from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { InlineAction } from '../../common/InlineAction';
import { useAsyncAction } from '../../common/useAsyncAction';
import { CameraCapture } from '../CameraCapture';
import { BatchDestinations } from './BatchDestinations';
import { BatchReview } from './BatchReview';
import { PhotoStrip } from './PhotoStrip';
import { useBatchSession } from './useBatchSession';

/** With `editorCardId`, the photos go to the editor that opened this screen. */
export function BatchCaptureScreen({
  route,
}: StaticScreenProps<{ editorCardId: string | undefined }>): ReactElement {
  const dispatch = useAppDispatch();
  const [notices, setNotices] = useState<string[]>([]);
  const { draftId, photos, setPhotos, isReviewing, setIsReviewing, allowExit, discardPrompt } =
    useBatchSession();
  const remainingCount = MAX_BATCH_PHOTO_COUNT - photos.length;
  const isFull = remainingCount <= 0;

  function addPhotos(addedPhotos: Attachment[]): void {
    setPhotos((currentPhotos) => [...currentPhotos, ...addedPhotos]);
  }

  const [importPhotos, isImporting] = useAsyncAction(
    {
      operation: 'importFile',
      failureMessage: 'Couldn’t import the photos.',
      onFailure: (message) => setNotices([message]),
    },
    async () => {
      const imported = await dispatch(pickAttachments(draftId, 'photos', remainingCount));
      addPhotos(imported.attachments);
      setNotices(imported.notices);
    },
  );

  return (
    <>
      {isReviewing ? (
        <BatchReview
          photos={photos}
          onChange={(nextPhotos) => {
            setPhotos(nextPhotos);
            setIsReviewing(nextPhotos.length > 0);
          }}
          onBack={() => setIsReviewing(false)}
        >
          <BatchDestinations
            photos={photos}
            editorCardId={route.params.editorCardId}
            onExit={allowExit}
          />
        </BatchReview>
      ) : (
        <CameraCapture
          title={
            photos.length > 0 ? `${photos.length} of ${MAX_BATCH_PHOTO_COUNT}` : 'Batch capture'
          }
          hint={isFull ? 'This batch is full and ready to review' : 'One photo for each page'}
          busyMessage={isImporting ? 'Adding photos…' : undefined}
          isShutterDisabled={isFull}
          trailingAction={
            photos.length > 0 && (
              <InlineAction
                label="Review"
                largeTextIcon={ArrowRight}
                isAccented
                onPress={() => setIsReviewing(true)}
              />
            )
          }
          notices={notices}
          onNoticesChange={setNotices}
          onCapture={async (photoPath) =>
            addPhotos([await dispatch(createPhotoAttachment(draftId, photoPath))])
          }
          onImport={isFull ? undefined : importPhotos}
        >
          <PhotoStrip photos={photos} onChange={setPhotos} />
        </CameraCapture>
      )}
      {discardPrompt && (
        <ConfirmationSheet
          question={`Discard ${formatCount(photos.length, 'photo')}?`}
          consequence="Nothing from this batch is on a card yet."
          confirmLabel="Discard"
          cancelLabel="Keep going"
          isDestructive
          {...discardPrompt}
        />
      )}
    </>
  );
}
