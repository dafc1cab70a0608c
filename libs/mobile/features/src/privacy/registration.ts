import { selectSettings } from '../settings/settings';
import type { FeatureContext } from '../store/types';
import { appLockSlice } from './appLockSlice';
import { startAutoLock } from './autoLock';
import { diagnosticsSlice, startDiagnostics } from './diagnostics';

export const privacyReducers = {
  appLock: appLockSlice.reducer,
  diagnostics: diagnosticsSlice.reducer,
};

function startAppearanceSync({ getState, dependencies, startListening }: FeatureContext): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSettings(state).appearance !== selectSettings(previousState).appearance,
    effect: () => dependencies.nativeWindow.setAppearance(selectSettings(getState()).appearance),
  });
}

export function startPrivacy(context: FeatureContext): void {
  startDiagnostics(context);
  startAutoLock(context);
  startAppearanceSync(context);
}
