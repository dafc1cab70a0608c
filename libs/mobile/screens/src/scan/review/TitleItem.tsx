import { getReviewTitle, MAX_TITLE_LENGTH, type ScanReview } from '@holdall/domain';
import { ActionButton, AppIcon, FormInput, ListGroup, ListItem, ModalSheet } from '@holdall/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ScanTypeIcon } from './ScanTypeIcon';

function TitleForm({
  initialTitle,
  onConfirm,
}: {
  initialTitle: string;
  onConfirm: (title: string) => void;
}): ReactElement {
  const [title, setTitle] = useState(initialTitle);
  return (
    <>
      <FormInput
        label="Title"
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={setTitle}
        onSubmitEditing={() => onConfirm(title)}
      />
      <ActionButton label="Confirm" onPress={() => onConfirm(title)} />
    </>
  );
}

interface TitleItemProps {
  review: ScanReview;
  /** An empty `title` restores the suggested one. */
  onChange: (title: string) => void;
}

export function TitleItem({ review, onChange }: TitleItemProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getReviewTitle(review);

  function confirmTitle(nextTitle: string): void {
    setIsSheetOpen(false);
    onChange(nextTitle.trim());
  }

  return (
    <ListGroup>
      <ListItem
        leading={<ScanTypeIcon typeId={review.typeId} />}
        title={title}
        subtitle="Card title"
        maxLineCount={2}
        trailing={<AppIcon icon={Pencil} size={18} color="secondaryText" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Name this card" onDismiss={() => setIsSheetOpen(false)}>
          <TitleForm initialTitle={title} onConfirm={confirmTitle} />
        </ModalSheet>
      )}
    </ListGroup>
  );
}
