import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconComponent } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { ActionButton } from '../controls/ActionButton';
import { useAppTheme } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';
import { useAnnouncement } from './useAnnouncement';

const TONE_APPEARANCES = {
  neutral: { background: 'subtleFill', iconColor: 'secondaryText', defaultIcon: Info },
  warning: { background: 'warningTint', iconColor: 'warningText', defaultIcon: TriangleAlert },
  danger: { background: 'dangerTint', iconColor: 'danger', defaultIcon: CircleAlert },
  success: { background: 'successTint', iconColor: 'successText', defaultIcon: CircleCheck },
  sensitive: { background: 'sensitiveTint', iconColor: 'sensitiveText', defaultIcon: Lock },
} as const;

export interface AlertBannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_APPEARANCES;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function AlertBanner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: AlertBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, iconColor, defaultIcon } = TONE_APPEARANCES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View accessible role="alert" style={styles.content}>
        <AppIcon icon={icon ?? defaultIcon} size={20} color={iconColor} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="small" font="semibold">
              {title}
            </AppText>
          )}
          {title === undefined ? (
            <AppText variant="small">{message}</AppText>
          ) : (
            <AppText variant="caption" color="secondaryText">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <ActionButton
          {...action}
          variant="text"
          isCompact
          style={{ backgroundColor: colors.surface }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the text when the text would be narrower than its flexBasis.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.group,
  },
  content: {
    flexGrow: 1,
    flexBasis: 210,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  text: { flex: 1 },
});
