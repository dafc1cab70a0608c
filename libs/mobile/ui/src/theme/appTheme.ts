import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import {
  DARK_COLORS,
  DARK_TINTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  type ColorName,
  type TintName,
} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface AppTheme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  tints: Record<TintName, string>;
  /** The hexadecimal alpha suffix of a tint used as a background. */
  tintAlpha: string;
}

export const APP_THEMES: Record<ColorScheme, AppTheme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS, tints: LIGHT_TINTS, tintAlpha: '1F' },
  dark: { colorScheme: 'dark', colors: DARK_COLORS, tints: DARK_TINTS, tintAlpha: '24' },
};

export const AppThemeContext = createContext(APP_THEMES.light);

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(APP_THEMES.light)),
    dark: StyleSheet.create(buildStyles(APP_THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppTheme().colorScheme];
  };
}
