import { formatCount, formatInstant } from '@holdall/domain';
import { selectDateContext, useAppSelector, type ImportPreview } from '@holdall/features';
import {
  ActionButton,
  CategoryIcon,
  ConfirmationSheet,
  ListGroup,
  ListItem,
  ModalSheet,
} from '@holdall/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { Prompt } from '../usePrompt';

export function ImportPreviewSheet({
  prompt,
}: {
  prompt: Prompt<ImportPreview, true>;
}): ReactElement {
  const { createdAt, addedCount, updatedCount, keptCount } = prompt.question;
  const origin = `Exported ${formatInstant(createdAt, useAppSelector(selectDateContext))}.`;

  function cancelImport(): void {
    prompt.submitAnswer();
  }

  if (addedCount + updatedCount === 0) {
    return (
      <ModalSheet
        title="Nothing new to import"
        message={`${origin} This phone already has every card in it, or a newer version.`}
        footer={<ActionButton label="OK" onPress={cancelImport} />}
        onDismiss={cancelImport}
      />
    );
  }
  return (
    <ConfirmationSheet
      question="Import this export?"
      consequence={`${origin} Where you have a card already, the newer version is kept.`}
      confirmLabel={`Import ${formatCount(addedCount + updatedCount, 'card')}`}
      isBusy={prompt.isAnswered}
      onConfirm={() => prompt.submitAnswer(true)}
      onCancel={cancelImport}
    >
      <ListGroup>
        {addedCount > 0 && (
          <ListItem
            leading={<CategoryIcon icon={Plus} tint="teal" />}
            title={`${formatCount(addedCount, 'card')} to add`}
            subtitle="With reminders and attachments"
          />
        )}
        {updatedCount > 0 && (
          <ListItem
            leading={<CategoryIcon icon={RefreshCw} tint="blue" />}
            title={`${formatCount(updatedCount, 'card')} to replace`}
            subtitle="Newer in the export"
          />
        )}
        {keptCount > 0 && (
          <ListItem
            leading={<CategoryIcon icon={Check} />}
            title={`${formatCount(keptCount, 'card')} unchanged`}
            subtitle="The same or newer on this phone"
          />
        )}
      </ListGroup>
    </ConfirmationSheet>
  );
}
