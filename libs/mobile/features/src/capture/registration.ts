import type { FeatureContext } from '../store/types';

export const captureReducers = {};

export function startCapture(context: FeatureContext): void {
  void context;
}
