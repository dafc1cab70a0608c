import type { FeatureContext } from '../store/types';

export const backupReducers = {};

export function startBackup(context: FeatureContext): void {
  void context;
}
