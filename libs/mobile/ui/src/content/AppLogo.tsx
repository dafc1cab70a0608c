import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../theme/appTheme';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

/** The app icon: two cards in a holder. */
export function AppLogo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.panel} />
        <Path d="M32 28v-2a5 5 0 0 1 5-5h22a5 5 0 0 1 5 5v2z" fill={LIGHT_COLORS.accentText} />
        <Path
          d="M26 44v-8a5 5 0 0 1 5-5h34a5 5 0 0 1 5 5v8H58c-5 0-4 7-10 7s-5-7-10-7z"
          fill={LIGHT_COLORS.searchHighlight}
        />
        <Path
          d="M23 47h14c4 0 3 7 11 7s7-7 11-7h14a3 3 0 0 1 3 3v15a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V50a3 3 0 0 1 3-3z"
          fill={DARK_COLORS.accentFill}
        />
      </Svg>
    </View>
  );
}
