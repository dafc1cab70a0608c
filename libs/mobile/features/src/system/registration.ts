import type { FeatureContext } from '../store/types';

export const systemReducers = {};

export function startSystemIntegration(context: FeatureContext): void {
  void context;
}
