import type { CaptureServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakeCaptureServices = CaptureServices;

export function createFakeCaptureServices(context: FakeContext): FakeCaptureServices {
  void context;
  return {};
}
