import { createThemedStyles, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A large navy panel with an accent circle in its corner. */
export function HeroPanel({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <View style={styles.circle} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { overflow: 'hidden', borderRadius: SPACING.xl, backgroundColor: colors.panel },
  circle: {
    position: 'absolute',
    top: -120,
    right: -90,
    width: 260,
    height: 260,
    borderRadius: 130,
    opacity: 0.14,
    backgroundColor: colors.accentFill,
  },
}));
