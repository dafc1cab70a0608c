import type { FileSource } from '@holdall/services';
import { CategoryIcon, ListGroup, ListItem, ModalSheet } from '@holdall/ui';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

interface ImportSourceSheetProps {
  onSelect: (source: FileSource) => void;
  onDismiss: () => void;
}

export function ImportSourceSheet({ onSelect, onDismiss }: ImportSourceSheetProps): ReactElement {
  return (
    <ModalSheet
      title="Import a document"
      message="Holdall keeps its own copy on this phone."
      onDismiss={onDismiss}
    >
      <ListGroup>
        <ListItem
          aria-label="Files"
          leading={<CategoryIcon icon={FolderOpen} tint="blue" />}
          title="Files"
          subtitle="A PDF, image or text file, up to 25 MB"
          hasChevron
          onPress={() => onSelect('files')}
        />
        <ListItem
          aria-label="Photo library"
          leading={<CategoryIcon icon={ImageIcon} tint="teal" />}
          title="Photo library"
          subtitle="Photos and screenshots"
          hasChevron
          onPress={() => onSelect('photos')}
        />
      </ListGroup>
    </ModalSheet>
  );
}
