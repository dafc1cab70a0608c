import { selectSettings } from '../settings/settings';
import type { FeatureContext } from '../store/types';
import { startAutoLock } from './autoLock';
import { startDiagnostics } from './diagnostics';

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
