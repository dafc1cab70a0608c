export function useIsOnboardingComplete(): boolean {
  return true;
}

export function useIsOnboardingPending(): boolean {
  return !useIsOnboardingComplete();
}
