import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { TintName } from '../theme/colors';
import type { IconComponent } from './AppIcon';

export interface CategoryIconProps {
  icon: IconComponent;
  tint?: TintName;
  size?: number;
}

/** An icon on a rounded square of its own tint. It also leads the rows of Settings. */
export function CategoryIcon({
  icon: Glyph,
  tint = 'slate',
  size = 40,
}: CategoryIconProps): ReactElement {
  const { tints, tintAlpha } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[styles.square, shape, { backgroundColor: tints[tint] + tintAlpha }]}>
      <Glyph size={Math.round(size * 0.54)} color={tints[tint]} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
