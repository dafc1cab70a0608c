import { formatCount, formatInstant } from '@holdall/domain';
import {
  selectActiveCards,
  selectDateContext,
  selectDeletedCards,
  useAppSelector,
  type BackupSummary,
} from '@holdall/features';
import { ActionButton, AlertBanner, EmptyView } from '@holdall/ui';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { BodyWithActions } from '../../common/BodyWithActions';
import { CloudIllustration } from '../CloudIllustration';
import type { Prompt } from '../usePrompt';

export function RestoreConfirmation({
  prompt,
}: {
  prompt: Prompt<BackupSummary, true>;
}): ReactElement {
  const { createdAt, cardCount, attachmentCount } = prompt.question;
  const dateContext = useAppSelector(selectDateContext);
  const localCardCount = useAppSelector((state) => selectActiveCards(state).length);
  const hasDeletedCards = useAppSelector((state) => selectDeletedCards(state).length > 0);
  const isDestructive = localCardCount > 0 || hasDeletedCards;
  const contents = `${formatCount(cardCount, 'card')} and ${formatCount(attachmentCount, 'attachment')}`;

  const actions = (
    <>
      <ActionButton
        label={isDestructive ? 'Replace and restore' : 'Restore'}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={prompt.isAnswered}
        onPress={() => prompt.submitAnswer(true)}
      />
      <ActionButton
        label="Cancel"
        variant="text"
        isCompact
        isDisabled={prompt.isAnswered}
        onPress={() => prompt.submitAnswer()}
      />
    </>
  );
  return (
    <BodyWithActions actions={actions}>
      <EmptyView
        illustration={<CloudIllustration icon={CloudCheck} />}
        title="Restore this backup?"
        message={`Made ${formatInstant(createdAt, dateContext)}, with ${contents}.`}
      />
      {localCardCount > 0 && (
        <AlertBanner
          tone="warning"
          title={`It replaces the ${formatCount(localCardCount, 'card')} on this phone`}
          message="Recently deleted is emptied too."
        />
      )}
      {localCardCount === 0 && hasDeletedCards && (
        <AlertBanner tone="warning" message="It empties Recently deleted on this phone." />
      )}
    </BodyWithActions>
  );
}
