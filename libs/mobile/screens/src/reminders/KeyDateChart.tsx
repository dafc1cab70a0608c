import { formatCount, type KeyDateMonth } from '@holdall/domain';
import { selectKeyDateMonths, useAppSelector } from '@holdall/features';
import {
  AppText,
  createThemedStyles,
  ListGroup,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  TouchTarget,
} from '@holdall/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;

interface MonthBarProps {
  month: KeyDateMonth;
  monthIndex: number;
  maxDateCount: number;
}

function MonthBar({ month, monthIndex, maxDateCount }: MonthBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dateCount = month.entries.length;
  const height = MIN_BAR_HEIGHT + (dateCount / maxDateCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  return (
    <TouchTarget
      aria-label={`${month.name}, ${formatCount(dateCount, 'date')}`}
      style={styles.month}
      onPress={() => navigation.navigate('Month', { monthIndex })}
    >
      <View
        style={[
          styles.bar,
          monthIndex === 0 && styles.currentBar,
          dateCount === 0 && styles.emptyBar,
          { height },
        ]}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {month.name.charAt(0)}
      </AppText>
    </TouchTarget>
  );
}

/** The key dates of the next 12 months. It renders nothing when there are none. */
export function KeyDateChart(): ReactElement | null {
  const styles = useStyles();
  const months = useAppSelector(selectKeyDateMonths);
  const dateCounts = months.map(({ entries }) => entries.length);
  const totalCount = dateCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <AppText role="heading" variant="overline" color="secondaryText" style={styles.heading}>
        {`Next 12 months · ${formatCount(totalCount, 'date')}`}
      </AppText>
      <View style={styles.months}>
        {months.map((month, monthIndex) => (
          <MonthBar
            key={month.name}
            month={month}
            monthIndex={monthIndex}
            maxDateCount={Math.max(...dateCounts)}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  months: { flexDirection: 'row', paddingHorizontal: 13, paddingVertical: SPACING.xs },
  month: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  bar: { marginHorizontal: 3, borderRadius: SPACING.xs, backgroundColor: colors.primaryFill },
  currentBar: { backgroundColor: colors.accentFill },
  emptyBar: { backgroundColor: colors.subtleFill },
}));
