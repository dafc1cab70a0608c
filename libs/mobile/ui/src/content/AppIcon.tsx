import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';

/** The default export of `lucide-react-native/icons/NAME`. */
export type IconComponent = LucideIcon;

interface AppIconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible label. */
export function AppIcon({ icon: Glyph, size = 22, color = 'text' }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size < 16 ? 2.4 : 2} />
    </View>
  );
}
