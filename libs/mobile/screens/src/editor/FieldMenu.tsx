import { renameField, setFieldSensitivity, type Field } from '@holdall/domain';
import {
  AppIcon,
  IconAction,
  ListGroup,
  MenuItem,
  ModalSheet,
  SPACING,
  SwitchItem,
} from '@holdall/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFormSheet } from './FieldFormSheet';
import { FieldRemovalSheet } from './FieldRemovalSheet';
import { useFieldReminderCount } from './useFieldReminderCount';

export interface FieldListActions {
  /** Undefined for the first field. */
  onMoveUp: (() => void) | undefined;
  /** Undefined for the last field. */
  onMoveDown: (() => void) | undefined;
  onRemove: () => void;
}

interface FieldMenuProps extends FieldListActions {
  field: Field;
  onChange: (field: Field) => void;
}

export function FieldMenu({
  field,
  onChange,
  onMoveUp,
  onMoveDown,
  onRemove,
}: FieldMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | 'removal'>();
  const reminderCount = useFieldReminderCount(field.key);
  const hasContent = field.value !== '' || reminderCount > 0;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <>
      <IconAction
        icon={Ellipsis}
        label={`${field.label} options`}
        style={styles.button}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ModalSheet title={field.label} onDismiss={closeSheet}>
          <ListGroup>
            <SwitchItem
              isCompact
              leading={<AppIcon icon={Lock} size={20} color="sensitiveText" />}
              title="Sensitive"
              subtitle="Left out when you share"
              isOn={field.isSensitive}
              onChange={(isSensitive) => onChange(setFieldSensitivity(field, isSensitive))}
            />
            {field.type === 'date' && (
              <SwitchItem
                isCompact
                leading={<AppIcon icon={CalendarClock} size={20} />}
                title="Key date"
                subtitle="Counts down in your vault"
                isOn={field.isKeyDate}
                onChange={(isKeyDate) => onChange({ ...field, isKeyDate })}
              />
            )}
          </ListGroup>
          <ListGroup>
            <MenuItem
              icon={Pencil}
              title={field.type === 'choice' ? 'Edit name and choices' : 'Rename'}
              onPress={() => setOpenSheet('form')}
            />
            {onMoveUp && (
              <MenuItem icon={ArrowUp} title="Move up" onPress={() => closeAndRun(onMoveUp)} />
            )}
            {onMoveDown && (
              <MenuItem
                icon={ArrowDown}
                title="Move down"
                onPress={() => closeAndRun(onMoveDown)}
              />
            )}
            <MenuItem
              icon={Trash}
              title="Remove"
              isDestructive
              onPress={() => (hasContent ? setOpenSheet('removal') : closeAndRun(onRemove))}
            />
          </ListGroup>
        </ModalSheet>
      )}
      {openSheet === 'form' && (
        <FieldFormSheet
          field={field}
          onSubmit={({ label, options }) =>
            closeAndRun(() => onChange({ ...renameField(field, label), options }))
          }
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'removal' && (
        <FieldRemovalSheet
          reminderCount={reminderCount}
          field={field}
          onConfirm={() => closeAndRun(onRemove)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

// The touch target overlaps its neighbours instead of making the label's line taller.
const styles = StyleSheet.create({
  button: { marginVertical: -SPACING.md, marginHorizontal: -SPACING.sm },
});
