import type { FeatureContext } from '../store/types';
import { startLaunchActions } from './launchActions';
import { startSystemSearchSync } from './systemSearchSync';
import { startWidgetSync } from './widgetSync';

export function startSystemIntegration(context: FeatureContext): void {
  startLaunchActions(context);
  startSystemSearchSync(context);
  startWidgetSync(context);
}
