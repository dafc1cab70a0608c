import type { ReactElement, ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { APP_THEMES, AppThemeContext, type AppTheme, type ColorScheme } from './appTheme';
import { FONT_FAMILIES } from './typography';

interface AppThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

function buildPaperTheme(baseTheme: MD3Theme, { colors }: AppTheme): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primaryFill,
      onPrimary: colors.onPrimaryFill,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.subtleFill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.controlOutline,
      outlineVariant: colors.divider,
      error: colors.danger,
      inverseSurface: colors.panel,
      inverseOnSurface: colors.panelText,
      inversePrimary: colors.accentFill,
    },
  };
}

const PAPER_THEMES = {
  light: buildPaperTheme(MD3LightTheme, APP_THEMES.light),
  dark: buildPaperTheme(MD3DarkTheme, APP_THEMES.dark),
};

/** Can be nested, for a subtree that is always dark or always light. */
export function AppThemeProvider({ colorScheme, children }: AppThemeProviderProps): ReactElement {
  return (
    <AppThemeContext value={APP_THEMES[colorScheme]}>
      <ThemeProvider theme={PAPER_THEMES[colorScheme]}>{children}</ThemeProvider>
    </AppThemeContext>
  );
}
