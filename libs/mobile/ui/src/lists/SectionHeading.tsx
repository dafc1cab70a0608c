import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { AppText } from '../content/AppText';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

interface SectionHeadingProps {
  title: string;
  count?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function SectionHeading({
  title,
  count,
  color = 'secondaryText',
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" color={color} style={[styles.heading, style]}>
      {count === undefined ? title : `${title} · ${count}`}
    </AppText>
  );
}

/** A heading and its content, as one child of a ScreenScrollView or a ModalSheet. */
export function TitledSection({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  content: { gap: SPACING.sm },
});
