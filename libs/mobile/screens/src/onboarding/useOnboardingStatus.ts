import { selectIsOnboardingComplete, useAppSelector } from '@holdall/features';

export function useIsOnboardingComplete(): boolean {
  return useAppSelector(selectIsOnboardingComplete);
}

export function useIsOnboardingPending(): boolean {
  return !useIsOnboardingComplete();
}
