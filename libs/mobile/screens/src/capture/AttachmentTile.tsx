import { getAttachmentName, type Attachment } from '@holdall/domain';
import {
  AppIcon,
  AppText,
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  TouchTarget,
} from '@holdall/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { AttachmentThumbnail } from './AttachmentThumbnail';

/** How far the remove button extends past the thumbnail's top and right edges. */
export const REMOVE_BUTTON_OFFSET = 6;
const REMOVE_BUTTON_SIZE = 32;
// The target grows outwards, so that a tap in the middle of a small thumbnail never removes it.
const REMOVE_HIT_SLOP = TOUCH_TARGET_SIZE - REMOVE_BUTTON_SIZE;

interface AttachmentTileProps extends AccessibilityProps {
  attachment: Attachment;
  index: number;
  onPress: () => void;
  onRemove: () => void;
}

/** A numbered thumbnail with a remove button. It fills its parent's width. */
export function AttachmentTile({
  attachment,
  index,
  onPress,
  onRemove,
  ...accessibilityProps
}: AttachmentTileProps): ReactElement {
  const styles = useStyles();
  const name = getAttachmentName(attachment, index);
  return (
    <View style={styles.tile}>
      <TouchTarget
        {...accessibilityProps}
        aria-label={name}
        style={styles.thumbnail}
        onPress={onPress}
      >
        <View style={styles.image}>
          <AttachmentThumbnail attachment={attachment} width="100%" height="100%" />
        </View>
        <View style={[styles.badge, styles.numberBadge]}>
          <AppText variant="label" color="panelText" allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
      </TouchTarget>
      {attachment.displayName !== undefined && (
        <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1}>
          {attachment.displayName}
        </AppText>
      )}
      <View style={styles.removeCorner}>
        <TouchTarget
          aria-label={`Remove ${name}`}
          hitSlop={{ top: REMOVE_HIT_SLOP, right: REMOVE_HIT_SLOP }}
          style={styles.removeTarget}
          onPress={onRemove}
        >
          <View style={[styles.badge, styles.removeBadge]}>
            <AppIcon icon={X} size={13} color="panelText" />
          </View>
        </TouchTarget>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: SPACING.xs, paddingTop: REMOVE_BUTTON_OFFSET, paddingRight: REMOVE_BUTTON_OFFSET },
  thumbnail: { aspectRatio: 0.8, borderRadius: RADII.icon },
  image: { position: 'absolute', width: '100%', height: '100%' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADII.round,
  },
  numberBadge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    backgroundColor: colors.panel,
  },
  removeCorner: { position: 'absolute', top: 0, right: 0 },
  removeTarget: {
    alignItems: 'flex-end',
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    borderRadius: RADII.group,
  },
  removeBadge: { backgroundColor: colors.panelTrack },
}));
