import type { Services } from '@holdall/services';
import type { FakeServices } from '../../fakes/fakeServices';

export function createBrowserCaptureServices(fakes: FakeServices): Partial<Services> {
  void fakes;
  return {};
}
