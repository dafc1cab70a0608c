import type { SystemServices } from '@holdall/services';
import { deviceHomeWidget } from './deviceHomeWidget';
import { deviceLaunchActionQueue } from './deviceLaunchActionQueue';
import { deviceSystemSearch } from './deviceSystemSearch';

export function createSystemServices(): SystemServices {
  return {
    homeWidget: deviceHomeWidget,
    launchActionQueue: deviceLaunchActionQueue,
    systemSearch: deviceSystemSearch,
  };
}
