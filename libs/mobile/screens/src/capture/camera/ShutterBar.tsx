import { createThemedStyles, GUTTER, IconAction, RADII, SPACING, TouchTarget } from '@holdall/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ShutterBarProps {
  isBusy: boolean;
  isShutterDisabled: boolean;
  trailingAction: ReactNode;
  onCapture: () => void;
  onImport: (() => void) | undefined;
}

export function ShutterBar({
  isBusy,
  isShutterDisabled,
  trailingAction,
  onCapture,
  onImport,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onImport && (
          <IconAction
            icon={FileUp}
            label="Import instead"
            color="text"
            iconSize={22}
            isDisabled={isBusy}
            style={styles.importButton}
            onPress={onImport}
          />
        )}
      </View>
      <TouchTarget
        aria-label="Take photo"
        isDisabled={isBusy || isShutterDisabled}
        style={styles.shutter}
        onPress={onCapture}
      >
        <View style={styles.shutterFill} />
      </TouchTarget>
      <View style={[styles.side, styles.trailingSide]}>{trailingAction}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: GUTTER },
  side: { flex: 1, alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
  importButton: { width: 52, height: 52, backgroundColor: colors.subtleFill },
  shutter: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 4,
    borderRadius: RADII.round,
    borderColor: colors.panelText,
  },
  shutterFill: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.panelText },
}));
