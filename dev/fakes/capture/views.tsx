import type { CaptureViews } from '@holdall/services';
import type { FakeServices } from '../fakeServices';

export function createFakeCaptureViews(services: FakeServices): CaptureViews {
  void services;
  return {};
}
