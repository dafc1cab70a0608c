import type { FeatureContext } from '../store/types';

export const reminderReducers = {};

export function startReminders(context: FeatureContext): void {
  void context;
}
