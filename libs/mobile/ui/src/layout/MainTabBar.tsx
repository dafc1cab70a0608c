import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { TouchTarget } from '../controls/TouchTarget';
import { createThemedStyles } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/dimensions';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

export const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

export interface MainTab {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
  /** Draws the indicator in the primary fill. */
  isPrimary?: boolean;
  /** A screen reader reads "Reminders, 2 overdue" for `{ count: 2, description: 'overdue' }`. */
  badge?: { count: number; description: string };
}

function getIconColor({ isPrimary, isSelected }: MainTab): ColorName {
  if (isPrimary) {
    return 'onPrimaryFill';
  }
  return isSelected ? 'onAccentFill' : 'secondaryText';
}

function TabButton({ tab }: { tab: MainTab }): ReactElement {
  const styles = useStyles();
  const { label, isSelected, badge } = tab;
  const hasBadge = badge !== undefined && badge.count > 0;
  return (
    <TouchTarget
      role="tab"
      aria-label={hasBadge ? `${label}, ${badge.count} ${badge.description}` : label}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={tab.onPress}
    >
      <View
        style={[
          styles.indicator,
          isSelected && styles.selectedIndicator,
          tab.isPrimary && styles.primaryIndicator,
        ]}
      >
        <AppIcon icon={tab.icon} color={getIconColor(tab)} />
        {hasBadge && (
          <View style={styles.badge}>
            <AppText variant="tabLabel" font="bold" color="onDanger" allowFontScaling={false}>
              {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        font={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

export function MainTabBar({ tabs }: { tabs: MainTab[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton key={tab.label} tab={tab} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TAB_BAR_HEIGHT,
    borderRadius: RADII.group,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: RADII.group,
  },
  selectedIndicator: { backgroundColor: colors.accentFill },
  primaryIndicator: { backgroundColor: colors.primaryFill },
  badge: {
    position: 'absolute',
    top: -4,
    left: 32,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADII.round,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
