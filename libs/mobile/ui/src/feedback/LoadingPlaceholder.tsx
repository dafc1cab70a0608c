import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../lists/ListGroup';
import { ListRowLayout } from '../lists/ListRowLayout';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';

const ROW_COUNT = 3;

/** Skeleton rows for content that is loading. */
export function LoadingPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <ListRowLayout key={index} leading={<View style={styles.icon} />}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </ListRowLayout>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  icon: { width: 40, height: 40, borderRadius: RADII.icon, backgroundColor: colors.subtleFill },
  line: {
    width: '60%',
    height: 12,
    marginVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.subtleFill,
  },
  shortLine: { width: '35%', height: 8 },
}));
