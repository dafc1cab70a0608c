import {
  AppText,
  createThemedStyles,
  GUTTER,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  useAnnouncement,
  useAppTheme,
} from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface ViewfinderProps {
  /** The camera's preview. */
  children: ReactNode;
  hint: string;
  busyMessage: string | undefined;
}

export function Viewfinder({ children, hint, busyMessage }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isBusy = busyMessage !== undefined;
  useAnnouncement(busyMessage);
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.guide} />
      <View style={[styles.overlay, isBusy && styles.busyOverlay]}>
        <View style={styles.message}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.accentFill} />}
          <AppText
            variant="caption"
            font="medium"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.messageText}
          >
            {busyMessage ?? hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    borderRadius: 20,
    backgroundColor: colors.panelTrack,
  },
  guide: {
    position: 'absolute',
    top: '11%',
    bottom: '11%',
    left: '10%',
    right: '10%',
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: RADII.panel,
    borderColor: colors.accentFill,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
  },
  busyOverlay: { justifyContent: 'center', backgroundColor: colors.backdrop },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  messageText: { flexShrink: 1 },
}));
