import { getFileExtension, type Attachment } from '@holdall/domain';
import { loadThumbnail } from '@holdall/features';
import { AppIcon, AppText, createThemedStyles, RADII, SPACING } from '@holdall/ui';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { useThunkResult } from './useThunkResult';

const PLACEHOLDER_ICONS = { text: FileText, locked: FileLock, failed: ImageOff };

interface AttachmentThumbnailProps {
  attachment: Attachment;
  width: DimensionValue;
  height: DimensionValue;
}

/** Decorative: the enclosing control carries the attachment's name. */
export function AttachmentThumbnail({
  attachment,
  width,
  height,
}: AttachmentThumbnailProps): ReactElement {
  const styles = useStyles();
  const { kind, localPath, mime } = attachment;
  const thunk = useMemo(() => loadThumbnail({ kind, localPath }), [kind, localPath]);
  const result = useThunkResult(thunk, 'renderThumbnail');
  const thumbnail = result.status === 'ready' ? result.value : { type: result.status };
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {thumbnail.type === 'image' && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: thumbnail.uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnail.type !== 'image' && thumbnail.type !== 'loading' && (
        <>
          <AppIcon icon={PLACEHOLDER_ICONS[thumbnail.type]} size={26} color="secondaryText" />
          <AppText variant="overline" color="secondaryText" allowFontScaling={false}>
            {getFileExtension(mime)}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.icon,
    borderColor: colors.divider,
    backgroundColor: colors.subtleFill,
  },
}));
