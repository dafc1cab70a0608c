import type { SystemServices } from '@holdall/services';
import type { FakeContext } from '../core';
import { createFakeHomeWidget, type FakeHomeWidget } from './fakeHomeWidget';
import { createFakeLaunchActionQueue, type FakeLaunchActionQueue } from './fakeLaunchActionQueue';
import { createFakeSystemSearch, type FakeSystemSearch } from './fakeSystemSearch';

export interface FakeSystemServices extends SystemServices {
  homeWidget: FakeHomeWidget;
  launchActionQueue: FakeLaunchActionQueue;
  systemSearch: FakeSystemSearch;
}

export function createFakeSystemServices(context: FakeContext): FakeSystemServices {
  return {
    homeWidget: createFakeHomeWidget(context),
    launchActionQueue: createFakeLaunchActionQueue(context),
    systemSearch: createFakeSystemSearch(context),
  };
}
