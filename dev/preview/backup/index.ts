import type { Services } from '@holdall/services';
import type { FakeServices } from '../../fakes/fakeServices';

export function createBrowserBackupServices(fakes: FakeServices): Partial<Services> {
  void fakes;
  return {};
}
