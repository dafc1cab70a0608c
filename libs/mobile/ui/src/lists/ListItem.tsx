import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';
import { ListRowLayout, type ListRowLayoutProps } from './ListRowLayout';

export interface ListItemProps extends Omit<ListRowLayoutProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** Follows the text, or moves below it with large text. */
  badge?: ReactNode;
  hasChevron?: boolean;
  /** Truncates the title and the subtitle; set it where users write them. Large text doubles it. */
  maxLineCount?: number;
}

export function ListItem({
  title,
  subtitle,
  titleColor,
  badge,
  hasChevron = false,
  maxLineCount,
  trailing,
  ...rowProps
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lineCount = maxLineCount && isLargeText ? 2 * maxLineCount : maxLineCount;
  return (
    <ListRowLayout
      {...rowProps}
      trailing={
        <>
          {!isLargeText && badge}
          {trailing}
          {hasChevron && !isLargeText && (
            <AppIcon icon={ChevronRight} size={18} color="secondaryText" />
          )}
        </>
      }
    >
      <AppText
        font={rowProps.isCompact ? 'medium' : 'semibold'}
        color={titleColor}
        numberOfLines={lineCount}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText" numberOfLines={lineCount}>
          {subtitle}
        </AppText>
      )}
      {isLargeText && badge && <View style={styles.stackedBadge}>{badge}</View>}
    </ListRowLayout>
  );
}

const styles = StyleSheet.create({
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
