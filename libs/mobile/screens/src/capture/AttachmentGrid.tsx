import { getAttachmentName, type Attachment } from '@holdall/domain';
import { ListGroup, MenuItem, ModalSheet, SPACING, type IconComponent } from '@holdall/ui';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useServices } from '../common/services';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AttachmentTile, REMOVE_BUTTON_OFFSET } from './AttachmentTile';

const COLUMN_COUNT = 3;

interface AttachmentGridProps extends Pick<ComponentProps<typeof Sortable.Grid>, 'scrollableRef'> {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
}

interface AttachmentCommand {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  runCommand: () => void;
}

/** Unsaved attachments. They are reordered by dragging, from a menu, or by screen reader actions. */
export function AttachmentGrid({
  attachments,
  scrollableRef,
  onChange,
}: AttachmentGridProps): ReactElement {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const [menuAttachmentId, setMenuAttachmentId] = useState<string>();
  // A dragged tile stays under the pointer, so its release can also count as a press.
  const isDraggingRef = useRef(false);
  const menuIndex = attachments.findIndex(({ id }) => id === menuAttachmentId);
  const menuAttachment = attachments[menuIndex];

  function listOthers(attachment: Attachment): Attachment[] {
    return attachments.filter(({ id }) => id !== attachment.id);
  }

  function moveAttachment(attachment: Attachment, targetIndex: number): void {
    const others = listOthers(attachment);
    onChange([...others.slice(0, targetIndex), attachment, ...others.slice(targetIndex)]);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${targetIndex + 1}`);
  }

  function listCommands(attachment: Attachment, index: number): AttachmentCommand[] {
    const moves = [
      { label: 'Move earlier', icon: ArrowLeft, targetIndex: index - 1 },
      { label: 'Move later', icon: ArrowRight, targetIndex: index + 1 },
    ].filter(({ targetIndex }) => attachments[targetIndex] !== undefined);
    return [
      {
        label: 'View',
        icon: Eye,
        runCommand: () =>
          navigation.navigate('AttachmentViewer', { attachments, initialIndex: index }),
      },
      ...moves.map(({ targetIndex, ...move }) => ({
        ...move,
        runCommand: () => moveAttachment(attachment, targetIndex),
      })),
      {
        label: 'Remove',
        icon: Trash,
        isDestructive: true,
        runCommand: () => onChange(listOthers(attachment)),
      },
    ];
  }

  function renderTile(attachment: Attachment, index: number): ReactElement {
    const commands = listCommands(attachment, index);
    return (
      <AttachmentTile
        attachment={attachment}
        index={index}
        accessibilityHint="Opens the attachment’s options"
        accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          commands.find(({ label }) => label === nativeEvent.actionName)?.runCommand()
        }
        onPress={() => setMenuAttachmentId(isDraggingRef.current ? undefined : attachment.id)}
        onRemove={() => onChange(listOthers(attachment))}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <Sortable.Grid
        data={attachments}
        columns={COLUMN_COUNT}
        columnGap={SPACING.xs}
        rowGap={SPACING.xs}
        scrollableRef={scrollableRef}
        renderItem={({ item, index }) => renderTile(item, index)}
        onDragStart={() => {
          isDraggingRef.current = true;
          haptics.playEffect('selection');
        }}
        onDragEnd={({ data }) => onChange(data)}
        onActiveItemDropped={() => {
          isDraggingRef.current = false;
        }}
      />
      {menuAttachment && (
        <ModalSheet
          title={getAttachmentName(menuAttachment, menuIndex)}
          onDismiss={() => setMenuAttachmentId(undefined)}
        >
          <ListGroup>
            {listCommands(menuAttachment, menuIndex).map(({ label, runCommand, ...itemProps }) => (
              <MenuItem
                key={label}
                {...itemProps}
                title={label}
                onPress={() => {
                  setMenuAttachmentId(undefined);
                  runCommand();
                }}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { marginRight: -REMOVE_BUTTON_OFFSET } });
