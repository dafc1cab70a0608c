import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TouchTarget } from '../controls/TouchTarget';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';
import { AppIcon } from './AppIcon';

interface SummaryPanelProps {
  leading: ReactNode;
  /** Text in the `panelText` and `panelSecondaryText` colours. */
  children: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function SummaryPanel({
  leading,
  children,
  onPress,
  hasChevron = onPress !== undefined,
}: SummaryPanelProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        {isLargeText && <View style={styles.stackedLeading}>{leading}</View>}
        {children}
      </View>
      {hasChevron && <AppIcon icon={ChevronRight} size={18} color="panelSecondaryText" />}
    </>
  );
  return onPress ? (
    <TouchTarget style={styles.panel} onPress={onPress}>
      {content}
    </TouchTarget>
  ) : (
    <View style={styles.panel}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.panel,
    backgroundColor: colors.panel,
  },
  text: { flex: 1 },
  stackedLeading: { alignItems: 'flex-start', marginBottom: SPACING.sm },
}));
