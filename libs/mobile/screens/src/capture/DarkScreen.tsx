import { AppThemeProvider, ScreenLayout } from '@holdall/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** The layout of the camera and the viewer, which are dark in both colour schemes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <AppThemeProvider colorScheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScreenLayout>{children}</ScreenLayout>
    </AppThemeProvider>
  );
}
