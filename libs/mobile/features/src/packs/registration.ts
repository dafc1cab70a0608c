import type { FeatureContext } from '../store/types';
import { onboardingSlice, startOnboarding } from './onboarding';
import { packChoicesSlice } from './packChoices';

export const packReducers = {
  onboarding: onboardingSlice.reducer,
  packChoices: packChoicesSlice.reducer,
};

export function startPacks(context: FeatureContext): void {
  startOnboarding(context);
}
