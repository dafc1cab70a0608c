export { completeOnboarding, PERSISTED_ONBOARDING, selectIsOnboardingComplete } from './onboarding';
export { setPackItemsDismissed, setPacksSelected } from './packChoices';
export * from './packSelectors';
export * from './prepareCompletionDraft';
