import type { CardSummary } from '@holdall/domain';
import { AlertBanner, AppText, ListGroup, ListRowLayout, TitledSection } from '@holdall/ui';
import type { ReactElement } from 'react';
import { AttachmentGallery } from '../capture/AttachmentGallery';
import { useCardDetails } from '../common/useCardDetails';

/** The parts of a card that load on demand. */
export function CardLongContent({ summary }: { summary: CardSummary }): ReactElement | null {
  const details = useCardDetails(summary);
  if (details.status === 'failed') {
    return (
      <AlertBanner
        tone="danger"
        message="Notes and attachments didn’t load. Open the card again."
      />
    );
  }
  if (details.status !== 'ready') {
    return null;
  }
  return (
    <>
      {details.card.notes.trim() !== '' && (
        <TitledSection title="Notes">
          <ListGroup>
            <ListRowLayout isCompact>
              <AppText selectable>{details.card.notes}</AppText>
            </ListRowLayout>
          </ListGroup>
        </TitledSection>
      )}
      <AttachmentGallery attachments={details.attachments} />
    </>
  );
}
