import {
  launchApp,
  reportFailure,
  selectSettings,
  selectVaultLoadState,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { AppThemeProvider, SnackbarHost, type ColorScheme } from '@holdall/ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { AppNavigator } from '../navigation/AppNavigator';
import { LockBoundary } from '../privacy/LockBoundary';
import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './RecoveryScreen';

function useSelectedColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

function VaultGate(): ReactElement {
  const dispatch = useAppDispatch();
  const vaultLoadState = useAppSelector(selectVaultLoadState);
  if (vaultLoadState === 'loading') {
    return <LaunchScreen />;
  }
  if (vaultLoadState !== 'ready') {
    return <RecoveryScreen failure={vaultLoadState} onRetry={() => dispatch(launchApp())} />;
  }
  return (
    <SnackbarHost>
      <AppNavigator />
    </SnackbarHost>
  );
}

export function AppRoot(): ReactElement {
  const dispatch = useAppDispatch();
  const colorScheme = useSelectedColorScheme();
  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  return (
    <AppThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <LockBoundary>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryScreen failure="renderError" onRetry={resetErrorBoundary} />
          )}
          onError={(error) => dispatch(reportFailure('renderScreen', error))}
        >
          <VaultGate />
        </ErrorBoundary>
      </LockBoundary>
    </AppThemeProvider>
  );
}
