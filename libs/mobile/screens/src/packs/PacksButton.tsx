import {
  AppIcon,
  AppText,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  TouchTarget,
} from '@holdall/ui';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';

const BUTTON_HEIGHT = 36;

export function PacksButton(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <TouchTarget
      hitSlop={(TOUCH_TARGET_SIZE - BUTTON_HEIGHT) / 2}
      style={styles.button}
      onPress={() => navigation.navigate('Packs')}
    >
      <AppIcon icon={Layers} size={16} />
      <AppText variant="small" font="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Packs
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
}));
