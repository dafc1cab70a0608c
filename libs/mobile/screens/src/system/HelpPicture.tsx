import { AppText, RADII, SPACING, type AppTextProps } from '@holdall/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroPanel } from '../plus/HeroPanel';

interface HelpPictureProps {
  /** Replaces the picture's content for a screen reader. */
  description: string;
  children: ReactNode;
}

/** The frame of a drawing of the phone's own interface. */
export function HelpPicture({ description, children }: HelpPictureProps): ReactElement {
  return (
    <HeroPanel accessible role="img" aria-label={description} style={styles.frame}>
      <View style={styles.content}>{children}</View>
    </HeroPanel>
  );
}

/** Text that is part of a picture, and so keeps its size. */
export function PictureText(props: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: SPACING.lg, borderRadius: RADII.panel },
  content: { gap: SPACING.md, width: '100%', maxWidth: 340 },
});
