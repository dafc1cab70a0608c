import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import {
  FONT_FAMILIES,
  getMaxFontScale,
  TEXT_STYLES,
  type FontName,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  font,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
    />
  );
}
