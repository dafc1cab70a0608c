import type { FeatureContext } from '../store/types';

export const packReducers = {};

export function startPacks(context: FeatureContext): void {
  void context;
}
