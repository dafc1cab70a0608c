import {
  ActionButton,
  AlertBanner,
  AppIcon,
  AppText,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  ScreenFooter,
  SPACING,
  type ActionButtonProps,
} from '@holdall/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReviewFooter({
  saveFailure,
  ...buttonProps
}: ActionButtonProps & { saveFailure: string | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFooter style={styles.footer}>
      {saveFailure === undefined ? (
        <View style={styles.privacyNote}>
          <AppIcon icon={Lock} size={13} color="sensitiveText" />
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Read on this phone
          </AppText>
        </View>
      ) : (
        <AlertBanner tone="danger" title="Not saved" message={saveFailure} />
      )}
      <ActionButton {...buttonProps} />
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
