import { formatCount, type KeyDateMonth } from '@holdall/domain';
import { selectKeyDateMonths, useAppSelector } from '@holdall/features';
import {
  AppIcon,
  AppText,
  createThemedStyles,
  ListGroup,
  MAX_BAR_FONT_SCALE,
  SPACING,
  TOUCH_TARGET_SIZE,
  TouchTarget,
} from '@holdall/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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

/**
 * The key dates of the next 12 months. It renders nothing when there are none. The bars are
 * narrower than TOUCH_TARGET_SIZE, so the heading opens the same screen.
 */
export function KeyDateChart(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const months = useAppSelector(selectKeyDateMonths);
  const dateCounts = months.map(({ entries }) => entries.length);
  const totalCount = dateCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return null;
  }
  const firstMonthIndex = dateCounts.findIndex((count) => count > 0);
  return (
    <ListGroup>
      <TouchTarget
        accessibilityHint="Opens the dates month by month"
        style={styles.heading}
        onPress={() => navigation.navigate('Month', { monthIndex: firstMonthIndex })}
      >
        <AppText variant="overline" color="secondaryText" style={styles.headingText}>
          {`Next 12 months · ${formatCount(totalCount, 'date')}`}
        </AppText>
        <AppIcon icon={ChevronRight} size={18} color="secondaryText" />
      </TouchTarget>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  headingText: { flex: 1 },
  months: { flexDirection: 'row', paddingHorizontal: 13, paddingBottom: SPACING.xs },
  month: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingBottom: 6,
    borderRadius: SPACING.xs,
  },
  bar: { marginHorizontal: 3, borderRadius: SPACING.xs, backgroundColor: colors.primaryFill },
  currentBar: { backgroundColor: colors.accentFill },
  emptyBar: { backgroundColor: colors.subtleFill },
}));
