import type { FeatureContext } from '../store/types';
import { startLaunchActions } from './launchActions';
import { startSystemSearchSync } from './systemSearchSync';
import { systemSlice } from './systemSlice';
import { startWidgetSync } from './widgetSync';

export const systemReducers = { system: systemSlice.reducer };

export function startSystemIntegration(context: FeatureContext): void {
  startLaunchActions(context);
  startSystemSearchSync(context);
  startWidgetSync(context);
}
