import type { CaptureServices, CaptureViews } from '@holdall/services';

export function createCaptureServices(): CaptureServices & CaptureViews {
  return {};
}
