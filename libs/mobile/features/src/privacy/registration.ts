import type { FeatureContext } from '../store/types';

export const privacyReducers = {};

export function startPrivacy(context: FeatureContext): void {
  void context;
}
