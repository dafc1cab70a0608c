import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { TouchTarget } from '../controls/TouchTarget';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';
import type { FontName } from '../theme/typography';
import { INPUT_HEIGHT } from './TextBox';

interface SelectBoxProps {
  label: string;
  value: string;
  onPress: () => void;
  leading?: ReactNode;
  font?: FontName;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a TextBox, and opens a sheet of options. */
export function SelectBox({
  label,
  value,
  onPress,
  leading,
  font,
  style,
}: SelectBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <TouchTarget
      aria-label={`${label}: ${value}`}
      style={[styles.box, leading !== undefined && styles.boxWithLeading, style]}
      onPress={onPress}
    >
      {leading}
      <AppText font={font} numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <AppIcon icon={ChevronDown} size={20} color="secondaryText" />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  boxWithLeading: { paddingLeft: SPACING.sm },
  value: { flexGrow: 1, flexShrink: 1 },
}));
