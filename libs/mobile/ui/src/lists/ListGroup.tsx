import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { RADII } from '../theme/dimensions';

interface ListGroupProps {
  children: ReactNode;
  /** A virtualised list wraps each row in a group, and sets which ends of the border it draws. */
  isFirst?: boolean;
  isLast?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bordered surface for ListItem rows or other content. */
export function ListGroup({
  children,
  isFirst = true,
  isLast = true,
  style,
}: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.group, isFirst && styles.top, isLast && styles.bottom, style]}>
      <View style={isFirst && styles.clippedDivider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.group,
    borderBottomRightRadius: RADII.group,
  },
  // Every row draws a divider above itself; this moves the first one outside the clip area.
  clippedDivider: { marginTop: -1 },
}));
