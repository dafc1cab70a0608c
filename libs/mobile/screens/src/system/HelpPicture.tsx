import { AppText, createThemedStyles, RADII, SPACING, type AppTextProps } from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface HelpPictureProps {
  /** Replaces the picture's content for a screen reader. */
  description: string;
  children: ReactNode;
}

/** The frame of a drawing of the phone's own interface. */
export function HelpPicture({ description, children }: HelpPictureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <View style={styles.circle} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Text that is part of a picture, and so keeps its size. */
export function PictureText(props: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.panel,
    backgroundColor: colors.panel,
  },
  circle: {
    position: 'absolute',
    top: -110,
    right: -80,
    width: 280,
    height: 280,
    borderRadius: RADII.round,
    opacity: 0.16,
    backgroundColor: colors.accentFill,
  },
  content: { gap: SPACING.md, width: '100%', maxWidth: 340 },
}));
