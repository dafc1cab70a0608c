import {
  AppText,
  IconAction,
  MAX_BAR_FONT_SCALE,
  SPACING,
  TOUCH_TARGET_SIZE,
  useDoubleTapGuard,
} from '@holdall/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCloseScreen } from '../navigation/BackAction';

interface CloseHeaderProps {
  title: string;
  /** One IconAction. */
  trailing?: ReactNode;
}

/** The header of a DarkScreen. */
export function CloseHeader({ title, trailing }: CloseHeaderProps): ReactElement {
  const closeScreen = useCloseScreen();
  // Close appears where a review's Retake or Back button was.
  const guardProps = useDoubleTapGuard('header');
  return (
    <View {...guardProps} style={styles.header}>
      <IconAction icon={X} label="Close" color="text" iconSize={24} onPress={closeScreen} />
      <AppText
        role="heading"
        font="semibold"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  trailing: { width: TOUCH_TARGET_SIZE },
});
